import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Dhikr } from '../../../api/generated';
import { CounterButton } from '../../../components/CounterButton';
import { useEnqueueAction, usePracticeState } from '../../../hooks/api/usePracticeState';
import { useServices, useToday } from '../../../hooks/useRuntime';
import { tasbihCopy } from '../../../i18n/tasbih';
import { calculateDhikrRound, getDhikrCount } from '../../../utils/dhikrProgress';
import { BeadRing } from './BeadRing';

interface DhikrCounterProps {
  dhikr: Dhikr;
  target: number;
  ringSize: number;
  onCounted: (count: number) => void;
}

/** The only component that renders again on a tap. */
export function DhikrCounter({ dhikr, target, ringSize, onCounted }: DhikrCounterProps): ReactNode {
  const { haptics, clock } = useServices();
  const today = useToday();
  const count = usePracticeState(state => getDhikrCount(state, dhikr, today));
  const enqueueAction = useEnqueueAction();
  const { countInRound } = calculateDhikrRound(count, target);

  function handlePress(): void {
    // Read from the new state, because several taps can arrive before the next render.
    const newCount = getDhikrCount(
      enqueueAction({ type: 'dhikr_tap', dhikrId: dhikr.id }),
      dhikr,
      clock.getToday(),
    );
    if (newCount % target === 0) {
      haptics.playSuccess();
    } else {
      haptics.playTap();
    }
    onCounted(newCount);
  }

  return (
    <View style={[styles.ring, { width: ringSize, height: ringSize }]}>
      <BeadRing size={ringSize} count={countInRound} target={target} />
      <CounterButton
        size={ringSize * 0.68}
        count={count}
        caption={tasbihCopy.formatCounterCaption(count, target)}
        accessibilityLabel={tasbihCopy.formatCounterLabel(dhikr.title, count, target)}
        variant={count >= target ? 'accent' : 'primary'}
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
