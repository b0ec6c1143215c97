import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Dhikr } from '../../../api/generated';
import { CounterButton } from '../../../components/CounterButton';
import { useEnqueueAction, usePracticeState } from '../../../hooks/api/usePracticeState';
import { useServices, useToday } from '../../../hooks/useRuntime';
import { tasbihCopy } from '../../../i18n/tasbih';
import { spacing } from '../../../theme';
import { getDhikrCount } from '../../../utils/dhikrProgress';
import { BeadRing } from './BeadRing';

interface DhikrCounterProps {
  dhikr: Dhikr;
  target: number;
  onCounted: (count: number) => void;
}

/** The only component that renders again on a tap. */
export function DhikrCounter({ dhikr, target, onCounted }: DhikrCounterProps): ReactNode {
  const { haptics, clock } = useServices();
  const { width, height } = useWindowDimensions();
  const today = useToday();
  const count = usePracticeState(state => getDhikrCount(state, dhikr, today));
  const enqueueAction = useEnqueueAction();
  const ringSize = Math.min(width - 2 * spacing.gutter, height * 0.41);
  const isDone = count >= target;

  function handlePress(): void {
    // Read from the new state, because several taps can arrive before the next render.
    const newCount = getDhikrCount(
      enqueueAction({ type: 'dhikr_tap', dhikrId: dhikr.id }),
      dhikr,
      clock.getToday(),
    );
    if (newCount === target) {
      haptics.playSuccess();
    } else {
      haptics.playTap();
    }
    onCounted(newCount);
  }

  return (
    <View style={[styles.ring, { width: ringSize, height: ringSize }]}>
      <BeadRing size={ringSize} count={count} target={target} />
      <CounterButton
        size={ringSize * 0.68}
        count={count}
        caption={isDone ? tasbihCopy.done : tasbihCopy.formatOfTarget(target)}
        accessibilityLabel={tasbihCopy.formatCounterLabel(dhikr.title, count, target)}
        variant={isDone ? 'accent' : 'primary'}
        onPress={handlePress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: 'auto',
  },
});
