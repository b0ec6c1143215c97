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
