import { type QueryClient, useMutation, useQuery } from '@tanstack/react-query';

import type { Appointment } from '@/services/api/generated';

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

/** Cancels the appointment with the given id, for either role. The caller confirms first. */
export function useCancelAppointmentMutation() {
  const { api, queryClient } = useAccount();
  return useMutation({
    mutationFn: async (id: string) => (await api.cancelAppointment({ path: { id } })).data,
    onSuccess: (appointment) => cacheAppointment(queryClient, appointment),
    onSettled: () => queryClient.invalidateQueries({ queryKey: APPOINTMENTS_QUERY_KEY }),
  });
}

/** Writes `appointment` into the cached list, so that a failed refetch cannot hide the change. */
export function cacheAppointment(queryClient: QueryClient, appointment: Appointment): void {
  queryClient.setQueryData<Appointment[]>(
    APPOINTMENTS_QUERY_KEY,
    (appointments) =>
      appointments &&
      [...appointments.filter(({ id }) => id !== appointment.id), appointment].sort(
        (first, second) => Date.parse(first.startsAt) - Date.parse(second.startsAt),
      ),
  );
}
