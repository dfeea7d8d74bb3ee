import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { isSubscribed } from '@/lib/subscription/isSubscribed';
import type { Subscription } from '@/services/api/generated';
import { SUBSCRIPTION_QUERY_KEY } from '@/services/api/queryClient';

import { useHasPassed } from './useClock';
import { useAccount } from './useSession';

export function useSubscriptionQuery() {
  const { api } = useAccount();
  return useQuery({
    queryKey: SUBSCRIPTION_QUERY_KEY,
    queryFn: async (): Promise<Subscription> => (await api.getSubscription()).data,
    // Error states also mount observers of this query, and a retry on mount would loop forever.
    retryOnMount: false,
  });
}

/** Offline, the last known status holds until the `entitledUntil` that the server sent with it. */
export function useIsEntitled(): boolean {
  const { data } = useSubscriptionQuery();
  const hasEnded = useHasPassed(data?.entitledUntil);
  return data !== undefined && isSubscribed(data) && !hasEnded;
}

/** Returns a function that runs a premium action, or opens the paywall instead. */
export function usePremiumGate(): (action: () => void) => void {
  const navigation = useNavigation();
  const isEntitled = useIsEntitled();
  return (action) => (isEntitled ? action() : navigation.navigate('Paywall'));
}
