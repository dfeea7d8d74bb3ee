import { useMutation, useQuery } from '@tanstack/react-query';

import type { QuizAttemptInput } from '@/services/api/generated';

import { useAccount } from './useSession';

const QUIZZES_QUERY_KEY = ['quizzes'];

export function useQuizzesQuery() {
  const { api } = useAccount();
  return useQuery({
    queryKey: QUIZZES_QUERY_KEY,
    queryFn: async () => (await api.listQuizzes()).data,
  });
}

export function useSubmitAttemptMutation(quizId: string) {
  const { api, queryClient } = useAccount();
  return useMutation({
    mutationFn: async (body: QuizAttemptInput) =>
      (await api.createQuizAttempt({ path: { id: quizId }, body })).data,
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: QUIZZES_QUERY_KEY }),
  });
}
