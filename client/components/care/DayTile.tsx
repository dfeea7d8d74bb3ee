import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { playSelectionHaptic } from '@/components/haptics';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { RADII, SPACING } from '@/constants/theme';
import { toLocalDate } from '@/lib/date/calendarDate';
import { formatDate } from '@/lib/date/formatDate';
import type { CalendarDate } from '@/services/api/generated';
import { useColors } from '@/theme/useColors';

const MAX_DENSE_FONT_SCALE = 1.3;

interface DayTileProps {
  date: CalendarDate;
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: (date: CalendarDate) => void;
  /** Read after the date by a screen reader. */
  description?: string;
  /** Uses smaller text that scales less, so that seven tiles share one line. */
  isDense?: boolean;
  style?: StyleProp<ViewStyle>;
  /** Shown below the date. */
  children: ReactNode;
}

export function DayTile({
  date,
  role,
  isSelected,
  onPress,
  description,
  isDense,
  style,
  children,
}: DayTileProps) {
  const colors = useColors();
  const dateText = formatDate(date, 'weekdayDayMonth');
  const textProps = {
    color: isSelected ? 'surface' : 'text',
    ...(isDense && { maxFontSizeMultiplier: MAX_DENSE_FONT_SCALE }),
  } as const;
  return (
    <Touchable
      role={role}
      aria-label={description ? `${dateText}, ${description}` : dateText}
      aria-checked={isSelected}
      onPress={() => {
        playSelectionHaptic();
        onPress(date);
      }}
      style={[
        styles.tile,
        isSelected
          ? { backgroundColor: colors.text, borderColor: colors.text }
          : { backgroundColor: colors.surface, borderColor: colors.border },
        style,
      ]}
    >
      <Text variant="caption" weight="medium" style={isDense && styles.denseWeekday} {...textProps}>
        {formatDate(date, 'shortWeekday')}
      </Text>
      <Text variant={isDense ? 'subheading' : 'heading'} {...textProps}>
        {toLocalDate(date).getDate()}
      </Text>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    paddingVertical: SPACING.sm,
    borderRadius: RADII.tile,
    borderWidth: 1,
  },
  denseWeekday: { fontSize: 11 },
});
