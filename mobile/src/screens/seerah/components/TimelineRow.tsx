import { PROGRAMME_WEEK_COUNT } from '@faseela/domain';
import { BookOpenTextIcon } from 'phosphor-react-native/src/icons/BookOpenText';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { LockKeyIcon } from 'phosphor-react-native/src/icons/LockKey';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StarShape } from '../../../components/art/StarShape';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { seerahCopy } from '../../../i18n/seerah';
import { createThemedStyles, spacing, useTheme } from '../../../theme';
import type { TimelineEntry } from '../../../utils/seerahChapters';

const NODE_APPEARANCE = {
  read: { icon: CheckIcon, fill: 'accent', foreground: 'onAccent' },
  current: { icon: BookOpenTextIcon, fill: 'primary', foreground: 'onPrimary' },
  unread: { icon: BookOpenTextIcon, fill: 'highlight', foreground: 'accentText' },
  locked: { icon: LockKeyIcon, fill: 'disabled', foreground: 'textSecondary' },
} as const;

interface TimelineRowProps {
  entry: TimelineEntry;
  onOpen: (weekNumber: number) => void;
}

export function TimelineRow({
  entry: { weekNumber, status, chapter },
  onOpen,
}: TimelineRowProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { icon, fill, foreground } = NODE_APPEARANCE[status];
  const chapterName = seerahCopy.formatChapter(weekNumber);
  return (
    <View style={styles.row}>
      <View style={styles.axis}>
        <View style={[styles.connector, weekNumber === 1 && styles.hiddenConnector]} />
        <StarShape size={40} color={colors[fill]}>
          <Icon glyph={icon} size={18} color={foreground} />
        </StarShape>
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
