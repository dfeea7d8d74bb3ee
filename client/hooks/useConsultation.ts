import { type QueryClient, useMutation, useQuery } from '@tanstack/react-query';

import type { Appointment, ConsultationNoteInput, OutcomeInput } from '@/services/api/generated';

import { APPOINTMENTS_QUERY_KEY } from './useAppointments';
import { SCHEDULE_QUERY_KEY } from './useSchedule';
import { useAccount } from './useSession';

const CONSULTATION_QUERY_KEY = [...APPOINTMENTS_QUERY_KEY, 'consultation'];

/** One appointment, for either role. A midwife's starts from her schedule, so it opens offline. */
export function useConsultationQuery(id: string) {
  const { api, queryClient } = useAccount();
  return useQuery({
    queryKey: [...CONSULTATION_QUERY_KEY, id],
    queryFn: async () => (await api.getAppointment({ path: { id } })).data,
    initialData: () =>
      queryClient
        .getQueriesData<Appointment[]>({ queryKey: SCHEDULE_QUERY_KEY, type: 'active' })
        .flatMap(([, appointments = []]) => appointments)
        .find((appointment) => appointment.id === id),
    initialDataUpdatedAt: 0,
    // It includes the patient's latest result, which must not outlive the midwife's access.
    gcTime: 0,
    meta: { isTransient: true },
  });
}

export function useSaveOutcomeMutation(id: string, onSaved: (appointment: Appointment) => void) {
  const { api, queryClient } = useAccount();
  return useMutation({
    mutationFn: (body: OutcomeInput) => api.saveAppointmentOutcome({ path: { id }, body }),
    onSuccess({ data }) {
      cacheConsultation(queryClient, data);
      onSaved(data);
    },
    onSettled: () => void queryClient.invalidateQueries({ queryKey: APPOINTMENTS_QUERY_KEY }),
  });
}

export function useSaveNoteMutation(id: string) {
  const { api, queryClient } = useAccount();
  return useMutation({
    mutationFn: (body: ConsultationNoteInput) => api.saveConsultationNote({ path: { id }, body }),
    onSuccess: ({ data }) => cacheConsultation(queryClient, data),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: APPOINTMENTS_QUERY_KEY }),
  });
}

/** Writes `saved` into the cache, so that a failed refetch cannot hide the change. */
function cacheConsultation(queryClient: QueryClient, saved: Appointment): void {
  queryClient.setQueriesData({ queryKey: [...CONSULTATION_QUERY_KEY, saved.id] }, saved);
  queryClient.setQueriesData<Appointment[]>({ queryKey: SCHEDULE_QUERY_KEY }, (appointments) =>
    appointments?.map((appointment) => (appointment.id === saved.id ? saved : appointment)),
  );
}
