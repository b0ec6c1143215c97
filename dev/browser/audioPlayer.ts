import type { AudioPlayer, PlaybackStatus } from '@faseela/mobile/src/services/audioPlayer';

const STATUS_EVENT_NAMES = ['playing', 'pause', 'timeupdate', 'ended', 'error'];

function getPlaybackState(audio: HTMLAudioElement): PlaybackStatus['state'] {
  if (audio.error) {
    return 'failed';
  }
  if (audio.ended) {
    return 'finished';
  }
  return audio.paused ? 'paused' : 'playing';
}

export const browserAudioPlayer: AudioPlayer = {
  async openPlayback({ uri, headers }, onStatus) {
    // An audio element cannot send an Authorization header, so the file is downloaded first.
    const response = await fetch(uri, { headers });
    if (!response.ok) {
      throw new Error(`GET ${uri} returned status ${response.status}`);
    }
    const audio = new Audio(URL.createObjectURL(await response.blob()));
    const abortController = new AbortController();
    for (const eventName of STATUS_EVENT_NAMES) {
      audio.addEventListener(
        eventName,
        () => onStatus({ state: getPlaybackState(audio), positionSec: audio.currentTime }),
        { signal: abortController.signal },
      );
    }
    return {
      // play() rejects when pause() follows at once; other failures arrive as the error event.
      play: () => void Promise.allSettled([audio.play()]),
      pause: () => audio.pause(),
      seekTo(positionSec) {
        audio.currentTime = positionSec;
      },
      release() {
        abortController.abort();
        audio.pause();
        URL.revokeObjectURL(audio.src);
      },
    };
  },
};
