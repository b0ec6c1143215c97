import type { Account } from '../account/account';
import { ApiError, hasErrorCode } from '../api/apiError';
import { deleteRecording, uploadRecording } from '../api/generated';
import type { RecordingMetadata, UploadFailureCode } from './uploadQueueStore';

/** Fits a 10-minute recording on a 130 kbit/s uplink, and equals the server's request timeout. */
const UPLOAD_TIMEOUT_MS = 300_000;

/** Returns null on success. */
export async function sendUpload(
  { client }: Account,
  { id, surahId, durationSec, createdAt }: RecordingMetadata,
  file: Blob,
): Promise<UploadFailureCode | null> {
  const fields = { id, surahId, durationSec, createdAt };
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    form.append(name, String(value));
  }
  form.append('file', file);
  try {
    await uploadRecording({
      client,
      body: { ...fields, file },
      // The generated serializer would convert React Native's { uri } part to JSON.
      bodySerializer: () => form,
      timeout: UPLOAD_TIMEOUT_MS,
    });
    return null;
  } catch (error) {
    return error instanceof ApiError ? error.code : 'internal_error';
  }
}

export async function sendDeletion({ client }: Account, recordingId: string): Promise<void> {
  try {
    await deleteRecording({ client, path: { recordingId } });
  } catch (error) {
    // The server also writes its tombstone for a recording that it has not received.
    if (!hasErrorCode(error, 'not_found')) {
      throw error;
    }
  }
}
