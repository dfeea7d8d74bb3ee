import { useNavigation } from '@react-navigation/native';

import type { ButtonProps } from '@/components/Button';
import { useHasPassed } from '@/hooks/useClock';
import { formatDate } from '@/lib/date/formatDate';
import type { Appointment } from '@/services/api/generated';

interface JoinCallButton {
  props: ButtonProps;
  disabledReason?: string;
}

/** Undefined when the appointment has no call, or its join window has closed. */
export function useJoinCallButton(appointment: Appointment): JoinCallButton | undefined {
  const navigation = useNavigation();
  const { id, mode, status, joinOpensAt, joinClosesAt } = appointment;
  const hasOpened = useHasPassed(joinOpensAt);
  const hasClosed = useHasPassed(joinClosesAt);
  if (mode !== 'video' || status !== 'booked' || hasClosed) return undefined;
  return {
    props: {
      label: 'Join call',
      icon: 'video',
      isDisabled: !hasOpened,
      onPress: () => navigation.navigate('Call', { appointmentId: id }),
    },
    disabledReason: hasOpened ? undefined : `You can join from ${formatDate(joinOpensAt, 'time')}`,
  };
}
