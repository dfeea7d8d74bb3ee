import { waitFor } from '@testing-library/react-native';
import { getNetworkStateAsync } from 'expo-network';
import { AppState, Platform } from 'react-native';

import { networkService } from './network';

jest.mock('expo-network', () => ({
  NetworkStateType: { NONE: 'NONE', UNKNOWN: 'UNKNOWN' },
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

test.each([
  { apiLevel: 28, isInternetReachable: false, expected: false },
  { apiLevel: 28, isInternetReachable: true, expected: true },
  { apiLevel: 29, isInternetReachable: false, expected: true },
])(
  'an unknown network with isInternetReachable $isInternetReachable on API level $apiLevel reports $expected',
  async ({ apiLevel, isInternetReachable, expected }) => {
    const platformName = jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(Platform, 'Version', 'get').mockReturnValueOnce(apiLevel);

    const listener = await watchConnection({ type: 'UNKNOWN', isInternetReachable });
    platformName.restore();

    expect(listener).toHaveBeenLastCalledWith(expected);
  },
);

test('a connection that returned without an event is reported on foreground', async () => {
  const listener = await watchConnection({ type: 'NONE', isConnected: false });
  getNetworkStateAsync.mockResolvedValue({ type: 'WIFI', isConnected: true });
  const [, handleAppState] = AppState.addEventListener.mock.lastCall;

  handleAppState('active');

  await waitFor(() => expect(listener).toHaveBeenLastCalledWith(true));
});
