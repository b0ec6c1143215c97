import type { Recording } from '../api/generated';
import type { LocalRecording, UploadQueueState } from '../sync/uploadQueueStore';

const SILENCE_DB = -50;

export type SavedRecording = LocalRecording & Recording;

/** Joins the server's list with the changes on this phone, newest first. */
export function mergeRecordings(
  serverRecordings: readonly Recording[],
  { localRecordings, pendingDeletionIds }: Omit<UploadQueueState, 'drafts'>,
): SavedRecording[] {
  const recordingsById = new Map<string, SavedRecording>();
  for (const recording of localRecordings) {
    recordingsById.set(recording.id, { ...recording, isShared: false });
  }
  for (const recording of serverRecordings) {
    recordingsById.set(recording.id, { ...recording, uploadState: 'uploaded' });
  }
  return [...recordingsById.values()]
    .filter(recording => !pendingDeletionIds.includes(recording.id))
    .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt));
}

/** `formatAudioTime(74.6)` is "1:14". */
export function formatAudioTime(timeSec: number): string {
  const seconds = String(Math.floor(timeSec % 60)).padStart(2, '0');
  return `${Math.floor(timeSec / 60)}:${seconds}`;
}

/** Maps a level in dBFS to the range from 0 (silence) to 1. */
export function normalizeAudioLevel(levelDb: number): number {
  return Math.min(Math.max(1 - levelDb / SILENCE_DB, 0), 1);
}
