import { useQuery } from '@tanstack/react-query';

import { useAccount } from './useSession';

/** The prefix of every query that holds appointments. */
export const APPOINTMENTS_QUERY_KEY = ['appointments'];

/** A patient's appointments by start time. */
export function useAppointmentsQuery() {
  const { api } = useAccount();
  return useQuery({
    queryKey: APPOINTMENTS_QUERY_KEY,
    queryFn: async () => (await api.listAppointments()).data.appointments,
  });
}
