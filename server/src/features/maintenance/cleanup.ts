import { Cron } from 'croner';
import { subHours } from 'date-fns';
import { getTableName, lte } from 'drizzle-orm';
import {
  authTokens,
  availabilitySlots,
  inviteCodes,
  notifications,
  rateLimits,
  signInCodes,
  signInFailures,
} from '../../db/schema';
import type { Dependencies } from '../../dependencies';
import { deleteCancelledMaterials } from '../materials/service';

const SIGN_IN_FAILURE_RETENTION_DAYS = 1;
/** Until then an invite code is reported as expired or used, instead of unknown. */
const EXPIRED_INVITE_CODE_RETENTION_DAYS = 30;
/** Counted from delivery: a notification is stored until a phone has fetched it. */
const NOTIFICATION_RETENTION_DAYS = 30;
const PAST_SLOT_RETENTION_DAYS = 1;

/** Returns the number of deleted rows by table name. */
export function deleteExpiredRows({ database, clock }: Dependencies): Record<string, number> {
  const now = clock.now();
  const subtractDays = (dayCount: number): Date => subHours(now, dayCount * 24);
  const expiryRules = [
    { column: signInCodes.expiresAt, cutoff: now },
    { column: authTokens.expiresAt, cutoff: now },
    { column: rateLimits.expire, cutoff: now.getTime() },
    { column: signInFailures.lastFailedAt, cutoff: subtractDays(SIGN_IN_FAILURE_RETENTION_DAYS) },
    { column: inviteCodes.expiresAt, cutoff: subtractDays(EXPIRED_INVITE_CODE_RETENTION_DAYS) },
    { column: notifications.deliveredAt, cutoff: subtractDays(NOTIFICATION_RETENTION_DAYS) },
    { column: availabilitySlots.startsAt, cutoff: subtractDays(PAST_SLOT_RETENTION_DAYS) },
  ];
  return Object.fromEntries(
    expiryRules.map(({ column, cutoff }) => [
      getTableName(column.table),
      database.delete(column.table).where(lte(column, cutoff)).run().changes,
    ]),
  );
}

/** A failed run is logged, and the next run repeats its work. */
export function scheduleCleanup(dependencies: Dependencies): Cron {
  const { logger } = dependencies;
  return new Cron(
    '@hourly',
    { catch: error => logger.error(error, 'cleanup failed') },
    async () => {
      const deletedRowCounts = deleteExpiredRows(dependencies);
      const deletedMaterialCount = await deleteCancelledMaterials(dependencies);
      logger.info({ deletedRowCounts, deletedMaterialCount }, 'cleanup');
    },
  );
}
