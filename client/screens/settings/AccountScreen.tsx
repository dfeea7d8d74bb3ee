import { Button } from '@/components/Button';
import { ScreenTitle } from '@/components/Heading';
import { ListCard } from '@/components/ListCard';
import { Screen } from '@/components/Screen';
import { useSignOutMutation } from '@/hooks/useSignOut';

import { ProfileRow } from './ProfileRow';

/** The midwife's settings. */
export function AccountScreen() {
  const signOut = useSignOutMutation();
  return (
    <Screen chrome="tabBar">
      <ScreenTitle title="Account" />
      <ListCard>
        <ProfileRow />
      </ListCard>
      <Button
        variant="secondary"
        label="Sign out"
        isBusy={signOut.isPending}
        onPress={signOut.mutate}
      />
    </Screen>
  );
}
