import { and, eq } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { recordingDeletions, recordings } from '../../db/schema';
import { runTransaction } from '../../db/transaction';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/apiError';
import { getRecordingQueries } from './queries';
import type { Recording, RecordingPage, RecordingPageQuery } from './schemas';

export type RecordingRow = typeof recordings.$inferSelect;

export function serializeRecording(row: RecordingRow): Recording {
  return {
    id: row.id,
    surahId: row.surahId,
    durationSec: row.durationSec,
    createdAt: row.createdAt.toISOString(),
    isShared: row.sharedAt !== null,
  };
}

export function createRecordingNotFoundError(recordingId: string): ApiError {
  return new ApiError('not_found', `recordingId ${recordingId} does not exist`);
}

export function getOwnRecording(
  database: Database,
  studentId: string,
  recordingId: string,
): RecordingRow {
  const row = getRecordingQueries(database).findRecording.get({ studentId, recordingId });
  if (!row) {
    throw createRecordingNotFoundError(recordingId);
  }
  return row;
}

export function listRecordings(
  database: Database,
  { studentId, isSharedOnly }: { studentId: string; isSharedOnly: boolean },
  { cursor, limit }: RecordingPageQuery,
): RecordingPage {
  const queries = getRecordingQueries(database);
  const pageQuery = isSharedOnly ? queries.listSharedRecordings : queries.listRecordings;
  const [cursorTime = Number.MAX_SAFE_INTEGER, cursorId = ''] = cursor?.split('_') ?? [];
  // The row beyond `limit` shows whether another page exists.
  const rows = pageQuery.all({
    studentId,
    cursorTime: Number(cursorTime),
    cursorId,
    limit: limit + 1,
  });
  const cursorRow = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    recordings: rows.slice(0, limit).map(serializeRecording),
    nextCursor: cursorRow ? `${cursorRow.createdAt.getTime()}_${cursorRow.id}` : null,
  };
}

/** Writes the tombstone even when it throws not_found, because the upload may be in progress. */
export async function deleteRecording(
  { database, mediaStorage }: Dependencies,
  studentId: string,
  recordingId: string,
): Promise<void> {
  const row = runTransaction(database, () => {
    database
      .insert(recordingDeletions)
      .values({ studentId, recordingId })
      .onConflictDoNothing()
      .run();
    return database
      .delete(recordings)
      .where(and(eq(recordings.id, recordingId), eq(recordings.studentId, studentId)))
      .returning()
      .get();
  });
  if (!row) {
    throw createRecordingNotFoundError(recordingId);
  }
  await mediaStorage.deleteFiles([row.storageKey]);
}
