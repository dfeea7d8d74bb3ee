import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

export interface NetworkService {
  /** Reports the current state, then each change. Returns the function that unsubscribes. */
  watchConnection(listener: (isOnline: boolean) => void): () => void;
}

export const networkService: NetworkService = {
  watchConnection(listener) {
    const reportState = (state: NetworkState) => listener(state.isConnected !== false);
    const subscription = addNetworkStateListener(reportState);
    void getNetworkStateAsync().then(reportState);
    return () => subscription.remove();
  },
};
