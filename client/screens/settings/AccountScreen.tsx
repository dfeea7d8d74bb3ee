import { ScreenTitle } from '@/components/Heading';
import { ListCard } from '@/components/ListCard';
import { ListSection } from '@/components/ListSection';
import { Screen } from '@/components/Screen';

import { AccountActions } from './AccountActions';
import { DownloadDataRow } from './ExportRows';
import { PrivacyGroup } from './PrivacyGroup';
import { ProfileRow } from './ProfileRow';

/** The midwife's settings. */
export function AccountScreen() {
  return (
    <Screen chrome="tabBar">
      <ScreenTitle title="Account" />
      <ListCard>
        <ProfileRow />
      </ListCard>
      <PrivacyGroup />
      <ListSection title="Your data">
        <DownloadDataRow />
      </ListSection>
      <AccountActions />
    </Screen>
  );
}
