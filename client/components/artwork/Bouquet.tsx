import Svg, { Circle, Path } from 'react-native-svg';

import type { ColorToken } from '@/constants/theme';
import { useColors } from '@/theme/useColors';

import { FlowerShape } from './Flower';

export const LEAF_PATH = 'M0 0C14-22 44-26 66-14C54 8 24 14 0 0Z';
const STEMS_PATH =
  'M150 294C148 240 156 190 154 120M146 294C128 248 96 225 72 182M155 294C175 260 208 240 230 200';

export function Bouquet({
  size,
  background = 'heroMuted',
}: {
  size: number;
  background?: ColorToken;
}) {
  const colors = useColors();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 300 300">
      <Circle cx={150} cy={150} r={146} fill={colors[background]} />
      <Path d={STEMS_PATH} fill="none" stroke={colors.leaf} strokeWidth={4} strokeLinecap="round" />
      <Path
        d={LEAF_PATH}
        fill={colors.leaf}
        transform="translate(151 236) rotate(-48) scale(0.8)"
      />
      <Path
        d={LEAF_PATH}
        fill={colors.leafShade}
        transform="translate(128 262) rotate(190) scale(0.85)"
      />
      <Path
        d={LEAF_PATH}
        fill={colors.leafShade}
        transform="translate(172 272) rotate(8) scale(0.75)"
      />
      <FlowerShape transform="translate(154 104) scale(1.5)" />
      <FlowerShape transform="translate(68 176) rotate(-24) scale(0.76)" />
      <FlowerShape transform="translate(234 192) rotate(20) scale(0.62)" />
    </Svg>
  );
}
