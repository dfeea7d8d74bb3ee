import { useColorScheme } from 'react-native';

import { type Colors, PALETTES } from '@/constants/theme';

export function useColors(): Colors {
  return useColorScheme() === 'dark' ? PALETTES.dark : PALETTES.light;
}
