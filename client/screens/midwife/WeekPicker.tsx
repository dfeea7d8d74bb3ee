import { StyleSheet } from 'react-native';

import { playSelectionHaptic } from '@/components/haptics';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useColors } from '@/components/useColors';
import { RADII, SPACING } from '@/constants/theme';
import { toLocalDate } from '@/lib/date/calendarDate';
import { formatDate } from '@/lib/date/formatDate';
import type { Week } from '@/lib/schedule/week';
import type { CalendarDate } from '@/services/api/generated';

// Seven tiles share one line, so their text cannot scale further.
const MAX_FONT_SCALE = 1.3;

interface DayState {
  isSelected: boolean;
  /** Read after the date by a screen reader. */
  description?: string;
  marker?: 'filled' | 'outlined';
}

interface WeekPickerProps {
  week: Week;
  /** One day or several. */
  role: 'radio' | 'checkbox';
  getDayState: (date: CalendarDate) => DayState;
  onPressDay: (date: CalendarDate) => void;
  onChangeWeek: (startDate: CalendarDate) => void;
}

export function WeekPicker({ week, role, getDayState, onPressDay, onChangeWeek }: WeekPickerProps) {
  const { dates, startDate, endDate, previousStartDate, nextStartDate } = week;
  return (
    <Column gap="xs">
      <Row>
        <Text grow variant="subheading">
          {formatDate(startDate, 'dayShortMonth')} to {formatDate(endDate, 'dayShortMonth')}
        </Text>
        <IconButton
          icon="chevron-left"
          label="Previous week"
          isDisabled={!previousStartDate}
          onPress={() => previousStartDate && onChangeWeek(previousStartDate)}
        />
        <IconButton
          icon="chevron-right"
          label="Next week"
          isDisabled={!nextStartDate}
          onPress={() => nextStartDate && onChangeWeek(nextStartDate)}
        />
      </Row>
      <Row gap="xs" role={role === 'radio' ? 'radiogroup' : 'group'} aria-label="Days">
        {dates.map((date) => (
          <DayTile
            key={date}
            date={date}
            role={role}
            onPressDay={onPressDay}
            {...getDayState(date)}
          />
        ))}
      </Row>
    </Column>
  );
}

interface DayTileProps extends DayState, Pick<WeekPickerProps, 'role' | 'onPressDay'> {
  date: CalendarDate;
}

function DayTile({ date, role, isSelected, description, marker, onPressDay }: DayTileProps) {
  const colors = useColors();
  const color = isSelected ? 'surface' : 'text';
  const markerColor = isSelected ? colors.surface : colors.chart;
  const dateText = formatDate(date, 'weekdayDayMonth');
  return (
    <Touchable
      role={role}
      aria-label={description ? `${dateText}, ${description}` : dateText}
      aria-checked={isSelected}
      onPress={() => {
        playSelectionHaptic();
        onPressDay(date);
      }}
      style={[
        styles.tile,
        isSelected
          ? { backgroundColor: colors.text, borderColor: colors.text }
          : { backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      <Text color={color} maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.weekday}>
        {formatDate(date, 'shortWeekday')}
      </Text>
      <Text variant="subheading" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {toLocalDate(date).getDate()}
      </Text>
      <Column
        style={[
          styles.marker,
          marker && { borderWidth: 1.5, borderColor: markerColor },
          marker === 'filled' && { backgroundColor: markerColor },
        ]}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
    borderRadius: RADII.tile,
    borderWidth: 1,
  },
  weekday: { fontSize: 11, lineHeight: 16 },
  marker: { width: 7, height: 7, borderRadius: RADII.pill },
});
