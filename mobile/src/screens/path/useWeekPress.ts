import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Animated } from 'react-native';
import { useReducedMotion, useServices, useShowToast } from '../../hooks/useRuntime';
import { pathCopy } from '../../i18n/path';
import type { WeekRowData } from './pathLayout';

const SHAKE_OFFSETS = [-7, 7, -4, 4, 0];

interface WeekPress {
  /** Opens the week. For a locked week it animates `shakeOffset` and shows the reason. */
  handlePress: () => void;
  shakeOffset: Animated.Value;
}

export function useWeekPress({ weekNumber, title, state }: WeekRowData): WeekPress {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const showToast = useShowToast();
  const isMotionReduced = useReducedMotion();
  const [shakeOffset] = useState(() => new Animated.Value(0));

  function handlePress(): void {
    if (state !== 'locked') {
      navigation.navigate('Week', { weekNumber });
      return;
    }
    haptics.playWarning();
    showToast(
      title === null
        ? pathCopy.formatUnpublishedReason(weekNumber)
        : pathCopy.formatLockedReason(weekNumber),
      'info',
    );
    if (!isMotionReduced) {
      Animated.sequence(
        SHAKE_OFFSETS.map(toValue =>
          Animated.timing(shakeOffset, { toValue, duration: 55, useNativeDriver: true }),
        ),
      ).start();
    }
  }

  return { handlePress, shakeOffset };
}
