import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { AudioSourceResolver } from '../../hooks/api/useRecordings';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import { useServices, useShowToast } from '../../hooks/useRuntime';
import { recitationCopy } from '../../i18n/recitation';
import type { Playback, PlaybackStatus } from '../../services/audioPlayer';

const LOADING_STATUS: PlaybackStatus = { state: 'loading', positionSec: 0 };

export interface Player {
  /** Null unless `recordingId` is the recording that is open. */
  getStatus: (recordingId: string) => PlaybackStatus | null;
  togglePlayback: (recordingId: string) => void;
  seekTo: (positionSec: number) => void;
  stopPlayback: () => void;
}

/**
 * Plays one of `recordings` at a time. It pauses when the screen is no longer active, and stops
 * when the recording leaves `recordings`, for example because it was deleted or its share ended.
 */
export function usePlayer(
  recordings: readonly { id: string }[],
  resolveSource: AudioSourceResolver,
): Player {
  const { audioPlayer } = useServices();
  const showToast = useShowToast();
  const isScreenActive = useIsScreenActive();
  const [openId, setOpenId] = useState<string | null>(null);
  const [status, setStatus] = useState(LOADING_STATUS);
  const playbackRef = useRef<Playback | null>(null);

  if (openId !== null && !recordings.some(({ id }) => id === openId)) {
    setOpenId(null);
  }

  const getSource = useEffectEvent(resolveSource);
  const handleStatus = useEffectEvent((nextStatus: PlaybackStatus) => {
    setStatus(nextStatus);
    if (nextStatus.state === 'failed') {
      showToast(recitationCopy.playbackFailed, 'error');
    }
    if (nextStatus.state === 'failed' || nextStatus.state === 'finished') {
      setOpenId(null);
    }
  });

  useEffect(() => {
    if (openId === null) {
      return;
    }
    let isCancelled = false;

    async function startPlayback(recordingId: string): Promise<void> {
      const source = await getSource(recordingId);
      const playback = await audioPlayer.openPlayback(source, update => handleStatus(update));
      if (isCancelled) {
        playback.release();
      } else {
        playbackRef.current = playback;
        playback.play();
      }
    }

    startPlayback(openId).catch(() => {
      if (!isCancelled) {
        handleStatus({ state: 'failed', positionSec: 0 });
      }
    });
    return () => {
      isCancelled = true;
      playbackRef.current?.release();
      playbackRef.current = null;
    };
  }, [audioPlayer, openId]);

  useEffect(() => {
    if (!isScreenActive && status.state === 'playing') {
      playbackRef.current?.pause();
    }
  }, [isScreenActive, status.state]);

  function togglePlayback(recordingId: string): void {
    if (recordingId !== openId) {
      setStatus(LOADING_STATUS);
      setOpenId(recordingId);
    } else if (status.state === 'playing') {
      playbackRef.current?.pause();
    } else if (status.state === 'paused') {
      playbackRef.current?.play();
    } else {
      setOpenId(null);
    }
  }

  function seekTo(positionSec: number): void {
    // Without this the seek bar returns to the old position until the next status update.
    setStatus({ ...status, positionSec });
    playbackRef.current?.seekTo(positionSec);
  }

  return {
    togglePlayback,
    seekTo,
    getStatus: recordingId => (recordingId === openId ? status : null),
    stopPlayback: () => setOpenId(null),
  };
}
