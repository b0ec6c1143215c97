import {
  CHECK_IN_OPTIONS,
  MAX_CHECK_IN_ANSWER_LENGTH,
  MAX_REVIEW_ANSWER_LENGTH,
  MIN_REVIEW_ANSWER_LENGTH,
  REVIEW_ANSWER_COUNT,
} from '@faseela/domain';
import { z } from '@hono/zod-openapi';
import {
  createTextSchema,
  localDateSchema,
  timestampSchema,
  weekNumberSchema,
} from '../../http/schemas';

export const checkInAnswersSchema = z
  .object({
    ageGroup: z.enum(CHECK_IN_OPTIONS.ageGroup),
    prayersPerDay: z.enum(CHECK_IN_OPTIONS.prayersPerDay),
    arabicReading: z.enum(CHECK_IN_OPTIONS.arabicReading),
    surahsKnown: z.enum(CHECK_IN_OPTIONS.surahsKnown),
    duaHabit: z.enum(CHECK_IN_OPTIONS.duaHabit),
    bestTime: z.enum(CHECK_IN_OPTIONS.bestTime),
    goal: createTextSchema(1, MAX_CHECK_IN_ANSWER_LENGTH),
    difficulty: createTextSchema(1, MAX_CHECK_IN_ANSWER_LENGTH),
  })
  .openapi('CheckInAnswers');

export type CheckInAnswers = z.infer<typeof checkInAnswersSchema>;

export const reviewAnswersSchema = z
  .array(createTextSchema(MIN_REVIEW_ANSWER_LENGTH, MAX_REVIEW_ANSWER_LENGTH))
  .refine(
    answers => answers.length === REVIEW_ANSWER_COUNT,
    `must have ${REVIEW_ANSWER_COUNT} items`,
  );

export const weeklyReviewSchema = z
  .object({
    weekNumber: weekNumberSchema,
    answers: z.array(z.string()),
    submittedAt: timestampSchema,
  })
  .openapi('WeeklyReview');

export type WeeklyReview = z.infer<typeof weeklyReviewSchema>;

const weekProgressSchema = z
  .object({
    weekNumber: weekNumberSchema,
    state: z.enum(['locked', 'open', 'closed']),
    openedOn: localDateSchema.nullable(),
    daysFinished: z.int(),
  })
  .openapi('WeekProgress');

export type WeekProgress = z.infer<typeof weekProgressSchema>;

export const pathSchema = z
  .object({
    status: z.enum(['active', 'completed']),
    startDate: localDateSchema,
    currentWeek: weekNumberSchema.openapi({ description: 'The last week that was opened' }),
    trainerName: z.string().nullable(),
    contentVersion: z.string(),
    weeks: z.array(weekProgressSchema),
  })
  .openapi('Path');

export type Path = z.infer<typeof pathSchema>;
