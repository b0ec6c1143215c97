import { PROGRAMME_WEEK_COUNT } from '@faseela/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GateArt } from '../../../components/art/GateArt';
import { ProgressBar } from '../../../components/ProgressBar';
import { SceneCard } from '../../../components/SceneCard';
import { Text } from '../../../components/Text';
import { programmeCopy } from '../../../i18n/programme';
import { spacing, useTheme, useWidthScale } from '../../../theme';

interface PublicationCardProps {
  publishedCount: number;
  draftCount: number;
}

export function PublicationCard({ publishedCount, draftCount }: PublicationCardProps): ReactNode {
  const { isDark } = useTheme();
  const widthScale = useWidthScale();
  return (
    <SceneCard contentStyle={styles.content}>
      <View style={styles.text}>
        <Text variant="label">{programmeCopy.published}</Text>
        <Text variant="heading">{programmeCopy.formatPublishedCount(publishedCount)}</Text>
        <Text variant="caption">
          {draftCount > 0 ? programmeCopy.formatDraftCount(draftCount) : programmeCopy.allPublished}
        </Text>
        <ProgressBar
          label={programmeCopy.published}
          fraction={publishedCount / PROGRAMME_WEEK_COUNT}
          trackColor={isDark ? 'background' : 'surface'}
          style={styles.progress}
        />
      </View>
      <GateArt width={104 * widthScale} />
    </SceneCard>
  );
}

const styles = StyleSheet.create({
  content: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    paddingRight: spacing.sm,
    paddingBottom: spacing.sm,
  },
  text: { flex: 1, gap: spacing.xs, paddingBottom: spacing.xxl },
  progress: { maxWidth: 160, marginTop: spacing.xs },
});
