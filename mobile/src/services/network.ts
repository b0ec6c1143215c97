import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

export interface Network {
  /** Reports the current state, then each change. Returns the function that stops it. */
  watchConnection(listener: (isConnected: boolean) => void): () => void;
}

export const nativeNetwork: Network = {
  watchConnection(listener) {
    const reportState = (state: NetworkState): void => listener(state.isConnected !== false);
    void getNetworkStateAsync().then(reportState);
    const subscription = addNetworkStateListener(reportState);
    return () => subscription.remove();
  },
};
