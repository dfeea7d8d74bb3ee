import { Stack } from '@/navigation/stack';
import { EditProfileScreen } from '@/screens/auth/EditProfileScreen';
import { DeleteAccountScreen } from '@/screens/settings/DeleteAccountScreen';
import { RecordAccessesScreen } from '@/screens/settings/RecordAccessesScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { SubscriptionStatusScreen } from '@/screens/settings/SubscriptionStatusScreen';

export const settingsRoutes = (
  <>
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen
      name="EditProfile"
      component={EditProfileScreen}
      options={{ title: 'Personal details' }}
    />
    <Stack.Screen
      name="SubscriptionStatus"
      component={SubscriptionStatusScreen}
      options={{ title: 'Subscription' }}
    />
    <Stack.Screen
      name="RecordAccesses"
      component={RecordAccessesScreen}
      options={{ title: 'Who has read my record' }}
    />
    <Stack.Screen
      name="DeleteAccount"
      component={DeleteAccountScreen}
      options={{ title: 'Delete account' }}
    />
  </>
);
