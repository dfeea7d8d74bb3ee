import { View } from 'react-native';

import type { CentreMapProps, MapService } from '@/services/device/maps';

function FakeCentreMap(props: CentreMapProps) {
  return <View accessible role="img" aria-label="Map of the centres" {...props} />;
}

export function createFakeMapService(): MapService {
  return { isAvailable: true, CentreMap: FakeCentreMap };
}
