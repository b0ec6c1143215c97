import { useEffect, useState } from 'react';
import { Animated } from 'react-native';
import { useReducedMotion } from './useRuntime';

/** An animated value that springs to `targetValue`, or jumps there when motion is reduced. */
export function useSpringValue(targetValue: number): Animated.Value {
  const [value] = useState(() => new Animated.Value(targetValue));
  const isMotionReduced = useReducedMotion();
  useEffect(() => {
    if (isMotionReduced) {
      value.setValue(targetValue);
    } else {
      Animated.spring(value, {
        toValue: targetValue,
        speed: 28,
        bounciness: 10,
        useNativeDriver: true,
      }).start();
    }
  }, [value, targetValue, isMotionReduced]);
  return value;
}
