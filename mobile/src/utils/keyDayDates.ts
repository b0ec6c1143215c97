import { addDaysToDate, countDaysBetween, type LocalDate } from '@faseela/domain';
import { KEY_DAYS, type KeyDay } from '../data/keyDays';
import { convertToHijri } from './hijriCalendar';

const MAX_HIJRI_MONTH_LENGTH = 30;
const MAX_HIJRI_YEAR_LENGTH = 355;

export interface KeyDayOccurrence {
  keyDay: KeyDay;
  startDate: LocalDate;
  endDate: LocalDate;
}

function getHijriMonthStart(date: LocalDate, hijriOffset: number): LocalDate {
  return addDaysToDate(date, 1 - convertToHijri(date, hijriOffset).day);
}

/** Returns the key days that overlap `firstDate` to `lastDate`, in calendar order. */
export function listKeyDayOccurrences(
  firstDate: LocalDate,
  lastDate: LocalDate,
  hijriOffset: number,
): KeyDayOccurrence[] {
  const occurrences: KeyDayOccurrence[] = [];
  let monthStart = getHijriMonthStart(firstDate, hijriOffset);
  while (monthStart <= lastDate) {
    const nextMonthStart = getHijriMonthStart(
      addDaysToDate(monthStart, MAX_HIJRI_MONTH_LENGTH),
      hijriOffset,
    );
    const monthLength = countDaysBetween(monthStart, nextMonthStart);
    const { month } = convertToHijri(monthStart, hijriOffset);
    for (const keyDay of KEY_DAYS.filter(({ hijriMonth }) => hijriMonth === month)) {
      const lastHijriDay = Math.min(keyDay.lastHijriDay ?? keyDay.hijriDay, monthLength);
      occurrences.push({
        keyDay,
        startDate: addDaysToDate(monthStart, keyDay.hijriDay - 1),
        endDate: addDaysToDate(monthStart, lastHijriDay - 1),
      });
    }
    monthStart = nextMonthStart;
  }
  return occurrences.filter(
    ({ startDate, endDate }) => startDate <= lastDate && endDate >= firstDate,
  );
}

/** Returns each key day once, at its first start on or after `firstDate`, in date order. */
export function listNextKeyDays(firstDate: LocalDate, hijriOffset: number): KeyDayOccurrence[] {
  const lastDate = addDaysToDate(firstDate, MAX_HIJRI_YEAR_LENGTH);
  return listKeyDayOccurrences(firstDate, lastDate, hijriOffset)
    .filter(({ startDate }) => startDate >= firstDate)
    .slice(0, KEY_DAYS.length);
}

export function findNextKeyDay(
  firstDate: LocalDate,
  hijriOffset: number,
): KeyDayOccurrence | undefined {
  return listNextKeyDays(firstDate, hijriOffset)[0];
}
