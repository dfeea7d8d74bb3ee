import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Layout';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { useIsCompact } from '@/components/useIsCompact';
import { useToday } from '@/hooks/useClock';
import { useIsEntitled, usePremiumGate, useSubscriptionQuery } from '@/hooks/useSubscription';
import { useTrackingQuery } from '@/hooks/useTracking';
import { combineQueries } from '@/lib/query/combineQueries';

import { CycleRing } from './CycleRing';
import {
  buildTodayContent,
  LOCKED_CONTENT,
  type TodayContent,
  UNAVAILABLE_CONTENT,
} from './todayContent';

const MIN_TEXT_WIDTH = 128;

export function TodayStrip() {
  const today = useToday();
  const subscriptionQuery = useSubscriptionQuery();
  const { data, error } = combineQueries({
    subscription: subscriptionQuery,
    tracking: useTrackingQuery(),
  });

  if (subscriptionQuery.data?.status === 'none') return <TodayCard {...LOCKED_CONTENT} />;
  if (data) return <TodayCard {...buildTodayContent(data.tracking.cycleDays, today)} />;
  return error ? <TodayCard {...UNAVAILABLE_CONTENT} /> : <Skeleton heights={[152]} isOnHero />;
}

function TodayCard({ ring, title, detail }: TodayContent) {
  const navigation = useNavigation();
  const today = useToday();
  const isEntitled = useIsEntitled();
  const runIfEntitled = usePremiumGate();
  const isCompact = useIsCompact();
  const icon = isEntitled ? 'plus' : 'lock';
  const flexBasis = MIN_TEXT_WIDTH * useWindowDimensions().fontScale;
  return (
    <Card>
      <Row wrap gap={isCompact ? 'md' : 'lg'} justify="center">
        <CycleRing {...ring} />
        <Column gap="sm" style={{ flexGrow: 1, flexShrink: 1, flexBasis }}>
          <Column accessible>
            <Text variant="overline" color="textSecondary">
              Today
            </Text>
            <Text variant="subheading">{title}</Text>
            {detail ? (
              <Text variant="caption" color="textSecondary">
                {detail}
              </Text>
            ) : null}
          </Column>
          <Button
            label="Log today"
            icon={isCompact ? undefined : icon}
            variant="secondary"
            size="small"
            onPress={() => runIfEntitled(() => navigation.navigate('DayLog', { date: today }))}
          />
        </Column>
      </Row>
    </Card>
  );
}
