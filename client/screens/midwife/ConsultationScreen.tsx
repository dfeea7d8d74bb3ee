import { useNavigation } from '@react-navigation/native';

import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { Disclaimer } from '@/components/Disclaimer';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { ScreenQueryBoundary } from '@/components/QueryBoundary';
import { Screen } from '@/components/Screen';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { MODE_ICONS } from '@/constants/care';
import { BAND_LABELS, RESULT_NAMES } from '@/constants/screening';
import { useCurrentMinute, useHasPassed } from '@/hooks/useClock';
import { useConsultationQuery } from '@/hooks/useConsultation';
import { useWaitingAppointmentIds } from '@/hooks/useWaitingPatients';
import { formatAddress } from '@/lib/booking/centres';
import { formatStartDay, formatTimeRange } from '@/lib/booking/formatAppointment';
import { canReadSummary } from '@/lib/consultation/agenda';
import type { ScreenProps } from '@/navigation/types';
import type { Appointment, ResultSummary } from '@/services/api/generated';

import { getStatusTag } from './appointmentTexts';
import { CancelAppointmentButton, ConsultationActions } from './ConsultationActions';
import { ConsultationNoteCard } from './ConsultationNoteCard';
import { OfflineBanner } from './OfflineBanner';
import { PatientHeader } from './PatientHeader';

export function ConsultationScreen({ route }: ScreenProps<'Consultation'>) {
  const consultationQuery = useConsultationQuery(route.params.appointmentId);
  return (
    <ScreenQueryBoundary query={consultationQuery} skeleton={[150, 214]}>
      {(appointment) => (
        <Screen
          onRefresh={consultationQuery.refetch}
          footer={
            appointment.status !== 'cancelled' && <ConsultationActions appointment={appointment} />
          }
        >
          <OfflineBanner />
          <ConsultationDetails appointment={appointment} />
        </Screen>
      )}
    </ScreenQueryBoundary>
  );
}

function ConsultationDetails({ appointment }: { appointment: Appointment }) {
  const navigation = useNavigation();
  const now = useCurrentMinute();
  const { id, patientId, patient, status, reason, mode, centre, note, cancelledBy } = appointment;
  const isBooked = status === 'booked';
  const hasJoinWindowOpened = useHasPassed(appointment.joinOpensAt);
  const isWaiting = useWaitingAppointmentIds().includes(id) && isBooked;

  return (
    <>
      {status === 'cancelled' && (
        <Banner
          message={`${cancelledBy === 'midwife' ? 'You' : 'The patient'} cancelled this appointment.`}
        />
      )}
      {status === 'no_show' && (
        <Banner message="If the consultation did take place, mark it as done to write a note." />
      )}
      <Card>
        <PatientHeader patient={patient}>
          {isWaiting ? (
            <Tag tone="accent" label="Waiting for you" />
          ) : (
            <Tag {...getStatusTag(appointment, now)} />
          )}
        </PatientHeader>
        {reason ? <Text>“{reason}”</Text> : null}
      </Card>
      <ListCard>
        <ListRow
          icon="calendar"
          title={formatStartDay(appointment, now)}
          subtitle={formatTimeRange(appointment)}
        />
        <ListRow
          icon={MODE_ICONS[mode]}
          title={centre?.name ?? 'Video consultation'}
          subtitle={centre && formatAddress(centre)}
        />
        {canReadSummary(appointment) && (
          <ListRow
            icon="file-text"
            title="Health summary"
            subtitle={patient?.latestResult && formatResult(patient.latestResult)}
            onPress={() => navigation.navigate('PatientSummary', { patientId }, { pop: true })}
          />
        )}
        {isBooked && hasJoinWindowOpened && (
          <ListRow
            icon="edit-3"
            title={note ? 'Edit note' : 'Write note'}
            subtitle="With referral and follow-up plan"
            onPress={() => navigation.navigate('ConsultationNote', { appointmentId: id })}
          />
        )}
      </ListCard>
      {note ? <ConsultationNoteCard appointment={appointment} /> : null}
      {patient?.latestResult && <Disclaimer />}
      {isBooked && <CancelAppointmentButton appointmentId={id} />}
    </>
  );
}

function formatResult({ kind, score, band }: ResultSummary): string {
  return `${RESULT_NAMES[kind]} ${score} · ${BAND_LABELS[kind][band]}`;
}
