import { Text as SvgText, type TextAnchor } from 'react-native-svg';

import { FONTS } from '@/constants/theme';
import { useColors } from '@/theme/useColors';

const FONT_SIZE = 11;
const BASELINE_OFFSET = 4;

interface AxisLabelProps {
  text: string;
  x: number;
  /** The vertical centre of the text. */
  y: number;
  anchor?: TextAnchor;
}

export function AxisLabel({ text, x, y, anchor = 'middle' }: AxisLabelProps) {
  return (
    <SvgText
      x={x}
      y={y + BASELINE_OFFSET}
      textAnchor={anchor}
      fontFamily={FONTS.regular}
      fontSize={FONT_SIZE}
      fill={useColors().textSecondary}
    >
      {text}
    </SvgText>
  );
}
