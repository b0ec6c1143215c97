import type { Account } from '../account/account';
import type { ApiErrorCode } from '../api/apiError';
import type { Recording } from '../api/generated';
import { defineAccountStore } from '../store/accountStore';

export type RecordingMetadata = Omit<Recording, 'isShared'>;

export type UploadFailureCode = ApiErrorCode | 'file_missing';

/** A saved recording whose file is on this phone. */
export interface LocalRecording extends RecordingMetadata {
  uploadState: 'local' | 'uploading' | 'uploaded' | 'failed';
  /** Set while uploadState is `failed`. */
  failureCode?: UploadFailureCode;
}

export interface UploadQueueState {
  /** Stopped but not yet saved; at most one per surah. Stored so that an exit does not lose it. */
  drafts: RecordingMetadata[];
  /** Oldest first. An uploaded recording stays, so that it plays offline. */
  localRecordings: LocalRecording[];
  /** Deleted on this phone and not yet on the server. */
  pendingDeletionIds: string[];
}

export const uploadQueueStore = defineAccountStore<UploadQueueState>({
  name: 'uploadQueue',
  version: 1,
  area: 'retained',
  initialState: { drafts: [], localRecordings: [], pendingDeletionIds: [] },
});

export const RECORDINGS_QUERY_KEY = ['recordings'];

/** Applies a confirmed change to the cached list. The refetch replaces any older response. */
export function updateCachedRecordings(
  { queryClient }: Account,
  applyChange: (recordings: Recording[]) => Recording[],
): void {
  void queryClient.cancelQueries({ queryKey: RECORDINGS_QUERY_KEY });
  queryClient.setQueryData<Recording[]>(RECORDINGS_QUERY_KEY, recordings =>
    applyChange(recordings ?? []),
  );
  void queryClient.invalidateQueries({ queryKey: RECORDINGS_QUERY_KEY });
}
