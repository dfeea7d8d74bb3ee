import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { ConsultationMode, Slot } from '@/services/api/generated';

import { useAccount } from './useSession';

/** The prefix of every query that holds slots. */
export const SLOTS_QUERY_KEY = ['slots'];
const OPEN_SLOTS_QUERY_KEY = [...SLOTS_QUERY_KEY, 'open'];
const MAX_REFETCH_DELAY_MS = 3_000;

/** Open slots by start time, kept current. In-centre slots load once `centreId` is chosen. */
export function useOpenSlotsQuery(mode: ConsultationMode, centreId: string | undefined) {
  const { api } = useAccount();
  useSlotEvents();
  return useQuery({
    queryKey: [...OPEN_SLOTS_QUERY_KEY, mode, centreId],
    queryFn: async () => (await api.listSlots({ query: { mode, centreId } })).data.slots,
    enabled: mode === 'video' || centreId !== undefined,
    staleTime: 0,
    meta: { isTransient: true },
  });
}

/**
 * Every client receives each slot event at the same time. A taken slot is therefore removed without
 * a request, and other slot events share one refetch after a random delay.
 */
function useSlotEvents(): void {
  const { events, queryClient } = useAccount();
  useEffect(() => {
    const filters = { queryKey: OPEN_SLOTS_QUERY_KEY };
    let refetchTimer: ReturnType<typeof setTimeout> | undefined;

    function scheduleRefetch() {
      if (refetchTimer !== undefined) return;
      refetchTimer = setTimeout(() => {
        refetchTimer = undefined;
        void queryClient.invalidateQueries(filters);
      }, Math.random() * MAX_REFETCH_DELAY_MS);
    }

    function removeSlot(slotId: string) {
      // The response to a pending request can still list the slot.
      if (queryClient.isFetching(filters) > 0) scheduleRefetch();
      queryClient.setQueriesData<Slot[]>(filters, (slots) =>
        slots?.filter(({ id }) => id !== slotId),
      );
    }

    const unsubscribe = events.subscribeToEvents(({ type, slotId }) => {
      if (type === 'slot_taken' && slotId) removeSlot(slotId);
      else if (type === 'slot_taken' || type === 'slot_released') scheduleRefetch();
    });
    return () => {
      unsubscribe();
      clearTimeout(refetchTimer);
    };
  }, [events, queryClient]);
}
