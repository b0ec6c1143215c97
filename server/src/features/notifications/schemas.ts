import { z } from '@hono/zod-openapi';
import { timestampSchema } from '../../http/schemas';

export const NOTIFICATION_PAGE_SIZE = 50;

const notificationContentSchema = z
  .discriminatedUnion('type', [
    // To a student.
    z.object({ type: z.literal('parent_reminder'), parentName: z.string(), presetId: z.int() }),
    z.object({ type: z.literal('parent_linked'), parentName: z.string() }),
    z.object({ type: z.literal('session_cancelled'), startsAt: timestampSchema }),
    z.object({ type: z.literal('trainer_changed'), trainerName: z.string().nullable() }),
    z.object({ type: z.literal('week_published'), weekNumber: z.int() }),
    // To a trainer.
    z.object({
      type: z.literal('sessions_booked'),
      studentName: z.string(),
      firstStartsAt: timestampSchema,
      sessionCount: z.int(),
    }),
    z.object({
      type: z.literal('session_moved'),
      studentName: z.string(),
      previousStartsAt: timestampSchema,
      startsAt: timestampSchema,
    }),
    z.object({ type: z.literal('student_assigned'), studentId: z.uuid(), studentName: z.string() }),
    z.object({
      type: z.literal('review_submitted'),
      studentId: z.uuid(),
      studentName: z.string(),
      weekNumber: z.int(),
    }),
    // To a parent. It may hold only what ParentView shows.
    z.object({ type: z.literal('week_closed'), studentName: z.string(), weekNumber: z.int() }),
  ])
  .openapi('NotificationContent');

export type NotificationContent = z.infer<typeof notificationContentSchema>;

export const notificationSchema = z
  .object({ id: z.uuid(), content: notificationContentSchema, createdAt: timestampSchema })
  .openapi('Notification');

export type Notification = z.infer<typeof notificationSchema>;

export const acknowledgementSchema = z.object({
  notificationIds: z.array(z.uuid()).max(NOTIFICATION_PAGE_SIZE),
});
