import { addDaysToDate, type LocalDate } from '@faseela/domain';
import type { Database } from '../../db/database';
import type { ReceivedAction } from './actions';
import { getReceiptQueries } from './receiptQueries';

const DHIKR_RECEIPT_RETENTION_DAYS = 30;

export function hasReceipt(database: Database, action: ReceivedAction): boolean {
  return getReceiptQueries(database).findReceipt.get(action) !== undefined;
}

export function storeReceipt(
  database: Database,
  { studentId, clientId, type, localDate }: ReceivedAction,
): void {
  const dhikrDate = type === 'dhikr_tap' || type === 'dhikr_undo' ? localDate : null;
  getReceiptQueries(database).insertReceipt.run({ studentId, clientId, dhikrDate });
}

/**
 * Deletes the receipts of old tasbih taps and makes their counts final, so that a tap that is sent
 * again adds nothing. Age is measured from the earliest of `syncedDates` and not from today, so a
 * queue that arrives late and in several batches is counted in full.
 */
export function deleteExpiredReceipts(
  database: Database,
  studentId: string,
  syncedDates: ReadonlySet<LocalDate>,
): void {
  const [earliestDate] = [...syncedDates].sort();
  if (!earliestDate) {
    return;
  }
  const queries = getReceiptQueries(database);
  const cutoffDate = addDaysToDate(earliestDate, -DHIKR_RECEIPT_RETENTION_DAYS);
  if (queries.deleteDhikrReceipts.run({ studentId, cutoffDate }).changes > 0) {
    queries.finalizeDhikrCounts.run({ studentId, cutoffDate });
  }
}
