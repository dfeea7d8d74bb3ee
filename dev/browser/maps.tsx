import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';

import { calculateMapRegion } from '@/services/device/mapRegion';
import type { CentreMapProps, MapService } from '@/services/device/maps';
import { useColors } from '@/theme/useColors';

const PARKS_PATH =
  'M18 22q30-18 58-2t4 40-52 10T18 22ZM262 112q34-20 62 0t-4 44-56 2-2-46ZM214 8q22-10 36 4t-6 26-32-4 2-26Z';
const RIVER_PATH = 'M-10 138C50 96 92 164 158 124S236 54 292 66s52-14 70-30';
const MAIN_ROADS_PATH = 'M-10 78C90 92 210 30 360 104M118-10c22 70 4 130 34 200M246-10l-30 200';
const MINOR_ROADS_PATH =
  'M-10 30 360 18M-10 168l370-22M48-10l22 200M184-10l4 200M304-10l16 200M-10 112l130-8M150 150l210-70';
const PIN_PATH = 'M0 0C-4-7-10-11-10-18a10 10 0 0 1 20 0C10-11 4-7 0 0Z';
const PIN_HEIGHT = 28;

/** Decorative: it depicts no real location. */
function MapBackground() {
  const colors = useColors();
  return (
    <Svg viewBox="0 0 350 180" preserveAspectRatio="xMidYMid slice" style={styles.layer}>
      <Path d={PARKS_PATH} fill={colors.leaf} opacity={0.22} />
      <G fill="none" strokeLinecap="round">
        <Path d={RIVER_PATH} stroke={colors.chart} strokeWidth={12} opacity={0.16} />
        <Path d={MINOR_ROADS_PATH} stroke={colors.surface} strokeWidth={1.5} opacity={0.7} />
        <Path d={MAIN_ROADS_PATH} stroke={colors.surface} strokeWidth={4} />
      </G>
    </Svg>
  );
}

function MapPin({ x, y, isSelected }: { x: number; y: number; isSelected: boolean }) {
  const colors = useColors();
  const color = isSelected ? colors.primary : colors.chart;
  return (
    <G transform={`translate(${x} ${y}) scale(${isSelected ? 1.15 : 0.85})`}>
      <Ellipse rx={9} ry={3.5} fill={color} opacity={0.25} />
      <Path d={PIN_PATH} fill={color} stroke={colors.surface} strokeWidth={1.5} />
      <Circle cy={-18} r={3.5} fill={colors.surface} />
    </G>
  );
}

function BrowserCentreMap({ centres, selectedCentreId }: CentreMapProps) {
  const colors = useColors();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  if (centres.length === 0) {
    return null;
  }

  // Equirectangular projection, with one scale for both axes.
  const region = calculateMapRegion(centres);
  const longitudeRatio = Math.cos((region.latitude * Math.PI) / 180);
  const pixelsPerDegree = Math.min(
    width / (region.longitudeDelta * longitudeRatio),
    height / region.latitudeDelta,
  );

  return (
    <View
      role="img"
      aria-label="Map of the centres"
      style={[styles.map, { backgroundColor: colors.surfaceMuted }]}
      onLayout={(event) => setSize(event.nativeEvent.layout)}
    >
      <MapBackground />
      <Svg style={styles.layer}>
        {centres.map(({ id, lat, lng }) => (
          <MapPin
            key={id}
            x={width / 2 + (lng - region.longitude) * longitudeRatio * pixelsPerDegree}
            y={height / 2 - (lat - region.latitude) * pixelsPerDegree + PIN_HEIGHT / 2}
            isSelected={id === selectedCentreId}
          />
        ))}
      </Svg>
    </View>
  );
}

export const browserMapService: MapService = { isAvailable: true, CentreMap: BrowserCentreMap };

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden' },
  layer: { position: 'absolute', width: '100%', height: '100%' },
});
