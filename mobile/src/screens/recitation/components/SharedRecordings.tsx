import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { SectionHeader } from '../../../components/SectionHeader';
import { Skeleton } from '../../../components/Skeleton';
import { TextButton } from '../../../components/TextButton';
import { TOOL_APPEARANCE } from '../../../components/toolAppearance';
import { useAudioSourceResolver, useSharedRecordings } from '../../../hooks/api/useRecordings';
import { useToday } from '../../../hooks/useRuntime';
import { commonCopy } from '../../../i18n/common';
import { getErrorMessage } from '../../../i18n/errors';
import { recitationCopy } from '../../../i18n/recitation';
import { spacing } from '../../../theme';
import { usePlayer } from '../usePlayer';
import { useSurahNames } from '../useSurahNames';
import { RecordingRow } from './RecordingRow';

const COLLAPSED_ROW_COUNT = 3;

/** The section of a trainer's student detail that plays what the student has shared. */
export function SharedRecordings({ studentId }: { studentId: string }): ReactNode {
  const { data: recordings, error, refetch } = useSharedRecordings(studentId);
  const player = usePlayer(useAudioSourceResolver(studentId));
  const getSurahName = useSurahNames();
  const today = useToday();
  const [rowLimit, setRowLimit] = useState(COLLAPSED_ROW_COUNT);

  return (
    <View style={styles.section}>
      <SectionHeader title={recitationCopy.sharedListTitle} />
      {!recordings && !error && <Skeleton blocks={[68]} />}
      {!recordings && error && (
        <Notice
          variant="warning"
          message={getErrorMessage(error)}
          action={<TextButton label={commonCopy.retry} onPress={() => void refetch()} />}
        />
      )}
      {recordings?.length === 0 && (
        <ListRow
          variant="card"
          leading={<IconTile {...TOOL_APPEARANCE.recite} />}
          title={recitationCopy.sharedEmptyTitle}
          subtitle={recitationCopy.sharedEmptyMessage}
        />
      )}
      {recordings?.slice(0, rowLimit).map(recording => (
        <RecordingRow
          key={recording.id}
          recording={recording}
          title={getSurahName(recording.surahId)}
          detail={recitationCopy.formatRecordedAt(recording.createdAt, today)}
          player={player}
        />
      ))}
      {recordings && recordings.length > rowLimit && (
        <TextButton
          label={recitationCopy.formatShowAll(recordings.length)}
          onPress={() => setRowLimit(Infinity)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
});
