import { useNavigation } from '@react-navigation/native';

import { ScreenTitle } from '@/components/Heading';
import { IconButton } from '@/components/IconButton';
import { QueryBoundary } from '@/components/QueryBoundary';
import { Screen } from '@/components/Screen';
import { SyncBanner } from '@/components/SyncBanner';
import { useHealthRecordQuery } from '@/hooks/useHealthRecord';
import { useRefreshAll, useSyncBannerProps } from '@/hooks/useSync';

import { ProfileCard } from './ProfileCard';
import { RecordSections } from './RecordSections';

export function RecordScreen() {
  const navigation = useNavigation();
  const recordQuery = useHealthRecordQuery();
  const syncBannerProps = useSyncBannerProps();
  const refreshAll = useRefreshAll();
  return (
    <Screen chrome="tabBar" onRefresh={refreshAll}>
      <ScreenTitle
        title="Medical record"
        action={
          <IconButton
            icon="settings"
            label="Settings"
            background="surfaceMuted"
            onPress={() => navigation.navigate('Settings')}
          />
        }
      />
      <SyncBanner {...syncBannerProps} />
      <ProfileCard />
      <QueryBoundary query={recordQuery} skeleton={[84, 112, 282]}>
        {(record) => <RecordSections record={record} />}
      </QueryBoundary>
    </Screen>
  );
}
