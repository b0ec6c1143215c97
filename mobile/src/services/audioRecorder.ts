export type AudioRecorder = object;

export function createNativeAudioRecorder(): AudioRecorder {
  return {};
}
