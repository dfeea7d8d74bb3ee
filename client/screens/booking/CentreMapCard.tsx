import { View } from 'react-native';

import { RADII } from '@/constants/theme';
import { useServices } from '@/hooks/useServices';
import type { Centre } from '@/services/api/generated';

export const MAP_HEIGHTS = { allCentres: 200, selectedCentre: 120 };

/** Shows one centre, or all those of a list. Renders nothing where the device has no map. */
export function CentreMapCard(props: { centre: Centre } | { centres: Centre[] }) {
  const { maps } = useServices();
  if (!maps.isAvailable) return null;
  const height = 'centre' in props ? MAP_HEIGHTS.selectedCentre : MAP_HEIGHTS.allCentres;
  return (
    <View style={{ height, borderRadius: RADII.card, overflow: 'hidden' }}>
      {'centre' in props ? (
        <maps.CentreMap centres={[props.centre]} selectedCentreId={props.centre.id} />
      ) : (
        <maps.CentreMap centres={props.centres} />
      )}
    </View>
  );
}
