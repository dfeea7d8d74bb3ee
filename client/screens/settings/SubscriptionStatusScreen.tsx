import { useNavigation } from '@react-navigation/native';

import { ProgressFlower } from '@/components/artwork/Flower';
import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { ListSection } from '@/components/ListSection';
import { QueryBoundary } from '@/components/QueryBoundary';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { SPACING } from '@/constants/theme';
import { useIsEntitled, useSubscriptionQuery } from '@/hooks/useSubscription';
import type { Subscription } from '@/services/api/generated';

import { describeSubscription } from './describeSubscription';
import { ManageSubscriptionRow } from './ManageSubscriptionRow';

export function SubscriptionStatusScreen() {
  const subscriptionQuery = useSubscriptionQuery();
  const isEntitled = useIsEntitled();
  return (
    <Screen
      onRefresh={subscriptionQuery.refetch}
      footer={subscriptionQuery.data && !isEntitled && <EntitlementAction />}
    >
      <QueryBoundary query={subscriptionQuery} skeleton={[220, 76, 170]}>
        {(subscription) => <SubscriptionDetails subscription={subscription} />}
      </QueryBoundary>
    </Screen>
  );
}

function SubscriptionDetails({ subscription }: { subscription: Subscription }) {
  const isEntitled = useIsEntitled();
  const { title, message } = describeSubscription(subscription, isEntitled);
  return (
    <>
      <Card background="heroCard" align="center" gap="sm" style={{ padding: SPACING.xl }}>
        <ProgressFlower size={80} filledPetalCount={isEntitled ? 5 : 0} />
        <Text role="heading" variant="heading" color="onHero" align="center">
          {title}
        </Text>
        <Text color="onHeroSecondary" align="center">
          {message}
        </Text>
      </Card>
      {subscription.platform && (
        <ListCard>
          <ManageSubscriptionRow platform={subscription.platform} />
        </ListCard>
      )}
      <ListSection title="What is included">
        <ListRow
          icon={isEntitled ? 'check' : 'lock'}
          tone={isEntitled ? 'success' : 'neutral'}
          title={isEntitled ? 'With Avens Plus' : 'Needs Avens Plus'}
          subtitle="New risk scores, and logging your cycle, symptoms and treatments"
        />
        <ListRow
          icon="check"
          tone="success"
          title="Always free"
          subtitle="The wellness test, advice, quizzes, booking and your record"
        />
      </ListSection>
    </>
  );
}

function EntitlementAction() {
  const navigation = useNavigation();
  const { data, error, isFetching, refetch } = useSubscriptionQuery();
  if (data?.status === 'none' || data?.status === 'expired') {
    return (
      <Button
        label={data.status === 'none' ? 'Get Avens Plus' : 'Renew Avens Plus'}
        onPress={() => navigation.navigate('Paywall')}
      />
    );
  }
  return (
    <>
      <ErrorBanner error={error} />
      <Button label="Check again" isBusy={isFetching} onPress={refetch} />
    </>
  );
}
