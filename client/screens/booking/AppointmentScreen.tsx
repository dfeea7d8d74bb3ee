import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { AppointmentDetails } from '@/components/care/AppointmentDetails';
import { PersonHeader } from '@/components/care/PersonHeader';
import { ListRow } from '@/components/ListRow';
import { ScreenQueryBoundary } from '@/components/QueryBoundary';
import { ReminderHint } from '@/components/ReminderHint';
import { Screen } from '@/components/Screen';
import { useAppointmentsQuery } from '@/hooks/useAppointments';
import { useCurrentMinute, useHasPassed } from '@/hooks/useClock';
import { useJoinWindow } from '@/hooks/useJoinWindow';
import { useReminderPermission } from '@/hooks/useReminderPermission';
import { getPatientStatusTag, isUpcoming } from '@/lib/booking/appointments';
import { selectById } from '@/lib/query/selectById';
import type { ScreenProps } from '@/navigation/types';
import type { Appointment } from '@/services/api/generated';

import { AppointmentOutcome } from './AppointmentOutcome';
import { CentreMapCard } from './CentreMapCard';
import { ChangeActions } from './ChangeActions';

export function AppointmentScreen({ route }: ScreenProps<'Appointment'>) {
  // Read from the list, which is stored for offline use.
  const query = selectById(useAppointmentsQuery(), route.params.appointmentId);
  return (
    <ScreenQueryBoundary query={query} skeleton={[196, 214, 88]}>
      {(appointment) => <LoadedAppointment appointment={appointment} onRefresh={query.refetch} />}
    </ScreenQueryBoundary>
  );
}

interface LoadedAppointmentProps {
  appointment: Appointment;
  onRefresh: () => Promise<unknown>;
}

function LoadedAppointment({ appointment, onRefresh }: LoadedAppointmentProps) {
  const { id, status, midwifeName, centre } = appointment;
  const navigation = useNavigation();
  const now = useCurrentMinute();
  const reminderPermission = useReminderPermission();
  const joinWindow = useJoinWindow(appointment);
  const hasStarted = useHasPassed(appointment.startsAt);
  const isStillUpcoming = isUpcoming(appointment, now);

  function renderFooter() {
    if (status === 'completed') return undefined;
    if (!isStillUpcoming) {
      return (
        <Button
          label="Book a new time"
          // An appointment without an outcome may have taken place.
          variant={status === 'booked' ? 'secondary' : 'primary'}
          onPress={() => navigation.navigate('Booking')}
        />
      );
    }
    return (
      joinWindow && (
        <Button
          icon="video"
          label="Join call"
          isDisabled={joinWindow.status !== 'open'}
          onPress={() => navigation.navigate('Call', { appointmentId: id })}
        />
      )
    );
  }

  return (
    <Screen contentKey={appointment.startsAt} footer={renderFooter()} onRefresh={onRefresh}>
      <Card>
        <PersonHeader
          avatar={{ name: midwifeName, tone: 'success' }}
          title={midwifeName || 'Your midwife'}
          subtitle="Midwife"
          tag={getPatientStatusTag(appointment, now)}
        />
      </Card>
      <AppointmentOutcome appointment={appointment} />
      {centre && isStillUpcoming && (
        <CentreMapCard centres={[centre]} selectedCentreId={centre.id} />
      )}
      <AppointmentDetails
        appointment={appointment}
        now={now}
        callDescription={joinWindow?.description}
      >
        <ListRow
          icon="file-text"
          title="Health summary"
          subtitle={isStillUpcoming ? 'What your midwife sees' : 'For your next appointment'}
          onPress={() => navigation.navigate('HealthSummary')}
        />
      </AppointmentDetails>
      {isStillUpcoming && !hasStarted && (
        <>
          <ReminderHint {...reminderPermission} />
          <ChangeActions appointment={appointment} />
        </>
      )}
    </Screen>
  );
}
