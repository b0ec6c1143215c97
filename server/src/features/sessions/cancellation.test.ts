import { describe, expect, it } from 'vitest';
import { createSessionFixture } from '../../../testing/sessionFixture';
import { notifications } from '../../db/schema';
import { cancelFutureSessions } from './cancellation';

const TUESDAY = '2027-01-05T17:00:00.000Z';
const IN_PROGRESS = '2027-01-04T08:30:00Z';
const ENDED = '2027-01-03T17:00:00Z';

describe('POST /sessions/{sessionId}/cancel', () => {
  it('notifies the student once', async () => {
    const { addSession, dependencies, student, trainer } = await createSessionFixture();
    const session = addSession(TUESDAY);

    await trainer.client.post(`/sessions/${session.id}/cancel`);
    await trainer.client.post(`/sessions/${session.id}/cancel`);

    expect(dependencies.database.select().from(notifications).all()).toMatchObject([
      { userId: student.id, content: { type: 'session_cancelled', startsAt: TUESDAY } },
    ]);
  });

  it('lets the student rebook', async () => {
    const { addSession, bookTime, trainer } = await createSessionFixture();

    await trainer.client.post(`/sessions/${addSession(TUESDAY).id}/cancel`);

    expect((await bookTime(TUESDAY)).status).toBe(201);
  });

  it.each([
    ['is in progress', IN_PROGRESS, 200],
    ['has ended', ENDED, 409],
  ])('for a session that %s, at %s, returns %i', async (_description, startsAt, expectedStatus) => {
    const { addSession, trainer } = await createSessionFixture();

    const response = await trainer.client.post(`/sessions/${addSession(startsAt).id}/cancel`);

    expect(response.status).toBe(expectedStatus);
  });

  it('returns 404 to another trainer', async () => {
    const { addSession, createTrainer } = await createSessionFixture();
    const session = addSession(TUESDAY);

    expect((await createTrainer().client.post(`/sessions/${session.id}/cancel`)).status).toBe(404);
  });
});

describe('cancelFutureSessions', () => {
  it('cancels only the sessions that have not ended', async () => {
    const { addSession, dependencies, listSessions, student } = await createSessionFixture();
    [ENDED, IN_PROGRESS, TUESDAY].forEach(startsAt => addSession(startsAt));

    cancelFutureSessions(dependencies, student.id);

    expect((await listSessions()).map(session => session.status)).toEqual([
      'done',
      'cancelled',
      'cancelled',
    ]);
  });

  it('frees the slot for another student', async () => {
    const { addSession, bookTime, createStudent, dependencies } = await createSessionFixture();
    const { studentId } = addSession(TUESDAY, createStudent());

    cancelFutureSessions(dependencies, studentId);

    expect((await bookTime(TUESDAY)).status).toBe(201);
  });
});
