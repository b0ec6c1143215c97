import { startOfMinute } from 'date-fns/startOfMinute';
import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { watchMinutes } from '../utils/minuteTimer';
import { useIsScreenActive } from './useIsScreenActive';
import { useServices } from './useRuntime';

/** The start of the current minute. It causes a render each minute while the screen is active. */
export function useNow(): Date {
  const { clock } = useServices();
  const isScreenActive = useIsScreenActive();
  const subscribeToMinutes = useCallback(
    (listener: () => void) => (isScreenActive ? watchMinutes(clock, listener) : () => undefined),
    [clock, isScreenActive],
  );
  const timestamp = useSyncExternalStore(subscribeToMinutes, () =>
    startOfMinute(clock.getNow()).getTime(),
  );
  return useMemo(() => new Date(timestamp), [timestamp]);
}
