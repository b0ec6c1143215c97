import { z } from '@hono/zod-openapi';
import { localDateSchema, timestampSchema } from '../../http/schemas';
import { materialSchema } from '../materials/schemas';

export const sessionParamsSchema = z.object({ sessionId: z.uuid() });

export const slotBodySchema = z.object({ slotId: z.uuid() });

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
