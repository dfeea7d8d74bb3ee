import { useNavigation } from '@react-navigation/native';

import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { useCancelAppointmentMutation } from '@/hooks/useAppointments';
import { useHasPassed } from '@/hooks/useClock';
import { useJoinWindow } from '@/hooks/useJoinWindow';
import { useServices } from '@/hooks/useServices';
import { canReadSummary } from '@/lib/consultation/agenda';
import type { Appointment } from '@/services/api/generated';

import { OutcomeButtons } from './OutcomeButtons';
import { useJoinCallButton } from './useJoinCallButton';

/** The next step of an appointment that is not cancelled, for the screen's footer. */
export function ConsultationActions({ appointment }: { appointment: Appointment }) {
  const navigation = useNavigation();
  const { id, status, startsAt, note } = appointment;
  const hasStarted = useHasPassed(startsAt);
  const joinButton = useJoinCallButton(appointment);

  if (status === 'completed') {
    return canReadSummary(appointment) ? (
      <Button
        icon="edit-3"
        label={note ? 'Edit note' : 'Write note'}
        variant={note ? 'secondary' : 'primary'}
        onPress={() => navigation.navigate('ConsultationNote', { appointmentId: id })}
      />
    ) : null;
  }
  return (
    <>
      {!hasStarted && (
        <Text variant="caption" color="textSecondary" align="center">
          {joinButton?.disabledReason ?? 'You can record the outcome once it starts'}
        </Text>
      )}
      {joinButton && <Button {...joinButton.props} />}
      {hasStarted && !joinButton && (
        <OutcomeButtons appointment={appointment} isPrimary={status === 'booked'} />
      )}
    </>
  );
}

/** What else the midwife can do with a booked appointment. It scrolls with the content. */
export function SecondaryActions({ appointment }: { appointment: Appointment }) {
  const hasStarted = useHasPassed(appointment.startsAt);
  const isCallOpen = useJoinWindow(appointment)?.status === 'open';
  return (
    <>
      {hasStarted && isCallOpen && <OutcomeButtons appointment={appointment} isPrimary={false} />}
      <CancelAppointmentButton appointmentId={appointment.id} />
    </>
  );
}

function CancelAppointmentButton({ appointmentId }: { appointmentId: string }) {
  const { dialogs } = useServices();
  const cancelMutation = useCancelAppointmentMutation();

  async function confirmCancellation() {
    const isConfirmed = await dialogs.confirmAction({
      title: 'Cancel this appointment?',
      message: 'The patient is told by email and can book again. The slot leaves your schedule.',
      confirmLabel: 'Cancel appointment',
      cancelLabel: 'Keep it',
    });
    if (isConfirmed) cancelMutation.mutate(appointmentId);
  }

  return (
    <>
      <ErrorBanner error={cancelMutation.error} />
      <Button
        variant="destructive"
        label="Cancel appointment"
        isBusy={cancelMutation.isPending}
        onPress={() => void confirmCancellation()}
      />
    </>
  );
}
