import type { KeyValueStorage } from '../services/keyValueStorage';
import { isCacheKey, removeStorageKeys } from './storageKeys';

const RETRY_DELAY_MS = 5000;

/** Reads from memory and writes through to the device, in order. A failed write is retried. */
export interface JsonStorage {
  getItem(name: string): unknown;
  setItem(name: string, value: unknown): void;
  removeItem(name: string): void;
  listNames(): string[];
  waitForWrites(): Promise<void>;
  /** Finishes the pending writes. Later changes stay in memory. */
  closeStorage(): Promise<void>;
}

/** Loads every key that starts with `keyPrefix`. A corrupt entry is treated as absent. */
export async function openJsonStorage(
  storage: KeyValueStorage,
  keyPrefix: string,
  onWriteError: (error: unknown) => void,
): Promise<JsonStorage> {
  const values = new Map<string, unknown>();
  const unwrittenNames = new Set<string>();
  const failedNames = new Set<string>();
  let retryTimeout: ReturnType<typeof setTimeout> | undefined;
  let pendingWrites = Promise.resolve();
  let isClosed = false;

  async function readEntry(key: string): Promise<void> {
    const text = await storage.getItem(key);
    try {
      values.set(key.slice(keyPrefix.length), JSON.parse(text ?? ''));
    } catch {
      await storage.removeItem(key);
    }
  }

  function writeEntry(name: string): Promise<void> {
    const key = keyPrefix + name;
    return values.has(name)
      ? storage.setItem(key, JSON.stringify(values.get(name)))
      : storage.removeItem(key);
  }

  async function writeEntryWithEviction(name: string): Promise<void> {
    unwrittenNames.delete(name);
    try {
      await writeEntry(name);
    } catch {
      // Android's async-storage holds 6 MB in all. Only the cache can be downloaded again.
      await removeStorageKeys(storage, isCacheKey);
      await writeEntry(name);
    }
    failedNames.delete(name);
  }

  function handleFailedWrite(name: string, error: unknown): void {
    if (failedNames.size === 0) {
      onWriteError(error);
    }
    failedNames.add(name);
    clearTimeout(retryTimeout);
    retryTimeout = setTimeout(() => failedNames.forEach(scheduleWrite), RETRY_DELAY_MS);
  }

  function scheduleWrite(name: string): void {
    if (!isClosed && !unwrittenNames.has(name)) {
      unwrittenNames.add(name);
      pendingWrites = pendingWrites
        .then(() => writeEntryWithEviction(name))
        .catch((error: unknown) => handleFailedWrite(name, error));
    }
  }

  const keys = await storage.getAllKeys();
  await Promise.all(keys.filter(key => key.startsWith(keyPrefix)).map(readEntry));

  return {
    getItem: name => values.get(name) ?? null,
    setItem(name, value) {
      values.set(name, value);
      scheduleWrite(name);
    },
    removeItem(name) {
      values.delete(name);
      scheduleWrite(name);
    },
    listNames: () => [...values.keys()],
    waitForWrites: () => pendingWrites,
    closeStorage() {
      failedNames.forEach(scheduleWrite);
      isClosed = true;
      return pendingWrites;
    },
  };
}
