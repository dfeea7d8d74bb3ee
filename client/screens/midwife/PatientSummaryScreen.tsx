import { useNavigation, useNavigationState } from '@react-navigation/native';

import { ReportStatusBanner } from '@/components/care/ReportStatusBanner';
import { EmptyState } from '@/components/EmptyState';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { QueryBoundary } from '@/components/QueryBoundary';
import { Screen } from '@/components/Screen';
import { ExpandableList } from '@/components/summary/ExpandableList';
import { HealthSummary } from '@/components/summary/HealthSummary';
import { Text } from '@/components/Text';
import { MODE_ICONS, MODE_LABELS } from '@/constants/care';
import { useCurrentMinute, useToday } from '@/hooks/useClock';
import { useConsultationQuery } from '@/hooks/useConsultation';
import { useOpenAttachmentMutation } from '@/hooks/useExams';
import { usePatientSummaryQuery } from '@/hooks/usePatients';
import { formatStartDay, formatStartTime } from '@/lib/booking/formatAppointment';
import { omitDeletedTreatments } from '@/lib/cycle/diary';
import type { ScreeningResult } from '@/lib/screening/results';
import type { ScreenProps } from '@/navigation/types';
import type { Appointment } from '@/services/api/generated';

import { getStatusTag } from './appointmentTexts';
import { CallBar } from './CallBar';
import { OfflineBanner } from './OfflineBanner';
import { PatientHeader } from './PatientHeader';

export function PatientSummaryScreen({ navigation, route }: ScreenProps<'PatientSummary'>) {
  const today = useToday();
  const summaryQuery = usePatientSummaryQuery(route.params.patientId);
  const openMutation = useOpenAttachmentMutation();
  const hasReportStatus = openMutation.isPending || openMutation.isError;
  const isAboveCall = useNavigationState(({ routes }) =>
    routes.some(({ name }) => name === 'Call'),
  );

  return (
    <Screen
      onRefresh={summaryQuery.refetch}
      footer={
        (hasReportStatus || isAboveCall) && (
          <>
            {hasReportStatus && <ReportStatusBanner error={openMutation.error} />}
            {isAboveCall && <CallBar />}
          </>
        )
      }
    >
      <QueryBoundary query={summaryQuery} skeleton={[60, 76, 44, 100, 220]}>
        {(summary) =>
          summary ? (
            <>
              <OfflineBanner />
              <PatientHeader patient={summary.patient} tag={{ icon: 'eye', label: 'Read-only' }} />
              {/* A consultation offers Join call, which would end the call in progress. */}
              {!isAboveCall && <ConsultationList appointments={summary.appointments} />}
              <HealthSummary
                record={{
                  ...summary,
                  ...omitDeletedTreatments(summary),
                  results: summary.submissions as ScreeningResult[],
                }}
                today={today}
                onOpenAttachment={openMutation.isPending ? undefined : openMutation.mutate}
              />
              <Text variant="caption" color="textSecondary" align="center">
                The patient can see when you open this summary or a report.
              </Text>
            </>
          ) : (
            <EmptyState
              illustration="locked"
              title="This summary is closed"
              message="You can read it while the patient is booked with you, and for 12 months after a consultation."
              action={{ label: 'Go back', variant: 'secondary', onPress: navigation.goBack }}
            />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}

function ConsultationList({ appointments }: { appointments: Appointment[] }) {
  return (
    <ExpandableList
      name="Consultations"
      items={appointments.filter(({ status }) => status !== 'cancelled').reverse()}
      initialCount={1}
      renderItem={(appointment) => (
        <ConsultationLink key={appointment.id} initialAppointment={appointment} />
      )}
    />
  );
}

/** Has its own query, so that its status stays current without another logged summary fetch. */
function ConsultationLink({ initialAppointment }: { initialAppointment: Appointment }) {
  const navigation = useNavigation();
  const now = useCurrentMinute();
  const appointmentId = initialAppointment.id;
  const appointment = useConsultationQuery(appointmentId).data ?? initialAppointment;
  return (
    <ListCard>
      <ListRow
        icon={MODE_ICONS[appointment.mode]}
        title={formatStartDay(appointment, now)}
        subtitle={`${formatStartTime(appointment)} · ${MODE_LABELS[appointment.mode]}`}
        tag={getStatusTag(appointment, now)}
        trailing={false}
        onPress={() => navigation.navigate('Consultation', { appointmentId })}
      />
    </ListCard>
  );
}
