import { DAYS_PER_WEEK } from '@faseela/domain';
import { z } from '@hono/zod-openapi';
import { timestampSchema } from '../../http/schemas';

const MAX_WEEKLY_TIME_COUNT = DAYS_PER_WEEK * 24;

const weeklyTimeSchema = z
  .object({
    weekday: z.int().min(1).max(DAYS_PER_WEEK).openapi({ description: '1 for Monday' }),
    startTime: z.iso
      .time({ precision: -1 })
      .openapi({ description: 'HH:mm in the trainer’s zone' }),
  })
  .openapi('WeeklyTime');

export type WeeklyTime = z.infer<typeof weeklyTimeSchema>;

export const weeklyTimesBodySchema = z.object({
  weeklyTimes: z.array(weeklyTimeSchema).min(1).max(MAX_WEEKLY_TIME_COUNT),
});

export const weeklyTimeParamsSchema = z.object({
  weekday: z.coerce.number().int().min(1).max(DAYS_PER_WEEK),
  startTime: weeklyTimeSchema.shape.startTime,
});

const availabilitySlotSchema = z
  .object({
    id: z.uuid(),
    startsAt: timestampSchema,
    origin: z.enum(['weekly', 'extra']),
    sessionId: z.uuid().nullable(),
    studentName: z.string().nullable(),
  })
  .openapi('AvailabilitySlot');

export const availabilitySchema = z
  .object({
    acceptingStudents: z.boolean(),
    weeklyTimes: z.array(weeklyTimeSchema),
    slots: z.array(availabilitySlotSchema),
  })
  .openapi('Availability');

export type Availability = z.infer<typeof availabilitySchema>;
