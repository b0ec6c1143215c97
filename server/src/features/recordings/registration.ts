import { MAX_RECORDING_BYTES_PER_STUDENT } from '@faseela/domain';
import { min } from 'date-fns';
import type { Database } from '../../db/database';
import { recordings } from '../../db/schema';
import { runTransaction } from '../../db/transaction';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/apiError';
import { parseInput } from '../../http/router';
import type { Upload } from '../../http/upload';
import { detectAudioType } from './contentType';
import { getRecordingQueries } from './queries';
import { recordingFieldsSchema, type Recording } from './schemas';
import { serializeRecording, type RecordingRow } from './service';

function findOrInsertRecording(
  database: Database,
  values: typeof recordings.$inferInsert,
): RecordingRow {
  const queries = getRecordingQueries(database);
  const { id: recordingId, studentId, sizeBytes } = values;
  const existingRow = queries.findRecording.get({ studentId, recordingId });
  if (existingRow) {
    return existingRow;
  }
  if (queries.findDeletion.get({ studentId, recordingId })) {
    throw new ApiError('recording_deleted', `id: recording ${recordingId} was deleted`);
  }
  const usage = queries.findStorageUsage.get({ studentId });
  if (!usage) {
    throw new ApiError('account_deleted', 'The account was deleted during the upload');
  }
  if (usage.usedBytes + sizeBytes > MAX_RECORDING_BYTES_PER_STUDENT) {
    throw new ApiError(
      'recording_quota_exceeded',
      `file: the account's recordings would exceed ${MAX_RECORDING_BYTES_PER_STUDENT} bytes`,
    );
  }
  const [row] = database.insert(recordings).values(values).onConflictDoNothing().returning().all();
  if (!row) {
    throw new ApiError('validation_failed', `id: ${recordingId} is not available`);
  }
  return row;
}

/** A repeated `id` returns the first upload's recording and discards the new file. */
export async function registerRecording(
  { database, clock, mediaStorage }: Dependencies,
  studentId: string,
  { fields, filePath, storageKey, sizeBytes }: Upload,
): Promise<Recording> {
  const recordingFields = parseInput(recordingFieldsSchema, fields);
  const values = {
    ...recordingFields,
    createdAt: min([recordingFields.createdAt, clock.now()]),
    contentType: await detectAudioType(filePath),
    studentId,
    storageKey,
    sizeBytes,
  };
  const row = runTransaction(database, () => findOrInsertRecording(database, values));
  if (row.storageKey !== storageKey) {
    await mediaStorage.deleteFiles([storageKey]);
  }
  return serializeRecording(row);
}
