import { MAX_DISPLAY_NAME_LENGTH, ROLES, TRANSLATION_LANGUAGES } from '@faseela/domain';
import { z } from '@hono/zod-openapi';
import { createTextSchema, timezoneSchema } from '../../http/schemas';

const displayNameSchema = createTextSchema(1, MAX_DISPLAY_NAME_LENGTH).overwrite(name =>
  name.replace(/\s+/g, ' '),
);
const hijriOffsetSchema = z.int().min(-1).max(1);

export const userSchema = z
  .object({
    id: z.uuid(),
    email: z.string(),
    role: z.enum(ROLES).nullable(),
    displayName: z.string(),
    isAdmin: z.boolean(),
    timezone: z.string(),
    hijriOffset: hijriOffsetSchema,
    translationLanguage: z.enum(TRANSLATION_LANGUAGES),
    hasCheckedIn: z.boolean(),
    canChangeRole: z.boolean(),
  })
  .openapi('User');

export type User = z.infer<typeof userSchema>;

export const profileSchema = z
  .object({ role: z.enum(ROLES), displayName: displayNameSchema, timezone: timezoneSchema })
  .openapi('Profile');

export type Profile = z.infer<typeof profileSchema>;

export const accountSettingsSchema = z
  .object({
    displayName: displayNameSchema,
    timezone: timezoneSchema,
    hijriOffset: hijriOffsetSchema,
    translationLanguage: z.enum(TRANSLATION_LANGUAGES),
  })
  .partial()
  .refine(settings => Object.keys(settings).length > 0, 'must have at least one setting')
  .openapi('AccountSettings');

export type AccountSettings = z.infer<typeof accountSettingsSchema>;
