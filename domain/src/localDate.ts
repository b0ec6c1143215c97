/** A calendar date in `YYYY-MM-DD` form. It has no time zone and sorts as a string. */
export type LocalDate = string;

const MILLISECONDS_PER_DAY = 86_400_000;

// Date.parse reads a date-only string as UTC midnight, so every day here is 24 hours long.
export function addDaysToDate(date: LocalDate, dayCount: number): LocalDate {
  return new Date(Date.parse(date) + dayCount * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

/** The number of days from 1970-01-01 to `date`. */
export function getEpochDay(date: LocalDate): number {
  return Date.parse(date) / MILLISECONDS_PER_DAY;
}

/** Negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return getEpochDay(endDate) - getEpochDay(startDate);
}

/** 1 for Monday to 7 for Sunday. */
export function getIsoWeekday(date: LocalDate): number {
  return new Date(date).getUTCDay() || 7;
}

export function getIsoWeekStart(date: LocalDate): LocalDate {
  return addDaysToDate(date, 1 - getIsoWeekday(date));
}

export function listConsecutiveDates(startDate: LocalDate, dayCount: number): LocalDate[] {
  return Array.from({ length: dayCount }, (_, index) => addDaysToDate(startDate, index));
}
