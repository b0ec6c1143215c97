import { useMemo } from 'react';
import { buildProgramme, type Programme } from '../../utils/programme';
import { useAccount } from '../useAccount';
import { useToday } from '../useRuntime';
import type { QueryResult } from './queryResult';
import { useContent } from './useContent';
import { usePath } from './usePath';
import { usePracticeState, useSyncState } from './usePracticeState';

/** The student's path joined with the content and the completions, pending ones included. */
export function useProgramme(): QueryResult<Programme> {
  const { syncEngine } = useAccount();
  const pathQuery = usePath();
  const contentQuery = useContent();
  const hasSnapshot = useSyncState(state => state.hasSnapshot);
  const snapshotError = useSyncState(state => (state.hasSnapshot ? null : state.error));
  const completedPracticeIds = usePracticeState(state => state.completedPracticeIds);
  const today = useToday();
  const path = pathQuery.data;
  const content = contentQuery.data;

  const programme = useMemo(
    () =>
      path && content && hasSnapshot
        ? buildProgramme(path, content, completedPracticeIds, today)
        : undefined,
    [path, content, hasSnapshot, completedPracticeIds, today],
  );

  return {
    data: programme,
    error: pathQuery.error ?? contentQuery.error ?? snapshotError,
    refetch: () =>
      Promise.allSettled([
        pathQuery.refetch(),
        syncEngine.flushQueue(),
        contentQuery.error && contentQuery.refetch(),
      ]),
  };
}
