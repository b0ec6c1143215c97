import {
  AudioModule,
  getRecordingPermissionsAsync,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  type AudioRecorder as ExpoAudioRecorder,
  type RecordingOptions,
} from 'expo-audio';
import { File } from 'expo-file-system';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState, Platform } from 'react-native';

const KEEP_AWAKE_TAG = 'recording';

interface RecorderStatus {
  /** False after an interruption, such as a call or the app switcher. */
  isRecording: boolean;
  durationMs: number;
  /** In dBFS: 0 is the maximum. */
  levelDb: number;
}

export interface ActiveRecording {
  getStatus(): RecorderStatus;
  /** Call it once. The file at `uri` lasts until the next startRecording. */
  stopRecording(): Promise<{ uri: string; durationMs: number }>;
}

export interface AudioRecorder {
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  /** Keeps the screen awake until stopRecording. */
  startRecording(): Promise<ActiveRecording>;
}

/** Mono AAC: 4.8 MB for 10 minutes. */
const RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
  directory: 'document',
};

/** An exit during a recording leaves an unplayable file in expo-audio's own directory. */
function deleteUnfinishedFiles(outputFile: File): void {
  for (const file of outputFile.parentDirectory.list()) {
    if (file.name.startsWith('recording-') && file.name !== outputFile.name) {
      file.delete();
    }
  }
}

async function releaseRecorder(recorder: ExpoAudioRecorder): Promise<void> {
  recorder.release();
  await Promise.allSettled([
    deactivateKeepAwake(KEEP_AWAKE_TAG),
    // While allowsRecording is set, iOS plays through the earpiece.
    setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true }),
  ]);
}

function createActiveRecording(recorder: ExpoAudioRecorder, uri: string): ActiveRecording {
  let durationMs = 0;
  let isStopped = false;
  let isInterrupted = false;
  // An MP4 file is unplayable until stop(), and iOS's app switcher can terminate an inactive app.
  const appStateSubscription = AppState.addEventListener('change', state => {
    isInterrupted ||= state !== 'active';
  });

  function getStatus(): RecorderStatus {
    // Every call on a released recorder throws.
    if (isStopped) {
      return { isRecording: false, durationMs, levelDb: -Infinity };
    }
    const { isRecording, durationMillis, metering = -Infinity } = recorder.getStatus();
    // durationMillis is 0 once the recorder has stopped.
    durationMs = Math.max(durationMs, durationMillis);
    return { isRecording: isRecording && !isInterrupted, durationMs, levelDb: metering };
  }

  return {
    getStatus,
    async stopRecording() {
      try {
        const finalStatus = getStatus();
        isStopped = true;
        await recorder.stop();
        return { uri, durationMs: finalStatus.durationMs };
      } finally {
        appStateSubscription.remove();
        await releaseRecorder(recorder);
      }
    },
  };
}

async function startRecording(): Promise<ActiveRecording> {
  // The constructor takes the options of the current platform at the top level.
  const recorder = new AudioModule.AudioRecorder({
    ...RECORDING_OPTIONS,
    ...(Platform.OS === 'ios' ? RECORDING_OPTIONS.ios : RECORDING_OPTIONS.android),
  });
  try {
    await setAudioModeAsync({
      allowsRecording: true,
      playsInSilentMode: true,
      interruptionMode: 'doNotMix',
    });
    await recorder.prepareToRecordAsync(RECORDING_OPTIONS);
    if (!recorder.uri) {
      throw new Error('recorder.uri is empty after prepareToRecordAsync');
    }
    deleteUnfinishedFiles(new File(recorder.uri));
    await activateKeepAwakeAsync(KEEP_AWAKE_TAG);
    recorder.record();
    return createActiveRecording(recorder, recorder.uri);
  } catch (error) {
    await releaseRecorder(recorder);
    throw error;
  }
}

export const nativeAudioRecorder: AudioRecorder = {
  hasPermission: async () => (await getRecordingPermissionsAsync()).granted,
  requestPermission: async () => (await requestRecordingPermissionsAsync()).granted,
  startRecording,
};
