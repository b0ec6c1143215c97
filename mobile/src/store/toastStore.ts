import { createStore, type StoreApi } from 'zustand/vanilla';

interface Toast {
  message: string;
  variant: 'info' | 'success' | 'error';
}

export interface ToastState {
  toast: Toast | null;
  /** The mounted ToastHost components, in mounting order. */
  hostIds: string[];
  showToast: (message: string, variant?: Toast['variant']) => void;
  hideToast: () => void;
  registerHost: (hostId: string) => () => void;
}

export function createToastStore(): StoreApi<ToastState> {
  return createStore<ToastState>(set => ({
    toast: null,
    hostIds: [],
    showToast: (message, variant = 'success') => set({ toast: { message, variant } }),
    hideToast: () => set({ toast: null }),
    registerHost: hostId => {
      set(state => ({ hostIds: [...state.hostIds, hostId] }));
      return () => set(state => ({ hostIds: state.hostIds.filter(id => id !== hostId) }));
    },
  }));
}
