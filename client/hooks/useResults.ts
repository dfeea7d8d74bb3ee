import { useMutation, useQuery } from '@tanstack/react-query';

import type { QueryState } from '@/lib/query/combineQueries';
import { selectById } from '@/lib/query/selectById';
import type { ScreeningResult } from '@/lib/screening/results';
import type { Draft } from '@/services/sync/resources';

import { ADVICE_QUERY_KEY } from './useAdvice';
import { useAccount } from './useSession';

const RESULTS_QUERY_KEY = ['results'];

/** Submitted scores, newest first. */
export function useResultsQuery() {
  const { api } = useAccount();
  return useQuery({
    queryKey: RESULTS_QUERY_KEY,
    async queryFn() {
      const { data } = await api.listSubmissions({ query: { status: 'submitted' } });
      return data.submissions as ScreeningResult[];
    },
  });
}

export function useResultQuery(submissionId: string): QueryState<ScreeningResult> {
  return selectById(useResultsQuery(), submissionId);
}

export function useSubmitDraftMutation(onSubmitted: (result: ScreeningResult) => void) {
  const { api, queryClient, sync } = useAccount();
  return useMutation({
    async mutationFn({ id, versionId, answers }: Draft) {
      const { data } = await api.submitAnswers({ path: { id }, body: { versionId, answers } });
      return data as ScreeningResult;
    },
    async onSuccess(result) {
      queryClient.setQueryData<ScreeningResult[]>(RESULTS_QUERY_KEY, (results = []) => [
        result,
        ...results.filter(({ id }) => id !== result.id),
      ]);
      void queryClient.invalidateQueries({ queryKey: RESULTS_QUERY_KEY });
      void queryClient.resetQueries({ queryKey: ADVICE_QUERY_KEY });
      onSubmitted(result);
      await sync.collections.drafts.removeItem(result.kind);
      await sync.syncAll();
    },
  });
}
