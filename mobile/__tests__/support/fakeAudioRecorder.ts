import type { AudioRecorder } from '../../src/services/audioRecorder';

export function createFakeAudioRecorder(): AudioRecorder {
  return {};
}
