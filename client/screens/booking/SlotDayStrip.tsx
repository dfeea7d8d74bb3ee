import { FlatList, StyleSheet } from 'react-native';

import { playSelectionHaptic } from '@/components/haptics';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useColors } from '@/components/useColors';
import { RADII, SCREEN_PADDING, SPACING } from '@/constants/theme';
import type { SlotDay } from '@/lib/booking/slots';
import { toLocalDate } from '@/lib/date/calendarDate';
import { formatDate } from '@/lib/date/formatDate';
import type { CalendarDate } from '@/services/api/generated';

interface SlotDayStripProps {
  days: SlotDay[];
  selectedDate: CalendarDate;
  onSelect: (date: CalendarDate) => void;
}

export function SlotDayStrip({ days, selectedDate, onSelect }: SlotDayStripProps) {
  const colors = useColors();
  return (
    <FlatList
      horizontal
      role="radiogroup"
      aria-label="Day"
      data={days}
      extraData={selectedDate}
      keyExtractor={({ date }) => date}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
      renderItem={({ item: { date, slots } }) => {
        const isSelected = date === selectedDate;
        const color = isSelected ? 'surface' : 'text';
        const availability = slots.length > 0 ? `${slots.length} free` : 'Full';
        return (
          <Touchable
            role="radio"
            aria-label={`${formatDate(date, 'weekdayDayMonth')}, ${availability}`}
            aria-checked={isSelected}
            onPress={() => {
              playSelectionHaptic();
              onSelect(date);
            }}
            style={[
              styles.day,
              isSelected
                ? { backgroundColor: colors.text, borderColor: colors.text }
                : { backgroundColor: colors.surface, borderColor: colors.border },
            ]}
          >
            <Text variant="caption" weight="medium" color={color}>
              {formatDate(date, 'shortWeekday')}
            </Text>
            <Text variant="heading" color={color}>
              {toLocalDate(date).getDate()}
            </Text>
            <Text variant="caption" weight="medium" color={color} style={styles.availability}>
              {availability}
            </Text>
          </Touchable>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, marginHorizontal: -SCREEN_PADDING },
  content: { gap: SPACING.sm, paddingHorizontal: SCREEN_PADDING },
  day: {
    alignItems: 'center',
    minWidth: 60,
    padding: SPACING.sm,
    borderRadius: RADII.tile,
    borderWidth: 1,
  },
  availability: { fontSize: 12 },
});
