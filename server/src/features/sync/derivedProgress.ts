import { countFinishedDays, type LocalDate } from '@faseela/domain';
import type { Database } from '../../db/database';
import type { ReceivedAction } from './actions';
import { getProgressQueries } from './progressQueries';

/** The activity_dates and week_progress rows that a batch of actions makes out of date. */
export interface StaleProgress {
  dates: Set<LocalDate>;
  weekNumbers: Set<number>;
}

/** Call it before `action` is applied: it also affects the date of the row that it replaces. */
export function markStaleProgress(
  database: Database,
  action: ReceivedAction,
  staleProgress: StaleProgress,
): void {
  staleProgress.dates.add('prayerDate' in action ? action.prayerDate : action.localDate);
  const queries = getProgressQueries(database);
  const storedTap = action.type === 'sunnah_undo' && queries.findSunnahTap.get(action);
  if (storedTap) {
    staleProgress.dates.add(storedTap.date);
  }
  const storedCompletion =
    action.type === 'practice_completion' && queries.findStoredCompletion.get(action);
  if (storedCompletion) {
    staleProgress.weekNumbers.add(storedCompletion.weekNumber);
    staleProgress.dates.add(storedCompletion.date ?? action.localDate);
  }
}

export function recalculateProgress(
  database: Database,
  studentId: string,
  staleProgress: StaleProgress,
): void {
  const queries = getProgressQueries(database);
  for (const date of staleProgress.dates) {
    if (queries.findActivity.get({ studentId, date })) {
      queries.insertActivityDate.run({ studentId, date });
    } else {
      queries.deleteActivityDate.run({ studentId, date });
    }
  }
  if (staleProgress.dates.size > 0) {
    queries.updateLastActiveDate.run({ studentId });
  }
  for (const weekNumber of staleProgress.weekNumbers) {
    const practices = queries.listWeekPractices.all({ studentId, weekNumber });
    const completedIds = new Set(
      practices.filter(practice => practice.completed).map(practice => practice.id),
    );
    queries.updateDaysFinished.run({
      studentId,
      weekNumber,
      daysFinished: countFinishedDays(practices, completedIds),
    });
  }
}
