import { Stack } from '@/navigation/stack';
import { EditProfileScreen } from '@/screens/auth/EditProfileScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';

export const settingsRoutes = (
  <>
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen
      name="EditProfile"
      component={EditProfileScreen}
      options={{ title: 'Personal details' }}
    />
  </>
);
