import { ScreenTitle } from '@/components/Heading';
import { ListCard } from '@/components/ListCard';
import { Screen } from '@/components/Screen';

import { AccountActions } from './AccountActions';
import { DownloadDataRow } from './ExportRows';
import { PrivacyGroup } from './PrivacyGroup';
import { ProfileRow } from './ProfileRow';
import { SettingsGroup } from './SettingsGroup';

/** The midwife's settings. */
export function AccountScreen() {
  return (
    <Screen chrome="tabBar">
      <ScreenTitle title="Account" />
      <ListCard>
        <ProfileRow />
      </ListCard>
      <PrivacyGroup />
      <SettingsGroup title="Your data">
        <DownloadDataRow />
      </SettingsGroup>
      <AccountActions />
    </Screen>
  );
}
