import { View } from 'react-native';

import { RADII } from '@/constants/theme';
import { useServices } from '@/hooks/useServices';
import type { CentreMapProps } from '@/services/device/maps';

export const MAP_HEIGHTS = { allCentres: 200, selectedCentre: 120 };

/** Renders nothing where the device has no map. */
export function CentreMapCard(props: CentreMapProps) {
  const { maps } = useServices();
  if (!maps.isAvailable) return null;
  const height = props.selectedCentreId ? MAP_HEIGHTS.selectedCentre : MAP_HEIGHTS.allCentres;
  return (
    <View style={{ height, borderRadius: RADII.card, overflow: 'hidden' }}>
      <maps.CentreMap {...props} />
    </View>
  );
}
