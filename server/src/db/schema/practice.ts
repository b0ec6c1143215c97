import { PRAYER_STATUSES, PRAYERS } from '@faseela/domain';
import { isNotNull } from 'drizzle-orm';
import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { createOwnerColumn } from './accounts';
import { createBooleanColumn } from './columns';
import { adhkar, duas, practiceItems, weeks } from './content';

// In these tables a column that ends in `OccurredAt`, or is named `occurredAt`, holds the epoch
// milliseconds of the action that last wrote the value. An action with an earlier time is ignored.

/** One row per applied action; a repeated clientId is reported as a duplicate. */
export const syncReceipts = sqliteTable(
  'sync_receipts',
  {
    studentId: createOwnerColumn(),
    clientId: text().notNull(),
    /** The date of the dhikr count that the action changed. Only these receipts expire. */
    dhikrDate: text(),
  },
  table => [
    primaryKey({ columns: [table.studentId, table.clientId] }),
    index('sync_receipts_dhikr_date')
      .on(table.studentId, table.dhikrDate)
      .where(isNotNull(table.dhikrDate)),
  ],
);

export const practiceCompletions = sqliteTable(
  'practice_completions',
  {
    studentId: createOwnerColumn(),
    practiceItemId: integer()
      .notNull()
      .references(() => practiceItems.id),
    completed: createBooleanColumn(),
    date: text().notNull(),
    occurredAt: integer().notNull(),
  },
  table => [
    primaryKey({ columns: [table.studentId, table.practiceItemId] }),
    index('practice_completions_date').on(
      table.studentId,
      table.completed,
      table.date,
      table.practiceItemId,
    ),
    index('practice_completions_item').on(table.practiceItemId),
  ],
);

export const prayerLogs = sqliteTable(
  'prayer_logs',
  {
    studentId: createOwnerColumn(),
    date: text().notNull(),
    prayer: text({ enum: PRAYERS }).notNull(),
    status: text({ enum: PRAYER_STATUSES }),
    statusOccurredAt: integer().notNull().default(0),
    intention: text().notNull().default(''),
    intentionOccurredAt: integer().notNull().default(0),
  },
  table => [primaryKey({ columns: [table.studentId, table.date, table.prayer] })],
);

export const dhikrCounts = sqliteTable(
  'dhikr_counts',
  {
    studentId: createOwnerColumn(),
    date: text().notNull(),
    dhikrId: text()
      .notNull()
      .references(() => adhkar.id),
    count: integer().notNull(),
    /** Set when its receipts are deleted. No action changes the count after that. */
    isFinal: createBooleanColumn().default(false),
  },
  table => [primaryKey({ columns: [table.studentId, table.date, table.dhikrId] })],
);

export const dhikrTargets = sqliteTable(
  'dhikr_targets',
  {
    studentId: createOwnerColumn(),
    dhikrId: text()
      .notNull()
      .references(() => adhkar.id),
    target: integer().notNull(),
    occurredAt: integer().notNull(),
  },
  table => [primaryKey({ columns: [table.studentId, table.dhikrId] })],
);

export const sunnahTaps = sqliteTable(
  'sunnah_taps',
  {
    studentId: createOwnerColumn(),
    /** The clientId of the action that recorded the tap. */
    id: text().notNull(),
    date: text().notNull(),
    occurredAt: integer().notNull(),
  },
  table => [
    primaryKey({ columns: [table.studentId, table.id] }),
    index('sunnah_taps_date').on(table.studentId, table.date),
  ],
);

export const duaStates = sqliteTable(
  'dua_states',
  {
    studentId: createOwnerColumn(),
    duaId: text()
      .notNull()
      .references(() => duas.id),
    /** Null while the dua is not marked as memorized. */
    memorizedOn: text(),
    memorizedOccurredAt: integer().notNull().default(0),
    lastPractisedOn: text(),
  },
  table => [primaryKey({ columns: [table.studentId, table.duaId] })],
);

const createWeeklyEntryTable = (tableName: string) =>
  sqliteTable(
    tableName,
    {
      studentId: createOwnerColumn(),
      weekNumber: integer()
        .notNull()
        .references(() => weeks.number),
      /** The most recent date. */
      date: text().notNull(),
    },
    table => [primaryKey({ columns: [table.studentId, table.weekNumber] })],
  );

export const hadithPractices = createWeeklyEntryTable('hadith_practices');

export const seerahReads = createWeeklyEntryTable('seerah_reads');

/** The dates that count towards the streak, derived from the tables above by each sync. */
export const activityDates = sqliteTable(
  'activity_dates',
  { studentId: createOwnerColumn(), date: text().notNull() },
  table => [primaryKey({ columns: [table.studentId, table.date] })],
);
