import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type Query } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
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

/** The default omits a query whose last refresh failed, which would empty the cache offline. */
function isPersisted({ state, meta }: Query): boolean {
  return state.data !== undefined && !meta?.isMemoryOnly;
}

/** Ignores a refetch that returns equal data, because each save serialises the whole cache. */
function watchPersistedQueries(queryClient: QueryClient, listener: () => void): () => void {
  const queryCache = queryClient.getQueryCache();
  const savedData = new WeakMap(queryCache.getAll().map(query => [query, query.state.data]));
  return queryCache.subscribe(event => {
    const query = event.query as Query;
    const isInvalidation = event.type === 'updated' && event.action.type === 'invalidate';
    const hasNewData = savedData.get(query) !== query.state.data;
    if (!query.meta?.isMemoryOnly && (hasNewData || isInvalidation || event.type === 'removed')) {
      savedData.set(query, query.state.data);
      listener();
    }
  });
}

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
    dehydrateOptions: { shouldDehydrateQuery: isPersisted },
  };

  // A failed restore removes the corrupt entry before it rejects; the launch continues without it.
  await Promise.allSettled([persistQueryClientRestore({ ...options, maxAge: Infinity })]);
  const stopPersisting = watchPersistedQueries(
    queryClient,
    () => void persistQueryClientSave(options),
  );
  signal.addEventListener('abort', stopPersisting);
  return queryClient;
}

/** Refetches the stale, mounted queries whose last result or failure is at least `minAgeMs` old. */
export function refreshActiveQueries(queryClient: QueryClient, minAgeMs = 0): void {
  void queryClient.refetchQueries(
    {
      type: 'active',
      stale: true,
      predicate: ({ state }) =>
        Math.abs(Date.now() - Math.max(state.dataUpdatedAt, state.errorUpdatedAt)) >= minAgeMs,
    },
    { cancelRefetch: false },
  );
}
