import { AppointmentRow } from '@/components/care/AppointmentRow';
import { EmptyState } from '@/components/EmptyState';
import { SectionTitle } from '@/components/Heading';
import { Column } from '@/components/Layout';
import { ListCard } from '@/components/ListCard';
import { ScreenQueryBoundary } from '@/components/QueryBoundary';
import { ListScreen } from '@/components/Screen';
import { useAppointmentsQuery } from '@/hooks/useAppointments';
import { useCurrentMinute } from '@/hooks/useClock';
import { splitAppointments } from '@/lib/booking/appointments';
import type { ScreenProps } from '@/navigation/types';

export function AppointmentListScreen({ navigation }: ScreenProps<'AppointmentList'>) {
  const appointmentsQuery = useAppointmentsQuery();
  const now = useCurrentMinute();
  return (
    <ScreenQueryBoundary query={appointmentsQuery} skeleton={[40, 76, 40, 76, 76]}>
      {(appointments) => {
        const { upcoming, past } = splitAppointments(appointments, now);
        return (
          <ListScreen
            data={[...upcoming, ...past]}
            onRefresh={appointmentsQuery.refetch}
            renderItem={({ item }) => (
              <Column gap="sm">
                {item === upcoming[0] && <SectionTitle title="Upcoming" />}
                {item === past[0] && <SectionTitle title="Past and cancelled" />}
                <ListCard>
                  <AppointmentRow
                    appointment={item}
                    now={now}
                    onPress={() => navigation.navigate('Appointment', { appointmentId: item.id })}
                  />
                </ListCard>
              </Column>
            )}
            ListEmptyComponent={
              <EmptyState
                illustration="appointments"
                title="No appointments yet"
                message="Your consultations and your midwife's notes will be kept here."
                action={{
                  label: 'Book a consultation',
                  onPress: () => navigation.navigate('Booking'),
                }}
              />
            }
          />
        );
      }}
    </ScreenQueryBoundary>
  );
}
