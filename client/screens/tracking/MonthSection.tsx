import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Banner, ErrorBanner } from '@/components/Banner';
import { playSelectionHaptic } from '@/components/haptics';
import { useToday } from '@/hooks/useClock';
import { useSaveDay } from '@/hooks/useDayLog';
import type { Diary } from '@/lib/cycle/diary';
import { findPeriods, getCycleDayNumber, isBleedingDay } from '@/lib/cycle/periods';
import { getCycleStatus } from '@/lib/cycle/status';
import { listDayDoses } from '@/lib/treatment/doses';
import type { CalendarDate, CycleDay } from '@/services/api/generated';

import { ForecastCard } from './ForecastCard';
import { MonthCard } from './MonthCard';
import { TodaySummaryCard } from './TodaySummaryCard';

interface MonthSectionProps extends Diary {
  isEditingPeriod: boolean;
  onEditPeriod: () => void;
}

export function MonthSection({
  cycleDays,
  treatments,
  treatmentLogs,
  isEditingPeriod,
  onEditPeriod,
}: MonthSectionProps) {
  const navigation = useNavigation();
  const today = useToday();
  const { saveDay, error } = useSaveDay();
  // A second tap restores the logged flow instead of replacing it with medium.
  const [clearedFlows, setClearedFlows] = useState<Record<CalendarDate, CycleDay['flow']>>({});
  const periods = findPeriods(cycleDays);
  const status = getCycleStatus(periods, today);
  const forecast = 'forecast' in status ? status.forecast : undefined;

  const openDayLog = ({ date }: CycleDay) => navigation.navigate('DayLog', { date });

  function togglePeriodDay(day: CycleDay): void {
    playSelectionHaptic();
    const { date } = day;
    if (isBleedingDay(day)) {
      setClearedFlows({ ...clearedFlows, [date]: day.flow });
      saveDay({ date, fields: { flow: null } });
    } else {
      saveDay({ date, fields: { flow: clearedFlows[date] ?? 'medium' } });
    }
  }

  return (
    <>
      {isEditingPeriod && (
        <Banner
          tone="neutral"
          icon="droplet"
          title="Tap the days of your period."
          message="A new one is saved as medium flow. Tap again to undo."
        />
      )}
      <ErrorBanner error={error} />
      <MonthCard
        cycleDays={cycleDays}
        treatmentLogs={treatmentLogs}
        predictedDates={forecast?.prediction ? forecast.predictedDates : []}
        today={today}
        isEditingPeriod={isEditingPeriod}
        onPressDay={isEditingPeriod ? togglePeriodDay : openDayLog}
      />
      {!isEditingPeriod && (
        <>
          <ForecastCard status={status} onEditPeriod={onEditPeriod} />
          <TodaySummaryCard
            day={cycleDays.find(({ date }) => date === today) ?? { date: today }}
            doses={listDayDoses(treatments, treatmentLogs, today)}
            cycleDayNumber={getCycleDayNumber(periods, today)}
          />
        </>
      )}
    </>
  );
}
