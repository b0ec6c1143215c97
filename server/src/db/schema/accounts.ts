import { ROLES, TRANSLATION_LANGUAGES } from '@faseela/domain';
import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { createBooleanColumn, createTimestampColumn } from './columns';

export const users = sqliteTable(
  'users',
  {
    id: text().primaryKey(),
    email: text().notNull().unique(),
    /** Null until a new account has chosen one. */
    role: text({ enum: ROLES }),
    /** Empty until the profile has been saved. */
    displayName: text().notNull().default(''),
    isAdmin: createBooleanColumn().default(false),
    timezone: text().notNull().default('UTC'),
    hijriOffset: integer().notNull().default(0),
    translationLanguage: text({ enum: TRANSLATION_LANGUAGES }).notNull().default('en'),
    createdAt: createTimestampColumn().notNull(),
  },
  table => [
    // The order of the admin's list of trainers.
    index('users_role').on(
      table.role,
      sql`display_name = ''`,
      sql`display_name collate nocase`,
      table.email,
    ),
  ],
);

export type UserRow = typeof users.$inferSelect;

/** A row with this column is deleted together with the user that it references. */
export const createOwnerColumn = () =>
  text()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

export const signInCodes = sqliteTable('sign_in_codes', {
  email: text().primaryKey(),
  codeHash: text().notNull(),
  expiresAt: createTimestampColumn().notNull(),
});

/** Separate from signInCodes so that a new code does not reset failureCount. */
export const signInFailures = sqliteTable('sign_in_failures', {
  email: text().primaryKey(),
  failureCount: integer().notNull(),
  lastFailedAt: createTimestampColumn().notNull(),
});

export const authTokens = sqliteTable(
  'auth_tokens',
  {
    tokenHash: text().primaryKey(),
    /** Null after account deletion; such a token answers 401 account_deleted until it expires. */
    userId: text().references(() => users.id, { onDelete: 'set null' }),
    expiresAt: createTimestampColumn().notNull(),
  },
  table => [index('auth_tokens_user').on(table.userId)],
);

/** The column names are those that rate-limiter-flexible's SQLite store queries. */
export const rateLimits = sqliteTable('rate_limits', {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  expire: integer(),
});
