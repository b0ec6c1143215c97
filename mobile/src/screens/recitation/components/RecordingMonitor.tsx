import { MAX_RECORDING_SECONDS } from '@faseela/domain';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text';
import { useIsScreenActive } from '../../../hooks/useIsScreenActive';
import { useReducedMotion } from '../../../hooks/useRuntime';
import { recitationCopy } from '../../../i18n/recitation';
import type { ActiveRecording } from '../../../services/audioRecorder';
import { formatAudioTime, normalizeAudioLevel } from '../../../utils/recordings';
import type { StopReason } from '../useRecorder';
import { LEVEL_BAR_COUNT, LevelMeter } from './LevelMeter';

const POLL_INTERVAL_MS = 100;
const REDUCED_MOTION_POLL_INTERVAL_MS = 500;
/** A level falls no faster than this per poll, so that the meter does not flicker between words. */
const LEVEL_DECAY_RATIO = 0.65;

interface RecordingMonitorProps {
  recording: ActiveRecording;
  onStop: (reason: StopReason) => void;
}

/** Shows the time and the level, and stops `recording` at the limit or on an interruption. */
export function RecordingMonitor({ recording, onStop }: RecordingMonitorProps): ReactNode {
  const isScreenActive = useIsScreenActive();
  const intervalMs = useReducedMotion() ? REDUCED_MOTION_POLL_INTERVAL_MS : POLL_INTERVAL_MS;
  const [durationSec, setDurationSec] = useState(0);
  const [levels, setLevels] = useState<number[]>([]);

  const pollStatus = useEffectEvent(() => {
    const { isRecording, durationMs, levelDb } = recording.getStatus();
    if (durationMs >= MAX_RECORDING_SECONDS * 1000) {
      onStop('limit');
    } else if (isRecording) {
      setDurationSec(durationMs / 1000);
      const level = Math.max(
        normalizeAudioLevel(levelDb),
        (levels.at(-1) ?? 0) * LEVEL_DECAY_RATIO,
      );
      setLevels([...levels, level].slice(-LEVEL_BAR_COUNT));
    } else {
      onStop('interruption');
    }
  });
  const interruptRecording = useEffectEvent(() => onStop('interruption'));

  useEffect(() => {
    if (!isScreenActive) {
      // A paused MP4 file has no index yet, so it would be unplayable if the app were terminated.
      return interruptRecording();
    }
    const interval = setInterval(() => pollStatus(), intervalMs);
    return () => clearInterval(interval);
  }, [isScreenActive, intervalMs]);

  return (
    <>
      <View>
        <Text role="timer" variant="display" align="center" style={styles.time}>
          {formatAudioTime(durationSec)}
        </Text>
        <Text variant="caption" color="textSecondary" align="center">
          {recitationCopy.recordingStatus}
        </Text>
      </View>
      <LevelMeter levels={levels} />
    </>
  );
}

const styles = StyleSheet.create({
  time: { fontVariant: ['tabular-nums'] },
});
