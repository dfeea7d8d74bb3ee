import * as Location from 'expo-location';

export type PositionResult = { status: 'granted'; lat: number; lng: number } | { status: 'denied' };

export interface LocationService {
  /** Requests permission if needed. Rejects when location is switched off or has no fix. */
  getCoarsePosition(): Promise<PositionResult>;
}

export const locationService: LocationService = {
  async getCoarsePosition() {
    const permission = await Location.requestForegroundPermissionsAsync();
    if (!permission.granted) {
      return { status: 'denied' };
    }
    const { coords } = await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Low });
    return { status: 'granted', lat: coords.latitude, lng: coords.longitude };
  },
};
