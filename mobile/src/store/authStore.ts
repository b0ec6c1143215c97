import { persist, type PersistStorage } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Account } from '../account/account';
import type { User } from '../api/generated';
import type { JsonStorage } from './jsonStorage';
import { matchesShape } from './storedShape';

const STORED_STATE_TEMPLATE = { user: { id: '', displayName: '' } };

export interface AuthState {
  /** Persisted, so that an offline launch stays signed in. The token is in the keychain. */
  user: User | null;
  account: Account | null;
}

export function createAuthStore(storage: JsonStorage): StoreApi<AuthState> {
  return createStore<AuthState>()(
    persist((): AuthState => ({ user: null, account: null }), {
      name: 'auth',
      version: 1,
      storage: storage as PersistStorage<Pick<AuthState, 'user'>>,
      partialize: ({ user }) => ({ user }),
      merge: (storedState, initialState) =>
        matchesShape(storedState, STORED_STATE_TEMPLATE)
          ? { ...initialState, user: (storedState as AuthState).user }
          : initialState,
    }),
  );
}
