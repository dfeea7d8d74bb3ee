import { useNavigation } from '@react-navigation/native';

import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { MODE_ICONS } from '@/constants/care';
import { useAppointmentsQuery } from '@/hooks/useAppointments';
import { useCurrentMinute } from '@/hooks/useClock';
import { findImminentAppointment } from '@/lib/booking/appointments';
import { describeConsultation, formatStart } from '@/lib/booking/formatAppointment';

/** Renders nothing until an appointment is a day away. */
export function ImminentAppointmentCard() {
  const navigation = useNavigation();
  const now = useCurrentMinute();
  const appointment = findImminentAppointment(useAppointmentsQuery().data ?? [], now);
  if (!appointment) return null;
  return (
    <ListCard>
      <ListRow
        icon={MODE_ICONS[appointment.mode]}
        tone="accent"
        title={formatStart(appointment, now)}
        subtitle={describeConsultation(appointment)}
        onPress={() => navigation.navigate('Appointment', { appointmentId: appointment.id })}
      />
    </ListCard>
  );
}
