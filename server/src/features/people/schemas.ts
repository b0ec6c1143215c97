import { z } from '@hono/zod-openapi';
import { weekNumberSchema } from '../../http/schemas';

export const trainerIdParamsSchema = z.object({ trainerId: z.uuid() });

export const offsetQuerySchema = z.object({ offset: z.coerce.number().int().min(0).default(0) });

const nextOffsetSchema = z.int().nullable().openapi({ description: 'Null on the last page' });

export const trainerSchema = z
  .object({
    id: z.uuid(),
    email: z.string(),
    displayName: z.string().openapi({ description: 'Empty until the first sign-in' }),
    isAdmin: z.boolean(),
    acceptingStudents: z.boolean(),
    activeStudentCount: z.int(),
  })
  .openapi('Trainer');

export type Trainer = z.infer<typeof trainerSchema>;

export const trainerPageSchema = z
  .object({ items: z.array(trainerSchema), nextOffset: nextOffsetSchema })
  .openapi('TrainerPage');

export type TrainerPage = z.infer<typeof trainerPageSchema>;

/** All that an admin may see of another trainer's student. */
const rosterStudentSchema = z
  .object({ id: z.uuid(), displayName: z.string(), currentWeek: weekNumberSchema })
  .openapi('RosterStudent');

export const rosterPageSchema = z
  .object({ items: z.array(rosterStudentSchema), nextOffset: nextOffsetSchema })
  .openapi('RosterPage');

export type RosterPage = z.infer<typeof rosterPageSchema>;
