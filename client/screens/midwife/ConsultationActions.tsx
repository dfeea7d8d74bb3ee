import { useNavigation } from '@react-navigation/native';

import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { useCancelAppointmentMutation } from '@/hooks/useAppointments';
import { useHasPassed } from '@/hooks/useClock';
import { useServices } from '@/hooks/useServices';
import { canReadSummary } from '@/lib/consultation/agenda';
import type { Appointment } from '@/services/api/generated';

import { OutcomeButtons } from './OutcomeButtons';
import { useJoinCallButton } from './useJoinCallButton';

/** The next steps of an appointment that is not cancelled. */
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
      {hasStarted && (
        <OutcomeButtons appointment={appointment} isPrimary={status === 'booked' && !joinButton} />
      )}
    </>
  );
}

export function CancelAppointmentButton({ appointmentId }: { appointmentId: string }) {
  const { dialogs } = useServices();
  const cancelAppointment = useCancelAppointmentMutation();

  async function confirmCancellation() {
    const isConfirmed = await dialogs.confirmAction({
      title: 'Cancel this appointment?',
      message: 'The patient is told by email and can book again. The slot leaves your schedule.',
      confirmLabel: 'Cancel appointment',
      cancelLabel: 'Keep it',
    });
    if (isConfirmed) cancelAppointment.mutate(appointmentId);
  }

  return (
    <>
      <ErrorBanner error={cancelAppointment.error} />
      <Button
        variant="destructive"
        label="Cancel appointment"
        isBusy={cancelAppointment.isPending}
        onPress={() => void confirmCancellation()}
      />
    </>
  );
}
