import { TZDate } from '@date-fns/tz';
import {
  BOOKING_HORIZON_DAYS,
  DAYS_PER_WEEK,
  getIsoWeekday,
  listConsecutiveDates,
  SESSION_DURATION_MINUTES,
  type LocalDate,
} from '@faseela/domain';
import { minutesInDay, minutesInHour } from 'date-fns/constants';
import { getLocalDate } from '../../utils/timezone';
import type { WeeklyTime } from './schemas';

const MINUTES_PER_WEEK = DAYS_PER_WEEK * minutesInDay;

/** Today, the booking horizon, and two dates by which a student's time zone can lag behind. */
const GENERATED_DATE_COUNT = 1 + BOOKING_HORIZON_DAYS + 2;

function getMinuteOfWeek({ weekday, startTime }: WeeklyTime): number {
  const [hour = 0, minute = 0] = startTime.split(':').map(Number);
  return weekday * minutesInDay + hour * minutesInHour + minute;
}

/** Equal times do not overlap. Sunday 23:30 overlaps Monday 00:00. */
export function doWeeklyTimesOverlap(first: WeeklyTime, second: WeeklyTime): boolean {
  const distance = Math.abs(getMinuteOfWeek(first) - getMinuteOfWeek(second));
  return distance > 0 && Math.min(distance, MINUTES_PER_WEEK - distance) < SESSION_DURATION_MINUTES;
}

function convertToInstant(date: LocalDate, startTime: string, timezone: string): Date {
  const [year = 0, month = 1, day = 1] = date.split('-').map(Number);
  const [hour = 0, minute = 0] = startTime.split(':').map(Number);
  return new Date(new TZDate(year, month - 1, day, hour, minute, timezone).getTime());
}

/** Returns the instants after `now` at which `weeklyTimes` occur as wall-clock times in `timezone`. */
export function listOccurrences(weeklyTimes: WeeklyTime[], timezone: string, now: Date): Date[] {
  return listConsecutiveDates(getLocalDate(now, timezone), GENERATED_DATE_COUNT)
    .flatMap(date =>
      weeklyTimes
        .filter(({ weekday }) => weekday === getIsoWeekday(date))
        .map(({ startTime }) => convertToInstant(date, startTime, timezone)),
    )
    .filter(startsAt => startsAt > now);
}
