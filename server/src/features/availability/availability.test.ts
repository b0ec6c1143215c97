import { describe, expect, it } from 'vitest';
import type { ApiResponse } from '../../../testing/apiClient';
import { createSessionFixture } from '../../../testing/sessionFixture';
import type { TestAccount } from '../../../testing/testServer';
import type { Availability } from './schemas';

const FIRST_SUNDAY = '2027-01-10T17:00:00.000Z';
const SECOND_SUNDAY = '2027-01-17T17:00:00.000Z';
const FIRST_SUNDAY_SLOTS_PATH =
  '/availability/slots?from=2027-01-10T00:00:00Z&until=2027-01-11T00:00:00Z';

function addWeeklyTime(
  trainer: TestAccount,
  startTime = '17:00',
  weekday = 7,
): Promise<ApiResponse> {
  return trainer.client.post('/availability/weekly-times', {
    weeklyTimes: [{ weekday, startTime }],
  });
}

async function listSlots(trainer: TestAccount): Promise<Availability['slots']> {
  return (await trainer.client.get<Availability>('/availability')).body.slots;
}

async function listSlotTimes(trainer: TestAccount, slotCount?: number): Promise<string[]> {
  return (await listSlots(trainer)).slice(0, slotCount).map(slot => slot.startsAt);
}

async function removeFirstSlot(trainer: TestAccount): Promise<ApiResponse> {
  const [slot] = await listSlots(trainer);
  return trainer.client.delete(`/availability/slots/${slot?.id}`);
}

describe('weekly times', () => {
  it('keeps Sunday 17:00 in Europe/London across the clock change', async () => {
    const { trainer } = await createSessionFixture({ now: '2027-03-15T09:00:00Z' });

    await addWeeklyTime(trainer);

    expect(await listSlotTimes(trainer, 2)).toEqual([
      '2027-03-21T17:00:00.000Z',
      '2027-03-28T16:00:00.000Z',
    ]);
  });

  it('generates one slot for two times that the clock change merges', async () => {
    const { trainer } = await createSessionFixture({ now: '2027-03-27T09:00:00Z' });

    await addWeeklyTime(trainer, '01:30');
    await addWeeklyTime(trainer, '02:30');

    expect(await listSlotTimes(trainer, 2)).toEqual([
      '2027-03-28T01:30:00.000Z',
      '2027-04-04T00:30:00.000Z',
    ]);
  });

  it('rolls forward as time passes', async () => {
    const { clock, trainer } = await createSessionFixture();
    await addWeeklyTime(trainer);

    clock.setTime('2027-03-01T09:00:00Z');

    expect(await listSlotTimes(trainer, 1)).toEqual(['2027-03-07T17:00:00.000Z']);
  });

  it('moves free slots, but not booked ones, when the time zone changes', async () => {
    const { addSession, trainer } = await createSessionFixture();
    await addWeeklyTime(trainer);
    addSession(FIRST_SUNDAY);

    await trainer.client.patch('/me/settings', { timezone: 'America/New_York' });

    expect(await listSlotTimes(trainer, 3)).toEqual([
      FIRST_SUNDAY,
      '2027-01-10T22:00:00.000Z',
      '2027-01-17T22:00:00.000Z',
    ]);
  });

  it('refuses a booking of a slot from before the time zone changed', async () => {
    const { student, trainer } = await createSessionFixture();
    await addWeeklyTime(trainer);
    const [slot] = await listSlots(trainer);

    await trainer.client.patch('/me/settings', { timezone: 'America/New_York' });

    expect((await student.client.post('/sessions/book', { slotId: slot?.id })).status).toBe(404);
  });

  it('keeps a booked slot when its weekly time is removed', async () => {
    const { addSession, trainer } = await createSessionFixture();
    await addWeeklyTime(trainer);
    addSession(SECOND_SUNDAY);

    await trainer.client.delete('/availability/weekly-times/7/17:00');

    expect(await listSlotTimes(trainer)).toEqual([SECOND_SUNDAY]);
  });

  it('skips an occurrence that overlaps a booked slot', async () => {
    const { addSession, trainer } = await createSessionFixture();
    addSession('2027-01-10T16:30:00Z');

    await addWeeklyTime(trainer);

    expect(await listSlotTimes(trainer, 2)).toEqual(['2027-01-10T16:30:00.000Z', SECOND_SUNDAY]);
  });

  it.each([
    ['22:30', 7, 200],
    ['22:45', 7, 409],
    ['00:15', 1, 409],
    ['24:00', 7, 400],
  ])(
    'beside Sunday 23:30, answers %s on weekday %i with %i',
    async (startTime, weekday, expectedStatus) => {
      const { trainer } = await createSessionFixture();
      await addWeeklyTime(trainer, '23:30');

      expect((await addWeeklyTime(trainer, startTime, weekday)).status).toBe(expectedStatus);
    },
  );
});

