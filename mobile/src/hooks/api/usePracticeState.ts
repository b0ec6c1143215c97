import { calculateStreak } from '@faseela/domain';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { PracticeSnapshot } from '../../api/generated';
import { listActivityDates } from '../../sync/reducer';
import type { SyncEngine, SyncState } from '../../sync/syncEngine';
import { useAccount } from '../useAccount';
import { useToday } from '../useRuntime';

export function useSyncState<Value>(selector: (state: SyncState) => Value): Value {
  return useStore(useAccount().syncEngine.store, selector);
}

/** `selector` must return a primitive or a part of the state; derive anything else from that. */
export function usePracticeState<Value>(selector: (state: PracticeSnapshot) => Value): Value {
  return useSyncState(state => selector(state.practiceState));
}

export function useEnqueueAction(): SyncEngine['enqueueAction'] {
  return useAccount().syncEngine.enqueueAction;
}

export function useStreak(): number {
  const today = useToday();
  const activityDates = usePracticeState(useShallow(listActivityDates));
  return calculateStreak(activityDates, today);
}
