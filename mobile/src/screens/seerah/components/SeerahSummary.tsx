import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from '../../../components/ProgressBar';
import { SceneCard } from '../../../components/SceneCard';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import { seerahCopy } from '../../../i18n/seerah';
import { spacing, useWidthScale } from '../../../theme';
import { MakkahArt } from '../art/MakkahArt';

interface SeerahSummaryProps {
  readCount: number;
  chapterCount: number;
}

export function SeerahSummary({ readCount, chapterCount }: SeerahSummaryProps): ReactNode {
  const widthScale = useWidthScale();
  return (
    <>
      <SceneCard contentStyle={styles.scene}>
        <View style={styles.heading}>
          <Text role="heading" variant="heading">
            {seerahCopy.title}
          </Text>
          <Text variant="caption">{seerahCopy.salutation}</Text>
        </View>
        <MakkahArt width={140 * widthScale} />
      </SceneCard>
      <SectionHeader
        title={seerahCopy.chapters}
        detail={seerahCopy.formatReadCount(readCount, chapterCount)}
      />
      <ProgressBar label={seerahCopy.chaptersRead} fraction={readCount / chapterCount} />
    </>
  );
}

const styles = StyleSheet.create({
  scene: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    minHeight: 124,
    paddingRight: spacing.sm,
    paddingBottom: spacing.sm,
  },
  heading: { flex: 1, alignSelf: 'flex-start', paddingBottom: spacing.lg },
});
