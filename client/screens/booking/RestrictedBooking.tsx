import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { useOpenQuestionnaire } from '@/hooks/useQuestionnaire';
import { AppError } from '@/lib/errors/AppError';
import { getErrorMessage } from '@/lib/errors/getErrorMessage';

export type BookingRestriction = 'scoreRequired' | 'limitReached' | 'deadlinePassed' | 'notBooked';

export function RestrictedBooking({ restriction }: { restriction: BookingRestriction }) {
  const navigation = useNavigation();
  const openQuestionnaire = useOpenQuestionnaire();
  const backAction = { label: 'Back to the appointment', onPress: navigation.goBack };
  const states: Record<BookingRestriction, ComponentProps<typeof EmptyState>> = {
    scoreRequired: {
      illustration: 'locked',
      title: 'Start with a short test',
      message: getErrorMessage(new AppError('score_required')),
      action: { label: 'Take the wellness test', onPress: () => openQuestionnaire('wellness') },
    },
    limitReached: {
      illustration: 'appointments',
      title: 'You have two appointments',
      message: 'You can book again once one has taken place or is cancelled.',
      action: {
        label: 'See your appointments',
        onPress: () => navigation.navigate('AppointmentList'),
      },
    },
    deadlinePassed: {
      illustration: 'waiting',
      title: 'Too late to change',
      message: getErrorMessage(new AppError('cancel_deadline_passed')),
      action: backAction,
    },
    notBooked: {
      illustration: 'appointments',
      title: 'Nothing to move',
      message: getErrorMessage(new AppError('appointment_not_booked')),
      action: backAction,
    },
  };
  return (
    <Screen>
      <EmptyState {...states[restriction]} />
    </Screen>
  );
}
