import { useStore, type StoreApi } from 'zustand';
import type { Account } from '../account/account';
import { useAccount } from '../hooks/useAccount';
import type { JsonStorage } from './jsonStorage';
import { createPersistedStore, type PersistedStoreOptions } from './persistedStore';

interface AccountStoreOptions<State> extends PersistedStoreOptions<State> {
  /** `retained` survives sign-out; `state` does not. */
  area: 'retained' | 'state';
}

interface AccountStore<State> {
  /** For code outside components. */
  getStore: (account: Account) => StoreApi<State>;
  /** For code that has no Account. `storage` must hold the store's `area`. */
  readState: (storage: JsonStorage) => State;
  /** `selector` must return a primitive or a stored reference. */
  useSelector: <Value>(selector: (state: State) => Value) => Value;
  useSetState: () => StoreApi<State>['setState'];
}

/** Declares a persisted store of which each signed-in account has its own instance. */
export function defineAccountStore<State extends object>({
  area,
  ...options
}: AccountStoreOptions<State>): AccountStore<State> {
  const storesByAccount = new WeakMap<Account, StoreApi<State>>();

  function getStore(account: Account): StoreApi<State> {
    const store =
      storesByAccount.get(account) ?? createPersistedStore(account.storage[area], options);
    storesByAccount.set(account, store);
    return store;
  }

  return {
    getStore,
    readState: storage => createPersistedStore(storage, options).getState(),
    useSelector: selector => useStore(getStore(useAccount()), selector),
    useSetState: () => getStore(useAccount()).setState,
  };
}
