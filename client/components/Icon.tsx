import Feather from '@expo/vector-icons/Feather';

import type { ColorToken } from '@/constants/theme';
import { useColors } from '@/theme/useColors';

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** Decorative: the control around it carries the label. */
export function Icon({ name, size = 20, color = 'text' }: IconProps) {
  return <Feather name={name} size={size} color={useColors()[color]} aria-hidden />;
}
