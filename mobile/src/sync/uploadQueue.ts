import type { Account } from '../account/account';
import type { RecordingFiles } from '../services/recordingFiles';
import { sendDeletion, sendUpload } from './uploadQueueRequests';
import {
  updateCachedRecordings,
  uploadQueueStore,
  type LocalRecording,
  type RecordingMetadata,
  type UploadFailureCode,
} from './uploadQueueStore';
import { createQueueWorker } from './uploadQueueWorker';

/** The recording returns to `local`, because nothing is wrong with it or with the server. */
const CONNECTION_FAILURE_CODES: UploadFailureCode[] = ['network_error', 'timeout', 'cancelled'];

/** The same request would fail again, so these are not retried with backoff. */
const PERMANENT_FAILURE_CODES: (UploadFailureCode | undefined)[] = [
  'file_missing',
  'validation_failed',
  'payload_too_large',
  'recording_quota_exceeded',
  'unsupported_media_type',
];

export interface UploadQueue {
  addDraft: (draft: RecordingMetadata) => void;
  saveDraft: (recordingId: string) => void;
  /** Removes a draft or a local recording, with its file, without telling the server. */
  removeLocalCopy: (recordingId: string) => void;
  deleteRecording: (recordingId: string) => void;
  /** Also for an uploaded recording that the server lacks: it is stored again, or removed on 410. */
  retryUpload: (recordingId: string) => void;
  resumeQueue: () => void;
}

function createUploadQueue(account: Account, files: RecordingFiles): UploadQueue {
  const { userId, signal } = account;
  const { getState, setState } = uploadQueueStore.getStore(account);

  const startUploads = createQueueWorker({
    signal,
    listJobs: () =>
      getState()
        .localRecordings.filter(recording => recording.uploadState !== 'uploaded')
        .filter(recording => !PERMANENT_FAILURE_CODES.includes(recording.failureCode)),
    runJob: runUpload,
  });
  // Deletions have their own worker so that they never wait for a slow upload.
  const startDeletions = createQueueWorker({
    signal,
    listJobs: () => getState().pendingDeletionIds,
    runJob: runDeletion,
  });

  function setUploadState(
    recordingId: string,
    uploadState: LocalRecording['uploadState'],
    failureCode?: UploadFailureCode,
  ): void {
    setState(state => ({
      localRecordings: state.localRecordings.map(recording =>
        recording.id === recordingId ? { ...recording, uploadState, failureCode } : recording,
      ),
    }));
  }

  async function runUpload(recording: LocalRecording): Promise<void> {
    const file = await files.createFormPart(userId, recording.id);
    setUploadState(recording.id, 'uploading');
    const failureCode = file ? await sendUpload(account, recording, file) : 'file_missing';
    if (failureCode === null) {
      return setUploadState(recording.id, 'uploaded');
    }
    if (failureCode === 'recording_deleted') {
      return removeLocalCopy(recording.id);
    }
    if (CONNECTION_FAILURE_CODES.includes(failureCode)) {
      setUploadState(recording.id, 'local');
    } else {
      setUploadState(recording.id, 'failed', failureCode);
    }
    throw new Error(`The upload of recording.id ${recording.id} failed with ${failureCode}`);
  }

  async function runDeletion(recordingId: string): Promise<void> {
    await sendDeletion(account, recordingId);
    updateCachedRecordings(account, recordings =>
      recordings.filter(({ id }) => id !== recordingId),
    );
    setState(state => ({
      pendingDeletionIds: state.pendingDeletionIds.filter(id => id !== recordingId),
    }));
    getState()
      .localRecordings.filter(recording => recording.failureCode === 'recording_quota_exceeded')
      .forEach(recording => retryUpload(recording.id));
  }

  function removeLocalCopy(recordingId: string): void {
    setState(state => ({
      drafts: state.drafts.filter(({ id }) => id !== recordingId),
      localRecordings: state.localRecordings.filter(({ id }) => id !== recordingId),
    }));
    void files.deleteFile(userId, recordingId);
  }

  function retryUpload(recordingId: string): void {
    setUploadState(recordingId, 'local');
    startUploads();
  }

  return {
    removeLocalCopy,
    retryUpload,
    addDraft: draft => setState(state => ({ drafts: [...state.drafts, draft] })),
    saveDraft: recordingId => {
      const draft = getState().drafts.find(({ id }) => id === recordingId);
      if (draft) {
        setState(state => ({
          drafts: state.drafts.filter(({ id }) => id !== recordingId),
          localRecordings: [...state.localRecordings, { ...draft, uploadState: 'local' }],
        }));
        startUploads();
      }
    },
    deleteRecording: recordingId => {
      // Sent in every uploadState: an upload whose response was lost has reached the server.
      setState(state => ({ pendingDeletionIds: [...state.pendingDeletionIds, recordingId] }));
      removeLocalCopy(recordingId);
      startDeletions();
    },
    resumeQueue: () => {
      startDeletions();
      startUploads();
    },
  };
}

const queuesByAccount = new WeakMap<Account, UploadQueue>();

/** Returns the account's one queue, so that no recording is uploaded by two workers. */
export function getUploadQueue(account: Account, files: RecordingFiles): UploadQueue {
  const queue = queuesByAccount.get(account) ?? createUploadQueue(account, files);
  queuesByAccount.set(account, queue);
  return queue;
}
