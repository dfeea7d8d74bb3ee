import { useMutation, useQuery } from '@tanstack/react-query';

import { USER_QUERY_KEY } from '@/services/api/queryClient';

import { useAccount } from './useSession';

export const ADVICE_QUERY_KEY = ['advice'];

export function useAdviceQuery() {
  const { api } = useAccount();
  return useQuery({
    queryKey: ADVICE_QUERY_KEY,
    queryFn: async () => (await api.getAdvice()).data,
  });
}

export function useMarkAdviceOpenedMutation() {
  const { api, queryClient } = useAccount();
  return useMutation({
    mutationFn: () => api.markAdviceOpened(),
    // Advice read offline is reported on reconnect.
    networkMode: 'online',
    onSuccess: ({ data }) => queryClient.setQueryData(USER_QUERY_KEY, data),
  });
}
