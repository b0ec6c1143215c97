import { z } from '@hono/zod-openapi';
import { localDateSchema, timestampSchema } from '../../http/schemas';
import { materialSchema } from '../materials/schemas';
import { extractJoinUrl } from './joinUrl';

const MAX_INVITATION_LENGTH = 5000;

export const sessionParamsSchema = z.object({ sessionId: z.uuid() });

export const slotBodySchema = z.object({ slotId: z.uuid() });

export const joinUrlBodySchema = z.object({
  joinUrl: z
    .string()
    .max(MAX_INVITATION_LENGTH, { abort: true })
    .overwrite(text => extractJoinUrl(text) ?? '')
    .refine(joinUrl => joinUrl !== '', 'must contain an https URL')
    .nullable()
    .openapi({ description: 'A URL or an invitation that contains one; null removes the link' }),
});

export const sessionSchema = z
  .object({
    id: z.uuid(),
    startsAt: timestampSchema,
    status: z.enum(['scheduled', 'done', 'cancelled']),
    joinUrl: z.string().nullable(),
    materials: z.array(materialSchema),
  })
  .openapi('Session');

export type Session = z.infer<typeof sessionSchema>;

const agendaSessionSchema = z
  .object({
    ...sessionSchema.shape,
    hasOwnJoinUrl: z.boolean(),
    studentId: z.uuid(),
    studentName: z.string(),
    studentLocalStart: z.string().openapi({ description: 'YYYY-MM-DDTHH:mm in her time zone' }),
  })
  .openapi('AgendaSession');

export const agendaSchema = z
  .object({ defaultJoinUrl: z.string().nullable(), sessions: z.array(agendaSessionSchema) })
  .openapi('Agenda');

export type Agenda = z.infer<typeof agendaSchema>;

const freeSlotSchema = z.object({ id: z.uuid(), startsAt: timestampSchema }).openapi('FreeSlot');

export type FreeSlot = z.infer<typeof freeSlotSchema>;

const bookingDaySchema = z
  .object({
    date: localDateSchema,
    slots: z.array(freeSlotSchema),
    status: z.enum(['available', 'same_day', 'week_full', 'too_soon', 'fully_booked', 'no_slots']),
  })
  .openapi('BookingDay');

export type BookingDay = z.infer<typeof bookingDaySchema>;

export const bookingOptionsSchema = z
  .object({
    days: z.array(bookingDaySchema),
    repeatSlots: z
      .array(freeSlotSchema)
      .openapi({ description: 'The bookable slots one week after this week’s sessions' }),
  })
  .openapi('BookingOptions');

export type BookingOptions = z.infer<typeof bookingOptionsSchema>;
