import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { Disclaimer } from '@/components/Disclaimer';
import { EmptyState } from '@/components/EmptyState';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { QueryBoundary } from '@/components/QueryBoundary';
import { useAdviceQuery, useMarkAdviceOpenedMutation } from '@/hooks/useAdvice';
import { useOpenQuestionnaire } from '@/hooks/useQuestionnaire';
import { useResultsQuery } from '@/hooks/useResults';
import { useUser } from '@/hooks/useUser';
import { hasUnreadAdvice } from '@/lib/screening/results';
import type { Advice } from '@/services/api/generated';

import { AdviceCard } from './AdviceCard';

export function AdviceSection() {
  const navigation = useNavigation();
  const adviceQuery = useAdviceQuery();
  return (
    <>
      <QueryBoundary query={adviceQuery} skeleton={[18, 190, 190]}>
        {(advice) => <AdviceList advice={advice} />}
      </QueryBoundary>
      <ListCard>
        <ListRow
          icon="life-buoy"
          tone="primary"
          title="When to get help now"
          subtitle="Signs that should not wait"
          onPress={() => navigation.navigate('UrgentCare')}
        />
      </ListCard>
    </>
  );
}

function AdviceList({ advice: { kind, band, items } }: { advice: Advice }) {
  const openQuestionnaire = useOpenQuestionnaire();
  const isFocused = useIsFocused();
  const isUnread = hasUnreadAdvice(useResultsQuery().data ?? [], useUser().adviceOpenedAt);
  const { mutate: markOpened } = useMarkAdviceOpenedMutation();
  const shouldMarkOpened = isFocused && isUnread && items.length > 0;
  useEffect(() => {
    if (shouldMarkOpened) markOpened();
  }, [shouldMarkOpened, markOpened]);

  if (!kind || !band) {
    return (
      <EmptyState
        illustration="advice"
        title="Advice that fits you"
        message="Take the free one-minute test and we will pick what matters for your answers."
        action={{
          label: 'Take the wellness test',
          onPress: () => openQuestionnaire('wellness'),
        }}
      />
    );
  }
  if (items.length === 0) {
    return (
      <EmptyState
        illustration="waiting"
        title="Your advice is being reviewed"
        message="It will appear here once our clinical team has checked it."
      />
    );
  }
  return (
    <>
      <Disclaimer />
      {items.map((item) => (
        <AdviceCard key={item.id} item={item} kind={kind} band={band} />
      ))}
    </>
  );
}
