import {
  countCharacters,
  isValidEmail,
  normalizeEmail,
  PROGRAMME_WEEK_COUNT,
  SURAH_COUNT,
} from '@faseela/domain';
import { z } from '@hono/zod-openapi';
import { isValidTimezone } from '../utils/timezone';

export const localDateSchema = z.iso.date();

export const timestampSchema = z.iso.datetime({ offset: true });

export const timezoneNameSchema = z
  .string()
  .max(64)
  .regex(/^[\w/+:-]+$/, 'must be a time zone name');

export const timezoneSchema = timezoneNameSchema.refine(
  isValidTimezone,
  'must be an IANA time zone',
);

export const emailSchema = z
  .string()
  .overwrite(normalizeEmail)
  .refine(isValidEmail, 'must be an e-mail address');

export const weekNumberSchema = z.int().min(1).max(PROGRAMME_WEEK_COUNT);

export const surahIdSchema = z.int().min(1).max(SURAH_COUNT);

export const weekNumberParamsSchema = z.object({
  weekNumber: z.coerce.number().int().min(1).max(PROGRAMME_WEEK_COUNT),
});

export const studentIdParamsSchema = z.object({ studentId: z.uuid() });

export const fileSchema = z.string().openapi({ format: 'binary' });

/** Trims the text and limits its length as the app counts it. */
export function createTextSchema(minLength: number, maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine(text => {
      const length = countCharacters(text);
      return length >= minLength && length <= maxLength;
    }, `must have ${minLength} to ${maxLength} characters`)
    .openapi({ minLength, maxLength });
}
