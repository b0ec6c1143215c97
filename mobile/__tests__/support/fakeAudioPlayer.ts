import type { AudioPlayer } from '../../src/services/audioPlayer';

export function createFakeAudioPlayer(): AudioPlayer {
  return {};
}
