import { PRAYERS } from '@faseela/domain';
import { z } from '@hono/zod-openapi';
import { weekNumberParamsSchema } from '../../http/schemas';
import {
  hadithSchema,
  practiceItemSchema,
  seerahChapterSchema,
  weekSchema,
} from '../content/schemas';

export const WEEK_PARTS = ['title', 'surah', 'hadith', 'seerahChapter'] as const;

export const practiceParamsSchema = weekNumberParamsSchema.extend({
  practiceId: z.coerce.number().int().min(1),
});

export const weekSummarySchema = z
  .object({
    ...weekSchema.pick({ number: true, title: true }).shape,
    published: z.boolean(),
    waitingStudentCount: z.int(),
    missingParts: z.array(z.enum(WEEK_PARTS)),
    incompleteDayIndexes: z
      .array(z.int())
      .openapi({ description: 'The days that have no required practice' }),
  })
  .openapi('WeekSummary');

export type WeekSummary = z.infer<typeof weekSummarySchema>;

export const editableWeekSchema = z
  .object({
    ...weekSchema.shape,
    ...weekSummarySchema.shape,
    hadith: hadithSchema.optional(),
    seerahChapter: seerahChapterSchema.optional(),
    isOpened: z.boolean().openapi({ description: 'True once any student has opened the week' }),
    lastPublishedWeek: z.int(),
  })
  .openapi('EditableWeek');

export type EditableWeek = z.infer<typeof editableWeekSchema>;

export const weekOverviewInputSchema = weekSchema
  .pick({ title: true, introduction: true, surahIds: true })
  .refine(({ surahIds }) => new Set(surahIds).size === surahIds.length, {
    path: ['surahIds'],
    message: 'must not contain duplicates',
  })
  .openapi('WeekOverviewInput');

export type WeekOverviewInput = z.infer<typeof weekOverviewInputSchema>;

export const hadithInputSchema = hadithSchema.omit({ weekNumber: true }).openapi('HadithInput');

export type HadithInput = z.infer<typeof hadithInputSchema>;

export const seerahChapterInputSchema = seerahChapterSchema
  .omit({ weekNumber: true })
  .openapi('SeerahChapterInput');

export type SeerahChapterInput = z.infer<typeof seerahChapterInputSchema>;

export const practiceInputSchema = z
  .object({
    ...practiceItemSchema.omit({ id: true }).shape,
    position: z
      .int()
      .min(0)
      .openapi({ description: 'The index in its day; past the end it is the last' }),
  })
  .refine(({ type, targetCount }) => type !== 'prayer' || (targetCount ?? 1) <= PRAYERS.length, {
    path: ['targetCount'],
    message: `must be at most ${PRAYERS.length} for the type prayer`,
  })
  .refine(
    ({ type, targetCount }) => targetCount === null || type === 'prayer' || type === 'tasbih',
    {
      path: ['targetCount'],
      message: 'must be null unless type is prayer or tasbih',
    },
  )
  .openapi('PracticeInput');

export type PracticeInput = z.infer<typeof practiceInputSchema>;
