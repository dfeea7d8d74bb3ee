import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { SPACING } from '@/constants/theme';
import { useFirstWeekday } from '@/hooks/useFirstWeekday';
import { getMonthStart, listMonthWeeks } from '@/lib/date/month';
import { formatWeekday, listWeekdays } from '@/lib/date/weekday';
import type { CalendarDate, CycleDay, TreatmentLog } from '@/services/api/generated';

import { DayCell } from './DayCell';

export interface MonthGridProps {
  monthStartDate: CalendarDate;
  cycleDays: CycleDay[];
  treatmentLogs: TreatmentLog[];
  predictedDates: CalendarDate[];
  today: CalendarDate;
  isEditingPeriod: boolean;
  onPressDay: (day: CycleDay) => void;
}

export function MonthGrid({
  monthStartDate,
  cycleDays,
  treatmentLogs,
  predictedDates,
  today,
  isEditingPeriod,
  onPressDay,
}: MonthGridProps) {
  const firstWeekday = useFirstWeekday();
  const nextMonthStartDate = getMonthStart(monthStartDate, 1);
  const isInMonth = ({ date }: { date: CalendarDate }) =>
    date >= monthStartDate && date < nextMonthStartDate;
  const monthDays = cycleDays.filter(isInMonth);
  const monthLogs = treatmentLogs.filter(isInMonth);

  return (
    <Column>
      <Row aria-hidden style={{ marginBottom: SPACING.xs }}>
        {listWeekdays(firstWeekday).map((weekday) => (
          <Text key={weekday} grow variant="overline" color="textSecondary" align="center">
            {formatWeekday(weekday, 'narrowWeekday')}
          </Text>
        ))}
      </Row>
      {listMonthWeeks(monthStartDate, firstWeekday).map((week, weekIndex) => (
        <Row key={weekIndex}>
          {week.map((date, columnIndex) =>
            date ? (
              <DayCell
                key={date}
                day={monthDays.find((day) => day.date === date) ?? { date }}
                today={today}
                hasDose={monthLogs.some((log) => log.date === date && log.taken)}
                isPredicted={predictedDates.includes(date)}
                isEditingPeriod={isEditingPeriod}
                onPress={onPressDay}
              />
            ) : (
              <Column key={columnIndex} grow />
            ),
          )}
        </Row>
      ))}
    </Column>
  );
}
