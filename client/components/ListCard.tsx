import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useColors } from '@/theme/useColors';

import { Card } from './Card';

/** A card that draws a divider between its children, which are usually ListRows. */
export function ListCard({ children }: { children: ReactNode }) {
  const colors = useColors();
  return (
    <Card style={{ gap: 0, paddingVertical: SPACING.xs }}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <View
            key={child.key}
            style={index > 0 && { borderTopWidth: 1, borderTopColor: colors.border }}
          >
            {child}
          </View>
        ))}
    </Card>
  );
}
