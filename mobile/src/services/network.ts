import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

export interface Network {
  /** Reports the current state, then each change. Returns the function that stops it. */
  watchConnection(listener: (isConnected: boolean) => void): () => void;
}

export const nativeNetwork: Network = {
  watchConnection(listener) {
    let wasConnected: boolean | undefined;

    // Android also emits a state when only the signal strength has changed.
    function reportChange({ isConnected = true }: NetworkState): void {
      if (isConnected !== wasConnected) {
        wasConnected = isConnected;
        listener(isConnected);
      }
    }

    const queryState = (): void => void getNetworkStateAsync().then(reportChange);

    queryState();
    const subscriptions = [
      addNetworkStateListener(reportChange),
      // Android can block a background app's network, and emits nothing when the block ends.
      AppState.addEventListener('change', state => {
        if (state === 'active') {
          queryState();
        }
      }),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  },
};
