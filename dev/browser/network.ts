import type { Network } from '@faseela/mobile/src/services/network';

export const browserNetwork: Network = {
  watchConnection(listener) {
    const abortController = new AbortController();
    for (const eventName of ['online', 'offline']) {
      addEventListener(eventName, () => listener(navigator.onLine), {
        signal: abortController.signal,
      });
    }
    listener(navigator.onLine);
    return () => abortController.abort();
  },
};
