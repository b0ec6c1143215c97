import {
  SESSION_DURATION_MINUTES,
  SESSION_JOIN_LEAD_MINUTES,
  SESSION_NOTICE_HOURS,
} from './limits';

const MILLISECONDS_PER_MINUTE = 60_000;
const MILLISECONDS_PER_HOUR = 3_600_000;

export function getSessionEnd(startsAt: Date): Date {
  return new Date(startsAt.getTime() + SESSION_DURATION_MINUTES * MILLISECONDS_PER_MINUTE);
}

export function getSessionJoinTime(startsAt: Date): Date {
  return new Date(startsAt.getTime() - SESSION_JOIN_LEAD_MINUTES * MILLISECONDS_PER_MINUTE);
}

export function canJoinSession(startsAt: Date, now: Date): boolean {
  return now >= getSessionJoinTime(startsAt) && now < getSessionEnd(startsAt);
}

/** True while a session that begins at `startsAt` may still be booked or changed. */
export function hasBookingNotice(startsAt: Date, now: Date): boolean {
  return startsAt.getTime() - now.getTime() >= SESSION_NOTICE_HOURS * MILLISECONDS_PER_HOUR;
}
