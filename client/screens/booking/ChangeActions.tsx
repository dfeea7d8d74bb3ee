import { useNavigation } from '@react-navigation/native';

import { ErrorBanner } from '@/components/Banner';
import { ButtonRow } from '@/components/care/ButtonRow';
import { Column } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useCancelAppointmentMutation } from '@/hooks/useAppointments';
import { useCurrentMinute, useHasPassed } from '@/hooks/useClock';
import { useServices } from '@/hooks/useServices';
import { formatStart } from '@/lib/booking/formatAppointment';
import { AppError } from '@/lib/errors/AppError';
import { getErrorMessage } from '@/lib/errors/getErrorMessage';
import type { Appointment } from '@/services/api/generated';

/** Reschedule and Cancel, which share one deadline. */
export function ChangeActions({ appointment }: { appointment: Appointment }) {
  const navigation = useNavigation();
  const { dialogs } = useServices();
  const now = useCurrentMinute();
  const hasDeadlinePassed = useHasPassed(appointment.cancelDeadline);
  const cancelMutation = useCancelAppointmentMutation();

  async function confirmCancellation() {
    const isConfirmed = await dialogs.confirmAction({
      title: 'Cancel this appointment?',
      message: `${formatStart(appointment, now)} will be offered to someone else.`,
      confirmLabel: 'Cancel appointment',
      cancelLabel: 'Keep it',
    });
    if (isConfirmed) cancelMutation.mutate(appointment.id);
  }

  return (
    <Column>
      <ErrorBanner error={cancelMutation.error} />
      <ButtonRow
        buttons={[
          {
            label: 'Reschedule',
            variant: 'plain',
            size: 'small',
            isDisabled: hasDeadlinePassed || cancelMutation.isPending,
            onPress: () =>
              navigation.navigate('Booking', { rescheduledAppointmentId: appointment.id }),
          },
          {
            label: 'Cancel appointment',
            variant: 'destructive',
            size: 'small',
            isDisabled: hasDeadlinePassed,
            isBusy: cancelMutation.isPending,
            onPress: () => void confirmCancellation(),
          },
        ]}
      />
      <Text variant="caption" color="textSecondary" align="center">
        {hasDeadlinePassed
          ? getErrorMessage(new AppError('cancel_deadline_passed'))
          : 'You can change it until 24 hours before.'}
      </Text>
    </Column>
  );
}
