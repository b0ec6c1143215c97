import type { StoreApi } from 'zustand';
import type { JsonStorage } from './jsonStorage';
import { createPersistedStore } from './persistedStore';

export interface AppearanceState {
  appearance: 'system' | 'light' | 'dark';
}

export function createAppearanceStore(storage: JsonStorage): StoreApi<AppearanceState> {
  return createPersistedStore<AppearanceState>(storage, {
    name: 'appearance',
    version: 1,
    initialState: { appearance: 'system' },
  });
}
