import { View, type ViewProps, type ViewStyle } from 'react-native';

import { SPACING } from '@/constants/theme';

export interface LayoutProps extends ViewProps {
  gap?: keyof typeof SPACING;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of its parent. */
  grow?: boolean;
}

export function Column({ gap, align, justify, grow, style, ...props }: LayoutProps) {
  return (
    <View
      style={[
        { gap: gap && SPACING[gap], alignItems: align, justifyContent: justify },
        grow && { flex: 1 },
        style,
      ]}
      {...props}
    />
  );
}

export function Row({ align = 'center', wrap, style, ...props }: LayoutProps & { wrap?: boolean }) {
  return (
    <Column
      align={align}
      style={[{ flexDirection: 'row' }, wrap && { flexWrap: 'wrap' }, style]}
      {...props}
    />
  );
}
