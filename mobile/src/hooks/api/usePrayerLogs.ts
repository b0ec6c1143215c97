import type { PrayerLog } from '../../api/generated';
import { useAccount } from '../useAccount';
import type { QueryResult } from './queryResult';
import { useSyncState } from './usePracticeState';

/** `data` is undefined until the first sync on this phone has delivered her history. */
export function usePrayerLogs(): QueryResult<PrayerLog[]> {
  const { syncEngine } = useAccount();
  return {
    data: useSyncState(state => (state.hasSnapshot ? state.practiceState.prayerLogs : undefined)),
    error: useSyncState(state => state.error),
    refetch: () => Promise.allSettled([syncEngine.flushQueue()]),
  };
}
