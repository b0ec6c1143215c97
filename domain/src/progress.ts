import { DAYS_PER_WEEK, PROGRAMME_WEEK_COUNT, WEEKS_PER_STAGE } from './limits';
import { countDaysBetween, type LocalDate } from './localDate';

export const DAY_INDEXES = [1, 2, 3, 4, 5, 6, 7] as const;

export type StageNumber = 1 | 2 | 3 | 4;

interface PlannedPractice {
  id: number;
  dayIndex: number;
  required: boolean;
}

export function isDayFinished(
  practices: readonly PlannedPractice[],
  completedPracticeIds: ReadonlySet<number>,
  dayIndex: number,
): boolean {
  const requiredPractices = practices.filter(
    practice => practice.dayIndex === dayIndex && practice.required,
  );
  return (
    requiredPractices.length > 0 &&
    requiredPractices.every(practice => completedPracticeIds.has(practice.id))
  );
}

/** `practices` are those of one week. */
export function countFinishedDays(
  practices: readonly PlannedPractice[],
  completedPracticeIds: ReadonlySet<number>,
): number {
  return DAY_INDEXES.filter(dayIndex => isDayFinished(practices, completedPracticeIds, dayIndex))
    .length;
}

/** `openedOn` is day 1. The result is clamped to 1..7. */
export function calculateDayIndex(openedOn: LocalDate, today: LocalDate): number {
  return Math.min(Math.max(countDaysBetween(openedOn, today) + 1, 1), DAYS_PER_WEEK);
}

/** Returns 0..100, unrounded. `openWeekDaysFinished` is 0 when no week is open. */
export function calculateOverallPercent(
  closedWeekCount: number,
  openWeekDaysFinished: number,
): number {
  return ((closedWeekCount + openWeekDaysFinished / DAYS_PER_WEEK) / PROGRAMME_WEEK_COUNT) * 100;
}

/** `weekNumber` is 1..24. */
export function getStageNumber(weekNumber: number): StageNumber {
  return Math.ceil(weekNumber / WEEKS_PER_STAGE) as StageNumber;
}
