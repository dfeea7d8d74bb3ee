import * as Location from 'expo-location';

import { locationService } from './location';

jest.mock('expo-location', () => ({
  Accuracy: jest.requireActual('expo-location').Accuracy,
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: async () => ({ coords: { latitude: 45.76, longitude: 4.84 } }),
}));

function setPermission(granted: boolean): void {
  jest
    .mocked(Location.requestForegroundPermissionsAsync)
    .mockResolvedValue({ granted } as Location.LocationPermissionResponse);
}

test('returns the position when permission is granted', async () => {
  setPermission(true);

  const expected = { status: 'granted', lat: 45.76, lng: 4.84 };
  expect(await locationService.getCoarsePosition()).toEqual(expected);
});

test('returns denied when permission is refused', async () => {
  setPermission(false);

  expect(await locationService.getCoarsePosition()).toEqual({ status: 'denied' });
});
