import { ScreenQueryBoundary } from '@/components/QueryBoundary';
import { useAppointmentsQuery } from '@/hooks/useAppointments';
import { useCurrentMinute, useHasPassed } from '@/hooks/useClock';
import { useResultsQuery } from '@/hooks/useResults';
import { hasReachedBookingLimit } from '@/lib/booking/appointments';
import { combineQueries } from '@/lib/query/combineQueries';
import type { ScreenProps } from '@/navigation/types';
import type { Appointment } from '@/services/api/generated';

import { BookingForm } from './BookingForm';
import type { BookingRestriction } from './RestrictedBooking';

export function BookingScreen({ route }: ScreenProps<'Booking'>) {
  const rescheduledId = route.params?.rescheduledAppointmentId;
  const now = useCurrentMinute();
  const query = combineQueries({
    appointments: useAppointmentsQuery(),
    results: useResultsQuery(),
  });
  const rescheduledAppointment = query.data?.appointments.find(({ id }) => id === rescheduledId);
  const hasDeadlinePassed = useHasPassed(rescheduledAppointment?.cancelDeadline);

  function getRestriction(
    appointments: Appointment[],
    hasScore: boolean,
  ): BookingRestriction | undefined {
    if (rescheduledId) {
      if (rescheduledAppointment?.status !== 'booked') return 'notBooked';
      return hasDeadlinePassed ? 'deadlinePassed' : undefined;
    }
    if (!hasScore) return 'scoreRequired';
    return hasReachedBookingLimit(appointments, now) ? 'limitReached' : undefined;
  }

  return (
    <ScreenQueryBoundary query={query} skeleton={[44, 88, 100, 120]}>
      {({ appointments, results }) => (
        <BookingForm
          rescheduledAppointment={rescheduledAppointment}
          restriction={getRestriction(appointments, results.length > 0)}
        />
      )}
    </ScreenQueryBoundary>
  );
}
