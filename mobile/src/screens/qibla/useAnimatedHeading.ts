import { useEffect, useRef, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { useReducedMotion } from '../../hooks/useRuntime';
import { calculateShortestTurn } from '../../utils/compassHeading';

/** An animation does not move in its first frame, and a sensor can report on every frame. */
const THROTTLE_INTERVAL_MS = 80;
/**
 * Longer than the throttle interval, so it also filters sensor noise. A spring is unsuitable:
 * on the native driver each restart resets its velocity to 0, so it lags behind a turning phone.
 */
const ANIMATION_CONFIG = { duration: 320, easing: Easing.out(Easing.quad), useNativeDriver: true };

interface AnimatedHeading {
  /** In degrees. It is not wrapped at 360, so it animates along the shorter arc. */
  heading: Animated.Value;
  setHeading: (degrees: number) => void;
}

export function useAnimatedHeading(): AnimatedHeading {
  const isMotionReduced = useReducedMotion();
  const [heading] = useState(() => new Animated.Value(0));
  const targetHeadingRef = useRef(0);
  const timeoutRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => () => clearTimeout(timeoutRef.current), []);

  function startAnimation(): void {
    timeoutRef.current = undefined;
    Animated.timing(heading, { ...ANIMATION_CONFIG, toValue: targetHeadingRef.current }).start();
  }

  function setHeading(degrees: number): void {
    targetHeadingRef.current += calculateShortestTurn(targetHeadingRef.current, degrees);
    if (isMotionReduced) {
      heading.setValue(targetHeadingRef.current);
    } else {
      timeoutRef.current ??= setTimeout(startAnimation, THROTTLE_INTERVAL_MS);
    }
  }

  return { heading, setHeading };
}
