import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii, spacing } from '../../../theme';

export const LEVEL_BAR_COUNT = 36;
const BAR_WIDTH = 4;
const MAX_BAR_HEIGHT = 48;

/** Draws `levels`, each from 0 to 1, with the newest at the right. Unfilled bars are faint. */
export function LevelMeter({ levels }: { levels: readonly number[] }): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.meter}>
      {Array.from({ length: LEVEL_BAR_COUNT }, (_, index) => {
        const level = levels.at(index - LEVEL_BAR_COUNT);
        const height = Math.max((level ?? 0) * MAX_BAR_HEIGHT, BAR_WIDTH);
        return (
          <View
            key={index}
            style={[styles.bar, level === undefined && styles.emptyBar, { height }]}
          />
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  meter: {
    height: MAX_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
  },
  bar: { width: BAR_WIDTH, borderRadius: radii.pill, backgroundColor: colors.purple },
  emptyBar: { opacity: 0.3 },
}));
