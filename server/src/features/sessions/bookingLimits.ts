import { getIsoWeekStart, SESSIONS_PER_WEEK, type LocalDate } from '@faseela/domain';
import type { UserRow } from '../../db/schema';
import type { Dependencies } from '../../dependencies';
import { getLocalDate } from '../../utils/timezone';
import { listStudentSessions } from './service';

export interface Booking {
  startsAt: Date;
  /** The date of startsAt in the student's time zone. */
  date: LocalDate;
}

/** Returns the sessions that count against the booking limits. `movedSessionId` does not count. */
export function listBookings(
  dependencies: Dependencies,
  student: UserRow,
  movedSessionId?: string,
): Booking[] {
  return listStudentSessions(dependencies, student.id)
    .filter(session => session.cancelledAt === null && session.id !== movedSessionId)
    .map(({ startsAt }) => ({ startsAt, date: getLocalDate(startsAt, student.timezone) }));
}

export function listWeekBookings(bookings: Booking[], date: LocalDate): Booking[] {
  const weekStart = getIsoWeekStart(date);
  return bookings.filter(booking => getIsoWeekStart(booking.date) === weekStart);
}

/** Returns the limit that one more session on `date` would exceed, or null. */
export function findExceededLimit(
  bookings: Booking[],
  date: LocalDate,
): 'same_day' | 'week_full' | null {
  if (bookings.some(booking => booking.date === date)) {
    return 'same_day';
  }
  return listWeekBookings(bookings, date).length >= SESSIONS_PER_WEEK ? 'week_full' : null;
}
