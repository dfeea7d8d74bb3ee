import { Button } from '@/components/Button';
import { ExamCard } from '@/components/care/ExamCard';
import { EmptyState } from '@/components/EmptyState';
import { ScreenQueryBoundary } from '@/components/QueryBoundary';
import { ListScreen } from '@/components/Screen';
import { useAppointmentsQuery } from '@/hooks/useAppointments';
import { useExamsQuery } from '@/hooks/useExams';
import { combineQueries } from '@/lib/query/combineQueries';
import type { ScreenProps } from '@/navigation/types';

import { ReferralSection } from './ReferralSection';

export function ExamListScreen({ navigation }: ScreenProps<'ExamList'>) {
  const query = combineQueries({ exams: useExamsQuery(), appointments: useAppointmentsQuery() });
  const addAction = { label: 'Add an exam', onPress: () => navigation.navigate('ExamForm') };
  return (
    <ScreenQueryBoundary query={query} skeleton={[184, 76, 76]}>
      {({ exams, appointments }) => (
        <ListScreen
          data={exams}
          onRefresh={query.refetch}
          footer={exams.length > 0 && <Button icon="plus" {...addAction} />}
          renderItem={({ item }) => (
            <ExamCard
              exam={item}
              onPress={() => navigation.navigate('Exam', { examId: item.id })}
            />
          )}
          ListEmptyComponent={
            <EmptyState
              illustration="exams"
              title="No exams yet"
              message={
                appointments.some(({ needsNoImaging }) => needsNoImaging)
                  ? 'Your midwife noted that no imaging is needed for now. You can still add an earlier exam.'
                  : 'Keep your ultrasounds, MRIs and their reports together here.'
              }
              action={addAction}
            />
          }
          ListFooterComponent={<ReferralSection appointments={appointments} exams={exams} />}
        />
      )}
    </ScreenQueryBoundary>
  );
}
