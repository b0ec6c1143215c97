import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Recording } from '../../../api/generated';
import { Card } from '../../../components/Card';
import { RowContent } from '../../../components/RowContent';
import { spacing } from '../../../theme';
import { formatAudioTime } from '../../../utils/recordings';
import type { Player } from '../usePlayer';
import { PlayButton } from './PlayButton';
import { SeekBar } from './SeekBar';

interface RecordingRowProps {
  recording: Recording;
  title: string;
  /** Follows the duration in the subtitle. */
  detail: string;
  player: Player;
  trailing?: ReactNode;
}

export function RecordingRow({
  recording: { id, durationSec },
  title,
  detail,
  player,
  trailing,
}: RecordingRowProps): ReactNode {
  const status = player.getStatus(id);
  return (
    <Card style={styles.card}>
      <RowContent
        title={title}
        subtitle={`${formatAudioTime(durationSec)} · ${detail}`}
        leading={
          <PlayButton
            recordingName={title}
            status={status}
            onPress={() => player.togglePlayback(id)}
          />
        }
        trailing={trailing}
      />
      {status && (
        <View style={styles.seekBar}>
          <SeekBar
            positionSec={status.positionSec}
            durationSec={durationSec}
            onSeek={player.seekTo}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  seekBar: { marginTop: -spacing.sm, paddingHorizontal: spacing.lg },
});
