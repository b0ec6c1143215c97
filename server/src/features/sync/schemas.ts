import {
  MAX_DHIKR_TARGET,
  MAX_INTENTION_LENGTH,
  MAX_SYNC_BATCH_SIZE,
  PRAYER_STATUSES,
  PRAYERS,
} from '@faseela/domain';
import { z } from '@hono/zod-openapi';
import {
  createTextSchema,
  localDateSchema,
  timestampSchema,
  timezoneNameSchema,
  weekNumberSchema,
} from '../../http/schemas';

const idSchema = z.string().min(1).max(64);
const prayerSchema = z.enum(PRAYERS);
const prayerStatusSchema = z.enum(PRAYER_STATUSES).nullable();

export const actionIdentitySchema = z.object({ clientId: idSchema });

const actionSchema = actionIdentitySchema.extend({
  localDate: localDateSchema,
  occurredAt: timestampSchema,
});
const prayerActionSchema = actionSchema.extend({
  prayerDate: localDateSchema,
  prayer: prayerSchema,
});

export const practiceActionSchema = z.discriminatedUnion('type', [
  actionSchema.extend({
    type: z.literal('practice_completion'),
    practiceItemId: z.int(),
    completed: z.boolean(),
  }),
  prayerActionSchema.extend({ type: z.literal('prayer_status'), status: prayerStatusSchema }),
  prayerActionSchema.extend({
    type: z.literal('prayer_intention'),
    intention: createTextSchema(0, MAX_INTENTION_LENGTH),
  }),
  actionSchema.extend({ type: z.literal('dhikr_tap'), dhikrId: idSchema }),
  actionSchema.extend({ type: z.literal('dhikr_undo'), dhikrId: idSchema }),
  actionSchema.extend({
    type: z.literal('dhikr_target'),
    dhikrId: idSchema,
    target: z.int().min(1).max(MAX_DHIKR_TARGET),
  }),
  actionSchema.extend({ type: z.literal('sunnah_tap') }),
  actionSchema.extend({ type: z.literal('sunnah_undo'), tapId: idSchema }),
  actionSchema.extend({ type: z.literal('dua_practice'), duaId: idSchema }),
  actionSchema.extend({
    type: z.literal('dua_memorized'),
    duaId: idSchema,
    memorized: z.boolean(),
  }),
  actionSchema.extend({ type: z.literal('hadith_practice'), weekNumber: weekNumberSchema }),
  actionSchema.extend({ type: z.literal('seerah_read'), weekNumber: weekNumberSchema }),
]);

export type PracticeAction = z.infer<typeof practiceActionSchema>;

export const syncRequestSchema = z.object({
  timezone: timezoneNameSchema.openapi({
    description:
      'A zone that the server does not know is ignored, so that it cannot block the queue.',
  }),
  actions: z.array(z.unknown()).max(MAX_SYNC_BATCH_SIZE).openapi({
    description:
      'PracticeAction values. Each is validated alone, so a malformed one does not fail the batch.',
  }),
});

export type SyncRequest = z.infer<typeof syncRequestSchema>;

const weeklyEntrySchema = z
  .object({ weekNumber: weekNumberSchema, date: localDateSchema })
  .openapi('WeeklyEntry');

const practiceSnapshotSchema = z
  .object({
    activityDates: z.array(localDateSchema),
    completedPracticeIds: z.array(z.int()),
    recentFromDate: localDateSchema.openapi({
      description: 'recentCompletions, prayerLogs, dhikrCounts and sunnahTaps start on this date',
    }),
    recentCompletions: z.array(z.object({ practiceItemId: z.int(), date: localDateSchema })),
    prayerLogs: z.array(
      z
        .object({
          date: localDateSchema,
          prayer: prayerSchema,
          status: prayerStatusSchema,
          intention: z.string(),
        })
        .openapi('PrayerLog'),
    ),
    dhikrCounts: z.array(z.object({ date: localDateSchema, dhikrId: z.string(), count: z.int() })),
    dhikrTargets: z.array(z.object({ dhikrId: z.string(), target: z.int() })),
    sunnahTaps: z.array(z.object({ id: z.string(), date: localDateSchema }).openapi('SunnahTap')),
    duaStates: z.array(
      z
        .object({
          duaId: z.string(),
          memorizedOn: localDateSchema.nullable(),
          lastPractisedOn: localDateSchema.nullable(),
        })
        .openapi('DuaState'),
    ),
    hadithPractices: z.array(weeklyEntrySchema),
    seerahReads: z.array(weeklyEntrySchema),
  })
  .openapi('PracticeSnapshot');

export type PracticeSnapshot = z.infer<typeof practiceSnapshotSchema>;

const rejectionReasonSchema = z
  .enum([
    'malformed',
    'date_in_future',
    'prayer_date_out_of_range',
    'unknown_item',
    'week_locked',
    'week_closed',
  ])
  .openapi('RejectionReason');

export type RejectionReason = z.infer<typeof rejectionReasonSchema>;

const actionResultSchema = z
  .object({
    clientId: z.string().nullable(),
    status: z.enum(['applied', 'duplicate', 'rejected']),
    reason: rejectionReasonSchema.optional(),
  })
  .openapi('ActionResult');

export type ActionResult = z.infer<typeof actionResultSchema>;

export const syncResponseSchema = z
  .object({
    results: z
      .array(actionResultSchema)
      .openapi({ description: 'One per action, in request order' }),
    snapshot: practiceSnapshotSchema,
  })
  .openapi('SyncResponse');

export type SyncResponse = z.infer<typeof syncResponseSchema>;
