import { useNavigation } from '@react-navigation/native';

import { EmptyState } from '@/components/EmptyState';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';

export function LockedCalendar() {
  const navigation = useNavigation();
  return (
    <>
      <EmptyState
        illustration="calendar"
        title="See your own pattern"
        message="Log periods, pain and treatments in a few taps a day with Avens Plus."
        action={{
          label: 'See Avens Plus',
          icon: 'lock',
          onPress: () => navigation.navigate('Paywall'),
        }}
      />
      <ListCard>
        <ListRow
          icon="droplet"
          tone="primary"
          title="Your next period"
          subtitle="Predicted from your own cycles"
        />
        <ListRow
          icon="bar-chart-2"
          title="90 days of pain"
          subtitle="A chart to show at appointments"
        />
        <ListRow
          icon="bell"
          tone="success"
          title="Treatment reminders"
          subtitle="Discreet, at the time you choose"
        />
      </ListCard>
    </>
  );
}
