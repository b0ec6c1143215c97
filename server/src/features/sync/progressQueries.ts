import { and, eq, gt, isNotNull, max, sql } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/sqlite-core';
import { definePreparedQueries } from '../../db/preparedQueries';
import {
  activityDates,
  dhikrCounts,
  enrollments,
  practiceCompletions,
  practiceItems,
  prayerLogs,
  sunnahTaps,
  weekProgress,
} from '../../db/schema';

const studentId = sql.placeholder('studentId');
const date = sql.placeholder('date');
const weekNumber = sql.placeholder('weekNumber');
const isStudentCompletion = and(
  eq(practiceCompletions.studentId, studentId),
  eq(practiceCompletions.practiceItemId, practiceItems.id),
);

export const getProgressQueries = definePreparedQueries(database => ({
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
  updateLastActiveDate: database
    .update(enrollments)
    .set({
      lastActiveOn: sql`(select ${max(activityDates.date)} from ${activityDates}
        where ${eq(activityDates.studentId, studentId)})`,
    })
    .where(eq(enrollments.studentId, studentId))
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
