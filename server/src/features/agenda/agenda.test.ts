import { describe, expect, it } from 'vitest';
import { createSessionFixture } from '../../../testing/sessionFixture';
import type { TestAccount } from '../../../testing/testServer';
import type { Agenda } from './schemas';

const TUESDAY = '2027-01-05T17:00:00.000Z';
const DEFAULT_URL = 'https://meet.example.com/default';
const SESSION_URL = 'https://meet.example.com/session';

async function getAgenda(trainer: TestAccount): Promise<Agenda> {
  return (await trainer.client.get<Agenda>('/agenda')).body;
}

describe('GET /agenda', () => {
  it('gives the start in the time zone of the student', async () => {
    const { addSession, trainer } = await createSessionFixture({ studentTimezone: 'Asia/Tokyo' });
    addSession(TUESDAY);

    expect((await getAgenda(trainer)).sessions).toMatchObject([
      { studentName: 'Amina', studentLocalStart: '2027-01-06T02:00' },
    ]);
  });

  it.each([
    ['17:59:59', 'scheduled'],
    ['18:00:00', 'done'],
  ])('at %s gives a 17:00 session the status %s', async (time, status) => {
    const { addSession, trainer } = await createSessionFixture({ now: `2027-01-05T${time}Z` });
    addSession(TUESDAY);

    expect((await getAgenda(trainer)).sessions).toMatchObject([{ status }]);
  });

  it('omits the sessions of a student who now has another trainer', async () => {
    const { addSession, createStudent, createTrainer, trainer } = await createSessionFixture();
    addSession('2027-01-03T17:00:00Z', createStudent({ trainerId: createTrainer().id }));

    expect((await getAgenda(trainer)).sessions).toEqual([]);
  });

  it('returns 403 to a student', async () => {
    const { student } = await createSessionFixture();

    expect((await student.client.get('/agenda')).status).toBe(403);
  });
});

describe('join URLs', () => {
  it('overrides the default for one session only', async () => {
    const { addSession, listSessions, trainer } = await createSessionFixture();
    const session = addSession(TUESDAY);
    addSession('2027-01-07T17:00:00Z');

    await trainer.client.put('/agenda/default-join-url', { joinUrl: DEFAULT_URL });
    await trainer.client.put(`/sessions/${session.id}/join-url`, { joinUrl: SESSION_URL });

    expect(await listSessions()).toMatchObject([
      { joinUrl: SESSION_URL },
      { joinUrl: DEFAULT_URL },
    ]);
  });

  it('returns to the default when the override is removed', async () => {
    const { addSession, listSessions, trainer } = await createSessionFixture();
    const session = addSession(TUESDAY);
    await trainer.client.put('/agenda/default-join-url', { joinUrl: DEFAULT_URL });
    await trainer.client.put(`/sessions/${session.id}/join-url`, { joinUrl: SESSION_URL });

    await trainer.client.put(`/sessions/${session.id}/join-url`, { joinUrl: null });

    expect(await listSessions()).toMatchObject([{ joinUrl: DEFAULT_URL }]);
  });

  it('returns 400 for a URL that is not https', async () => {
    const { trainer } = await createSessionFixture();

    const response = await trainer.client.put('/agenda/default-join-url', {
      joinUrl: 'http://meet.example.com/a',
    });

    expect(response).toEqual({
      status: 400,
      body: { code: 'validation_failed', message: 'joinUrl: must contain an https URL' },
    });
  });
});
