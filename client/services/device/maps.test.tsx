import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import MapView, { Marker } from 'react-native-maps';

import { PALETTES } from '@/constants/theme';
import type { Centre } from '@/services/api/generated';

import { createMapService } from './maps';

jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker' }));

const { CentreMap } = createMapService(true);

function createCentre(id: string, lat: number, lng: number): Centre {
  return { id, lat, lng, name: id, address: '1 Rue Test', city: id, timeZone: 'Europe/Paris' };
}

const CENTRES = [createCentre('paris', 49, 2), createCentre('lyon', 45, 5)];

test('is available without a key only on iOS', () => {
  expect(createMapService(false).isAvailable).toBe(Platform.OS === 'ios');
});

test('is available with a key', () => {
  expect(createMapService(true).isAvailable).toBe(true);
});

test('shows a region that contains every centre', () => {
  render(<CentreMap centres={CENTRES} />);

  const expected = { latitude: 47, longitude: 3.5, latitudeDelta: 7.2, longitudeDelta: 5.4 };
  expect(screen.UNSAFE_getByType(MapView).props.region).toEqual(expected);
});

test('limits the zoom for a single centre', () => {
  render(<CentreMap centres={CENTRES.slice(0, 1)} />);

  expect(screen.UNSAFE_getByType(MapView).props.region.latitudeDelta).toBe(0.04);
});

test('highlights the selected centre', () => {
  render(<CentreMap centres={CENTRES} selectedCentreId="lyon" />);

  const actual = screen.UNSAFE_getAllByType(Marker).map((marker) => marker.props.pinColor);
  expect(actual).toEqual([PALETTES.light.chart, PALETTES.light.primary]);
});

test('renders nothing without centres', () => {
  render(<CentreMap centres={[]} />);

  expect(screen.toJSON()).toBeNull();
});
