import { useMutation, useQuery } from '@tanstack/react-query';

import { useAccount } from './useSession';
import { cacheUser } from './useUser';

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
    onSuccess: ({ data }) => cacheUser(queryClient, data),
  });
}
