import { useNavigation } from '@react-navigation/native';

import { Banner } from '@/components/Banner';
import type { ButtonProps } from '@/components/Button';
import { AppointmentRow } from '@/components/care/AppointmentRow';
import { ButtonRow } from '@/components/care/ButtonRow';
import { ListCard } from '@/components/ListCard';
import { useCurrentMinute } from '@/hooks/useClock';
import {
  findAppointmentToRebook,
  hasReachedBookingLimit,
  splitAppointments,
} from '@/lib/booking/appointments';
import { formatStart } from '@/lib/booking/formatAppointment';
import type { Appointment } from '@/services/api/generated';

import { BookingPromptCard } from './BookingPromptCard';
import { NextAppointmentCard } from './NextAppointmentCard';

interface AppointmentSectionProps {
  appointments: Appointment[];
  hasScore: boolean;
}

export function AppointmentSection({ appointments, hasScore }: AppointmentSectionProps) {
  const navigation = useNavigation();
  const now = useCurrentMinute();
  const { upcoming, past } = splitAppointments(appointments, now);
  const [nextAppointment, ...laterAppointments] = upcoming;
  // Without an upcoming appointment, the latest past one leads to its note or its missing outcome.
  const listedAppointments = nextAppointment
    ? laterAppointments
    : past.filter(({ status }) => status !== 'cancelled').slice(0, 1);
  const cancelledAppointment = findAppointmentToRebook(appointments, now);
  const openBooking = () => navigation.navigate('Booking');
  const canBookAnother = nextAppointment && !hasReachedBookingLimit(appointments, now);
  const buttons = [
    { label: 'All appointments', onPress: () => navigation.navigate('AppointmentList') },
    ...(canBookAnother ? [{ label: 'Book another', onPress: openBooking }] : []),
  ].map((button): ButtonProps => ({ ...button, variant: 'secondary', size: 'small' }));

  return (
    <>
      {cancelledAppointment && (
        <Banner
          icon="alert-circle"
          title="Your midwife had to cancel."
          message={`${formatStart(cancelledAppointment, now)} is no longer booked.`}
          action={{ label: 'Book a new time', onPress: openBooking }}
        />
      )}
      {nextAppointment ? (
        <NextAppointmentCard appointment={nextAppointment} />
      ) : (
        <BookingPromptCard isLocked={!hasScore} />
      )}
      {listedAppointments.map((appointment) => (
        <ListCard key={appointment.id}>
          <AppointmentRow
            appointment={appointment}
            now={now}
            onPress={() => navigation.navigate('Appointment', { appointmentId: appointment.id })}
          />
        </ListCard>
      ))}
      {appointments.length > 0 && <ButtonRow buttons={buttons} />}
    </>
  );
}
