import { countFinishedDays, type LocalDate } from '@faseela/domain';
import { and, eq, gt, isNotNull, sql } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/sqlite-core';
import type { Database } from '../../db/database';
import { definePreparedQueries } from '../../db/preparedQueries';
import {
  activityDates,
  dhikrCounts,
  practiceCompletions,
  practiceItems,
  prayerLogs,
  sunnahTaps,
  weekProgress,
} from '../../db/schema';
import type { ReceivedAction } from './actions';

const studentId = sql.placeholder('studentId');
const date = sql.placeholder('date');
const weekNumber = sql.placeholder('weekNumber');
const isStudentCompletion = and(
  eq(practiceCompletions.studentId, studentId),
  eq(practiceCompletions.practiceItemId, practiceItems.id),
);

const getProgressQueries = definePreparedQueries(database => ({
  findStoredCompletion: database
    .select({ weekNumber: practiceItems.weekNumber, date: practiceCompletions.date })
    .from(practiceItems)
    .leftJoin(practiceCompletions, isStudentCompletion)
    .where(eq(practiceItems.id, sql.placeholder('practiceItemId')))
    .prepare(),
  findSunnahTap: database
    .select({ date: sunnahTaps.date })
    .from(sunnahTaps)
    .where(and(eq(sunnahTaps.studentId, studentId), eq(sunnahTaps.id, sql.placeholder('tapId'))))
    .prepare(),
  findActivity: unionAll(
    database
      .select({ date: practiceCompletions.date })
      .from(practiceCompletions)
      .where(
        and(
          eq(practiceCompletions.studentId, studentId),
          eq(practiceCompletions.date, date),
          eq(practiceCompletions.completed, true),
        ),
      ),
    database
      .select({ date: prayerLogs.date })
      .from(prayerLogs)
      .where(
        and(
          eq(prayerLogs.studentId, studentId),
          eq(prayerLogs.date, date),
          isNotNull(prayerLogs.status),
        ),
      ),
    database
      .select({ date: dhikrCounts.date })
      .from(dhikrCounts)
      .where(
        and(
          eq(dhikrCounts.studentId, studentId),
          eq(dhikrCounts.date, date),
          gt(dhikrCounts.count, 0),
        ),
      ),
    database
      .select({ date: sunnahTaps.date })
      .from(sunnahTaps)
      .where(and(eq(sunnahTaps.studentId, studentId), eq(sunnahTaps.date, date))),
  ).prepare(),
  insertActivityDate: database
    .insert(activityDates)
    .values({ studentId, date })
    .onConflictDoNothing()
    .prepare(),
  deleteActivityDate: database
    .delete(activityDates)
    .where(and(eq(activityDates.studentId, studentId), eq(activityDates.date, date)))
    .prepare(),
  listWeekPractices: database
    .select({
      id: practiceItems.id,
      dayIndex: practiceItems.dayIndex,
      required: practiceItems.required,
      completed: practiceCompletions.completed,
    })
    .from(practiceItems)
    .leftJoin(practiceCompletions, isStudentCompletion)
    .where(eq(practiceItems.weekNumber, weekNumber))
    .prepare(),
  updateDaysFinished: database
    .update(weekProgress)
    .set({ daysFinished: sql`${sql.placeholder('daysFinished')}` })
    .where(and(eq(weekProgress.studentId, studentId), eq(weekProgress.weekNumber, weekNumber)))
    .prepare(),
}));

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
