import { useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { IconButton } from '../../../components/IconButton';
import { InlineQueryState } from '../../../components/InlineQueryState';
import { screenContentStyle } from '../../../components/Screen';
import { SectionHeader } from '../../../components/SectionHeader';
import type { QueryResult } from '../../../hooks/api/queryResult';
import { useUploadQueue } from '../../../hooks/api/useRecordings';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { useShowToast, useToday } from '../../../hooks/useRuntime';
import { recitationCopy } from '../../../i18n/recitation';
import { spacing } from '../../../theme';
import type { SavedRecording } from '../../../utils/recordings';
import type { Player } from '../usePlayer';
import { IllustratedMessage } from './IllustratedMessage';
import { RecordingRow } from './RecordingRow';
import { RecordingSheet } from './RecordingSheet';

interface RecordingListProps {
  recordings: SavedRecording[];
  /** Until it has data, `recordings` holds only the ones on this device. */
  serverQuery: QueryResult<unknown>;
  player: Player;
  /** Scrolls with the list, above its title. */
  header: ReactNode;
}

export function RecordingList({
  recordings,
  serverQuery,
  player,
  header,
}: RecordingListProps): ReactNode {
  const uploadQueue = useUploadQueue();
  const showToast = useShowToast();
  const today = useToday();
  const refreshControl = useRefreshControl(() => {
    uploadQueue.resumeQueue();
    return serverQuery.refetch();
  });
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedRecording = recordings.find(({ id }) => id === selectedId);
  const sharedCount = recordings.filter(recording => recording.isShared).length;

  function deleteRecording(recordingId: string): void {
    uploadQueue.deleteRecording(recordingId);
    showToast(recitationCopy.deletedToast);
  }

  function renderRecording(recording: SavedRecording): ReactElement {
    const title = recitationCopy.formatRecordedAt(recording.createdAt, today);
    return (
      <RecordingRow
        recording={recording}
        title={title}
        detail={
          recording.isShared
            ? recitationCopy.shared
            : recitationCopy.uploadStates[recording.uploadState]
        }
        player={player}
        trailing={
          <IconButton
            icon="dots-three"
            label={recitationCopy.formatOptions(title)}
            onPress={() => setSelectedId(recording.id)}
          />
        }
      />
    );
  }

  const privacyChip =
    sharedCount > 0 ? (
      <Chip
        tone="purple"
        icon="users-three"
        label={recitationCopy.formatSharedCount(sharedCount)}
      />
    ) : (
      <Chip icon="lock-key" label={recitationCopy.onlyYou} />
    );

  return (
    <>
      <FlatList
        data={recordings}
        renderItem={({ item }) => renderRecording(item)}
        ListHeaderComponent={
          <View style={styles.header}>
            {header}
            <SectionHeader title={recitationCopy.listTitle} trailing={privacyChip} />
          </View>
        }
        ListFooterComponent={
          <InlineQueryState
            query={serverQuery}
            skeletonBlocks={[68, 68]}
            errorMessage={recitationCopy.listIncomplete}
          >
            {() =>
              recordings.length === 0 && (
                <IllustratedMessage
                  title={recitationCopy.emptyTitle}
                  message={recitationCopy.emptyMessage}
                />
              )
            }
          </InlineQueryState>
        }
        refreshControl={refreshControl}
        contentContainerStyle={screenContentStyle}
      />
      {selectedRecording && (
        <RecordingSheet
          recording={selectedRecording}
          onDelete={() => deleteRecording(selectedRecording.id)}
          onClose={() => setSelectedId(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm },
});
