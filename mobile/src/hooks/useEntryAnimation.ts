import { useCallback, useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { useReducedMotion } from './useRuntime';

interface EntryAnimation {
  /** Runs from 0 to 1 on mount. */
  progress: Animated.Value;
  animateTo: (toValue: number, onFinished?: () => void) => void;
}

export function useEntryAnimation(durationMs = 220): EntryAnimation {
  const isMotionReduced = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(isMotionReduced ? 1 : 0));

  const animateTo = useCallback(
    (toValue: number, onFinished?: () => void) => {
      if (isMotionReduced) {
        progress.setValue(toValue);
        onFinished?.();
        return;
      }
      Animated.timing(progress, {
        toValue,
        duration: durationMs,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: true,
      }).start(({ finished }) => {
        if (finished) {
          onFinished?.();
        }
      });
    },
    [progress, durationMs, isMotionReduced],
  );

  useEffect(() => animateTo(1), [animateTo]);
  return { progress, animateTo };
}
