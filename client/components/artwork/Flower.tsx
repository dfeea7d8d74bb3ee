import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { useTransitionStyle } from '@/components/useTransitionStyle';
import { FLOWER_VIEW_BOX, PETAL_ANGLES, PETAL_PATH } from '@/constants/flower';
import { useColors } from '@/theme/useColors';

/** The logo as an SVG group, about 100 units wide and centered on the origin. */
export function FlowerShape({
  transform,
  petalColor,
}: {
  transform?: string;
  petalColor?: string;
}) {
  const colors = useColors();
  return (
    <G transform={transform}>
      {PETAL_ANGLES.map((angle) => (
        <Path
          key={angle}
          d={PETAL_PATH}
          transform={`rotate(${angle})`}
          fill={petalColor ?? colors.accent}
        />
      ))}
      <Circle r={8} fill={colors.flowerCentre} />
    </G>
  );
}

export function Flower({ size, petalColor }: { size: number; petalColor?: string }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox={FLOWER_VIEW_BOX}>
      <FlowerShape petalColor={petalColor} />
    </Svg>
  );
}

/** A flower for hero backgrounds whose petals fill clockwise. */
export function ProgressFlower({
  size,
  filledPetalCount,
}: {
  size: number;
  filledPetalCount: number;
}) {
  const colors = useColors();
  const transitionStyle = useTransitionStyle('opacity', 'long');
  return (
    <View aria-hidden>
      <Flower size={size} petalColor={colors.onHeroMuted} />
      {PETAL_ANGLES.map((angle, index) => (
        <Animated.View
          key={angle}
          style={[
            StyleSheet.absoluteFill,
            transitionStyle,
            { opacity: index < filledPetalCount ? 1 : 0 },
          ]}
        >
          <Svg width={size} height={size} viewBox={FLOWER_VIEW_BOX}>
            <Path d={PETAL_PATH} transform={`rotate(${angle})`} fill={colors.accent} />
          </Svg>
        </Animated.View>
      ))}
    </View>
  );
}
