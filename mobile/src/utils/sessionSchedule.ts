import {
  BOOKING_HORIZON_DAYS,
  getIsoWeekStart,
  getSessionEnd,
  listConsecutiveDates,
  SESSIONS_PER_WEEK,
  type LocalDate,
} from '@faseela/domain';
import type { AgendaSession, Session } from '../api/generated';
import { convertToDate, convertToLocalDate } from './deviceDate';

export interface SessionWeek {
  weekStart: LocalDate;
  bookedCount: number;
  upcomingSessions: Session[];
  finishedSessions: Session[];
  /** Only those that can still be replaced by a booking. */
  cancelledSessions: Session[];
}

function hasEnded(session: Session, now: Date): boolean {
  return now >= getSessionEnd(convertToDate(session.startsAt));
}

/** A cached `status` stays `scheduled` after the session ends, so `now` is compared too. */
export function isUpcomingSession(session: Session, now: Date): boolean {
  return session.status === 'scheduled' && !hasEnded(session, now);
}

/** Returns the Monday of each week that has a date within the booking horizon. */
export function listBookableWeekStarts(today: LocalDate): LocalDate[] {
  return [...new Set(listConsecutiveDates(today, BOOKING_HORIZON_DAYS + 1).map(getIsoWeekStart))];
}

function createSessionWeek(weekStart: LocalDate, allSessions: Session[], now: Date): SessionWeek {
  const sessions = allSessions.filter(
    session => getIsoWeekStart(convertToLocalDate(session.startsAt)) === weekStart,
  );
  const bookedSessions = sessions.filter(session => session.status !== 'cancelled');
  const isReplaced = ({ startsAt }: Session): boolean =>
    bookedSessions.length >= SESSIONS_PER_WEEK ||
    bookedSessions.some(session => session.startsAt === startsAt);
  return {
    weekStart,
    bookedCount: bookedSessions.length,
    upcomingSessions: bookedSessions.filter(session => isUpcomingSession(session, now)),
    finishedSessions: bookedSessions.filter(session => !isUpcomingSession(session, now)),
    cancelledSessions: sessions.filter(
      session => session.status === 'cancelled' && !hasEnded(session, now) && !isReplaced(session),
    ),
  };
}

/** Returns this week, next week, and any other week that has a session still to show. */
export function groupSessionsByWeek(sessions: Session[], now: Date): SessionWeek[] {
  const requiredWeekStarts = listBookableWeekStarts(convertToLocalDate(now)).slice(0, 2);
  const sessionWeekStarts = sessions.map(({ startsAt }) =>
    getIsoWeekStart(convertToLocalDate(startsAt)),
  );
  return [...new Set([...requiredWeekStarts, ...sessionWeekStarts])]
    .sort()
    .map(weekStart => createSessionWeek(weekStart, sessions, now))
    .filter(
      week =>
        requiredWeekStarts.includes(week.weekStart) ||
        week.upcomingSessions.length + week.cancelledSessions.length > 0,
    );
}

/** Groups by the date of startsAt in the device's time zone, keeping the order of `sessions`. */
export function groupSessionsByDate(
  sessions: AgendaSession[],
): { date: LocalDate; sessions: AgendaSession[] }[] {
  const dates = sessions.map(session => convertToLocalDate(session.startsAt));
  return [...new Set(dates)].map(date => ({
    date,
    sessions: sessions.filter((_session, index) => dates[index] === date),
  }));
}
