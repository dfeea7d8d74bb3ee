import { useState } from 'react';

import { QueryBoundary } from '@/components/QueryBoundary';
import { useCall } from '@/hooks/useCall';
import { useConsultationQuery } from '@/hooks/useConsultation';
import { useUser } from '@/hooks/useUser';
import { getErrorMessage } from '@/lib/errors/getErrorMessage';
import type { ScreenProps } from '@/navigation/types';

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
      appointmentId={appointment.id}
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
  appointmentId: string;
  remoteName: string;
  onRejoin: () => void;
}

/** In the call for as long as it is mounted. */
function CallAttempt({ appointmentId, remoteName, onRejoin }: CallAttemptProps) {
  const { state, accessError } = useCall(appointmentId);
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
  if (state?.endReason)
    return <EndedCall reason={state.endReason} remoteName={remoteName} onRejoin={onRejoin} />;
  return <ActiveCall state={state} remoteName={remoteName} />;
}
