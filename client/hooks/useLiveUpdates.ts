import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { APPOINTMENTS_QUERY_KEY } from './useAppointments';
import { EXAMS_QUERY_KEY } from './useExams';
import { useAccount } from './useSession';
import { useIsOnline } from './useSync';

/** The prefix of every query that holds slots. */
export const SLOTS_QUERY_KEY = ['slots'];

/** Keeps the event socket open while online, and refetches what its events outdate. */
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
        if (type === 'slot_taken' || type === 'slot_released') invalidateQueries([SLOTS_QUERY_KEY]);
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
