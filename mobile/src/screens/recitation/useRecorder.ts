import { MAX_RECORDING_SECONDS } from '@faseela/domain';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useUploadQueue } from '../../hooks/api/useRecordings';
import { useSubmission } from '../../hooks/api/useSubmission';
import { useAccount } from '../../hooks/useAccount';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import { useServices } from '../../hooks/useRuntime';
import type { ActiveRecording } from '../../services/audioRecorder';
import { uploadQueueStore, type RecordingMetadata } from '../../sync/uploadQueueStore';

const MIN_DURATION_MS = 1000;
/** An interrupted recorder can leave an empty file, or one that has only a container header. */
const MIN_SIZE_BYTES = 512;

export type StopReason = 'manual' | 'interruption' | 'limit';
type RecorderFailure = 'permissionDenied' | 'tooShort' | 'failed';

export interface Recorder {
  activeRecording: ActiveRecording | null;
  /** True from the request to start until the file is stored. */
  isBusy: boolean;
  draft: RecordingMetadata | undefined;
  stopReason: StopReason;
  failure: RecorderFailure | null;
  startRecording: () => void;
  stopRecording: (reason: StopReason) => void;
  /** Call it only when leaving the screen. */
  discardRecording: () => void;
}

/** Records `surahId` into a draft, which is stored until it is saved or discarded. */
export function useRecorder(surahId: number): Recorder {
  const { audioRecorder, recordingFiles, clock, device } = useServices();
  const { userId, addCloseTask } = useAccount();
  const uploadQueue = useUploadQueue();
  const isScreenActive = useIsScreenActive();
  const draft = uploadQueueStore.useSelector(state =>
    state.drafts.find(recording => recording.surahId === surahId),
  );
  const [activeRecording, setActiveRecording] = useState<ActiveRecording | null>(null);
  const [stopReason, setStopReason] = useState<StopReason>('manual');
  const [failure, setFailure] = useState<RecorderFailure | null>(null);
  const isMountedRef = useRef(false);
  const lastStopRef = useRef(Promise.resolve());
  const isDiscardedRef = useRef(false);

  async function finishRecording(recording: ActiveRecording): Promise<void> {
    const id = device.createUuid();
    const { uri, durationMs } = await recording.stopRecording();
    const sizeBytes = await recordingFiles.storeFile(userId, id, uri);
    if (!isDiscardedRef.current && durationMs >= MIN_DURATION_MS && sizeBytes >= MIN_SIZE_BYTES) {
      const durationSec = Math.min(Math.floor(durationMs / 1000), MAX_RECORDING_SECONDS);
      uploadQueue.addDraft({ id, surahId, durationSec, createdAt: clock.getNow().toISOString() });
    } else {
      setFailure(durationMs < MIN_DURATION_MS ? 'tooShort' : 'failed');
      await recordingFiles.deleteFile(userId, id);
    }
  }

  const startSubmission = useSubmission<void, void>(async () => {
    setFailure(null);
    // On Android a request pauses the activity even when the permission is already granted.
    if (!(await audioRecorder.hasPermission()) && !(await audioRecorder.requestPermission())) {
      return setFailure('permissionDenied');
    }
    const recording = await audioRecorder.startRecording();
    return isMountedRef.current ? setActiveRecording(recording) : finishRecording(recording);
  });

  const stopSubmission = useSubmission(async (reason: StopReason) => {
    if (activeRecording) {
      setStopReason(reason);
      lastStopRef.current = finishRecording(activeRecording);
      await lastStopRef.current.finally(() => setActiveRecording(null));
    }
  });

  function discardRecording(): void {
    isDiscardedRef.current = true;
    if (draft) {
      uploadQueue.removeLocalCopy(draft.id);
    }
  }

  const storeActiveRecording = useEffectEvent(() => {
    stopSubmission.submit('interruption');
    return lastStopRef.current;
  });

  useEffect(() => addCloseTask(() => storeActiveRecording()), [addCloseTask]);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
      void storeActiveRecording();
    };
  }, []);

  useEffect(() => {
    if (isScreenActive && failure === 'permissionDenied') {
      void audioRecorder.hasPermission().then(isGranted => isGranted && setFailure(null));
    }
  }, [audioRecorder, isScreenActive, failure]);

  const callbacks = { onError: () => setFailure('failed') };
  return {
    activeRecording,
    draft,
    stopReason,
    failure,
    discardRecording,
    isBusy: startSubmission.isPending || activeRecording !== null,
    startRecording: () => startSubmission.submit(undefined, callbacks),
    stopRecording: reason => stopSubmission.submit(reason, callbacks),
  };
}
