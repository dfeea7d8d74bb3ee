import { useEffect, useState } from 'react';

import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { playSuccessHaptic } from '@/components/haptics';
import { Column } from '@/components/Layout';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { QueryBoundary } from '@/components/QueryBoundary';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import { MODE_LABELS } from '@/constants/care';
import { useCurrentMinute, useToday } from '@/hooks/useClock';
import { useDiscardPrompt } from '@/hooks/useFormExit';
import { usePublishSlotsMutation, useWeekSlotsQuery } from '@/hooks/useSchedule';
import { toCalendarDate } from '@/lib/date/calendarDate';
import { getWeekday } from '@/lib/date/weekday';
import { planSlots, type SlotPlan } from '@/lib/schedule/planSlots';
import { getWeek } from '@/lib/schedule/week';
import { formatCount } from '@/lib/text/formatCount';
import type { ScreenProps } from '@/navigation/types';
import type { CalendarDate, Centre, ConsultationMode, Weekday } from '@/services/api/generated';

import { CentreField } from './CentreField';
import { type Hours, HoursFields } from './HoursFields';
import { WeekPicker } from './WeekPicker';

interface SlotForm extends Hours {
  weekdays: Weekday[];
  mode: ConsultationMode;
  centre?: Centre;
}

const DEFAULT_FORM: SlotForm = {
  weekdays: [1, 2, 3, 4, 5],
  startTime: '09:00',
  endTime: '12:00',
  mode: 'video',
};

export function PublishSlotsScreen({ navigation, route }: ScreenProps<'PublishSlots'>) {
  const today = useToday();
  const now = useCurrentMinute();
  const [weekDate, setWeekDate] = useState(route.params?.date ?? today);
  const [form, setForm] = useState(DEFAULT_FORM);
  const week = getWeek(weekDate, today);
  const slotsQuery = useWeekSlotsQuery(week);
  const publishMutation = usePublishSlotsMutation();

  const { mode, weekdays, startTime, endTime } = form;
  const centre = mode === 'centre' ? form.centre : undefined;
  const dates = week.dates.filter((date) => weekdays.includes(getWeekday(date)));
  const pattern = { dates, startTime, endTime, timeZone: centre?.timeZone };
  const plan = planSlots(pattern, slotsQuery.data ?? [], now);
  const slots = plan.startTimestamps.map((startsAt) => ({ mode, startsAt, centreId: centre?.id }));

  const firstPublishedSlot = publishMutation.isSuccess ? publishMutation.variables[0] : undefined;
  useDiscardPrompt(form !== DEFAULT_FORM && !firstPublishedSlot);
  useEffect(() => {
    if (!firstPublishedSlot) return;
    const date = toCalendarDate(new Date(firstPublishedSlot.startsAt));
    navigation.popTo('MidwifeTabs', { screen: 'Schedule', params: { date } });
  }, [firstPublishedSlot, navigation]);

  const updateForm = (change: Partial<SlotForm>) => setForm({ ...form, ...change });

  function toggleDate(date: CalendarDate) {
    const weekday = getWeekday(date);
    const otherWeekdays = weekdays.filter((selectedWeekday) => selectedWeekday !== weekday);
    updateForm({ weekdays: dates.includes(date) ? otherWeekdays : [...weekdays, weekday] });
  }

  function getDisabledReason(): string | undefined {
    if (!slotsQuery.data) return 'Your current slots need to load first.';
    if (mode === 'centre' && !centre) return 'Choose a centre.';
    if (dates.length === 0) return 'Choose at least one day.';
    return slots.length === 0 ? 'Choose other days or hours.' : undefined;
  }
  const disabledReason = getDisabledReason();

  return (
    <Screen
      footer={
        <>
          <ErrorBanner error={publishMutation.error} />
          {disabledReason && !publishMutation.isPending && !publishMutation.isSuccess ? (
            <Text variant="caption" color="textSecondary" align="center">
              {disabledReason}
            </Text>
          ) : null}
          <Button
            label={disabledReason ? 'Publish' : `Publish ${formatCount(slots.length, 'slot')}`}
            isDisabled={disabledReason !== undefined}
            isBusy={publishMutation.isPending}
            onPress={() => publishMutation.mutate(slots, { onSuccess: playSuccessHaptic })}
          />
        </>
      }
    >
      <Column gap="lg">
        <SegmentedControl
          labels={MODE_LABELS}
          value={mode}
          onChange={(nextMode) => updateForm({ mode: nextMode })}
        />
        {mode === 'centre' && (
          <CentreField
            value={centre}
            onChange={(nextCentre) => updateForm({ centre: nextCentre })}
          />
        )}
        <WeekPicker
          week={week}
          role="checkbox"
          getDayState={(date) => ({ isSelected: dates.includes(date) })}
          onPressDay={toggleDate}
          onChangeWeek={setWeekDate}
        />
        <HoursFields hours={form} centre={centre} onChange={updateForm} />
        <QueryBoundary query={slotsQuery} skeleton={[76]}>
          {() => <SlotPlanCard plan={plan} />}
        </QueryBoundary>
      </Column>
    </Screen>
  );
}

function SlotPlanCard({ plan }: { plan: SlotPlan }) {
  const { startTimestamps, pastCount, overlapCount } = plan;
  const hasSlots = startTimestamps.length > 0;
  return (
    <ListCard>
      <ListRow
        icon="calendar"
        tone={hasSlots ? 'success' : 'neutral'}
        title={hasSlots ? formatCount(startTimestamps.length, 'new slot') : 'No new slots'}
        subtitle={hasSlots ? 'Open for booking straight away' : undefined}
      />
      {overlapCount > 0 && (
        <ListRow
          icon="layers"
          title={`${overlapCount} skipped`}
          subtitle="Already in your schedule"
        />
      )}
      {pastCount > 0 && (
        <ListRow icon="clock" title={`${pastCount} skipped`} subtitle="The time has passed" />
      )}
    </ListCard>
  );
}
