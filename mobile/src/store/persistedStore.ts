import { persist, type PersistStorage } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { JsonStorage } from './jsonStorage';
import { isRecord, matchesShape } from './storedShape';

export interface PersistedStoreOptions<State> {
  name: string;
  /** A change to the shape of State needs a new version and a `migrate` function. */
  version: number;
  migrate?: (storedState: unknown, storedVersion: number) => State;
  initialState: State;
}

/** A stored field of the wrong shape keeps its initial value. */
function mergeStoredState<State extends object>(storedState: unknown, initialState: State): State {
  const validFields = Object.entries(isRecord(storedState) ? storedState : {}).filter(
    ([name, value]) => matchesShape(value, initialState[name as keyof State]),
  );
  return { ...initialState, ...Object.fromEntries(validFields) };
}

/** The stored state is loaded synchronously. Change it with `setState`. */
export function createPersistedStore<State extends object>(
  storage: JsonStorage,
  { initialState, ...options }: PersistedStoreOptions<State>,
): StoreApi<State> {
  return createStore<State>()(
    persist(() => initialState, {
      ...options,
      merge: mergeStoredState,
      storage: storage as PersistStorage<State>,
    }),
  );
}
