import { StyleSheet } from 'react-native';

import { DayTile } from '@/components/care/DayTile';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { RADII, SPACING } from '@/constants/theme';
import { formatDate } from '@/lib/date/formatDate';
import type { Week } from '@/lib/schedule/week';
import type { CalendarDate } from '@/services/api/generated';
import { useColors } from '@/theme/useColors';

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
        {dates.map((date) => {
          const { marker, ...tileProps } = getDayState(date);
          return (
            <DayTile
              isDense
              key={date}
              date={date}
              role={role}
              style={styles.tile}
              onPress={onPressDay}
              {...tileProps}
            >
              <DayMarker marker={marker} isSelected={tileProps.isSelected} />
            </DayTile>
          );
        })}
      </Row>
    </Column>
  );
}

/** Keeps its size without a `marker`, so that the tiles do not resize as the schedule loads. */
function DayMarker({ marker, isSelected }: DayState) {
  const color = useColors()[isSelected ? 'surface' : 'chart'];
  return (
    <Column
      style={[
        styles.marker,
        marker && { borderWidth: 1.5, borderColor: color },
        marker === 'filled' && { backgroundColor: color },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, paddingTop: SPACING.md },
  marker: { width: 7, height: 7, borderRadius: RADII.pill },
});
