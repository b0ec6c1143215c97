import { useEffect } from 'react';
import { useContentUpdate } from './api/useContent';
import { usePath, useReviews } from './api/usePath';
import { useAccount, useAccountEvent } from './useAccount';
import { useIsForeground } from './useRuntime';

/** Keeps the data that a student needs offline in step with the server. */
export function useStudentSync(): void {
  const { syncEngine } = useAccount();
  const pathQuery = usePath();
  const isForeground = useIsForeground();

  useReviews();
  useContentUpdate(pathQuery.data?.contentVersion);
  useAccountEvent('week:published', () => void pathQuery.refetch());
  useAccountEvent('refresh', syncEngine.requestFlush);
  // Also runs when the app leaves the foreground, where the debounce timer may never fire.
  useEffect(() => syncEngine.requestFlush(), [syncEngine, isForeground]);
}
