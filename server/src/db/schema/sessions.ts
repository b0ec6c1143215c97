import {
  index,
  integer,
  primaryKey,
  sqliteTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/sqlite-core';
import { createOwnerColumn } from './accounts';
import { createBooleanColumn, createTimestampColumn } from './columns';

export const weeklyAvailability = sqliteTable(
  'weekly_availability',
  {
    trainerId: createOwnerColumn(),
    /** 1 for Monday to 7 for Sunday. */
    weekday: integer().notNull(),
    /** `HH:mm`, as wall-clock time in the trainer's time zone. */
    startTime: text().notNull(),
  },
  table => [primaryKey({ columns: [table.trainerId, table.weekday, table.startTime] })],
);

export const availabilitySlots = sqliteTable(
  'availability_slots',
  {
    id: text().primaryKey(),
    trainerId: createOwnerColumn(),
    startsAt: createTimestampColumn().notNull(),
    origin: text({ enum: ['weekly', 'extra'] }).notNull(),
    /** A removed weekly slot keeps its row, so that it is not generated again. */
    removed: createBooleanColumn().default(false),
  },
  table => [uniqueIndex('availability_slots_start').on(table.trainerId, table.startsAt)],
);

export const sessions = sqliteTable(
  'sessions',
  {
    id: text().primaryKey(),
    studentId: createOwnerColumn(),
    trainerId: createOwnerColumn(),
    /** The unique constraint allows one booking per slot. Null once cancelled or long past. */
    slotId: text()
      .unique()
      .references(() => availabilitySlots.id, { onDelete: 'set null' }),
    startsAt: createTimestampColumn().notNull(),
    /** Overrides the trainer's defaultJoinUrl. */
    joinUrl: text(),
    cancelledAt: createTimestampColumn(),
  },
  table => [
    index('sessions_student').on(table.studentId, table.startsAt),
    index('sessions_trainer').on(table.trainerId, table.startsAt, table.cancelledAt),
  ],
);

export const materials = sqliteTable(
  'materials',
  {
    id: text().primaryKey(),
    sessionId: text()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    fileName: text().notNull(),
    storageKey: text().notNull().unique(),
    contentType: text().notNull(),
    sizeBytes: integer().notNull(),
    createdAt: createTimestampColumn().notNull(),
  },
  table => [index('materials_session').on(table.sessionId)],
);
