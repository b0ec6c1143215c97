import { z } from '@hono/zod-openapi';
import { sessionSchema } from '../sessions/schemas';
import { extractJoinUrl } from './joinUrl';

const MAX_INVITATION_LENGTH = 5000;

export const joinUrlBodySchema = z.object({
  joinUrl: z
    .string()
    .max(MAX_INVITATION_LENGTH, { abort: true })
    .overwrite(text => extractJoinUrl(text) ?? '')
    .refine(joinUrl => joinUrl !== '', 'must contain an https URL')
    .nullable()
    .openapi({ description: 'A URL or an invitation that contains one; null removes the link' }),
});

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
