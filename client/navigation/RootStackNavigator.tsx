import {
  DefaultTheme,
  NavigationContainer,
  type NavigationContainerProps,
} from '@react-navigation/native';
import { useColorScheme } from 'react-native';

import { ProfileSetupScreen } from '@/screens/auth/ProfileSetupScreen';
import { SignInCodeScreen } from '@/screens/auth/SignInCodeScreen';
import { WelcomeScreen } from '@/screens/auth/WelcomeScreen';
import { PrivacyNoticeScreen } from '@/screens/settings/PrivacyNoticeScreen';
import type { User } from '@/services/api/generated';
import { useColors } from '@/theme/useColors';

import { PatientTabNavigator } from './PatientTabNavigator';
import { callRoutes } from './routes/callRoutes';
import { careRoutes } from './routes/careRoutes';
import { midwifeRoutes } from './routes/midwifeRoutes';
import { quizRoutes } from './routes/quizRoutes';
import { recordRoutes } from './routes/recordRoutes';
import { screeningRoutes } from './routes/screeningRoutes';
import { settingsRoutes } from './routes/settingsRoutes';
import { trackingRoutes } from './routes/trackingRoutes';
import { transferRoutes } from './routes/transferRoutes';
import { CLOSABLE_OPTIONS, STACK_OPTIONS } from './screenOptions';
import { Stack } from './stack';

export type NavigationProps = Pick<NavigationContainerProps, 'initialState'>;

/** Registers only the screens that `user` may open; without a user, those of sign-in. */
export function RootStackNavigator({ user, initialState }: NavigationProps & { user?: User }) {
  const { background, text, border } = useColors();
  const theme = {
    ...DefaultTheme,
    dark: useColorScheme() === 'dark',
    colors: { ...DefaultTheme.colors, background, card: background, primary: text, text, border },
  };
  return (
    <NavigationContainer theme={theme} initialState={initialState}>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        {selectRoutes(user)}
        <Stack.Screen
          name="PrivacyNotice"
          component={PrivacyNoticeScreen}
          options={{ ...CLOSABLE_OPTIONS, title: 'Privacy notice' }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

function selectRoutes(user: User | undefined) {
  if (!user) {
    return (
      <>
        <Stack.Screen name="Welcome" component={WelcomeScreen} options={{ headerShown: false }} />
        <Stack.Screen
          name="SignInCode"
          component={SignInCodeScreen}
          options={{ title: 'Sign in' }}
        />
      </>
    );
  }
  if (!user.consentAt) {
    return (
      <Stack.Screen
        name="ProfileSetup"
        component={ProfileSetupScreen}
        options={{ headerShown: false }}
      />
    );
  }
  if (user.role === 'midwife') {
    return (
      <>
        {midwifeRoutes}
        {callRoutes}
        {settingsRoutes}
      </>
    );
  }
  return (
    <>
      <Stack.Screen
        name="PatientTabs"
        component={PatientTabNavigator}
        options={{ headerShown: false, title: 'Avens' }}
      />
      {screeningRoutes}
      {trackingRoutes}
      {careRoutes}
      {callRoutes}
      {quizRoutes}
      {recordRoutes}
      {transferRoutes}
      {settingsRoutes}
    </>
  );
}
