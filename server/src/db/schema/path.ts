import type { CheckInQuestionId } from '@faseela/domain';
import { isNull } from 'drizzle-orm';
import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { createOwnerColumn, users } from './accounts';
import { createTimestampColumn } from './columns';
import { weeks } from './content';

/** Created by the check-in. A student without a row has the status `checkin`. */
export const enrollments = sqliteTable(
  'enrollments',
  {
    studentId: createOwnerColumn().primaryKey(),
    /** Null while the student is on the waiting list. */
    trainerId: text().references(() => users.id, { onDelete: 'set null' }),
    startDate: text().notNull(),
    /** The last week that was opened; it may already be closed. */
    currentWeek: integer().notNull(),
    status: text({ enum: ['active', 'completed'] }).notNull(),
    /** The sort key of the student's displayName, derived by each change to it. */
    sortName: text().notNull().default(''),
    /** The latest of the student's activity_dates, derived by each sync. */
    lastActiveOn: text(),
    /** The latest startsAt of the student's uncancelled sessions, derived by each change to them. */
    lastSessionAt: createTimestampColumn(),
  },
  table => [
    // Holds every column by which a trainer's students are ranked.
    index('enrollments_trainer').on(
      table.trainerId,
      table.sortName,
      table.status,
      table.startDate,
      table.lastActiveOn,
      table.lastSessionAt,
      table.studentId,
    ),
  ],
);

export const checkIns = sqliteTable('check_ins', {
  studentId: createOwnerColumn().primaryKey(),
  answers: text({ mode: 'json' }).$type<Record<CheckInQuestionId, string>>().notNull(),
  submittedAt: createTimestampColumn().notNull(),
});

/** A week without a row is locked. With a row it is open until closedAt is set. */
export const weekProgress = sqliteTable(
  'week_progress',
  {
    studentId: createOwnerColumn(),
    weekNumber: integer()
      .notNull()
      .references(() => weeks.number),
    /** Day 1, as a date in the student's time zone. */
    openedOn: text().notNull(),
    closedAt: createTimestampColumn(),
    /** Derived from practice_completions by each sync. */
    daysFinished: integer().notNull().default(0),
  },
  table => [
    primaryKey({ columns: [table.studentId, table.weekNumber] }),
    index('week_progress_week').on(table.weekNumber, table.closedAt),
  ],
);

export const weeklyReviews = sqliteTable(
  'weekly_reviews',
  {
    studentId: createOwnerColumn(),
    weekNumber: integer()
      .notNull()
      .references(() => weeks.number),
    answers: text({ mode: 'json' }).$type<string[]>().notNull(),
    submittedAt: createTimestampColumn().notNull(),
    /** When the trainer first opened it. */
    readAt: createTimestampColumn(),
  },
  table => [
    primaryKey({ columns: [table.studentId, table.weekNumber] }),
    index('weekly_reviews_unread').on(table.studentId).where(isNull(table.readAt)),
  ],
);
