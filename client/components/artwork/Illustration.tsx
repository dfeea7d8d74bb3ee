import Svg, { Circle, Path } from 'react-native-svg';

import { useIsCompact } from '@/components/useIsCompact';
import { useColors } from '@/theme/useColors';

import { LEAF_PATH } from './Bouquet';
import { FlowerShape } from './Flower';
import { SCENES, type Shape } from './scenes';

export type IllustrationName = keyof typeof SCENES;

/** A scene on a disc, with a sprig of avens beside it. */
export function Illustration({ name, size }: { name: IllustrationName; size?: number }) {
  const colors = useColors();
  const defaultSize = useIsCompact() ? 128 : 176;
  const shapes: Shape[] = [...SCENES[name], ['leaf', 'M142 186q4-26 14-46', 3]];
  return (
    <Svg aria-hidden width={size ?? defaultSize} height={size ?? defaultSize} viewBox="0 0 200 200">
      <Circle cx={100} cy={100} r={98} fill={colors.surfaceMuted} />
      {shapes.map(([color, path, strokeWidth], index) =>
        strokeWidth ? (
          <Path
            key={index}
            d={path}
            fill="none"
            stroke={colors[color]}
            strokeWidth={strokeWidth}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ) : (
          <Path key={index} d={path} fill={colors[color]} />
        ),
      )}
      <Path
        d={LEAF_PATH}
        fill={colors.leafShade}
        transform="translate(143 178) rotate(215) scale(0.42)"
      />
      <FlowerShape transform="translate(157 138) rotate(14) scale(0.52)" />
    </Svg>
  );
}
