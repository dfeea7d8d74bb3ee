import { combineQueries, type QueryState } from '@/lib/query/combineQueries';
import type { HealthRecord } from '@/lib/summary/healthSummary';

import { useAppointmentsQuery } from './useAppointments';
import { useExamsQuery } from './useExams';
import { useResultsQuery } from './useResults';
import { useTrackingQuery } from './useTracking';

/** The patient's own record, including logs that are not uploaded yet. */
export function useHealthRecordQuery(): QueryState<HealthRecord> {
  const { data, ...state } = combineQueries({
    diary: useTrackingQuery(),
    results: useResultsQuery(),
    exams: useExamsQuery(),
    appointments: useAppointmentsQuery(),
  });
  if (!data) return { ...state, data };
  const { diary, ...serverData } = data;
  return { ...state, data: { ...diary, ...serverData } };
}
