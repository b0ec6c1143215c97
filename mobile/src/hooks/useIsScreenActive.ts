import { useIsFocused } from '@react-navigation/native';
import { useIsForeground } from './useRuntime';

/** Screens stay mounted when they are hidden, so sensors, timers and loops must depend on this. */
export function useIsScreenActive(): boolean {
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  return isFocused && isForeground;
}
