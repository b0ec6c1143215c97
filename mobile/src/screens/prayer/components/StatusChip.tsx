import type { PrayerStatus } from '@faseela/domain';
import type { ReactNode } from 'react';
import { Animated } from 'react-native';
import { Chip } from '../../../components/Chip';
import { useSpringValue } from '../../../hooks/useSpringValue';
import { prayerCopy } from '../../../i18n/prayer';

const APPEARANCES = {
  on_time: { tone: 'primary', icon: 'check-circle' },
  late: { tone: 'accent', icon: 'clock' },
  missed: { tone: 'neutral', icon: 'minus' },
} as const;

/** Springs in when `status` changes from null. */
export function StatusChip({ status }: { status: PrayerStatus | null }): ReactNode {
  const scale = useSpringValue(status ? 1 : 0.6);
  return (
    <Animated.View style={{ transform: [{ scale }] }}>
      {status && <Chip label={prayerCopy.statusNames[status]} {...APPEARANCES[status]} />}
    </Animated.View>
  );
}
