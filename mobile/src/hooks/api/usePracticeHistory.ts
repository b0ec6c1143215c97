import type { PracticeSnapshot } from '../../api/generated';
import { useAccount } from '../useAccount';
import type { QueryResult } from './queryResult';
import { useSyncState } from './usePracticeState';

/** Like usePracticeState, but `data` is undefined until the first sync on this device. */
export function usePracticeHistory<Value>(
  selector: (state: PracticeSnapshot) => Value,
): QueryResult<Value> {
  const { syncEngine } = useAccount();
  return {
    data: useSyncState(state => (state.hasSnapshot ? selector(state.practiceState) : undefined)),
    error: useSyncState(state => (state.hasSnapshot ? null : state.error)),
    refetch: () => Promise.allSettled([syncEngine.flushQueue()]),
  };
}
