import { type ColorToken, RADII, SPACING } from '@/constants/theme';

import { Column, type LayoutProps } from './Layout';
import { useColors } from './useColors';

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
