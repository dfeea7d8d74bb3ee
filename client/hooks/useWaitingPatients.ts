import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Appointment } from '@/services/api/generated';

import { useAccount } from './useSession';

const WAITING_QUERY_KEY = ['waitingAppointmentIds'];

/** Records which calls have a patient in them. Mount it once, for as long as the event socket. */
export function useWaitingPatientEvents(): void {
  const { events, queryClient } = useAccount();
  useEffect(() => {
    const subscriptions = [
      events.subscribeToEvents(({ type, appointmentId }) => {
        if (!appointmentId || (type !== 'participant_joined' && type !== 'participant_left'))
          return;
        queryClient.setQueryData<string[]>(WAITING_QUERY_KEY, (ids = []) => {
          const otherIds = ids.filter((id) => id !== appointmentId);
          return type === 'participant_joined' ? [...otherIds, appointmentId] : otherIds;
        });
      }),
      // The next connection receives participant_joined for each patient who is still waiting.
      events.subscribeToConnection((isConnected) => {
        if (!isConnected) queryClient.setQueryData(WAITING_QUERY_KEY, []);
      }),
    ];
    return () => {
      for (const unsubscribe of subscriptions) unsubscribe();
    };
  }, [events, queryClient]);
}

export function useWaitingAppointmentIds(): string[] {
  return useQuery<string[]>({ queryKey: WAITING_QUERY_KEY, queryFn: skipToken }).data ?? [];
}

export function useIsPatientWaiting({ id, status }: Appointment): boolean {
  return useWaitingAppointmentIds().includes(id) && status === 'booked';
}
