import type { LocalDate } from '@faseela/domain';
import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { Runtime } from '../runtime/runtime';
import type { Services } from '../services/types';
import type { AuthState } from '../store/authStore';
import { selectIsOffline } from '../store/deviceStatusStore';
import type { ToastState } from '../store/toastStore';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) {
    throw new Error('useRuntime requires a RuntimeContext provider');
  }
  return runtime;
}

export function useServices(): Services {
  return useRuntime().services;
}

export function useAuthState<Value>(selector: (state: AuthState) => Value): Value {
  return useStore(useRuntime().authStore, selector);
}

export function useShowToast(): ToastState['showToast'] {
  return useRuntime().toastStore.getState().showToast;
}

export function useIsOffline(): boolean {
  return useStore(useRuntime().deviceStatusStore, selectIsOffline);
}

export function useIsForeground(): boolean {
  return useStore(useRuntime().deviceStatusStore, status => status.isForeground);
}

export function useReducedMotion(): boolean {
  return useStore(useRuntime().deviceStatusStore, status => status.isMotionReduced);
}

/** Changes at local midnight and on resume. */
export function useToday(): LocalDate {
  return useStore(useRuntime().deviceStatusStore, status => status.today);
}
