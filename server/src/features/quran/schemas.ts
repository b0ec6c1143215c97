import { SURAH_COUNT, TRANSLATION_LANGUAGES } from '@faseela/domain';
import { z } from '@hono/zod-openapi';
import { surahIdSchema } from '../../http/schemas';

export const surahSummarySchema = z
  .object({
    id: surahIdSchema,
    name: z.string(),
    arabicName: z.string(),
    meaning: z.string(),
    ayahCount: z.int(),
  })
  .openapi('SurahSummary');

export type SurahSummary = z.infer<typeof surahSummarySchema>;

const ayahSchema = z
  .object({ number: z.int(), arabic: z.string(), translation: z.string() })
  .openapi('Ayah');

export const surahSchema = z
  .object({
    ...surahSummarySchema.shape,
    language: z.enum(TRANSLATION_LANGUAGES),
    basmala: z.string().nullable().openapi({
      description: 'The heading; null for surah 1, where it is ayah 1, and for surah 9',
    }),
    ayahs: z.array(ayahSchema),
  })
  .openapi('Surah');

export type Surah = z.infer<typeof surahSchema>;

export const surahParamsSchema = z.object({
  surahId: z.coerce.number().int().min(1).max(SURAH_COUNT),
});

export const surahQuerySchema = z.object({ language: surahSchema.shape.language.default('en') });
