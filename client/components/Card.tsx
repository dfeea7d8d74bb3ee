import { type ColorToken, RADII, SPACING } from '@/constants/theme';
import { useColors } from '@/theme/useColors';

import { Column, type LayoutProps } from './Layout';

export function Card({
  background = 'surface',
  gap = 'md',
  style,
  ...props
}: LayoutProps & { background?: ColorToken }) {
  const backgroundColor = useColors()[background];
  return (
    <Column
      gap={gap}
      style={[{ backgroundColor, borderRadius: RADII.card, padding: SPACING.lg }, style]}
      {...props}
    />
  );
}
