import * as Location from 'expo-location';

import { locationService } from './location';

jest.mock('expo-location', () => ({
  Accuracy: jest.requireActual('expo-location').Accuracy,
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: async () => ({ coords: { latitude: 45.76, longitude: 4.84 } }),
}));

beforeEach(() => {
  jest.clearAllMocks();
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false });
});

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

test('does not request a permission that is already granted', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });

  await locationService.getCoarsePosition();

  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});
