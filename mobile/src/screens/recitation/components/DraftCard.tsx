import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ConfirmationDialog } from '../../../components/ConfirmationDialog';
import { useUploadQueue } from '../../../hooks/api/useRecordings';
import { usePracticeCompletion } from '../../../hooks/usePracticeCompletion';
import { useServices, useShowToast } from '../../../hooks/useRuntime';
import { recitationCopy } from '../../../i18n/recitation';
import type { RecordingMetadata } from '../../../sync/uploadQueueStore';
import { spacing } from '../../../theme';
import type { Player } from '../usePlayer';
import type { StopReason } from '../useRecorder';
import { CardHeading } from './CardHeading';
import { PlayButton } from './PlayButton';
import { SeekBar } from './SeekBar';

interface DraftCardProps {
  draft: RecordingMetadata;
  stopReason: StopReason;
  practiceItemId?: number;
  player: Player;
}

export function DraftCard({
  draft,
  stopReason,
  practiceItemId,
  player,
}: DraftCardProps): ReactNode {
  const { haptics } = useServices();
  const showToast = useShowToast();
  const uploadQueue = useUploadQueue();
  const completePractices = usePracticeCompletion(practiceItemId);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const status = player.getStatus(draft.id);

  function saveDraft(): void {
    player.stopPlayback();
    uploadQueue.saveDraft(draft.id);
    haptics.playSuccess();
    // A completed practice shows its own toast.
    if (completePractices({ type: 'recite', surahId: draft.surahId }).length === 0) {
      showToast(recitationCopy.savedToast);
    }
  }

  return (
    <Card tone="purple">
      <CardHeading
        title={recitationCopy.draftTitle}
        message={recitationCopy.draftMessages[stopReason]}
        isAlert={stopReason !== 'manual'}
      />
      <Card style={styles.player}>
        <PlayButton
          recordingName={recitationCopy.draftName}
          status={status}
          onPress={() => player.togglePlayback(draft.id)}
        />
        <SeekBar
          positionSec={status?.positionSec ?? 0}
          durationSec={draft.durationSec}
          disabled={!status}
          onSeek={player.seekTo}
        />
      </Card>
      <View style={styles.actions}>
        <Button
          label={recitationCopy.delete}
          variant="secondaryDanger"
          onPress={() => setIsConfirmingDeletion(true)}
          style={styles.action}
        />
        <Button label={recitationCopy.saveRecording} onPress={saveDraft} style={styles.action} />
      </View>
      {isConfirmingDeletion && (
        <ConfirmationDialog
          {...recitationCopy.deleteDialog}
          isDestructive
          onConfirm={() => uploadQueue.removeLocalCopy(draft.id)}
          onCancel={() => setIsConfirmingDeletion(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  player: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    paddingRight: spacing.lg,
    borderWidth: 0,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  action: { flexGrow: 1 },
});
