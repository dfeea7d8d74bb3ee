import { buildJourney, type Journey } from '@/lib/journey/buildJourney';
import { combineQueries, type QueryState } from '@/lib/query/combineQueries';

import { useAppointmentsQuery } from './useAppointments';
import { useExamsQuery } from './useExams';
import { useDraft } from './useQuestionnaire';
import { useResultsQuery } from './useResults';
import { useIsEntitled } from './useSubscription';
import { useUser } from './useUser';

export function useJourneyQuery(): QueryState<Journey> {
  const { adviceOpenedAt } = useUser();
  const isEntitled = useIsEntitled();
  const hasDraft = {
    wellness: useDraft('wellness') !== undefined,
    risk: useDraft('risk') !== undefined,
  };
  const query = combineQueries({
    results: useResultsQuery(),
    appointments: useAppointmentsQuery(),
    exams: useExamsQuery(),
  });
  return {
    ...query,
    data: query.data && buildJourney({ ...query.data, hasDraft, adviceOpenedAt, isEntitled }),
  };
}
