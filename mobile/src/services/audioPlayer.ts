export type AudioPlayer = object;

export function createNativeAudioPlayer(): AudioPlayer {
  return {};
}
