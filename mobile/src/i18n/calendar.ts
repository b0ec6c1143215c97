import { countDaysBetween, type LocalDate } from '@faseela/domain';
import { formatDate } from '../utils/dateFormat';
import { formatHijriDayMonth } from '../utils/hijriCalendar';
import type { KeyDayOccurrence } from '../utils/keyDayDates';
import { commonCopy } from './common';
import { formatCount } from './plural';

function formatKeyDayDates({ keyDay, startDate, endDate }: KeyDayOccurrence): string {
  if (startDate !== endDate) {
    return `${formatDate(startDate, 'dayMonth')} – ${formatDate(endDate, 'dayMonth')}`;
  }
  const hijriDate = formatHijriDayMonth({ day: keyDay.hijriDay, month: keyDay.hijriMonth });
  return `${formatDate(startDate, 'weekdayDayMonth')} · ${hijriDate.replace(' ', '\u00A0')}`;
}

/** Returns undefined for a key day that has ended. */
function formatKeyDayTiming(
  { startDate, endDate }: KeyDayOccurrence,
  today: LocalDate,
): string | undefined {
  const dayCount = countDaysBetween(today, startDate);
  if (dayCount > 0) {
    return dayCount === 1 ? commonCopy.tomorrow : `In ${dayCount} days`;
  }
  if (today > endDate) {
    return undefined;
  }
  return startDate === endDate ? commonCopy.today : `Now · day ${1 - dayCount}`;
}

export const calendarCopy = {
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
  backToToday: 'Back to today',
  comingUp: 'Coming up',
  yearTitle: 'The year ahead',
  offsetTitle: 'Match your local moon sighting',
  offsetOptions: [
    { value: -1, label: '−1 day' },
    { value: 0, label: 'No change' },
    { value: 1, label: '+1 day' },
  ],
  formatKeyDayDates,
  formatKeyDayTiming,
  formatToday: (hijriDate: string): string => `Today is ${hijriDate}`,
  formatCountdown: (name: string, dayCount: number): string =>
    dayCount === 0 ? `${name} today` : `${name} in ${formatCount(dayCount, 'day')}`,
};
