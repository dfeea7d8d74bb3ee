import { useNavigation } from '@react-navigation/native';

import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { ListSection } from '@/components/ListSection';
import { Screen } from '@/components/Screen';
import { useIsEntitled, useSubscriptionQuery } from '@/hooks/useSubscription';

import { AccountActions } from './AccountActions';
import { describeSubscription } from './describeSubscription';
import { DownloadDataRow, ExportDiaryRow } from './ExportRows';
import { PrivacyGroup } from './PrivacyGroup';
import { ProfileRow } from './ProfileRow';

/** The patient's settings. */
export function SettingsScreen() {
  const navigation = useNavigation();
  const { data: subscription } = useSubscriptionQuery();
  const isEntitled = useIsEntitled();
  return (
    <Screen>
      <ListCard>
        <ProfileRow />
        <ListRow
          icon="star"
          tone="warning"
          title="Subscription"
          subtitle={subscription && describeSubscription(subscription, isEntitled).title}
          onPress={() => navigation.navigate('SubscriptionStatus')}
        />
      </ListCard>
      <PrivacyGroup>
        <ListRow
          icon="eye"
          tone="success"
          title="Who has read my record"
          onPress={() => navigation.navigate('RecordAccesses')}
        />
      </PrivacyGroup>
      <ListSection title="Your data">
        <ListRow
          icon="download"
          title="Import history"
          subtitle="Clue, Flo, drip or a spreadsheet"
          onPress={() => navigation.navigate('ImportHistory')}
        />
        <ExportDiaryRow />
        <DownloadDataRow />
      </ListSection>
      <AccountActions />
    </Screen>
  );
}
