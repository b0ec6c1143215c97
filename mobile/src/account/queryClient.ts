import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import type { KeyValueStorage } from '../services/keyValueStorage';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** Keeps the data out of the persisted cache. */
      isMemoryOnly?: boolean;
    };
  }
}

/** Change it when a cached response changes shape; the stored cache is then discarded. */
const CACHE_VERSION = '1';

/** Restores the account's cached responses, and persists each change until `signal` aborts. */
export async function openQueryClient(
  cache: KeyValueStorage,
  signal: AbortSignal,
): Promise<QueryClient> {
  const queryClient = new QueryClient({
    // With networkMode "always" an offline request fails with a message instead of pausing.
    defaultOptions: {
      queries: {
        gcTime: Infinity,
        networkMode: 'always',
        retry: false,
        refetchOnWindowFocus: false,
      },
    },
  });
  const options = {
    queryClient,
    persister: createAsyncStoragePersister({ storage: cache, key: 'queries' }),
    buster: CACHE_VERSION,
  };

  // A failed restore removes the corrupt entry before it rejects; the launch continues without it.
  await Promise.allSettled([persistQueryClientRestore({ ...options, maxAge: Infinity })]);
  const stopPersisting = persistQueryClientSubscribe({
    ...options,
    // The default omits a query whose last refresh failed, which would empty the cache offline.
    dehydrateOptions: {
      shouldDehydrateQuery: query => query.state.data !== undefined && !query.meta?.isMemoryOnly,
    },
  });
  signal.addEventListener('abort', stopPersisting);
  return queryClient;
}

/** Refetches the stale queries on screen whose data is at least `minAgeMs` old. */
export function refreshActiveQueries(queryClient: QueryClient, minAgeMs = 0): void {
  void queryClient.refetchQueries(
    {
      type: 'active',
      stale: true,
      predicate: query => Math.abs(Date.now() - query.state.dataUpdatedAt) >= minAgeMs,
    },
    { cancelRefetch: false },
  );
}
