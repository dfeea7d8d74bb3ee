import { waitFor } from '@testing-library/react-native';
import { getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';

import { networkService } from './network';

jest.mock('expo-network', () => ({
  NetworkStateType: { NONE: 'NONE' },
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

async function watchConnection(initialState) {
  getNetworkStateAsync.mockResolvedValue(initialState);
  const listener = jest.fn();
  networkService.watchConnection(listener);
  await waitFor(() => expect(listener).toHaveBeenCalled());
  return listener;
}

test.each([
  ['NONE', false],
  ['UNKNOWN', true],
])('the network type %s reports isOnline %s', async (type, expected) => {
  const listener = await watchConnection({ type, isConnected: false });

  expect(listener).toHaveBeenLastCalledWith(expected);
});

test('a connection that returned without an event is reported on foreground', async () => {
  const listener = await watchConnection({ type: 'NONE', isConnected: false });
  getNetworkStateAsync.mockResolvedValue({ type: 'WIFI', isConnected: true });
  const [, handleAppState] = AppState.addEventListener.mock.lastCall;

  handleAppState('active');

  await waitFor(() => expect(listener).toHaveBeenLastCalledWith(true));
});
