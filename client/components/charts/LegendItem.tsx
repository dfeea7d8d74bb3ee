import { View } from 'react-native';

import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import type { ColorToken } from '@/constants/theme';
import { useColors } from '@/theme/useColors';

interface LegendItemProps {
  label: string;
  color: ColorToken;
  width?: number;
  height?: number;
  /** One swatch per value. */
  opacities?: number[];
}

export function LegendItem({
  label,
  color,
  width = 12,
  height = 12,
  opacities = [1],
}: LegendItemProps) {
  const backgroundColor = useColors()[color];
  return (
    <Row style={{ gap: 6, flexShrink: 1 }}>
      <Row style={{ gap: 1 }}>
        {opacities.map((opacity) => (
          <View
            key={opacity}
            style={{ width, height, opacity, backgroundColor, borderRadius: 3 }}
          />
        ))}
      </Row>
      <Text variant="caption" color="textSecondary" style={{ fontSize: 12 }}>
        {label}
      </Text>
    </Row>
  );
}
