import { PROGRAMME_WEEK_COUNT } from '@faseela/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ListRow } from '../../../components/ListRow';
import { seerahCopy } from '../../../i18n/seerah';
import { createThemedStyles, spacing } from '../../../theme';
import type { TimelineEntry } from '../../../utils/seerahChapters';
import { TimelineNode } from './TimelineNode';

interface TimelineRowProps {
  entry: TimelineEntry;
  onOpen: (weekNumber: number) => void;
}

export function TimelineRow({
  entry: { weekNumber, status, chapter },
  onOpen,
}: TimelineRowProps): ReactNode {
  const styles = useStyles();
  const chapterName = seerahCopy.formatChapter(weekNumber);
  return (
    <View style={styles.row}>
      <View style={styles.axis}>
        <View style={[styles.connector, weekNumber === 1 && styles.hiddenConnector]} />
        <TimelineNode status={status} chapter={chapter} />
        <View
          style={[styles.connector, weekNumber === PROGRAMME_WEEK_COUNT && styles.hiddenConnector]}
        />
      </View>
      <View accessible={status === 'locked'} style={styles.content}>
        {chapter && status !== 'locked' ? (
          <ListRow
            variant="card"
            overline={`${chapterName} · ${seerahCopy.statusNames[status]}`}
            title={chapter.title}
            subtitle={chapter.period}
            onPress={() => onOpen(weekNumber)}
          />
        ) : (
          <ListRow
            overline={chapter && chapterName}
            title={chapter?.title ?? chapterName}
            subtitle={seerahCopy.formatOpeningWeek(weekNumber)}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  axis: { alignItems: 'center', gap: spacing.xs },
  connector: { flex: 1, width: 3, backgroundColor: colors.border },
  hiddenConnector: { opacity: 0 },
  content: { flex: 1, paddingVertical: spacing.xs },
}));
