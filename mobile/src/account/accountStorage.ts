import type { KeyValueStorage } from '../services/keyValueStorage';
import { openJsonStorage, type JsonStorage } from '../store/jsonStorage';
import { getAccountKeyPrefix, removeStorageKeys } from '../store/storageKeys';

export interface AccountStorage {
  retained: JsonStorage;
  state: JsonStorage;
  /** Read on demand, for values that are too large to keep in memory. Keys are unprefixed. */
  cache: KeyValueStorage;
}

interface AccountStorageOptions {
  userId: string;
  /** Aborted at sign-out, after which cache writes are dropped. */
  signal: AbortSignal;
  onWriteError: (error: unknown) => void;
}

export async function openAccountStorage(
  storage: KeyValueStorage,
  { userId, signal, onWriteError }: AccountStorageOptions,
): Promise<AccountStorage> {
  const [retained, state] = await Promise.all([
    openJsonStorage(storage, getAccountKeyPrefix(userId, 'retained'), onWriteError),
    openJsonStorage(storage, getAccountKeyPrefix(userId, 'state'), onWriteError),
  ]);
  const cachePrefix = getAccountKeyPrefix(userId, 'cache');
  const cache: KeyValueStorage = {
    getItem: key => storage.getItem(cachePrefix + key),
    setItem: (key, value) =>
      signal.aborted ? Promise.resolve() : storage.setItem(cachePrefix + key, value),
    removeItem: key => storage.removeItem(cachePrefix + key),
    getAllKeys: async () =>
      (await storage.getAllKeys())
        .filter(key => key.startsWith(cachePrefix))
        .map(key => key.slice(cachePrefix.length)),
  };
  return { retained, state, cache };
}

export function clearAccountStorage(
  storage: KeyValueStorage,
  userId: string,
  { keepRetained }: { keepRetained: boolean },
): Promise<void> {
  const isKept = (key: string): boolean =>
    keepRetained && key.startsWith(getAccountKeyPrefix(userId, 'retained'));
  return removeStorageKeys(
    storage,
    key => key.startsWith(getAccountKeyPrefix(userId)) && !isKept(key),
  );
}
