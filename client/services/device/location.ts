import * as Location from 'expo-location';

export type PositionResult = { status: 'granted'; lat: number; lng: number } | { status: 'denied' };

export interface LocationService {
  /** Requests permission if needed. Rejects when location is switched off or has no fix. */
  getCoarsePosition(): Promise<PositionResult>;
}

// On Android even a request without a prompt pauses the activity, which engages the app lock.
async function obtainPermission(): Promise<boolean> {
  if ((await Location.getForegroundPermissionsAsync()).granted) return true;
  return (await Location.requestForegroundPermissionsAsync()).granted;
}

export const locationService: LocationService = {
  async getCoarsePosition() {
    if (!(await obtainPermission())) {
      return { status: 'denied' };
    }
    const { coords } = await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Low });
    return { status: 'granted', lat: coords.latitude, lng: coords.longitude };
  },
};
