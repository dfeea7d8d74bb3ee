import { useNavigation } from '@react-navigation/native';

import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { AppointmentDetails } from '@/components/care/AppointmentDetails';
import { Disclaimer } from '@/components/Disclaimer';
import { ListRow } from '@/components/ListRow';
import { ScreenQueryBoundary } from '@/components/QueryBoundary';
import { Screen } from '@/components/Screen';
import { BAND_LABELS, RESULT_NAMES } from '@/constants/screening';
import { useCurrentMinute, useHasPassed } from '@/hooks/useClock';
import { useConsultationQuery } from '@/hooks/useConsultation';
import { useIsPatientWaiting } from '@/hooks/useWaitingPatients';
import { canReadSummary } from '@/lib/consultation/agenda';
import type { ScreenProps } from '@/navigation/types';
import type { Appointment, ResultSummary } from '@/services/api/generated';

import { getStatusTag } from './appointmentTexts';
import { ConsultationActions, SecondaryActions } from './ConsultationActions';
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
  const { id, patientId, patient, status, note, cancelledBy } = appointment;
  const isBooked = status === 'booked';
  const hasJoinWindowOpened = useHasPassed(appointment.joinOpensAt);
  const isWaiting = useIsPatientWaiting(appointment);
  const hasAccess = canReadSummary(appointment);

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
        <PatientHeader
          patient={patient}
          tag={
            isWaiting
              ? { tone: 'accent', label: 'Waiting for you' }
              : getStatusTag(appointment, now)
          }
        />
      </Card>
      <AppointmentDetails appointment={appointment} now={now}>
        {hasAccess ? (
          <ListRow
            icon="file-text"
            title="Health summary"
            subtitle={patient?.latestResult && formatResult(patient.latestResult)}
            onPress={() => navigation.navigate('PatientSummary', { patientId }, { pop: true })}
          />
        ) : (
          <ListRow
            icon="lock"
            title="Summary closed"
            subtitle="You no longer have access to this patient's record"
          />
        )}
        {hasAccess && isBooked && hasJoinWindowOpened && (
          <ListRow
            icon="edit-3"
            title={note ? 'Edit note' : 'Write note'}
            subtitle="With referral and follow-up plan"
            onPress={() => navigation.navigate('ConsultationNote', { appointmentId: id })}
          />
        )}
      </AppointmentDetails>
      {note ? <ConsultationNoteCard appointment={appointment} /> : null}
      {patient?.latestResult && <Disclaimer isAboutScores />}
      {isBooked && <SecondaryActions appointment={appointment} />}
    </>
  );
}

function formatResult({ kind, score, band }: ResultSummary): string {
  return `${RESULT_NAMES[kind]} ${score} · ${BAND_LABELS[kind][band]}`;
}
