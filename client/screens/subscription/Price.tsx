import { Banner } from '@/components/Banner';
import { Column } from '@/components/Layout';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import type { QueryState } from '@/lib/query/combineQueries';

export function Price({ query }: { query: QueryState<string> }) {
  if (query.data) {
    return (
      <Column>
        <Text color="onHero" align="center" style={{ lineHeight: 29 }}>
          <Text variant="heading" color="onHero">
            {query.data}
          </Text>{' '}
          a month
        </Text>
        <Text variant="caption" color="onHeroSecondary" align="center">
          Renews monthly. Cancel any time.
        </Text>
      </Column>
    );
  }
  if (query.isFetching) return <Skeleton heights={[47]} isOnHero />;
  return (
    <Banner
      message="The store has not sent its price, so you cannot subscribe yet."
      action={{ label: 'Try again', onPress: query.refetch }}
    />
  );
}
