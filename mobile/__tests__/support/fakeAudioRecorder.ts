import type { AudioRecorder } from '../../src/services/audioRecorder';

/** The duration follows the test's timers. The system pauses it after `interruptAfterMs`. */
export function createFakeAudioRecorder({ interruptAfterMs = Infinity } = {}): AudioRecorder {
  return {
    hasPermission: () => Promise.resolve(false),
    requestPermission: () => Promise.resolve(true),
    startRecording() {
      const startTime = Date.now();
      const getDurationMs = (): number => Math.min(Date.now() - startTime, interruptAfterMs);
      return Promise.resolve({
        getStatus: () => ({
          isRecording: getDurationMs() < interruptAfterMs,
          durationMs: getDurationMs(),
          levelDb: -20,
        }),
        stopRecording: () =>
          Promise.resolve({ uri: 'file:///recorder/output.m4a', durationMs: getDurationMs() }),
      });
    },
  };
}
