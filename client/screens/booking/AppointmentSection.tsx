import { useNavigation } from '@react-navigation/native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { AppointmentRow } from '@/components/care/AppointmentRow';
import { Row } from '@/components/Layout';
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
  const [nextAppointment, ...laterAppointments] = splitAppointments(appointments, now).upcoming;
  const cancelledAppointment = findAppointmentToRebook(appointments, now);
  const openBooking = () => navigation.navigate('Booking');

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
      {laterAppointments.map((appointment) => (
        <ListCard key={appointment.id}>
          <AppointmentRow
            appointment={appointment}
            now={now}
            onPress={() => navigation.navigate('Appointment', { appointmentId: appointment.id })}
          />
        </ListCard>
      ))}
      {appointments.length > 0 && (
        <Row wrap gap="sm">
          <Button
            variant="secondary"
            size="small"
            label="All appointments"
            style={{ flexGrow: 1 }}
            onPress={() => navigation.navigate('AppointmentList')}
          />
          {nextAppointment && !hasReachedBookingLimit(appointments, now) && (
            <Button
              variant="secondary"
              size="small"
              label="Book another"
              style={{ flexGrow: 1 }}
              onPress={openBooking}
            />
          )}
        </Row>
      )}
    </>
  );
}
