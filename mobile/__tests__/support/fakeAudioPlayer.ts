import type { AudioPlayer } from '../../src/services/audioPlayer';

export function createFakeAudioPlayer(): AudioPlayer {
  const openPlayback: AudioPlayer['openPlayback'] = (_source, onStatus) =>
    Promise.resolve({
      play: () => onStatus({ state: 'playing', positionSec: 0 }),
      pause: () => onStatus({ state: 'paused', positionSec: 0 }),
      seekTo: positionSec => onStatus({ state: 'playing', positionSec }),
      release: jest.fn(),
    });
  return { openPlayback: jest.fn(openPlayback) };
}
