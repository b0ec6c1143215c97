import { DAYS_PER_WEEK, PROGRAMME_WEEK_COUNT, TRAINER_NOTE_STATUSES } from '@faseela/domain';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { integer, QueryBuilder, sqliteView, text } from 'drizzle-orm/sqlite-core';
import { isCurrentWeekProgress } from '../expressions';
import { users } from './accounts';
import { enrollments, weekProgress } from './path';
import { activityDates } from './practice';
import { sessions } from './sessions';
import { trainerNotes } from './trainers';

// The parent feature reads a student only through these views. Add no private column to them.
// The column names are explicit because Drizzle's `casing` option does not apply to views.

const queryBuilder = new QueryBuilder({ casing: 'snake_case' });

// calculateOverallPercent, rounded down. It is evaluated here because daysFinished is private,
// and parentView.test.ts compares the two for every input.
const overallPercent = sql<number>`100 * ((${enrollments.currentWeek} - 1) * ${DAYS_PER_WEEK}
  + iif(${weekProgress.closedAt} is null, ${weekProgress.daysFinished}, ${DAYS_PER_WEEK}))
  / ${PROGRAMME_WEEK_COUNT * DAYS_PER_WEEK}`.inlineParams();

export const parentViewStudents = sqliteView('parent_view_students', {
  studentId: text('student_id').notNull(),
  displayName: text('display_name').notNull(),
  timezone: text('timezone').notNull(),
  currentWeek: integer('current_week').notNull(),
  overallPercent: integer('overall_percent').notNull(),
  status: text('status', { enum: TRAINER_NOTE_STATUSES }),
}).as(
  queryBuilder
    .select({
      studentId: enrollments.studentId,
      displayName: users.displayName,
      timezone: users.timezone,
      currentWeek: enrollments.currentWeek,
      overallPercent: overallPercent.as('overall_percent'),
      status: trainerNotes.status,
    })
    .from(enrollments)
    .innerJoin(users, eq(users.id, enrollments.studentId))
    .innerJoin(weekProgress, isCurrentWeekProgress)
    .leftJoin(
      trainerNotes,
      and(
        eq(trainerNotes.studentId, enrollments.studentId),
        eq(trainerNotes.trainerId, enrollments.trainerId),
      ),
    )
    .getSQL(),
);

export const parentViewActivity = sqliteView('parent_view_activity', {
  studentId: text('student_id').notNull(),
  date: text('date').notNull(),
}).as(
  queryBuilder
    .select({ studentId: activityDates.studentId, date: activityDates.date })
    .from(activityDates)
    .getSQL(),
);

export const parentViewSessions = sqliteView('parent_view_sessions', {
  studentId: text('student_id').notNull(),
  startsAt: integer('starts_at', { mode: 'timestamp_ms' }).notNull(),
}).as(
  queryBuilder
    .select({ studentId: sessions.studentId, startsAt: sessions.startsAt })
    .from(sessions)
    .where(isNull(sessions.cancelledAt))
    .getSQL(),
);
