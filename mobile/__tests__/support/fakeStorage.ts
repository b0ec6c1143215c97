import type { KeyValueStorage } from '../../src/services/keyValueStorage';
import type { TokenStorage } from '../../src/services/tokenStorage';

export function createFakeStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getItem: key => Promise.resolve(values.get(key) ?? null),
    setItem: (key, value) => Promise.resolve(void values.set(key, value)),
    removeItem: key => Promise.resolve(void values.delete(key)),
    getAllKeys: () => Promise.resolve([...values.keys()]),
  };
}

export function createFakeTokenStorage(): TokenStorage {
  const storage = createFakeStorage();
  return {
    readToken: () => storage.getItem('token'),
    writeToken: token => storage.setItem('token', token),
    deleteToken: () => storage.removeItem('token'),
  };
}
