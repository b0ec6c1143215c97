import { useEffect, useState, type ReactNode } from 'react';
import { Animated, View, type StyleProp, type ViewStyle } from 'react-native';
import { useIsScreenActive } from '../hooks/useIsScreenActive';
import { useReducedMotion } from '../hooks/useRuntime';
import { commonCopy } from '../i18n/common';
import { createThemedStyles, radii, spacing } from '../theme';

interface SkeletonProps {
  /** One block per entry: a height for a full-width card, or a style for another shape. */
  blocks: readonly (number | ViewStyle)[];
  style?: StyleProp<ViewStyle>;
}

export function Skeleton({ blocks, style }: SkeletonProps): ReactNode {
  const styles = useStyles();
  const [opacity] = useState(() => new Animated.Value(0.8));
  const isScreenActive = useIsScreenActive();
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (!isScreenActive || isMotionReduced) {
      return;
    }
    const animation = Animated.loop(
      Animated.sequence(
        [0.4, 0.8].map(toValue =>
          Animated.timing(opacity, { toValue, duration: 700, useNativeDriver: true }),
        ),
      ),
    );
    animation.start();
    return () => animation.stop();
  }, [opacity, isScreenActive, isMotionReduced]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={commonCopy.loading}
      style={[styles.skeleton, style, { opacity }]}
    >
      {blocks.map((block, index) => (
        <View
          key={index}
          style={[styles.block, typeof block === 'number' ? { height: block } : block]}
        />
      ))}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(colors => ({
  skeleton: { gap: spacing.md },
  block: { borderRadius: radii.card, backgroundColor: colors.disabled },
}));
