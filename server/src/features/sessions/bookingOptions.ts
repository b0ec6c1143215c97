import { tz } from '@date-fns/tz';
import {
  addDaysToDate,
  BOOKING_HORIZON_DAYS,
  DAYS_PER_WEEK,
  hasBookingNotice,
  listConsecutiveDates,
  SESSIONS_PER_WEEK,
  type LocalDate,
} from '@faseela/domain';
import { addWeeks, isEqual } from 'date-fns';
import type { UserRow } from '../../db/schema';
import type { Dependencies } from '../../dependencies';
import { getLocalDate } from '../../utils/timezone';
import { findAssignedTrainer } from '../assignment/service';
import { loadSlots, type SlotRow } from '../availability/slots';
import { findExceededLimit, listBookings, listWeekBookings, type Booking } from './bookingLimits';
import type { BookingDay, BookingOptions, FreeSlot } from './schemas';

function describeDay(
  date: LocalDate,
  daySlots: SlotRow[],
  bookings: Booking[],
  now: Date,
): BookingDay {
  const exceededLimit = findExceededLimit(bookings, date);
  if (exceededLimit) {
    return { date, slots: [], status: exceededLimit };
  }
  const freeSlots = daySlots.filter(slot => slot.sessionId === null);
  if (freeSlots.length === 0) {
    return { date, slots: [], status: daySlots.length > 0 ? 'fully_booked' : 'no_slots' };
  }
  const slots = freeSlots
    .filter(slot => hasBookingNotice(slot.startsAt, now))
    .map(({ id, startsAt }) => ({ id, startsAt: startsAt.toISOString() }));
  return { date, slots, status: slots.length > 0 ? 'available' : 'too_soon' };
}

/** Weekly slots keep their wall-clock time in `trainerTimezone`, so the week is added there. */
function listRepeatSlots(
  days: BookingDay[],
  bookings: Booking[],
  today: LocalDate,
  trainerTimezone: string,
): FreeSlot[] {
  const repeatTimes = listWeekBookings(bookings, today).map(({ startsAt }) =>
    addWeeks(startsAt, 1, { in: tz(trainerTimezone) }),
  );
  const nextWeekBookings = listWeekBookings(bookings, addDaysToDate(today, DAYS_PER_WEEK));
  return days
    .flatMap(day => day.slots)
    .filter(slot => repeatTimes.some(repeatTime => isEqual(repeatTime, slot.startsAt)))
    .slice(0, SESSIONS_PER_WEEK - nextWeekBookings.length);
}

/** Lists each bookable date in the student's time zone. Both lists are empty without a trainer. */
export function loadBookingOptions(
  dependencies: Dependencies,
  student: UserRow,
  movedSessionId?: string,
): BookingOptions {
  const { database, clock } = dependencies;
  const trainer = findAssignedTrainer(database, student.id);
  if (!trainer) {
    return { days: [], repeatSlots: [] };
  }
  const now = clock.now();
  const today = getLocalDate(now, student.timezone);
  const bookings = listBookings(dependencies, student, movedSessionId);
  const slots = loadSlots(dependencies, trainer)
    .filter(slot => slot.startsAt > now)
    .map(slot => ({ ...slot, date: getLocalDate(slot.startsAt, student.timezone) }));
  const days = listConsecutiveDates(today, BOOKING_HORIZON_DAYS + 1).map(date => {
    const daySlots = slots.filter(slot => slot.date === date);
    return describeDay(date, daySlots, bookings, now);
  });
  return { days, repeatSlots: listRepeatSlots(days, bookings, today, trainer.timezone) };
}
