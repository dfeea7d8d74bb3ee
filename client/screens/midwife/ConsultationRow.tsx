import { useNavigation } from '@react-navigation/native';

import { Avatar } from '@/components/Avatar';
import { ListRow } from '@/components/ListRow';
import { MODE_LABELS } from '@/constants/care';
import { useCurrentMinute, useToday } from '@/hooks/useClock';
import { useIsPatientWaiting } from '@/hooks/useWaitingPatients';
import { needsOutcome } from '@/lib/consultation/agenda';
import { toCalendarDate } from '@/lib/date/calendarDate';
import { formatDate } from '@/lib/date/formatDate';
import type { Appointment } from '@/services/api/generated';

import { formatMode, formatNameWithAge, getResultTag, getStatusTag } from './appointmentTexts';

/** Shows the patient's latest result until the appointment is over, and its status afterwards. */
export function ConsultationRow({ appointment }: { appointment: Appointment }) {
  const navigation = useNavigation();
  const now = useCurrentMinute();
  const today = useToday();
  const { id, patient, startsAt, status, mode, note } = appointment;
  const isWaiting = useIsPatientWaiting(appointment);
  const isOver = status !== 'booked' || (needsOutcome(appointment, now) && !isWaiting);

  function formatSubtitle(): string {
    if (isWaiting) return `${MODE_LABELS[mode]} · waiting for you`;
    if (toCalendarDate(new Date(startsAt)) < today)
      return `${formatDate(startsAt, 'dayShortMonth')} · ${MODE_LABELS[mode]}`;
    return note ? `${MODE_LABELS[mode]} · note written` : formatMode(appointment);
  }

  return (
    <ListRow
      leading={<Avatar name={patient?.displayName} tone={isWaiting ? 'accent' : 'neutral'} />}
      title={`${formatDate(startsAt, 'time')} · ${formatNameWithAge(patient, now)}`}
      subtitle={formatSubtitle()}
      tag={isOver ? getStatusTag(appointment, now) : getResultTag(patient)}
      trailing={false}
      onPress={() => navigation.navigate('Consultation', { appointmentId: id })}
    />
  );
}
