import { createAudioPlayer, setAudioModeAsync, type AudioStatus } from 'expo-audio';

const STATUS_INTERVAL_MS = 250;

export interface AudioSource {
  uri: string;
  headers?: Record<string, string>;
}

export interface PlaybackStatus {
  state: 'loading' | 'playing' | 'paused' | 'finished' | 'failed';
  positionSec: number;
}

export interface Playback {
  play(): void;
  pause(): void;
  seekTo(positionSec: number): void;
  /** Stops the sound and the status updates. No other method may be called afterwards. */
  release(): void;
}

export interface AudioPlayer {
  /** The playback is silent until `play` is called. */
  openPlayback(source: AudioSource, onStatus: (status: PlaybackStatus) => void): Promise<Playback>;
}

function getPlaybackState(status: AudioStatus): PlaybackStatus['state'] {
  if (status.error) {
    return 'failed';
  }
  if (status.didJustFinish) {
    return 'finished';
  }
  if (!status.isLoaded || status.isBuffering) {
    return 'loading';
  }
  return status.playing ? 'playing' : 'paused';
}

export const nativeAudioPlayer: AudioPlayer = {
  async openPlayback(source, onStatus) {
    await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'doNotMix' });
    const player = createAudioPlayer(source, { updateInterval: STATUS_INTERVAL_MS });
    const subscription = player.addListener('playbackStatusUpdate', status =>
      onStatus({ state: getPlaybackState(status), positionSec: status.currentTime }),
    );
    return {
      play: () => player.play(),
      pause: () => player.pause(),
      // On iOS the tolerances before and after positionSec are infinite by default.
      seekTo: positionSec => void player.seekTo(positionSec, 0, 0),
      release() {
        subscription.remove();
        // No pause() here: on iOS it deactivates the audio session 100 ms later, which would
        // end a recording that has started in the meantime.
        player.remove();
        player.release();
      },
    };
  },
};
