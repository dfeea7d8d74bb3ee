import { useNavigation } from '@react-navigation/native';

import type { ButtonProps } from '@/components/Button';
import { useJoinWindow } from '@/hooks/useJoinWindow';
import type { Appointment } from '@/services/api/generated';

interface JoinCallButton {
  props: ButtonProps;
  disabledReason?: string;
}

/** Undefined when the appointment has no call, or its join window has closed. */
export function useJoinCallButton(appointment: Appointment): JoinCallButton | undefined {
  const navigation = useNavigation();
  const joinWindow = useJoinWindow(appointment);
  if (!joinWindow || joinWindow.status === 'closed') return undefined;
  const isDisabled = joinWindow.status === 'upcoming';
  return {
    props: {
      label: 'Join call',
      icon: 'video',
      isDisabled,
      onPress: () => navigation.navigate('Call', { appointmentId: appointment.id }),
    },
    disabledReason: isDisabled ? joinWindow.description : undefined,
  };
}
