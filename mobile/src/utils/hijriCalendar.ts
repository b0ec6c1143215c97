import { addDaysToDate, type LocalDate } from '@faseela/domain';
import { gregorianToHijri } from '@tabby_ai/hijri-converter';
import { commonCopy } from '../i18n/common';
import { formatDate } from './dateFormat';

export interface HijriDate {
  year: number;
  /** 1 for Muharram to 12 for Dhul-Hijjah. */
  month: number;
  day: number;
}

/** Reads the Umm al-Qura table. With `hijriOffset` +1, `date` gets the next day's table date. */
export function convertToHijri(date: LocalDate, hijriOffset: number): HijriDate {
  const tableDate = new Date(addDaysToDate(date, hijriOffset));
  return gregorianToHijri({
    year: tableDate.getUTCFullYear(),
    month: tableDate.getUTCMonth() + 1,
    day: tableDate.getUTCDate(),
  });
}

function getHijriMonthName(month: number): string {
  return commonCopy.hijriMonths[month - 1] ?? '';
}

/** Returns, for example, "30 Rajab". */
export function formatHijriDayMonth({ day, month }: Omit<HijriDate, 'year'>): string {
  return `${day} ${getHijriMonthName(month)}`;
}

/** Returns, for example, "Friday, 30 Rajab 1448". */
export function formatHijriDate(date: LocalDate, hijriOffset: number): string {
  const hijriDate = convertToHijri(date, hijriOffset);
  return `${formatDate(date, 'weekday')}, ${formatHijriDayMonth(hijriDate)} ${hijriDate.year}`;
}

/** Returns, for example, "Ramadan – Shawwal 1448". */
export function formatHijriMonthRange(
  firstDate: LocalDate,
  lastDate: LocalDate,
  hijriOffset: number,
): string {
  const first = convertToHijri(firstDate, hijriOffset);
  const last = convertToHijri(lastDate, hijriOffset);
  const lastMonth = `${getHijriMonthName(last.month)} ${last.year}`;
  if (first.month === last.month) {
    return lastMonth;
  }
  const firstYear = first.year === last.year ? '' : ` ${first.year}`;
  return `${getHijriMonthName(first.month)}${firstYear} – ${lastMonth}`;
}
