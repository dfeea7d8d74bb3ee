import { useNavigation } from '@react-navigation/native';

import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { NoteCard } from '@/components/care/NoteCard';
import { Column } from '@/components/Layout';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { ScreenQueryBoundary } from '@/components/QueryBoundary';
import { ReminderHint } from '@/components/ReminderHint';
import { Screen } from '@/components/Screen';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { useIsCompact } from '@/components/useIsCompact';
import { APPOINTMENT_STATUS_TAGS, MODE_ICONS } from '@/constants/care';
import { useAppointmentsQuery } from '@/hooks/useAppointments';
import { useCurrentMinute, useHasPassed } from '@/hooks/useClock';
import { useReminderPermission } from '@/hooks/useReminderPermission';
import { formatStartDay, formatTimeRange } from '@/lib/booking/formatAppointment';
import { selectById } from '@/lib/query/selectById';
import type { ScreenProps } from '@/navigation/types';
import type { Appointment } from '@/services/api/generated';

import { AppointmentOutcome } from './AppointmentOutcome';
import { ChangeActions } from './ChangeActions';
import { useAttendance } from './useAttendance';

export function AppointmentScreen({ route }: ScreenProps<'Appointment'>) {
  // Read from the list, which is stored for offline use.
  const query = selectById(useAppointmentsQuery(), route.params.appointmentId);
  return (
    <ScreenQueryBoundary query={query} skeleton={[196, 214, 88]}>
      {(appointment) => <AppointmentDetail appointment={appointment} onRefresh={query.refetch} />}
    </ScreenQueryBoundary>
  );
}

interface AppointmentDetailProps {
  appointment: Appointment;
  onRefresh: () => Promise<unknown>;
}

function AppointmentDetail({ appointment, onRefresh }: AppointmentDetailProps) {
  const { id, mode, centre, reason, status } = appointment;
  const navigation = useNavigation();
  const now = useCurrentMinute();
  const isCompact = useIsCompact();
  const reminderPermission = useReminderPermission();
  const { canJoin, instruction } = useAttendance(appointment);
  const hasStarted = useHasPassed(appointment.startsAt);
  const isBooked = status === 'booked';
  const changeActions = isBooked && !hasStarted && <ChangeActions appointment={appointment} />;

  function renderFooter() {
    if (status === 'completed') return undefined;
    if (!isBooked)
      return <Button label="Book a new time" onPress={() => navigation.navigate('Booking')} />;
    if (mode === 'centre') return !isCompact && changeActions;
    return (
      <>
        <Button
          icon="video"
          label="Join call"
          isDisabled={!canJoin}
          onPress={() => navigation.navigate('Call', { appointmentId: id })}
        />
        {!isCompact && changeActions}
      </>
    );
  }

  return (
    <Screen footer={renderFooter()} onRefresh={onRefresh}>
      <MidwifeCard appointment={appointment} />
      <AppointmentOutcome appointment={appointment} />
      <ListCard>
        <ListRow
          icon="calendar"
          title={formatStartDay(appointment, now)}
          subtitle={formatTimeRange(appointment)}
        />
        <ListRow
          icon={MODE_ICONS[mode]}
          title={centre?.name ?? 'Video consultation'}
          subtitle={instruction}
        />
        <ListRow
          icon="file-text"
          title="Your health summary"
          subtitle={
            isBooked ? 'See what your midwife will see' : 'Take it to your next appointment'
          }
          onPress={() => navigation.navigate('HealthSummary')}
        />
      </ListCard>
      {isBooked && !hasStarted && <ReminderHint {...reminderPermission} />}
      {reason ? <NoteCard title="Your reason for booking" text={reason} /> : null}
      {isCompact && changeActions}
    </Screen>
  );
}

function MidwifeCard({ appointment: { midwifeName, status } }: { appointment: Appointment }) {
  const isCompact = useIsCompact();
  const name = midwifeName || 'Your midwife';
  const tag = APPOINTMENT_STATUS_TAGS[status];
  if (isCompact) {
    return (
      <Card>
        <ListRow
          isDense
          leading={<Avatar name={midwifeName} tone="success" />}
          title={name}
          subtitle="Midwife"
          tag={tag}
        />
      </Card>
    );
  }
  return (
    <Card align="center" gap="sm">
      <Avatar name={midwifeName} tone="success" size={72} />
      <Column align="center">
        <Text role="heading" variant="heading" align="center">
          {name}
        </Text>
        <Text color="textSecondary">Midwife</Text>
      </Column>
      <Tag {...tag} icon={tag.tone === 'success' ? 'check' : undefined} />
    </Card>
  );
}
