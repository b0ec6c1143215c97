import { eq } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { recordings } from '../../db/schema';
import { runTransaction } from '../../db/transaction';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/apiError';
import { findAssignedTrainer } from '../assignment/service';
import { getRecordingQueries } from './queries';
import type { Recording, RecordingPage, RecordingPageQuery } from './schemas';
import {
  createRecordingNotFoundError,
  getOwnRecording,
  listRecordings,
  serializeRecording,
  type RecordingRow,
} from './service';

function assertOwnStudent(database: Database, trainerId: string, studentId: string): void {
  if (findAssignedTrainer(database, studentId)?.id !== trainerId) {
    throw new ApiError('not_found', `studentId ${studentId} does not exist`);
  }
}

export function setRecordingShared(
  { database, clock }: Dependencies,
  studentId: string,
  { recordingId, isShared }: { recordingId: string; isShared: boolean },
): Recording {
  return runTransaction(database, () => {
    const row = getOwnRecording(database, studentId, recordingId);
    if (isShared && !findAssignedTrainer(database, studentId)) {
      throw new ApiError('forbidden', 'Sharing a recording requires an assigned trainer');
    }
    const sharedAt = isShared ? clock.now() : null;
    database.update(recordings).set({ sharedAt }).where(eq(recordings.id, row.id)).run();
    return serializeRecording({ ...row, sharedAt });
  });
}

export function listSharedRecordings(
  database: Database,
  trainerId: string,
  studentId: string,
  pageQuery: RecordingPageQuery,
): RecordingPage {
  assertOwnStudent(database, trainerId, studentId);
  return listRecordings(database, { studentId, isSharedOnly: true }, pageQuery);
}

export function getSharedRecording(
  database: Database,
  trainerId: string,
  { studentId, recordingId }: { studentId: string; recordingId: string },
): RecordingRow {
  assertOwnStudent(database, trainerId, studentId);
  const row = getRecordingQueries(database).findRecording.get({ studentId, recordingId });
  if (!row?.sharedAt) {
    throw createRecordingNotFoundError(recordingId);
  }
  return row;
}
