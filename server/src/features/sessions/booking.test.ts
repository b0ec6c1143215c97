import { describe, expect, it, vi } from 'vitest';
import { createSessionFixture } from '../../../testing/sessionFixture';
import { connectSocket } from '../../../testing/socketClient';

const TUESDAY = '2027-01-05T17:00:00.000Z';
const THURSDAY = '2027-01-07T17:00:00.000Z';

describe('POST /sessions/book', () => {
  it('creates a scheduled session', async () => {
    const { bookTime, listSessions } = await createSessionFixture();

    await bookTime(TUESDAY);

    expect(await listSessions()).toMatchObject([{ startsAt: TUESDAY, status: 'scheduled' }]);
  });

  it('returns 409 when the slot is already booked', async () => {
    const { addSession, bookTime, createStudent } = await createSessionFixture();
    addSession(TUESDAY, createStudent());

    expect(await bookTime(TUESDAY)).toEqual({
      status: 409,
      body: { code: 'slot_taken', message: 'That time was just taken' },
    });
  });

  it('accepts one of 200 concurrent bookings of a slot', { timeout: 60_000 }, async () => {
    const { addSlot, createStudent } = await createSessionFixture();
    const slotId = addSlot(TUESDAY);
    const students = Array.from({ length: 200 }, () => createStudent());

    const responses = await Promise.all(
      students.map(student => student.client.post('/sessions/book', { slotId })),
    );

    expect(responses.filter(response => response.status === 201)).toHaveLength(1);
    expect(responses.filter(response => response.status === 409)).toHaveLength(199);
  });

  it('is backed by a unique constraint on the slot', async () => {
    const { addSession, createStudent } = await createSessionFixture();
    addSession(TUESDAY);

    expect(() => addSession(TUESDAY, createStudent())).toThrow('UNIQUE constraint failed');
  });

  it('refuses a second session on the same day', async () => {
    const { addSession, bookTime } = await createSessionFixture();
    addSession(TUESDAY);

    expect((await bookTime('2027-01-05T19:00:00Z')).body.code).toBe('session_same_day');
  });

  it.each([
    ['2027-01-02', { status: 409, body: { code: 'session_week_full' } }],
    ['2027-01-04', { status: 201 }],
  ])(
    'with sessions on 2026-12-29 and 12-31, answers %s with %o',
    async (date, expectedResponse) => {
      const { addSession, bookTime } = await createSessionFixture({ now: '2026-12-28T09:00:00Z' });
      addSession('2026-12-29T17:00:00Z');
      addSession('2026-12-31T17:00:00Z');

      expect(await bookTime(`${date}T17:00:00Z`)).toMatchObject(expectedResponse);
    },
  );

  it('counts finished sessions against the weekly limit', async () => {
    const { addSession, bookTime } = await createSessionFixture({ now: '2027-01-10T09:00:00Z' });
    addSession('2027-01-04T07:00:00Z');
    addSession(TUESDAY);

    expect((await bookTime('2027-01-10T17:00:00Z')).body.code).toBe('session_week_full');
  });

  it('takes the day from the time zone of the student', async () => {
    const { addSession, bookTime } = await createSessionFixture({ studentTimezone: 'Asia/Tokyo' });
    addSession(TUESDAY);

    expect((await bookTime('2027-01-06T09:00:00Z')).body.code).toBe('session_same_day');
  });

  it('takes the week from the time zone of the student', async () => {
    const { addSession, bookTime } = await createSessionFixture({ studentTimezone: 'Asia/Tokyo' });
    addSession(TUESDAY);
    addSession(THURSDAY);

    expect((await bookTime('2027-01-10T17:00:00Z')).status).toBe(201);
  });

  it.each([
    ['2027-01-04T10:59:00Z', { status: 409, body: { code: 'session_too_soon' } }],
    ['2027-01-04T11:00:00Z', { status: 201 }],
    ['2027-02-01T23:00:00Z', { status: 201 }],
    ['2027-02-02T00:00:00Z', { status: 409, body: { code: 'session_too_far_ahead' } }],
  ])('at 09:00 on 2027-01-04, answers %s with %o', async (startsAt, expectedResponse) => {
    const { bookTime } = await createSessionFixture();

    expect(await bookTime(startsAt)).toMatchObject(expectedResponse);
  });

  it('returns 404 for a slot of another trainer', async () => {
    const { addSlot, createStudent, createTrainer } = await createSessionFixture();
    const student = createStudent({ trainerId: createTrainer().id });

    const response = await student.client.post('/sessions/book', { slotId: addSlot(TUESDAY) });

    expect(response.status).toBe(404);
  });

  it('names slotId when it has the wrong type', async () => {
    const { student } = await createSessionFixture();

    const response = await student.client.post('/sessions/book', { slotId: 7 });

    expect(response.status).toBe(400);
    expect(response.body.message).toMatch(/^slotId:/);
  });

  it('emits session:changed only to the student and her trainer', async () => {
    const { baseUrl, bookTime, createStudent, dependencies, student, trainer } =
      await createSessionFixture();
    const accounts = [student, trainer, createStudent()];
    const sockets = await Promise.all(accounts.map(({ token }) => connectSocket(baseUrl, token)));

    await bookTime(TUESDAY);
    // A socket receives events in order, so this one marks the end of the booking's events.
    dependencies.realtime.emitEvent(
      accounts.map(({ id }) => id),
      'week:published',
      { weekNumber: 1 },
    );

    await expect
      .poll(() => sockets.map(socket => socket.receivedEvents.map(event => event.eventName)))
      .toEqual([
        ['session:changed', 'week:published'],
        ['session:changed', 'reminder', 'week:published'],
        ['week:published'],
      ]);
  });
});

describe('POST /sessions/book-batch', () => {
  it('books both slots', async () => {
    const { addSlot, listSessions, student } = await createSessionFixture();

    await student.client.post('/sessions/book-batch', {
      slotIds: [addSlot(TUESDAY), addSlot(THURSDAY)],
    });

    expect(await listSessions()).toMatchObject([{ startsAt: TUESDAY }, { startsAt: THURSDAY }]);
  });

  it('books neither slot when one is already booked', async () => {
    const { addSession, addSlot, createStudent, listSessions, student } =
      await createSessionFixture();
    const slotIds = [addSlot(TUESDAY), addSession(THURSDAY, createStudent()).slotId];

    const response = await student.client.post('/sessions/book-batch', { slotIds });

    expect(response.body.code).toBe('slot_taken');
    expect(await listSessions()).toEqual([]);
  });

  it('emits no event for a booking that is rolled back', async () => {
    const { addSession, addSlot, createStudent, dependencies, student } =
      await createSessionFixture();
    const slotIds = [addSlot(TUESDAY), addSession(THURSDAY, createStudent()).slotId];
    const emitEvent = vi.spyOn(dependencies.realtime, 'emitEvent');

    await student.client.post('/sessions/book-batch', { slotIds });

    expect(emitEvent).not.toHaveBeenCalled();
  });
});
