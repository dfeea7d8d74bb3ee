import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps } from '@react-navigation/native';

import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Disclaimer } from '@/components/Disclaimer';
import { EmptyState } from '@/components/EmptyState';
import { ScreenTitle } from '@/components/Heading';
import { Column, Row } from '@/components/Layout';
import { ListCard } from '@/components/ListCard';
import { QueryBoundary } from '@/components/QueryBoundary';
import { ListScreen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useCurrentMinute, useToday } from '@/hooks/useClock';
import { useDeleteSlotMutation, useScheduleQuery } from '@/hooks/useSchedule';
import { formatDate } from '@/lib/date/formatDate';
import { buildDaySchedule, type DaySchedule } from '@/lib/schedule/daySchedule';
import { getWeek } from '@/lib/schedule/week';
import type { MidwifeTabParamList, ScreenProps } from '@/navigation/types';
import type { CalendarDate } from '@/services/api/generated';

import { ConsultationRow } from './ConsultationRow';
import { OfflineBanner } from './OfflineBanner';
import { OpenSlotRow } from './OpenSlotRow';
import { WeekPicker } from './WeekPicker';

type ScheduleScreenProps = CompositeScreenProps<
  BottomTabScreenProps<MidwifeTabParamList, 'Schedule'>,
  ScreenProps<'MidwifeTabs'>
>;

export function ScheduleScreen({ navigation, route }: ScheduleScreenProps) {
  const today = useToday();
  const now = useCurrentMinute();
  const selectedDate = route.params && route.params.date > today ? route.params.date : today;
  const week = getWeek(selectedDate, today);
  const scheduleQuery = useScheduleQuery(week);
  const deleteMutation = useDeleteSlotMutation();
  const getDay = (date: CalendarDate) =>
    scheduleQuery.data && buildDaySchedule(scheduleQuery.data, date, now);
  const selectedDay = getDay(selectedDate);

  function selectDate(date: CalendarDate) {
    if (deleteMutation.isError) deleteMutation.reset();
    navigation.setParams({ date });
  }

  function getDayState(date: CalendarDate) {
    const day = getDay(date);
    return {
      isSelected: date === selectedDate,
      description: day && formatCounts(day),
      marker: day && getMarker(day),
    };
  }

  return (
    <ListScreen
      chrome="tabBar"
      onRefresh={scheduleQuery.refetch}
      footer={deleteMutation.isError && <ErrorBanner error={deleteMutation.error} />}
      ListHeaderComponent={
        <Column gap="sm">
          <ScreenTitle
            title="Schedule"
            action={
              <Button
                size="small"
                icon="plus"
                label="Publish"
                accessibilityLabel="Publish slots"
                onPress={() => navigation.navigate('PublishSlots', { date: selectedDate })}
              />
            }
          />
          {selectedDay && <OfflineBanner />}
          <Column gap="xl">
            <WeekPicker
              week={week}
              role="radio"
              getDayState={getDayState}
              onPressDay={selectDate}
              onChangeWeek={selectDate}
            />
            <Row wrap gap="xs" justify="space-between">
              <Text role="heading" variant="overline" color="textSecondary">
                {formatDate(selectedDate, 'weekdayDayMonth')}
              </Text>
              {selectedDay && selectedDay.entries.length > 0 && (
                <Text variant="caption" color="textSecondary">
                  {formatCounts(selectedDay)}
                </Text>
              )}
            </Row>
          </Column>
        </Column>
      }
      data={selectedDay?.entries}
      renderItem={({ item }) =>
        'patientId' in item ? (
          <ListCard>
            <ConsultationRow appointment={item} />
          </ListCard>
        ) : (
          <OpenSlotRow
            slot={item}
            isDeleting={deleteMutation.isPending && deleteMutation.variables === item.id}
            onDelete={() => deleteMutation.mutate(item.id)}
          />
        )
      }
      ListFooterComponent={selectedDay?.appointments.length ? <Disclaimer isAboutScores /> : null}
      ListEmptyComponent={
        <QueryBoundary query={scheduleQuery} skeleton={[76, 62, 62, 76]}>
          {() => (
            <EmptyState
              illustration="calendar"
              title="Nothing on this day"
              message="Publish slots for patients to book."
            />
          )}
        </QueryBoundary>
      }
    />
  );
}

function formatCounts({ appointments, openSlots }: DaySchedule): string {
  return `${appointments.length} booked, ${openSlots.length} open`;
}

function getMarker({ appointments, openSlots }: DaySchedule): 'filled' | 'outlined' | undefined {
  if (appointments.length > 0) return 'filled';
  return openSlots.length > 0 ? 'outlined' : undefined;
}
