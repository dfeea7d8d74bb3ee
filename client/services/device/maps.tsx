import type { ComponentType } from 'react';
import { Platform, StyleSheet, useColorScheme, View } from 'react-native';
import MapView, { Marker } from 'react-native-maps';

import type { Centre } from '@/services/api/generated';
import { useColors } from '@/theme/useColors';

import { calculateMapRegion } from './mapRegion';

export interface CentreMapProps {
  centres: Centre[];
  selectedCentreId?: string;
}

export interface MapService {
  /** False on Android without a Google Maps key, where rendering `CentreMap` crashes. */
  isAvailable: boolean;
  /** A view-only map that fills its parent. */
  CentreMap: ComponentType<CentreMapProps>;
}

function CentreMap({ centres, selectedCentreId }: CentreMapProps) {
  const colors = useColors();
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  if (centres.length === 0) {
    return null;
  }
  return (
    <View accessible role="img" aria-label="Map of the centres" style={styles.map}>
      <MapView
        // Android reads userInterfaceStyle only when it creates the map.
        key={colorScheme}
        userInterfaceStyle={colorScheme}
        region={calculateMapRegion(centres)}
        toolbarEnabled={false}
        style={styles.map}
      >
        {centres.map(({ id, lat, lng }) => {
          const isSelected = id === selectedCentreId;
          return (
            <Marker
              // Android does not redraw a marker whose pinColor changes.
              key={`${id}:${isSelected}`}
              coordinate={{ latitude: lat, longitude: lng }}
              pinColor={isSelected ? colors.primary : colors.chart}
              zIndex={isSelected ? 1 : 0}
            />
          );
        })}
      </MapView>
    </View>
  );
}

export function createMapService(hasGoogleMapsKey: boolean): MapService {
  return { isAvailable: Platform.OS === 'ios' || hasGoogleMapsKey, CentreMap };
}

const styles = StyleSheet.create({
  map: { flex: 1, pointerEvents: 'none' },
});
