import { ListRow } from '@/components/ListRow';
import { MODE_ICONS } from '@/constants/care';
import { getPatientStatusTag } from '@/lib/booking/appointments';
import { describeConsultation, formatStart } from '@/lib/booking/formatAppointment';
import type { Appointment } from '@/services/api/generated';

interface AppointmentRowProps {
  appointment: Appointment;
  /** The result of useCurrentMinute. */
  now: number;
  onPress?: () => void;
}

/** A row of a ListCard. */
export function AppointmentRow({ appointment, now, onPress }: AppointmentRowProps) {
  return (
    <ListRow
      icon={MODE_ICONS[appointment.mode]}
      title={formatStart(appointment, now)}
      subtitle={describeConsultation(appointment)}
      tag={getPatientStatusTag(appointment, now)}
      // The tag replaces the chevron, which would wrap the title.
      trailing={false}
      onPress={onPress}
    />
  );
}
