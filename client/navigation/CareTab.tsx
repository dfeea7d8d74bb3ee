import { ScreenTitle } from '@/components/Heading';
import { QueryBoundary } from '@/components/QueryBoundary';
import { Screen } from '@/components/Screen';
import { SyncBanner } from '@/components/SyncBanner';
import { useAppointmentsQuery } from '@/hooks/useAppointments';
import { useExamsQuery } from '@/hooks/useExams';
import { useResultsQuery } from '@/hooks/useResults';
import { useRefreshAll, useSyncBannerProps } from '@/hooks/useSync';
import { combineQueries } from '@/lib/query/combineQueries';
import { AppointmentSection } from '@/screens/booking/AppointmentSection';
import { ExamSection } from '@/screens/exam/ExamSection';
import { ReferralSection } from '@/screens/exam/ReferralSection';

export function CareTab() {
  const refreshAll = useRefreshAll();
  const syncBannerProps = useSyncBannerProps();
  const query = combineQueries({
    appointments: useAppointmentsQuery(),
    exams: useExamsQuery(),
    results: useResultsQuery(),
  });
  return (
    <Screen chrome="tabBar" onRefresh={refreshAll}>
      <ScreenTitle title="Care" />
      <SyncBanner {...syncBannerProps} />
      <QueryBoundary query={query} skeleton={[196, 44, 160, 76]}>
        {({ appointments, exams, results }) => (
          <>
            <AppointmentSection appointments={appointments} hasScore={results.length > 0} />
            <ExamSection exams={exams} />
            <ReferralSection appointments={appointments} exams={exams} />
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
