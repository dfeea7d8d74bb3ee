import { useQuery } from '@tanstack/react-query';

import { useAccount } from './useSession';

export function useCentresQuery() {
  const { api } = useAccount();
  return useQuery({
    queryKey: ['centres'],
    queryFn: async () => (await api.listCentres()).data.centres,
  });
}
