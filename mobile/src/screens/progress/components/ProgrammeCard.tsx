import { getStageNumber } from '@faseela/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PalmArt } from '../../../components/art/PalmArt';
import { ProgressBar } from '../../../components/ProgressBar';
import { SceneCard } from '../../../components/SceneCard';
import { Text } from '../../../components/Text';
import { useIsTextLarge } from '../../../hooks/useIsTextLarge';
import { commonCopy } from '../../../i18n/common';
import { progressCopy } from '../../../i18n/progress';
import { spacing, useTheme, useWidthScale } from '../../../theme';

/** A taller palm is drawn narrower, so that it stays clear of the text. */
const PALM_WIDTHS = { 1: 180, 2: 170, 3: 155, 4: 140 };

export function ProgrammeCard({
  weekNumber,
  overallPercent,
}: {
  weekNumber: number;
  overallPercent: number;
}): ReactNode {
  const stageNumber = getStageNumber(weekNumber);
  const widthScale = useWidthScale();
  const { isDark } = useTheme();
  const isTextLarge = useIsTextLarge();
  return (
    <SceneCard contentStyle={styles.content}>
      <Text variant="label">{commonCopy.formatStage(stageNumber)}</Text>
      <Text variant="title">{commonCopy.formatProgrammeWeek(weekNumber)}</Text>
      <View style={[styles.progress, !isTextLarge && styles.narrowProgress]}>
        <Text variant="caption">
          {progressCopy.formatProgrammeShare(commonCopy.formatPercent(overallPercent))}
        </Text>
        <ProgressBar
          label={progressCopy.programmeProgress}
          fraction={overallPercent / 100}
          trackColor={isDark ? 'background' : 'surface'}
        />
      </View>
      <View style={isTextLarge ? styles.stackedPalm : styles.cornerPalm}>
        <PalmArt stageNumber={stageNumber} width={PALM_WIDTHS[stageNumber] * widthScale} />
      </View>
    </SceneCard>
  );
}

const styles = StyleSheet.create({
  content: { minHeight: 190, gap: spacing.xs, paddingTop: spacing.gutter },
  stackedPalm: { alignSelf: 'flex-end', marginBottom: -spacing.md },
  cornerPalm: { position: 'absolute', right: 0, bottom: spacing.xs },
  progress: { gap: spacing.sm },
  narrowProgress: { width: '56%' },
});
