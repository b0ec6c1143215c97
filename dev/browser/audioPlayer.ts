import type { AudioPlayer } from '@faseela/mobile/src/services/audioPlayer';

export function createBrowserAudioPlayer(): AudioPlayer {
  return {};
}
