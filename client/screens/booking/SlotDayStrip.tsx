import { FlatList, StyleSheet } from 'react-native';

import { DayTile } from '@/components/care/DayTile';
import { Text } from '@/components/Text';
import { SCREEN_PADDING, SPACING } from '@/constants/theme';
import type { SlotDay } from '@/lib/booking/slots';
import type { CalendarDate } from '@/services/api/generated';

interface SlotDayStripProps {
  days: SlotDay[];
  selectedDate: CalendarDate;
  onSelect: (date: CalendarDate) => void;
}

export function SlotDayStrip({ days, selectedDate, onSelect }: SlotDayStripProps) {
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
        const availability = slots.length > 0 ? `${slots.length} free` : 'Full';
        return (
          <DayTile
            date={date}
            role="radio"
            isSelected={isSelected}
            description={availability}
            style={styles.day}
            onPress={onSelect}
          >
            <Text
              variant="caption"
              weight="medium"
              color={isSelected ? 'surface' : 'text'}
              style={styles.availability}
            >
              {availability}
            </Text>
          </DayTile>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, marginHorizontal: -SCREEN_PADDING },
  content: { gap: SPACING.sm, paddingHorizontal: SCREEN_PADDING },
  day: { minWidth: 60, paddingHorizontal: SPACING.sm },
  availability: { fontSize: 12 },
});
