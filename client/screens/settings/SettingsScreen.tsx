import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/Button';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { useSignOutMutation } from '@/hooks/useSignOut';

export function SettingsScreen() {
  const navigation = useNavigation();
  const signOut = useSignOutMutation();
  return (
    <Screen>
      <ListCard>
        <ListRow
          icon="user"
          title="Personal details"
          onPress={() => navigation.navigate('EditProfile')}
        />
        <ListRow
          icon="shield"
          title="Privacy notice"
          onPress={() => navigation.navigate('PrivacyNotice')}
        />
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
