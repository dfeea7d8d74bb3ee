import type { Region } from 'react-native-maps';

import type { Centre } from '@/services/api/generated';

const PADDING_FACTOR = 1.8;
const MIN_SPAN_DEGREES = 0.04;

/** The region that shows every centre with room for its pin. `centres` must not be empty. */
export function calculateMapRegion(centres: Pick<Centre, 'lat' | 'lng'>[]): Region {
  const latitudes = centres.map((centre) => centre.lat);
  const longitudes = centres.map((centre) => centre.lng);
  const [south, north] = [Math.min(...latitudes), Math.max(...latitudes)];
  const [west, east] = [Math.min(...longitudes), Math.max(...longitudes)];
  return {
    latitude: (south + north) / 2,
    longitude: (west + east) / 2,
    latitudeDelta: Math.max((north - south) * PADDING_FACTOR, MIN_SPAN_DEGREES),
    longitudeDelta: Math.max((east - west) * PADDING_FACTOR, MIN_SPAN_DEGREES),
  };
}
