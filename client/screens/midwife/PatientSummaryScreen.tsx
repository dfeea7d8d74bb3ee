import { useNavigation } from '@react-navigation/native';

import { Banner, ErrorBanner } from '@/components/Banner';
import { EmptyState } from '@/components/EmptyState';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { QueryBoundary } from '@/components/QueryBoundary';
import { Screen } from '@/components/Screen';
import { ExpandableList } from '@/components/summary/ExpandableList';
import { HealthSummary } from '@/components/summary/HealthSummary';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { MODE_ICONS, MODE_LABELS } from '@/constants/care';
import { useCurrentMinute, useToday } from '@/hooks/useClock';
import { useConsultationQuery } from '@/hooks/useConsultation';
import { useOpenAttachmentMutation } from '@/hooks/useExams';
import { usePatientSummaryQuery } from '@/hooks/usePatients';
import { formatStartDay, formatStartTime } from '@/lib/booking/formatAppointment';
import type { ScreeningResult } from '@/lib/screening/results';
import type { ScreenProps } from '@/navigation/types';
import type { Appointment } from '@/services/api/generated';

import { getStatusTag } from './appointmentTexts';
import { OfflineBanner } from './OfflineBanner';
import { PatientHeader } from './PatientHeader';

export function PatientSummaryScreen({ navigation, route }: ScreenProps<'PatientSummary'>) {
  const today = useToday();
  const summaryQuery = usePatientSummaryQuery(route.params.patientId);
  const openAttachment = useOpenAttachmentMutation();

  return (
    <Screen
      onRefresh={summaryQuery.refetch}
      footer={
        openAttachment.isPending ? (
          <Banner tone="neutral" icon="download" message="Opening the report…" />
        ) : (
          openAttachment.isError && <ErrorBanner error={openAttachment.error} />
        )
      }
    >
      <QueryBoundary query={summaryQuery} skeleton={[60, 76, 44, 100, 220]}>
        {(summary) =>
          summary ? (
            <>
              <OfflineBanner />
              <PatientHeader patient={summary.patient}>
                <Tag icon="eye" label="Read-only" />
              </PatientHeader>
              <ExpandableList
                name="Consultations"
                items={summary.appointments
                  .filter(({ status }) => status !== 'cancelled')
                  .reverse()}
                initialCount={1}
                renderItem={(appointment) => (
                  <ConsultationLink key={appointment.id} initialAppointment={appointment} />
                )}
              />
              <HealthSummary
                record={{ ...summary, results: summary.submissions as ScreeningResult[] }}
                today={today}
                onOpenAttachment={openAttachment.isPending ? undefined : openAttachment.mutate}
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
