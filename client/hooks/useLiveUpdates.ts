import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { APPOINTMENTS_QUERY_KEY } from './useAppointments';
import { EXAMS_QUERY_KEY } from './useExams';
import { useAccount } from './useSession';
import { SLOTS_QUERY_KEY } from './useSlots';
import { useIsOnline } from './useSync';

/**
 * Keeps the event socket open while online, and refetches what a change to one of the user's own
 * appointments outdates. Slot events concern only useOpenSlotsQuery.
 */
export function useLiveUpdates(): void {
  const { events, queryClient } = useAccount();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isOnline) return;
    const careQueryKeys = [SLOTS_QUERY_KEY, APPOINTMENTS_QUERY_KEY, EXAMS_QUERY_KEY];
    const invalidateQueries = (queryKeys: string[][]) => {
      for (const queryKey of queryKeys) void queryClient.invalidateQueries({ queryKey });
    };
    const subscriptions = [
      events.subscribeToEvents(({ type }) => {
        if (type === 'appointment_changed' || type === 'call_window_opened')
          invalidateQueries(careQueryKeys);
      }),
      events.subscribeToConnection((isConnected) => {
        if (isConnected) invalidateQueries(careQueryKeys);
      }),
      focusManager.subscribe((isFocused) => {
        if (isFocused && !events.isConnected()) events.reconnect();
      }),
    ];
    events.start();
    return () => {
      for (const unsubscribe of subscriptions) unsubscribe();
      events.stop();
    };
  }, [events, queryClient, isOnline]);
}
