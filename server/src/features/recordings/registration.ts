import { MAX_RECORDING_BYTES_PER_STUDENT } from '@faseela/domain';
import { min } from 'date-fns';
import { fileTypeFromFile } from 'file-type';
import type { Database } from '../../db/database';
import { recordings } from '../../db/schema';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/apiError';
import { createValidationError } from '../../http/router';
import type { Upload } from '../../http/upload';
import { getRecordingQueries } from './queries';
import { recordingFieldsSchema, type Recording } from './schemas';
import { serializeRecording, type RecordingRow } from './service';

/** file-type reports a container as video even when it holds only an audio track. */
const AUDIO_TYPE_BY_CONTAINER_TYPE: Record<string, string> = {
  'audio/x-m4a': 'audio/mp4',
  'video/mp4': 'audio/mp4',
  'video/3gpp': 'audio/3gpp',
  'video/webm': 'audio/webm',
};

async function detectAudioType(filePath: string): Promise<string> {
  const detectedType = (await fileTypeFromFile(filePath))?.mime ?? 'unknown';
  const contentType = AUDIO_TYPE_BY_CONTAINER_TYPE[detectedType] ?? detectedType;
  if (!contentType.startsWith('audio/')) {
    throw new ApiError('unsupported_media_type', `file: type ${detectedType} is not audio`);
  }
  return contentType;
}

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
  const result = recordingFieldsSchema.safeParse(fields);
  if (!result.success) {
    throw createValidationError(result.error);
  }
  const values = {
    ...result.data,
    createdAt: min([result.data.createdAt, clock.now()]),
    contentType: await detectAudioType(filePath),
    studentId,
    storageKey,
    sizeBytes,
  };
  const row = database.transaction(() => findOrInsertRecording(database, values));
  if (row.storageKey !== storageKey) {
    await mediaStorage.deleteFiles([storageKey]);
  }
  return serializeRecording(row);
}
