import { useNavigation } from '@react-navigation/native';

import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { StatTiles } from '@/components/StatTiles';
import { useCurrentMinute, useToday } from '@/hooks/useClock';
import { describeLastPeriod, listCycleStats } from '@/lib/summary/cycleText';
import { buildHealthSummary, type HealthRecord } from '@/lib/summary/healthSummary';
import { describeAppointments, describeExams, describeTreatments } from '@/lib/summary/recordText';

import { ScoreSection } from './ScoreSection';

export function RecordSections({ record }: { record: HealthRecord }) {
  const navigation = useNavigation();
  const today = useToday();
  const now = useCurrentMinute();
  const { mainResult, cycles } = buildHealthSummary(record, today);
  const openCalendar = (section: 'month' | 'treatments') =>
    navigation.navigate('PatientTabs', { screen: 'Calendar', params: { section } });

  return (
    <>
      <ScoreSection mainResult={mainResult} resultCount={record.results.length} />
      {cycles.cycleCount > 0 && <StatTiles stats={listCycleStats(cycles)} />}
      <ListCard>
        <ListRow
          icon="file-text"
          tone="success"
          title="Health summary"
          subtitle="What a midwife sees"
          onPress={() => navigation.navigate('HealthSummary')}
        />

        <ListRow
          icon="refresh-cw"
          title="Cycles"
          subtitle={describeLastPeriod(cycles)}
          onPress={() => openCalendar('month')}
        />
        <ListRow
          icon="calendar"
          title="Appointments"
          subtitle={describeAppointments(record.appointments, now)}
          onPress={() => navigation.navigate('AppointmentList')}
        />
        <ListRow
          icon="disc"
          title="Exams"
          subtitle={describeExams(record.exams)}
          onPress={() => navigation.navigate('ExamList')}
        />
        <ListRow
          icon="plus-square"
          title="Treatments"
          subtitle={describeTreatments(record.treatments)}
          onPress={() => openCalendar('treatments')}
        />
      </ListCard>
    </>
  );
}
