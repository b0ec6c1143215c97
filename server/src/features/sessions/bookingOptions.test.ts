import { describe, expect, it } from 'vitest';
import { createSessionFixture } from '../../../testing/sessionFixture';
import type { TestAccount } from '../../../testing/testServer';
import type { BookingOptions } from './schemas';

async function getBookingOptions(student: TestAccount, query = ''): Promise<BookingOptions> {
  return (await student.client.get<BookingOptions>(`/sessions/slots${query}`)).body;
}

describe('GET /sessions/slots', () => {
  it('gives the reason why each day is unavailable', async () => {
    const { addSession, addSlot, createStudent, student } = await createSessionFixture();
    addSlot('2027-01-04T10:00:00Z');
    addSession('2027-01-05T17:00:00Z');
    addSession('2027-01-06T17:00:00Z', createStudent());
    addSlot('2027-01-08T17:00:00Z');

    const { days } = await getBookingOptions(student);

    expect(days.slice(0, 5).map(day => day.status)).toEqual([
      'too_soon',
      'same_day',
      'fully_booked',
      'no_slots',
      'available',
    ]);
  });

  it('offers no slot in a week with two sessions', async () => {
    const { addSession, addSlot, student } = await createSessionFixture();
    addSlot('2027-01-04T17:00:00Z');
    addSession('2027-01-05T17:00:00Z');
    addSession('2027-01-06T17:00:00Z');

    const { days } = await getBookingOptions(student);

    expect(days[0]).toEqual({ date: '2027-01-04', status: 'week_full', slots: [] });
  });

  it('offers the other slots on the day of movedSessionId', async () => {
    const { addSession, addSlot, student } = await createSessionFixture();
    const session = addSession('2027-01-04T17:00:00Z');
    const slotId = addSlot('2027-01-04T19:00:00Z');

    const { days } = await getBookingOptions(student, `?movedSessionId=${session.id}`);

    expect(days[0]?.slots).toMatchObject([{ id: slotId }]);
  });

  it('lists a slot under its date in the time zone of the student', async () => {
    const { addSlot, student } = await createSessionFixture({ studentTimezone: 'Asia/Tokyo' });
    addSlot('2027-01-05T17:00:00Z');

    const { days } = await getBookingOptions(student);

    expect(days.find(day => day.status === 'available')?.date).toBe('2027-01-06');
  });

  it('repeats a weekly time across a clock change', async () => {
    const { addSession, student, trainer } = await createSessionFixture({
      now: '2027-03-20T09:00:00Z',
    });
    await trainer.client.post('/availability/weekly-times', {
      weeklyTimes: [{ weekday: 7, startTime: '17:00' }],
    });
    addSession('2027-03-21T17:00:00Z');

    const { repeatSlots } = await getBookingOptions(student);

    expect(repeatSlots).toMatchObject([{ startsAt: '2027-03-28T16:00:00.000Z' }]);
  });

  it('repeats only as many times as next week has room for', async () => {
    const { addSession, addSlot, student } = await createSessionFixture();
    ['05', '07', '11'].forEach(day => addSession(`2027-01-${day}T17:00:00Z`));
    ['12', '14'].forEach(day => addSlot(`2027-01-${day}T17:00:00Z`));

    const { repeatSlots } = await getBookingOptions(student);

    expect(repeatSlots).toMatchObject([{ startsAt: '2027-01-12T17:00:00.000Z' }]);
  });

  it('is empty for a student without a trainer', async () => {
    const { createStudent } = await createSessionFixture();

    expect(await getBookingOptions(createStudent({ trainerId: null }))).toEqual({
      days: [],
      repeatSlots: [],
    });
  });
});
