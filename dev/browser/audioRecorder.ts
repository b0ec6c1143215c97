import type { AudioRecorder } from '@faseela/mobile/src/services/audioRecorder';

export function createBrowserAudioRecorder(): AudioRecorder {
  return {};
}
