import {
  addNetworkStateListener,
  getNetworkStateAsync,
  type NetworkState,
  NetworkStateType,
} from 'expo-network';
import { AppState } from 'react-native';

export interface NetworkService {
  /** Reports the current state, then each change. Returns the function that unsubscribes. */
  watchConnection(listener: (isOnline: boolean) => void): () => void;
}

export const networkService: NetworkService = {
  watchConnection(listener) {
    // On Android, `isConnected` is false for a transport that the library does not know, such as USB.
    const reportState = ({ type }: NetworkState) => listener(type !== NetworkStateType.NONE);
    const refreshState = () => void getNetworkStateAsync().then(reportState);
    const subscriptions = [
      addNetworkStateListener(reportState),
      // Android hides the network from a restricted background app, and sends no event afterwards.
      AppState.addEventListener('change', (appState) => {
        if (appState === 'active') refreshState();
      }),
    ];
    refreshState();
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
