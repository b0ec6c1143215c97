import {
  addDaysToDate,
  countDaysBetween,
  DAYS_PER_WEEK,
  getIsoWeekStart,
  getSessionEnd,
  getSessionJoinTime,
  type LocalDate,
} from '@faseela/domain';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { AgendaSession } from '../api/generated';
import { agendaCopy } from '../i18n/agenda';
import { availabilityCopy } from '../i18n/availability';
import { sessionsCopy } from '../i18n/sessions';
import { formatDate, formatRelativeDay } from './dateFormat';
import { convertToDate, convertToLocalDate, type DateInput } from './deviceDate';

const BYTES_PER_KILOBYTE = 1024;
const COUNTDOWN_MINUTES = 60;
/** Any Monday of a week without a clock change. */
const REFERENCE_MONDAY = '2001-01-01';

/** "4:45 – 5:45 pm", or "11:00 am – 12:00" when the session crosses noon or midnight. */
export function formatTimeRange(startsAt: string): string {
  const start = convertToDate(startsAt);
  const end = getSessionEnd(start);
  const isMorning = (time: Date): boolean => time.getHours() < 12;
  return isMorning(start) === isMorning(end)
    ? `${formatDate(start, 'shortTime')} – ${formatDate(end, 'time')}`
    : `${formatDate(start, 'time')} – ${formatDate(end, 'shortTime')}`;
}

/** "4:45 pm" with a no-break space, for use in a sentence. */
function formatUnbreakableTime(time: DateInput): string {
  return formatDate(time, 'time').replace(' ', '\u00A0');
}

/** "Friday 8 January, 4:45 pm" */
export function formatSessionStart(startsAt: DateInput): string {
  return `${formatDate(startsAt, 'longWeekdayDayMonth')}, ${formatUnbreakableTime(startsAt)}`;
}

/** "Tomorrow, 10:00 am", "Sun, 11:00 am" within the next six days, or else "27 Jan, 12:30 pm". */
export function formatNextSession(startsAt: string, today: LocalDate): string {
  const dayOffset = countDaysBetween(today, convertToLocalDate(startsAt));
  const isWithinWeek = dayOffset >= 0 && dayOffset < DAYS_PER_WEEK;
  const day = formatRelativeDay(startsAt, today, isWithinWeek ? 'shortWeekday' : 'shortDayMonth');
  return `${day}, ${formatDate(startsAt, 'time')}`;
}

/** "Friday 4:45 pm" */
export function formatWeekdayTime(startsAt: DateInput): string {
  return `${formatDate(startsAt, 'weekday')} ${formatUnbreakableTime(startsAt)}`;
}

/** `weekday` is 1 for Monday. */
export function formatWeekday(weekday: number, patternName: 'weekday' | 'shortWeekday'): string {
  return formatDate(addDaysToDate(REFERENCE_MONDAY, weekday - 1), patternName);
}

/** Formats the `HH:mm` of a weekly time as "4:45 pm". */
export function formatStartTime(startTime: string): string {
  return formatDate(`${REFERENCE_MONDAY}T${startTime}`, 'time');
}

/** "4–10 January", or "28 Dec – 3 Jan" across two months. */
export function formatWeekRange(weekStart: LocalDate): string {
  const weekEnd = addDaysToDate(weekStart, DAYS_PER_WEEK - 1);
  return formatDate(weekStart, 'monthYear') === formatDate(weekEnd, 'monthYear')
    ? `${formatDate(weekStart, 'day')}–${formatDate(weekEnd, 'dayMonth')}`
    : `${formatDate(weekStart, 'shortDayMonth')} – ${formatDate(weekEnd, 'shortDayMonth')}`;
}

export function formatWeekName(weekStart: LocalDate, today: LocalDate): string {
  const weekOffset = countDaysBetween(getIsoWeekStart(today), weekStart) / DAYS_PER_WEEK;
  return [sessionsCopy.thisWeek, sessionsCopy.nextWeek][weekOffset] ?? formatWeekRange(weekStart);
}

/** `startsAt` belongs to a session that has not ended. */
export function formatSessionCountdown(startsAt: string, now: Date): string {
  const minuteCount = differenceInMinutes(convertToDate(startsAt), now);
  if (minuteCount <= 0) {
    return sessionsCopy.inProgress;
  }
  if (minuteCount < COUNTDOWN_MINUTES) {
    return sessionsCopy.formatStartsIn(minuteCount);
  }
  const today = convertToLocalDate(now);
  const dayCount = countDaysBetween(today, convertToLocalDate(startsAt));
  return dayCount > 1 ? sessionsCopy.formatInDays(dayCount) : formatRelativeDay(startsAt, today);
}

export function formatJoinTime(startsAt: string): string {
  return sessionsCopy.formatJoinFrom(
    formatDate(getSessionJoinTime(convertToDate(startsAt)), 'time'),
  );
}

/** Returns the host and the path. The query of a meeting URL can hold its password. */
export function formatJoinUrl(joinUrl: string): string {
  return joinUrl.replace(/^https:\/\/|[?#].*/g, '');
}

export function formatFileSize(sizeBytes: number): string {
  const kilobytes = Math.ceil(sizeBytes / BYTES_PER_KILOBYTE);
  return kilobytes < BYTES_PER_KILOBYTE
    ? `${kilobytes} KB`
    : `${(kilobytes / BYTES_PER_KILOBYTE).toFixed(1)} MB`;
}

/** Returns the start on the student's clock, or undefined when it equals the device's. */
export function formatStudentTime({
  startsAt,
  studentLocalStart,
}: AgendaSession): string | undefined {
  const studentTime = formatWeekdayTime(studentLocalStart);
  return studentTime === formatWeekdayTime(startsAt)
    ? undefined
    : agendaCopy.formatStudentTime(studentTime);
}

/** "New York time" for America/New_York. The sign in the name of an Etc zone is inverted. */
export function formatTimezoneName(timezone: string): string {
  const city = timezone
    .replace(/^Etc\/GMT([+-])/, (_match, sign) => (sign === '+' ? 'GMT-' : 'GMT+'))
    .replace(/^.*\//, '')
    .replaceAll('_', ' ');
  return availabilityCopy.timezone.formatName(city);
}
