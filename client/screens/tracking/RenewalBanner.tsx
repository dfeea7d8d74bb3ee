import { useNavigation } from '@react-navigation/native';

import { Banner } from '@/components/Banner';
import { useIsEntitled, useSubscriptionQuery } from '@/hooks/useSubscription';
import { isSubscribed } from '@/lib/subscription/isSubscribed';

/** Renders nothing while she is entitled or her status is unknown. */
export function RenewalBanner() {
  const navigation = useNavigation();
  const { data: subscription, refetch } = useSubscriptionQuery();
  const isEntitled = useIsEntitled();
  if (isEntitled || !subscription) return null;
  if (isSubscribed(subscription)) {
    return (
      <Banner
        tone="neutral"
        icon="lock"
        title="Renewal not confirmed."
        message="Connect to the internet to keep logging."
        action={{ label: 'Check again', onPress: () => void refetch() }}
      />
    );
  }
  return (
    <Banner
      tone="neutral"
      icon="lock"
      title="Avens Plus has ended."
      message="You can still read and clear what you logged."
      action={{ label: 'Renew to keep logging', onPress: () => navigation.navigate('Paywall') }}
    />
  );
}
