import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Recording } from '../../../api/generated';
import { IconButton } from '../../../components/IconButton';
import { IconTile } from '../../../components/IconTile';
import { InlineQueryState } from '../../../components/InlineQueryState';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { TextButton } from '../../../components/TextButton';
import { TOOL_APPEARANCE } from '../../../components/toolAppearance';
import { useAudioSourceResolver, useSharedRecordings } from '../../../hooks/api/useRecordings';
import { useToday } from '../../../hooks/useRuntime';
import { recitationCopy } from '../../../i18n/recitation';
import { spacing } from '../../../theme';
import { usePlayer } from '../usePlayer';
import { useSurahNames } from '../useSurahNames';
import { RecordingRow } from './RecordingRow';
import { SurahTextSheet } from './SurahTextSheet';

const COLLAPSED_ROW_COUNT = 3;

/** The section of a trainer's student detail that plays what the student has shared. */
export function SharedRecordings({ studentId }: { studentId: string }): ReactNode {
  const recordingsQuery = useSharedRecordings(studentId);
  return (
    <View style={styles.section}>
      <SectionHeader title={recitationCopy.sharedListTitle} />
      <InlineQueryState
        query={recordingsQuery}
        skeletonBlocks={[68]}
        errorMessage={recitationCopy.sharedListFailed}
      >
        {recordings => <SharedRecordingRows studentId={studentId} recordings={recordings} />}
      </InlineQueryState>
    </View>
  );
}

interface SharedRecordingRowsProps {
  studentId: string;
  recordings: Recording[];
}

function SharedRecordingRows({ studentId, recordings }: SharedRecordingRowsProps): ReactNode {
  const player = usePlayer(recordings, useAudioSourceResolver(studentId));
  const getSurahName = useSurahNames();
  const today = useToday();
  const [rowLimit, setRowLimit] = useState(COLLAPSED_ROW_COUNT);
  const [sheetRecordingId, setSheetRecordingId] = useState<string | null>(null);
  const sheetRecording = recordings.find(({ id }) => id === sheetRecordingId);

  function renderRow(recording: Recording, trailing?: ReactNode): ReactNode {
    return (
      <RecordingRow
        key={recording.id}
        recording={recording}
        title={getSurahName(recording.surahId)}
        detail={recitationCopy.formatRecordedAt(recording.createdAt, today)}
        player={player}
        trailing={trailing}
      />
    );
  }

  return (
    <>
      {recordings.length === 0 && (
        <ListRow
          variant="card"
          leading={<IconTile {...TOOL_APPEARANCE.recite} />}
          title={recitationCopy.sharedEmptyTitle}
          subtitle={recitationCopy.sharedEmptyMessage}
        />
      )}
      {recordings
        .slice(0, rowLimit)
        .map(recording =>
          renderRow(
            recording,
            <IconButton
              icon="book-open-text"
              label={recitationCopy.formatReadAlong(getSurahName(recording.surahId))}
              onPress={() => setSheetRecordingId(recording.id)}
            />,
          ),
        )}
      {recordings.length > rowLimit && (
        <TextButton
          label={recitationCopy.formatShowAll(recordings.length)}
          onPress={() => setRowLimit(Infinity)}
        />
      )}
      {sheetRecording && (
        <SurahTextSheet
          surahId={sheetRecording.surahId}
          footer={renderRow(sheetRecording)}
          onClose={() => setSheetRecordingId(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
});
