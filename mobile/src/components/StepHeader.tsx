import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useBackHandler } from '../hooks/useBackHandler';
import { commonCopy } from '../i18n/common';
import { createThemedStyles, radii, spacing } from '../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface StepHeaderProps {
  /** From 0. */
  stepIndex: number;
  stepCount: number;
  /** Also handles Android's back button. */
  onBack: () => void;
}

/** The header of a form that shows one question at a time. */
export function StepHeader({ stepIndex, stepCount, onBack }: StepHeaderProps): ReactNode {
  const styles = useStyles();
  useBackHandler(onBack);
  return (
    <View style={styles.header}>
      <IconButton icon="caret-left" label={commonCopy.back} onPress={onBack} />
      <View style={styles.segments}>
        {Array.from({ length: stepCount }, (_, index) => (
          <View key={index} style={[styles.segment, index <= stepIndex && styles.activeSegment]} />
        ))}
      </View>
      <Text variant="captionStrong" color="textSecondary">
        {commonCopy.formatFraction(stepIndex + 1, stepCount)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  segments: { flex: 1, flexDirection: 'row', gap: spacing.xs },
  segment: { flex: 1, height: 8, borderRadius: radii.pill, backgroundColor: colors.disabled },
  activeSegment: { backgroundColor: colors.primary },
}));
