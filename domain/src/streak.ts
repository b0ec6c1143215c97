import { getEpochDay, type LocalDate } from './localDate';

/** Counts the consecutive `activityDates` that end on `today` or on the day before it. */
export function calculateStreak(activityDates: Iterable<LocalDate>, today: LocalDate): number {
  const activeDays = new Set([...activityDates].map(getEpochDay));
  const currentDay = getEpochDay(today);
  const lastDay = activeDays.has(currentDay) ? currentDay : currentDay - 1;
  let streak = 0;
  while (activeDays.has(lastDay - streak)) {
    streak += 1;
  }
  return streak;
}
