import {
  DAYS_PER_WEEK,
  DUA_CATEGORIES,
  MAX_CONTENT_LENGTHS,
  MAX_DHIKR_TARGET,
  MAX_PRACTICE_MINUTES,
  MAX_SEERAH_PARAGRAPHS,
  MAX_SURAHS_PER_WEEK,
  PRACTICE_TYPES,
  SOURCE_COLLECTIONS,
} from '@faseela/domain';
import { z } from '@hono/zod-openapi';
import { createTextSchema, surahIdSchema, weekNumberSchema } from '../../http/schemas';
import { surahSummarySchema } from '../quran/schemas';

const sourceSchema = z
  .object({
    collection: z.enum(SOURCE_COLLECTIONS),
    number: createTextSchema(1, MAX_CONTENT_LENGTHS.sourceNumber),
  })
  .openapi('Source');

export const practiceItemSchema = z
  .object({
    id: z.int(),
    dayIndex: z.int().min(1).max(DAYS_PER_WEEK),
    type: z.enum(PRACTICE_TYPES),
    label: createTextSchema(1, MAX_CONTENT_LENGTHS.title),
    detail: createTextSchema(0, MAX_CONTENT_LENGTHS.sentence),
    minutes: z.int().min(1).max(MAX_PRACTICE_MINUTES),
    required: z.boolean(),
    refId: z.string().max(64).nullable().openapi({
      description: 'By type: a surah id, a prayer, a dhikr id, a dua id or an earlier week number',
    }),
    targetCount: z
      .int()
      .min(1)
      .max(MAX_DHIKR_TARGET)
      .nullable()
      .openapi({ description: 'The number of prayers to log, or the tasbih count to reach' }),
  })
  .openapi('PracticeItem');

export type PracticeItem = z.infer<typeof practiceItemSchema>;

export const hadithSchema = z
  .object({
    weekNumber: weekNumberSchema,
    title: createTextSchema(1, MAX_CONTENT_LENGTHS.title),
    arabic: createTextSchema(1, MAX_CONTENT_LENGTHS.paragraph),
    text: createTextSchema(1, MAX_CONTENT_LENGTHS.paragraph),
    narrator: createTextSchema(0, MAX_CONTENT_LENGTHS.title),
    application: createTextSchema(1, MAX_CONTENT_LENGTHS.sentence),
    source: sourceSchema,
  })
  .openapi('Hadith');

export const seerahChapterSchema = z
  .object({
    weekNumber: weekNumberSchema,
    title: createTextSchema(1, MAX_CONTENT_LENGTHS.title),
    period: createTextSchema(0, MAX_CONTENT_LENGTHS.title),
    paragraphs: z
      .array(createTextSchema(1, MAX_CONTENT_LENGTHS.paragraph))
      .min(1)
      .max(MAX_SEERAH_PARAGRAPHS),
    question: createTextSchema(1, MAX_CONTENT_LENGTHS.sentence),
  })
  .openapi('SeerahChapter');

const supplicationSchema = z.object({
  id: z.string().regex(/^[a-z-]+$/),
  position: z.int(),
  title: z.string().min(1),
  arabic: z.string().min(1),
  transliteration: z.string().min(1),
  meaning: z.string().min(1),
  source: sourceSchema,
});

export const duaSchema = supplicationSchema
  .extend({
    category: z.enum(DUA_CATEGORIES),
    feminine: z
      .object({ label: z.string(), arabic: z.string(), transliteration: z.string() })
      .nullable(),
    note: z.string().nullable(),
  })
  .openapi('Dua');

export const dhikrSchema = supplicationSchema
  .extend({ occasion: z.string().min(1), defaultTarget: z.int().min(1).max(MAX_DHIKR_TARGET) })
  .openapi('Dhikr');

export const weekSchema = z
  .object({
    number: weekNumberSchema,
    title: createTextSchema(0, MAX_CONTENT_LENGTHS.weekTitle),
    introduction: createTextSchema(0, MAX_CONTENT_LENGTHS.sentence),
    surahIds: z.array(surahIdSchema).max(MAX_SURAHS_PER_WEEK),
    practices: z.array(practiceItemSchema),
  })
  .openapi('Week');

export const contentSchema = z
  .object({
    version: z.string(),
    weeks: z.array(weekSchema),
    hadith: z.array(hadithSchema),
    seerahChapters: z.array(seerahChapterSchema),
    duas: z.array(duaSchema),
    adhkar: z.array(dhikrSchema),
    surahs: z.array(surahSummarySchema),
  })
  .openapi('Content');

export type Content = z.infer<typeof contentSchema>;
