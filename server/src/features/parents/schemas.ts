import { REMINDER_PRESET_COUNT, TRAINER_NOTE_STATUSES } from '@faseela/domain';
import { z } from '@hono/zod-openapi';
import { timestampSchema, weekNumberSchema } from '../../http/schemas';

export const parentViewSchema = z
  .object({
    studentId: z.uuid(),
    displayName: z.string(),
    currentWeek: weekNumberSchema,
    overallPercent: z.int().openapi({ description: 'Rounded down' }),
    status: z.enum(TRAINER_NOTE_STATUSES).nullable(),
    streak: z.int(),
    nextSessionAt: timestampSchema.nullable(),
  })
  .openapi('ParentView');

export type ParentView = z.infer<typeof parentViewSchema>;

export const linkedStudentSchema = z
  .object({ ...parentViewSchema.shape, remainingReminderCount: z.int() })
  .openapi('LinkedStudent');

export type LinkedStudent = z.infer<typeof linkedStudentSchema>;

export const reminderRequestSchema = z.object({
  presetId: z.int().min(1).max(REMINDER_PRESET_COUNT),
});
