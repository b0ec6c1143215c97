import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import {
  listRecordings,
  listSharedRecordings,
  shareRecording,
  unshareRecording,
  type Recording,
  type RecordingPage,
  type StreamRecordingData,
  type StreamSharedRecordingData,
} from '../../api/generated';
import type { AudioSource } from '../../services/audioPlayer';
import { getUploadQueue, type UploadQueue } from '../../sync/uploadQueue';
import {
  RECORDINGS_QUERY_KEY,
  updateCachedRecordings,
  uploadQueueStore,
} from '../../sync/uploadQueueStore';
import { mergeRecordings, type SavedRecording } from '../../utils/recordings';
import { useAccount } from '../useAccount';
import { useServices } from '../useRuntime';
import type { QueryResult } from './queryResult';
import { getStudentQueryKey } from './useStudents';
import { useSubmission, type Submission } from './useSubmission';

async function fetchAllPages(
  fetchPage: (query: { cursor?: string }) => Promise<{ data: RecordingPage }>,
): Promise<Recording[]> {
  const recordings: Recording[] = [];
  let cursor: string | undefined;
  do {
    const { data } = await fetchPage({ cursor });
    recordings.push(...data.recordings);
    cursor = data.nextCursor ?? undefined;
  } while (cursor);
  return recordings;
}

export function useUploadQueue(): UploadQueue {
  return getUploadQueue(useAccount(), useServices().recordingFiles);
}

interface RecordingList {
  /** Has the recordings on this phone even while `serverQuery` has no data. */
  recordings: SavedRecording[];
  serverQuery: QueryResult<Recording[]>;
}

export function useRecordings(): RecordingList {
  const account = useAccount();
  const { retryUpload } = useUploadQueue();
  const queueState = uploadQueueStore.useSelector(state => state);
  const serverQuery = useQuery({
    queryKey: RECORDINGS_QUERY_KEY,
    queryFn: async () => {
      const { localRecordings } = uploadQueueStore.getStore(account).getState();
      const serverRecordings = await fetchAllPages(query =>
        listRecordings({ client: account.client, query }),
      );
      // An uploaded recording that is absent was deleted on another phone, or lost when the server
      // was restored from a backup. Only the response to a new upload distinguishes the two.
      const serverIds = new Set(serverRecordings.map(({ id }) => id));
      localRecordings
        .filter(({ id, uploadState }) => uploadState === 'uploaded' && !serverIds.has(id))
        .forEach(({ id }) => retryUpload(id));
      return serverRecordings;
    },
  });
  const recordings = useMemo(
    () => mergeRecordings(serverQuery.data ?? [], queueState),
    [serverQuery.data, queueState],
  );
  return { recordings, serverQuery };
}

/** Counts the uploads and deletions that the server has not confirmed. It makes no request. */
export function useUnsyncedRecordingCount(): number {
  return uploadQueueStore.useSelector(
    ({ localRecordings, pendingDeletionIds }) =>
      localRecordings.filter(recording => recording.uploadState !== 'uploaded').length +
      pendingDeletionIds.length,
  );
}

export function useSetRecordingShared(recordingId: string): Submission<boolean> {
  const account = useAccount();
  return useSubmission(async (isShared: boolean) => {
    const sendRequest = isShared ? shareRecording : unshareRecording;
    const { data } = await sendRequest({ client: account.client, path: { recordingId } });
    updateCachedRecordings(account, recordings => [
      data,
      ...recordings.filter(({ id }) => id !== recordingId),
    ]);
  });
}

export function useSharedRecordings(studentId: string): QueryResult<Recording[]> {
  const { client } = useAccount();
  return useQuery({
    queryKey: [...getStudentQueryKey(studentId), 'sharedRecordings'],
    queryFn: () =>
      fetchAllPages(query => listSharedRecordings({ client, path: { studentId }, query })),
    // A share can end at any time, so the trainer's phone keeps no copy.
    meta: { isMemoryOnly: true },
  });
}

export type AudioSourceResolver = (recordingId: string) => Promise<AudioSource>;

/** Resolves the file on this phone, or else the server's stream. A trainer passes `studentId`. */
export function useAudioSourceResolver(studentId?: string): AudioSourceResolver {
  const { client, token, userId } = useAccount();
  const { recordingFiles } = useServices();
  const headers = { Authorization: `Bearer ${token}` };

  return async recordingId => {
    if (studentId) {
      const uri = client.buildUrl<StreamSharedRecordingData>({
        url: '/students/{studentId}/recordings/{recordingId}',
        path: { studentId, recordingId },
      });
      return { uri, headers };
    }
    const fileUri = await recordingFiles.findFileUri(userId, recordingId);
    if (fileUri) {
      return { uri: fileUri };
    }
    const uri = client.buildUrl<StreamRecordingData>({
      url: '/recordings/{recordingId}',
      path: { recordingId },
    });
    return { uri, headers };
  };
}
