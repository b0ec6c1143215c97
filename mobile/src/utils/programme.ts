import {
  addDaysToDate,
  calculateDayIndex,
  calculateOverallPercent,
  canSubmitReview,
  countFinishedDays,
  isDayFinished,
  type LocalDate,
} from '@faseela/domain';
import type { Content, Path, PracticeItem, Week } from '../api/generated';

export interface OpenWeek {
  week: Week;
  openedOn: LocalDate;
  /** Today's day of the week, from 1 to 7. */
  dayIndex: number;
  daysFinished: number;
  canSubmitReview: boolean;
}

export interface Programme {
  path: Path;
  content: Content;
  /** The last week that was opened; it is closed when `openWeek` is null. */
  currentWeek: Week;
  /** Null while the next week is unpublished, and after week 24. */
  openWeek: OpenWeek | null;
  closedWeekCount: number;
  overallPercent: number;
  completedPracticeIds: ReadonlySet<number>;
}

export function findWeek(content: Content, weekNumber: number): Week | undefined {
  return content.weeks.find(week => week.number === weekNumber);
}

/** Returns null unless week `weekNumber` is the open one. */
export function findOpenWeek(
  programme: Programme | undefined,
  weekNumber: number,
): OpenWeek | null {
  return programme?.openWeek?.week.number === weekNumber ? programme.openWeek : null;
}

export function listDayPractices(week: Week, dayIndex: number): PracticeItem[] {
  return week.practices.filter(practice => practice.dayIndex === dayIndex);
}

/** Returns null unless `practiceItemId` belongs to a day of `openWeek` before today. */
export function findPastPracticeDate(
  { week, openedOn, dayIndex }: OpenWeek,
  practiceItemId: number | undefined,
): LocalDate | null {
  const practice = week.practices.find(({ id }) => id === practiceItemId);
  return practice && practice.dayIndex < dayIndex
    ? addDaysToDate(openedOn, practice.dayIndex - 1)
    : null;
}

/** `completedIds` is the state after `practice` was toggled. */
export function isDayFinishedBy(
  practice: PracticeItem,
  week: Week,
  completedIds: readonly number[],
): boolean {
  return (
    practice.required && isDayFinished(week.practices, new Set(completedIds), practice.dayIndex)
  );
}

/** Returns undefined while `content` is older than `path` and lacks the current week. */
export function buildProgramme(
  path: Path,
  content: Content,
  completedIds: readonly number[],
  today: LocalDate,
): Programme | undefined {
  const week = findWeek(content, path.currentWeek);
  if (!week) {
    return undefined;
  }
  const completedPracticeIds = new Set(completedIds);
  const daysFinished = countFinishedDays(week.practices, completedPracticeIds);
  const openedOn = path.weeks.find(progress => progress.state === 'open')?.openedOn;
  const openWeek = openedOn
    ? {
        week,
        openedOn,
        daysFinished,
        dayIndex: calculateDayIndex(openedOn, today),
        canSubmitReview: canSubmitReview({ openedOn, daysFinished }, today),
      }
    : null;
  const closedWeekCount = path.weeks.filter(progress => progress.state === 'closed').length;
  return {
    path,
    content,
    currentWeek: week,
    openWeek,
    closedWeekCount,
    overallPercent: calculateOverallPercent(closedWeekCount, openWeek?.daysFinished ?? 0),
    completedPracticeIds,
  };
}
