import type { KeyValueStorage } from '../services/keyValueStorage';

/**
 * - `retained` survives sign-out: unsynced work, and data that exists only on this phone.
 * - `state` is cleared by sign-out.
 * - `cache` is cleared by sign-out, and evicted when the storage is full.
 */
type StorageArea = 'retained' | 'state' | 'cache';

export const DEVICE_KEY_PREFIX = 'device:';

export function getAccountKeyPrefix(userId: string, area?: StorageArea): string {
  return area ? `account:${userId}:${area}:` : `account:${userId}:`;
}

export function isCacheKey(key: string): boolean {
  return /^account:[^:]+:cache:/.test(key);
}

export async function removeStorageKeys(
  storage: KeyValueStorage,
  shouldRemove: (key: string) => boolean,
): Promise<void> {
  const keys = await storage.getAllKeys();
  await Promise.all(keys.filter(shouldRemove).map(key => storage.removeItem(key)));
}
