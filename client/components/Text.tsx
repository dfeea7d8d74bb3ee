import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type ColorToken, FONTS, TEXT_STYLES } from '@/constants/theme';
import { useColors } from '@/theme/useColors';

type TextVariant = keyof typeof TEXT_STYLES;

// Large styles scale less, as the system's own do, so that a word still fits on a line.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.2,
  title: 1.4,
  heading: 1.6,
};

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
  weight?: keyof typeof FONTS;
  align?: 'center' | 'right';
  /** Takes the remaining width of a row. */
  grow?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  grow,
  style,
  ...props
}: TextProps) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[
        TEXT_STYLES[variant],
        { color: colors[color], textAlign: align, flexShrink: 1 },
        weight && { fontFamily: FONTS[weight] },
        grow && { flex: 1 },
        style,
      ]}
      {...props}
    />
  );
}
