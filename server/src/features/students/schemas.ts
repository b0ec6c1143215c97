import { MAX_TRAINER_NOTE_LENGTH, TRAINER_NOTE_STATUSES } from '@faseela/domain';
import { z } from '@hono/zod-openapi';
import {
  createTextSchema,
  localDateSchema,
  timestampSchema,
  weekNumberSchema,
} from '../../http/schemas';
import { weeklyReviewSchema } from '../path/schemas';

/** In order of precedence. */
export const ATTENTION_REASONS = ['unread_review', 'inactive', 'not_booked'] as const;

export const studentCursorSchema = z
  .string()
  .regex(/^\d{1,9}$/, 'must be the nextCursor of the previous page');

const studentSummarySchema = z
  .object({
    id: z.uuid(),
    displayName: z.string(),
    currentWeek: weekNumberSchema,
    daysFinished: z.int().nullable().openapi({ description: 'Null when no week is open' }),
    noteStatus: z.enum(TRAINER_NOTE_STATUSES).nullable(),
    attentionReason: z.enum(ATTENTION_REASONS).nullable(),
    inactiveDayCount: z.int(),
  })
  .openapi('StudentSummary');

export const studentPageSchema = z
  .object({
    items: z.array(studentSummarySchema),
    nextCursor: studentCursorSchema.nullable(),
    studentCount: z.int(),
    nearbySessionTimes: z
      .array(timestampSchema)
      .openapi({ description: 'The starts of her sessions within a day of now' }),
  })
  .openapi('StudentPage');

export type StudentPage = z.infer<typeof studentPageSchema>;

export const trainerNoteInputSchema = z
  .object({
    status: z.enum(TRAINER_NOTE_STATUSES),
    note: createTextSchema(0, MAX_TRAINER_NOTE_LENGTH),
  })
  .openapi('TrainerNoteInput');

export type TrainerNoteInput = z.infer<typeof trainerNoteInputSchema>;

const studentReviewSchema = z
  .object({ ...weeklyReviewSchema.shape, isRead: z.boolean() })
  .openapi('StudentReview');

export const studentDetailSchema = z
  .object({
    ...studentSummarySchema.pick({
      id: true,
      displayName: true,
      currentWeek: true,
      daysFinished: true,
    }).shape,
    startDate: localDateSchema,
    overallPercent: z.number(),
    streak: z.int(),
    nextSessionAt: timestampSchema.nullable(),
    checkInAnswers: z.record(z.string(), z.string()),
    reviews: z.array(studentReviewSchema).openapi({ description: 'Newest first' }),
    trainerNote: z
      .object({ ...trainerNoteInputSchema.shape, updatedAt: timestampSchema })
      .nullable(),
  })
  .openapi('StudentDetail');

export type StudentDetail = z.infer<typeof studentDetailSchema>;
