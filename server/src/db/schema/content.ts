import { DUA_CATEGORIES, PRACTICE_TYPES, type SourceCollection } from '@faseela/domain';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { createBooleanColumn, createTimestampColumn } from './columns';

const createSourceColumn = () =>
  text({ mode: 'json' }).$type<{ collection: SourceCollection; number: string }>().notNull();

/** One row. The app downloads the content again when `version` changes. */
export const contentVersions = sqliteTable('content_versions', {
  id: integer().primaryKey(),
  version: text().notNull(),
});

export const weeks = sqliteTable('weeks', {
  number: integer().primaryKey(),
  title: text().notNull(),
  introduction: text().notNull(),
  surahIds: text({ mode: 'json' }).$type<number[]>().notNull(),
  published: createBooleanColumn().default(false),
  /** Hash of the content files at the last import. */
  importHash: text(),
  /** Set by an admin's edit. The import skips a week that has it. */
  editedAt: createTimestampColumn(),
});

export const practiceItems = sqliteTable(
  'practice_items',
  {
    id: integer().primaryKey({ autoIncrement: true }),
    weekNumber: integer()
      .notNull()
      .references(() => weeks.number),
    dayIndex: integer().notNull(),
    position: integer().notNull(),
    type: text({ enum: PRACTICE_TYPES }).notNull(),
    label: text().notNull(),
    detail: text().notNull(),
    minutes: integer().notNull(),
    required: createBooleanColumn(),
    refId: text(),
    targetCount: integer(),
  },
  table => [index('practice_items_week').on(table.weekNumber, table.dayIndex, table.position)],
);

export const hadith = sqliteTable('hadith', {
  weekNumber: integer()
    .primaryKey()
    .references(() => weeks.number),
  title: text().notNull(),
  arabic: text().notNull(),
  text: text().notNull(),
  narrator: text().notNull(),
  application: text().notNull(),
  source: createSourceColumn(),
});

export const seerahChapters = sqliteTable('seerah_chapters', {
  weekNumber: integer()
    .primaryKey()
    .references(() => weeks.number),
  title: text().notNull(),
  period: text().notNull(),
  paragraphs: text({ mode: 'json' }).$type<string[]>().notNull(),
  question: text().notNull(),
});

export const duas = sqliteTable('duas', {
  id: text().primaryKey(),
  position: integer().notNull(),
  category: text({ enum: DUA_CATEGORIES }).notNull(),
  title: text().notNull(),
  arabic: text().notNull(),
  transliteration: text().notNull(),
  meaning: text().notNull(),
  feminine: text({ mode: 'json' }).$type<{
    label: string;
    arabic: string;
    transliteration: string;
  }>(),
  note: text(),
  source: createSourceColumn(),
});

export const adhkar = sqliteTable('adhkar', {
  id: text().primaryKey(),
  position: integer().notNull(),
  title: text().notNull(),
  occasion: text().notNull(),
  arabic: text().notNull(),
  transliteration: text().notNull(),
  meaning: text().notNull(),
  defaultTarget: integer().notNull(),
  source: createSourceColumn(),
});
