import { useQuery } from '@tanstack/react-query';

import { useAccount } from './useSession';

export const EXAMS_QUERY_KEY = ['exams'];

export function useExamsQuery() {
  const { api } = useAccount();
  return useQuery({
    queryKey: EXAMS_QUERY_KEY,
    queryFn: async () => (await api.listExams()).data.exams,
  });
}
