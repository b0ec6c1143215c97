/** A calendar date in `YYYY-MM-DD` form. It has no time zone and sorts as a string. */
export type LocalDate = string;

const MILLISECONDS_PER_DAY = 86_400_000;

// Date.parse reads a date-only string as UTC midnight, so every day here is 24 hours long.
export function addDaysToDate(date: LocalDate, dayCount: number): LocalDate {
  return new Date(Date.parse(date) + dayCount * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

/** Negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / MILLISECONDS_PER_DAY;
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