describe('single slots', () => {
  it.each([
    ['2027-01-10T17:30:00Z', 'slot_overlap'],
    ['2027-01-04T10:00:00Z', 'session_too_soon'],
    ['2027-03-01T10:00:00Z', 'session_too_far_ahead'],
  ])('refuses an extra slot at %s with %s', async (startsAt, expectedCode) => {
    const { trainer } = await createSessionFixture();
    await addWeeklyTime(trainer);

    expect((await trainer.client.post('/availability/slots', { startsAt })).body.code).toBe(
      expectedCode,
    );
  });

  it('does not generate a removed weekly slot again', async () => {
    const { trainer } = await createSessionFixture();
    await addWeeklyTime(trainer);

    await removeFirstSlot(trainer);

    expect(await listSlotTimes(trainer, 1)).toEqual([SECOND_SUNDAY]);
  });

  it('restores a removed weekly slot that is added as an extra slot', async () => {
    const { trainer } = await createSessionFixture();
    await addWeeklyTime(trainer);
    await removeFirstSlot(trainer);

    await trainer.client.post('/availability/slots', { startsAt: FIRST_SUNDAY });

    expect(await listSlotTimes(trainer, 1)).toEqual([FIRST_SUNDAY]);
  });

  it('refuses to remove a booked slot', async () => {
    const { addSession, trainer } = await createSessionFixture();
    addSession(FIRST_SUNDAY);

    expect((await removeFirstSlot(trainer)).body.code).toBe('slot_booked');
  });

  it('returns 404 for the slot of another trainer', async () => {
    const { addSlot, createTrainer } = await createSessionFixture();

    const response = await createTrainer().client.delete(
      `/availability/slots/${addSlot(FIRST_SUNDAY)}`,
    );

    expect(response.status).toBe(404);
  });

  it('removes the free slots of a day and keeps the booked one', async () => {
    const { addSession, addSlot, trainer } = await createSessionFixture();
    addSlot('2027-01-10T10:00:00Z');
    addSession(FIRST_SUNDAY);
    addSlot(SECOND_SUNDAY);

    await trainer.client.delete(FIRST_SUNDAY_SLOTS_PATH);

    expect(await listSlotTimes(trainer)).toEqual([FIRST_SUNDAY, SECOND_SUNDAY]);
  });

  it('leaves a removed day empty when an extra slot overlapped a weekly time', async () => {
    const { addSlot, trainer } = await createSessionFixture();
    addSlot('2027-01-10T16:30:00Z');
    await addWeeklyTime(trainer);

    await trainer.client.delete(FIRST_SUNDAY_SLOTS_PATH);

    expect(await listSlotTimes(trainer, 1)).toEqual([SECOND_SUNDAY]);
  });
});

describe('PUT /availability/accepting-students', () => {
  it('stops the check-in from assigning the trainer', async () => {
    const { createStudent, trainer } = await createSessionFixture();

    await trainer.client.put('/availability/accepting-students', { acceptingStudents: false });

    expect((await createStudent().client.get('/path')).body).toMatchObject({ trainerName: null });
  });

  it('leaves a student on the waiting list for an admin to assign', async () => {
    const { createStudent, trainer } = await createSessionFixture();
    const student = createStudent({ trainerId: null });

    await trainer.client.put('/availability/accepting-students', { acceptingStudents: true });

    expect((await student.client.get('/path')).body).toMatchObject({ trainerName: null });
  });

  it('still opens week 1 when no trainer is accepting', async () => {
    const { createStudent, trainer } = await createSessionFixture();

    await trainer.client.put('/availability/accepting-students', { acceptingStudents: false });

    expect((await createStudent().client.get('/path')).body).toHaveProperty(
      'weeks.0.state',
      'open',
    );
  });
});
