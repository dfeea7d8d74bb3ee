import {
  addNetworkStateListener,
  getNetworkStateAsync,
  type NetworkState,
  NetworkStateType,
} from 'expo-network';
import { AppState, Platform } from 'react-native';

export interface NetworkService {
  /** Reports the current state, then each change. Returns the function that unsubscribes. */
  watchConnection(listener: (isOnline: boolean) => void): () => void;
}

const ANDROID_10_API_LEVEL = 29;

/** On Android, `isConnected` is false for a transport that the library does not know, such as USB. */
function hasNetwork({ type, isInternetReachable }: NetworkState): boolean {
  // Before Android 10, the library also reports the absence of a network as UNKNOWN.
  const isAmbiguous =
    type === NetworkStateType.UNKNOWN &&
    Platform.OS === 'android' &&
    Platform.Version < ANDROID_10_API_LEVEL;
  return isAmbiguous ? isInternetReachable === true : type !== NetworkStateType.NONE;
}

export const networkService: NetworkService = {
  watchConnection(listener) {
    const reportState = (state: NetworkState) => listener(hasNetwork(state));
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
