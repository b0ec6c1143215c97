import { persist, type PersistStorage } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { JsonStorage } from './jsonStorage';

export interface PersistedStoreOptions<State> {
  name: string;
  /** A change to the shape of State needs a new version and a `migrate` function. */
  version: number;
  migrate?: (storedState: unknown, storedVersion: number) => State;
  initialState: State;
}

/** The stored state is loaded synchronously. Change it with `setState`. */
export function createPersistedStore<State extends object>(
  storage: JsonStorage,
  { initialState, ...options }: PersistedStoreOptions<State>,
): StoreApi<State> {
  return createStore<State>()(
    persist(() => initialState, { ...options, storage: storage as PersistStorage<State> }),
  );
}
