import type { RealtimeEventName } from '../services/realtime';

/** `refresh` is emitted at launch, on resume, and when the network or the socket reconnects. */
export type AccountEventName = RealtimeEventName | 'refresh';

export interface AccountEvents {
  emitEvent: (eventName: AccountEventName) => void;
  /** Returns the function that removes the listener. */
  addListener: (listener: (eventName: AccountEventName) => void) => () => void;
}

export function createAccountEvents(): AccountEvents {
  const listeners = new Set<(eventName: AccountEventName) => void>();
  return {
    emitEvent: eventName => listeners.forEach(listener => listener(eventName)),
    addListener: listener => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
