import { useState } from 'react';

import { QueryBoundary } from '@/components/QueryBoundary';
import { useCall } from '@/hooks/useCall';
import { useConsultationQuery } from '@/hooks/useConsultation';
import { useJoinWindow } from '@/hooks/useJoinWindow';
import { useUser } from '@/hooks/useUser';
import { getErrorMessage } from '@/lib/errors/getErrorMessage';
import type { ScreenProps } from '@/navigation/types';
import type { Appointment } from '@/services/api/generated';

import { ActiveCall } from './ActiveCall';
import { CallFrame, CallNotice } from './CallNotice';
import { EndedCall } from './EndedCall';

export function CallScreen({ navigation, route }: ScreenProps<'Call'>) {
  const { role } = useUser();
  const appointmentQuery = useConsultationQuery(route.params.appointmentId);
  const appointment = appointmentQuery.data;
  const [attemptIndex, setAttemptIndex] = useState(0);

  if (!appointment) {
    return (
      <CallFrame>
        <QueryBoundary query={appointmentQuery} skeleton={[420, 88]} isOnHero>
          {() => null}
        </QueryBoundary>
      </CallFrame>
    );
  }
  if (appointment.status === 'cancelled') {
    return (
      <CallNotice
        illustration="appointments"
        title="This appointment was cancelled"
        message="Your camera and microphone are off."
        action={
          role === 'patient'
            ? { label: 'Book a new time', onPress: () => navigation.replace('Booking') }
            : undefined
        }
      />
    );
  }
  return (
    <CallAttempt
      key={attemptIndex}
      appointment={appointment}
      remoteName={
        role === 'patient'
          ? appointment.midwifeName || 'Your midwife'
          : appointment.patient?.displayName || 'Your patient'
      }
      onRejoin={() => setAttemptIndex(attemptIndex + 1)}
    />
  );
}

interface CallAttemptProps {
  appointment: Appointment;
  remoteName: string;
  onRejoin: () => void;
}

/** In the call for as long as it is mounted. */
function CallAttempt({ appointment, remoteName, onRejoin }: CallAttemptProps) {
  const { state, accessError } = useCall(appointment);
  const canRejoin = useJoinWindow(appointment)?.status === 'open';
  if (accessError) {
    return (
      <CallNotice
        illustration="error"
        title="Could not join the call"
        message={getErrorMessage(accessError)}
        action={{ label: 'Try again', onPress: onRejoin }}
      />
    );
  }
  if (state?.endReason) {
    return (
      <EndedCall
        reason={state.endReason}
        remoteName={remoteName}
        canRejoin={canRejoin}
        onRejoin={onRejoin}
      />
    );
  }
  return <ActiveCall appointment={appointment} state={state} remoteName={remoteName} />;
}
