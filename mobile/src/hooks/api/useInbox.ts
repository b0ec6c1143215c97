import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { deliverNotifications } from '../../notifications/delivery';
import { readInbox, updateInboxStatus, type InboxEntry } from '../../notifications/inbox';
import { useAccount } from '../useAccount';
import { useServices } from '../useRuntime';
import type { QueryResult } from './queryResult';

const INBOX_QUERY_KEY = ['inbox'];

/** The notifications that this phone has received, newest first. */
export function useInbox(): QueryResult<InboxEntry[]> {
  const services = useServices();
  const account = useAccount();
  return useQuery({
    queryKey: INBOX_QUERY_KEY,
    queryFn: () => readInbox(services, account),
    meta: { isMemoryOnly: true },
  });
}

/** A failed `write` needs no message: the stored state is unchanged, and the next event retries. */
function useInboxWrite(): (write: Promise<void>) => Promise<void> {
  const { queryClient } = useAccount();
  return useCallback(
    async write => {
      await Promise.allSettled([write]);
      await queryClient.invalidateQueries({ queryKey: INBOX_QUERY_KEY });
    },
    [queryClient],
  );
}

export function useFetchNotifications(): () => Promise<void> {
  const services = useServices();
  const account = useAccount();
  const trackWrite = useInboxWrite();
  return () => trackWrite(deliverNotifications(services, account));
}

export function useUpdateInboxStatus(): (
  entries: InboxEntry[],
  status: InboxEntry['status'],
) => Promise<void> {
  const services = useServices();
  const account = useAccount();
  const trackWrite = useInboxWrite();
  return useCallback(
    (entries, status) => trackWrite(updateInboxStatus(services, account, entries, status)),
    [services, account, trackWrite],
  );
}
