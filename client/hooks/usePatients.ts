import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getErrorCode } from '@/lib/errors/AppError';
import type { PatientSummary } from '@/services/api/generated';

import { APPOINTMENTS_QUERY_KEY } from './useAppointments';
import { useAccount } from './useSession';

// Access follows from appointments, so whatever outdates them also outdates this list.
const PATIENTS_QUERY_KEY = [...APPOINTMENTS_QUERY_KEY, 'patients'];
const SUMMARY_QUERY_KEY = ['patientSummary'];

/** The patients whose summary the midwife may read. */
export function usePatientsQuery() {
  const { api } = useAccount();
  return useQuery({
    queryKey: PATIENTS_QUERY_KEY,
    queryFn: async () => (await api.listPatients()).data.patients,
  });
}

/**
 * The data is null without access. The server logs each fetch for the patient to see, so a loaded
 * summary is not refetched on events, foreground or reconnect. It leaves the cache with its screen.
 */
export function usePatientSummaryQuery(patientId: string) {
  const { api } = useAccount();
  return useQuery<PatientSummary | null>({
    queryKey: [...SUMMARY_QUERY_KEY, patientId],
    async queryFn() {
      try {
        return (await api.getPatientSummary({ path: { id: patientId } })).data;
      } catch (error) {
        // A thrown error would leave the previous summary in the cache.
        if (getErrorCode(error) === 'not_found') return null;
        throw error;
      }
    },
    gcTime: 0,
    staleTime: Infinity,
  });
}

/** Drops the cached summary of each patient who leaves the midwife's list. */
export function useSummaryEviction(): void {
  const { queryClient } = useAccount();
  const { data: patients } = usePatientsQuery();
  useEffect(() => {
    if (!patients) return;
    void queryClient.resetQueries({
      queryKey: SUMMARY_QUERY_KEY,
      predicate: ({ queryKey }) => !patients.some(({ patient }) => patient.id === queryKey.at(-1)),
    });
  }, [patients, queryClient]);
}
