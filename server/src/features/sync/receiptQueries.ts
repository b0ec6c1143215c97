import { and, eq, lt, not, sql } from 'drizzle-orm';
import { definePreparedQueries } from '../../db/preparedQueries';
import { dhikrCounts, syncReceipts } from '../../db/schema';

const studentId = sql.placeholder('studentId');
const clientId = sql.placeholder('clientId');
const cutoffDate = sql.placeholder('cutoffDate');

export const getReceiptQueries = definePreparedQueries(database => ({
  findReceipt: database
    .select({ clientId: syncReceipts.clientId })
    .from(syncReceipts)
    .where(and(eq(syncReceipts.studentId, studentId), eq(syncReceipts.clientId, clientId)))
    .prepare(),

  insertReceipt: database
    .insert(syncReceipts)
    .values({ studentId, clientId, dhikrDate: sql.placeholder('dhikrDate') })
    .prepare(),

  deleteDhikrReceipts: database
    .delete(syncReceipts)
    .where(and(eq(syncReceipts.studentId, studentId), lt(syncReceipts.dhikrDate, cutoffDate)))
    .prepare(),

  finalizeDhikrCounts: database
    .update(dhikrCounts)
    .set({ isFinal: true })
    .where(
      and(
        eq(dhikrCounts.studentId, studentId),
        lt(dhikrCounts.date, cutoffDate),
        not(dhikrCounts.isFinal),
      ),
    )
    .prepare(),
}));
