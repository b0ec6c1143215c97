import { and, desc, eq, isNotNull, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { orderAndLimitRows } from '../../db/expressions';
import { definePreparedQueries } from '../../db/preparedQueries';
import { recordingDeletions, recordings, users } from '../../db/schema';

const studentId = sql.placeholder('studentId');
const recordingId = sql.placeholder('recordingId');

function preparePageQuery(database: Database, filter?: SQL) {
  const cursor = sql`(${sql.placeholder('cursorTime')}, ${sql.placeholder('cursorId')})`;
  return database
    .select()
    .from(recordings)
    .where(
      and(
        eq(recordings.studentId, studentId),
        sql`(${recordings.createdAt}, ${recordings.id}) < ${cursor}`,
        filter,
      ),
    )
    .orderBy(
      orderAndLimitRows(
        [desc(recordings.createdAt), desc(recordings.id)],
        sql.placeholder('limit'),
      ),
    )
    .prepare();
}

export const getRecordingQueries = definePreparedQueries(database => ({
  listRecordings: preparePageQuery(database),
  listSharedRecordings: preparePageQuery(database, isNotNull(recordings.sharedAt)),
  findRecording: database
    .select()
    .from(recordings)
    .where(and(eq(recordings.id, recordingId), eq(recordings.studentId, studentId)))
    .prepare(),
  findDeletion: database
    .select()
    .from(recordingDeletions)
    .where(
      and(
        eq(recordingDeletions.studentId, studentId),
        eq(recordingDeletions.recordingId, recordingId),
      ),
    )
    .prepare(),
  /** Has no row when the account does not exist. */
  findStorageUsage: database
    .select({ usedBytes: sql<number>`total(${recordings.sizeBytes})` })
    .from(users)
    .leftJoin(recordings, eq(recordings.studentId, users.id))
    .where(eq(users.id, studentId))
    .groupBy(users.id)
    .prepare(),
}));
