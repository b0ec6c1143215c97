import { addDaysToDate, type LocalDate } from './localDate';

/** Counts the consecutive `activityDates` that end on `today` or on the day before it. */
export function calculateStreak(activityDates: Iterable<LocalDate>, today: LocalDate): number {
  const dates = new Set(activityDates);
  let date = dates.has(today) ? today : addDaysToDate(today, -1);
  let streak = 0;
  while (dates.has(date)) {
    streak += 1;
    date = addDaysToDate(date, -1);
  }
  return streak;
}
