import { index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import { createOwnerColumn } from './accounts';
import { createTimestampColumn } from './columns';

export const parentLinks = sqliteTable(
  'parent_links',
  {
    id: text().primaryKey(),
    parentId: createOwnerColumn(),
    studentId: createOwnerColumn(),
    createdAt: createTimestampColumn().notNull(),
  },
  table => [
    uniqueIndex('parent_links_pair').on(table.parentId, table.studentId),
    index('parent_links_student').on(table.studentId),
  ],
);

export const inviteCodes = sqliteTable(
  'invite_codes',
  {
    code: text().primaryKey(),
    studentId: createOwnerColumn(),
    expiresAt: createTimestampColumn().notNull(),
    usedAt: createTimestampColumn(),
  },
  table => [index('invite_codes_student').on(table.studentId)],
);

/** Independent of parent_links, so that relinking does not reset the daily limit. */
export const reminders = sqliteTable(
  'reminders',
  {
    id: text().primaryKey(),
    parentId: createOwnerColumn(),
    studentId: createOwnerColumn(),
    presetId: integer().notNull(),
    /** The date of sentAt in the student's time zone. */
    studentDate: text().notNull(),
    sentAt: createTimestampColumn().notNull(),
  },
  table => [
    index('reminders_daily').on(table.parentId, table.studentId, table.studentDate),
    index('reminders_student').on(table.studentId),
  ],
);
