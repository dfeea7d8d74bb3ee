import { type QueryClient, useMutation, useQuery } from '@tanstack/react-query';

import { type ProfileForm, toProfileInput } from '@/lib/profile/profileForm';
import type { User } from '@/services/api/generated';
import { USER_QUERY_KEY } from '@/services/api/queryClient';

import { useAccount } from './useSession';

export function useUserQuery() {
  const { api } = useAccount();
  return useQuery({ queryKey: USER_QUERY_KEY, queryFn: async () => (await api.getMe()).data });
}

/** The navigator mounts a signed-in screen only once the user has loaded. */
export function useUser(): User {
  const { data } = useUserQuery();
  if (!data) throw new Error('useUser was called before the user query resolved');
  return data;
}

export function useSaveProfileMutation() {
  const { api, queryClient } = useAccount();
  return useMutation({
    mutationFn: async (form: ProfileForm) => api.updateMe({ body: toProfileInput(form) }),
    onSuccess: ({ data }) => cacheUser(queryClient, data),
  });
}

/** Cancels a refetch in flight, whose older response would overwrite `user`. */
export async function cacheUser(queryClient: QueryClient, user: User): Promise<void> {
  await queryClient.cancelQueries({ queryKey: USER_QUERY_KEY });
  queryClient.setQueryData(USER_QUERY_KEY, user);
}
