import { useMutation, useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { addCalendarDays, toLocalDate } from '@/lib/date/calendarDate';
import { combineQueries, type QueryState } from '@/lib/query/combineQueries';
import type { Schedule } from '@/lib/schedule/daySchedule';
import type { Week } from '@/lib/schedule/week';
import type { SlotInput } from '@/services/api/generated';

import { APPOINTMENTS_QUERY_KEY } from './useAppointments';
import { useToday } from './useClock';
import { useAccount } from './useSession';
import { SLOTS_QUERY_KEY } from './useSlots';

export const SCHEDULE_QUERY_KEY = [...APPOINTMENTS_QUERY_KEY, 'schedule'];

/** The midwife's slots in `week`, with a day's margin for a centre in another time zone. */
export function useWeekSlotsQuery({ startDate, endDate }: Week) {
  const { api } = useAccount();
  const query = {
    from: toLocalDate(addCalendarDays(startDate, -1)).toISOString(),
    to: toLocalDate(addCalendarDays(endDate, 2)).toISOString(),
  };
  return useQuery({
    queryKey: [...SLOTS_QUERY_KEY, query],
    queryFn: async () => (await api.listSlots({ query })).data.slots,
  });
}

/** The slots of `week`, the appointments from today on, and earlier incomplete ones. */
export function useScheduleQuery(week: Week): QueryState<Schedule> {
  const { api } = useAccount();
  const query = { from: toLocalDate(useToday()).toISOString() };
  const appointmentsQuery = useQuery({
    queryKey: [...SCHEDULE_QUERY_KEY, query],
    queryFn: async () => (await api.listAppointments({ query })).data.appointments,
    // The key changes at midnight, and the previous day's patient data must not stay in memory.
    gcTime: 0,
  });
  return combineQueries<Schedule>({
    appointments: appointmentsQuery,
    slots: useWeekSlotsQuery(week),
  });
}

export function usePublishSlotsMutation() {
  const { api, queryClient } = useAccount();
  return useMutation({
    mutationFn: (slots: Omit<SlotInput, 'id'>[]) =>
      api.createSlots({ body: { slots: slots.map((slot) => ({ id: randomUUID(), ...slot })) } }),
    // Also after a failure: the next attempt must skip any slot that was stored meanwhile.
    onSettled: () => queryClient.invalidateQueries({ queryKey: SLOTS_QUERY_KEY }),
  });
}

export function useDeleteSlotMutation() {
  const { api, queryClient } = useAccount();
  return useMutation({
    mutationFn: (id: string) => api.deleteSlot({ path: { id } }),
    onSettled: () => queryClient.invalidateQueries({ queryKey: SLOTS_QUERY_KEY }),
    // A refusal usually means that the slot has become an appointment.
    onError: () => void queryClient.invalidateQueries({ queryKey: APPOINTMENTS_QUERY_KEY }),
  });
}
