import { StyleSheet } from 'react-native';

import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useIsCompact } from '@/components/useIsCompact';
import type { ColorToken } from '@/constants/theme';
import { FLOW_LABELS } from '@/constants/tracking';
import { hasSymptoms } from '@/lib/cycle/loggedDay';
import { isBleedingDay } from '@/lib/cycle/periods';
import { formatDate } from '@/lib/date/formatDate';
import { formatCount } from '@/lib/text/formatCount';
import type { CalendarDate, CycleDay } from '@/services/api/generated';
import { useColors } from '@/theme/useColors';

import { DayMark } from './DayMark';

interface DayCellProps {
  day: CycleDay;
  today: CalendarDate;
  hasDose: boolean;
  isPredicted: boolean;
  isEditingPeriod: boolean;
  onPress: (day: CycleDay) => void;
}

interface DayAppearance {
  text: ColorToken;
  fill?: ColorToken;
  border?: ColorToken;
  isDashed?: boolean;
}

export function DayCell(props: DayCellProps) {
  const { day, today, hasDose, isEditingPeriod, onPress } = props;
  const colors = useColors();
  const size = useIsCompact() ? 34 : 38;
  const isToday = day.date === today;
  const { text, fill = 'surface', border = fill, isDashed } = getAppearance(props);
  return (
    <Touchable
      role={isEditingPeriod ? 'checkbox' : 'button'}
      aria-checked={isEditingPeriod ? isBleedingDay(day) : undefined}
      aria-label={describeDay(props)}
      disabled={day.date > today}
      onPress={() => onPress(day)}
      style={styles.cell}
    >
      <Column
        align="center"
        justify="center"
        style={{
          width: size,
          height: size,
          borderRadius: size / 2,
          borderWidth: isToday ? 2 : 1,
          borderStyle: isDashed ? 'dashed' : 'solid',
          borderColor: colors[isToday ? 'text' : border],
          backgroundColor: colors[fill],
        }}
      >
        <Text
          color={text}
          weight={isToday ? 'bold' : 'medium'}
          maxFontSizeMultiplier={1.3}
          style={styles.dayNumber}
        >
          {Number(day.date.slice(-2))}
        </Text>
      </Column>
      <Row style={styles.marks}>
        {hasSymptoms(day) && <DayMark kind="symptoms" />}
        {hasDose && <DayMark kind="dose" />}
      </Row>
    </Touchable>
  );
}

function getAppearance({ day, today, isPredicted, isEditingPeriod }: DayCellProps): DayAppearance {
  if (isBleedingDay(day)) return { text: 'onPrimary', fill: 'primary' };
  if (isPredicted) return { text: 'primary', border: 'primary', isDashed: true };
  if (day.date > today) return { text: 'textSecondary' };
  return { text: 'text', border: isEditingPeriod ? 'outline' : undefined };
}

function describeDay({ day, today, hasDose, isPredicted }: DayCellProps): string {
  const { date, flow, pain, symptoms = [] } = day;
  return [
    formatDate(date, 'weekdayDayMonth'),
    date === today && 'today',
    isPredicted && 'predicted period',
    flow && `flow ${FLOW_LABELS[flow].toLowerCase()}`,
    typeof pain === 'number' && `pain ${pain}`,
    symptoms.length > 0 && formatCount(symptoms.length, 'symptom'),
    hasDose && 'dose taken',
  ]
    .filter(Boolean)
    .join(', ');
}

const styles = StyleSheet.create({
  cell: { flex: 1, alignItems: 'center' },
  dayNumber: { fontSize: 14 },
  // The larger gap below keeps the marks from reading as those of the next week.
  marks: { height: 8, gap: 3, marginTop: 1, marginBottom: 8 },
});
