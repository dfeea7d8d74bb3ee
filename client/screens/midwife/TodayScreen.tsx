import { useNavigation } from '@react-navigation/native';

import { Disclaimer } from '@/components/Disclaimer';
import { EmptyState } from '@/components/EmptyState';
import { ScreenTitle } from '@/components/Heading';
import { Column } from '@/components/Layout';
import { ListCard } from '@/components/ListCard';
import { QueryBoundary } from '@/components/QueryBoundary';
import { Screen } from '@/components/Screen';
import { StatTiles } from '@/components/StatTiles';
import { Text } from '@/components/Text';
import { SPACING } from '@/constants/theme';
import { useCurrentMinute, useToday } from '@/hooks/useClock';
import { useScheduleQuery } from '@/hooks/useSchedule';
import { useWaitingAppointmentIds } from '@/hooks/useWaitingPatients';
import { buildAgenda } from '@/lib/consultation/agenda';
import { formatDate } from '@/lib/date/formatDate';
import { buildDaySchedule, type Schedule } from '@/lib/schedule/daySchedule';
import { getWeek } from '@/lib/schedule/week';
import { selectNoun } from '@/lib/text/formatCount';
import type { Appointment, CalendarDate } from '@/services/api/generated';

import { ConsultationRow } from './ConsultationRow';
import { CurrentAppointmentCard } from './CurrentAppointmentCard';
import { OfflineBanner } from './OfflineBanner';

export function TodayScreen() {
  const today = useToday();
  const scheduleQuery = useScheduleQuery(getWeek(today, today));
  return (
    <Screen chrome="tabBar" background="heroBackground" onRefresh={scheduleQuery.refetch}>
      <ScreenTitle isOnHero caption={formatDate(today, 'weekdayDayMonth')} title="Today" />
      <QueryBoundary query={scheduleQuery} skeleton={[72, 196, 144]} isOnHero>
        {(schedule) => <TodayAgenda schedule={schedule} today={today} />}
      </QueryBoundary>
    </Screen>
  );
}

function TodayAgenda({ schedule, today }: { schedule: Schedule; today: CalendarDate }) {
  const navigation = useNavigation();
  const now = useCurrentMinute();
  const waitingAppointmentIds = useWaitingAppointmentIds();
  const agenda = buildAgenda(schedule.appointments, { today, now, waitingAppointmentIds });
  const { appointments, openSlots } = buildDaySchedule(schedule, today, now);
  const completedCount = appointments.filter(({ status }) => status === 'completed').length;
  const isDayEmpty = appointments.length === 0 && agenda.current.length === 0;

  return (
    <>
      <OfflineBanner />
      <StatTiles
        stats={[
          { value: String(appointments.length), label: 'Booked' },
          { value: String(completedCount), label: 'Done' },
          { value: String(openSlots.length), label: selectNoun(openSlots.length, 'Open slot') },
        ]}
      />
      {agenda.current.map((appointment, index) => (
        <CurrentAppointmentCard
          key={appointment.id}
          appointment={appointment}
          isPrimary={index === 0}
        />
      ))}
      <AgendaSection title="Still to finish" appointments={agenda.incomplete} />
      <AgendaSection title="Later today" appointments={agenda.upcoming} />
      <AgendaSection title="Finished" appointments={agenda.finished} />
      {isDayEmpty ? (
        <EmptyState
          isOnHero
          illustration="appointments"
          title="No appointments today"
          message="New bookings appear here as soon as they are made."
          action={{ label: 'Publish slots', onPress: () => navigation.navigate('PublishSlots') }}
        />
      ) : (
        <Disclaimer isAboutScores color="onHeroSecondary" />
      )}
    </>
  );
}

function AgendaSection({ title, appointments }: { title: string; appointments: Appointment[] }) {
  if (appointments.length === 0) return null;
  return (
    <Column gap="sm" style={{ marginTop: SPACING.xs }}>
      <Text role="heading" variant="overline" color="onHeroSecondary">
        {title}
      </Text>
      <ListCard>
        {appointments.map((appointment) => (
          <ConsultationRow key={appointment.id} appointment={appointment} />
        ))}
      </ListCard>
    </Column>
  );
}
