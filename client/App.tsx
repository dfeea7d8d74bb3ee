import Feather from '@expo/vector-icons/Feather';
import { Poppins_400Regular } from '@expo-google-fonts/poppins/400Regular';
import { Poppins_500Medium } from '@expo-google-fonts/poppins/500Medium';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import { Poppins_700Bold } from '@expo-google-fonts/poppins/700Bold';
import { focusManager, onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ServicesContext } from '@/hooks/useServices';
import { SessionContext } from '@/hooks/useSession';
import type { NavigationProps } from '@/navigation/RootStackNavigator';
import { SessionNavigator } from '@/navigation/SessionNavigator';
import { createQueryClient } from '@/services/api/queryClient';
import { createSessionManager } from '@/services/session/sessionManager';
import type { Services } from '@/services/types';

void preventAutoHideAsync();

const FONT_FILES = {
  Poppins_400Regular,
  Poppins_500Medium,
  Poppins_600SemiBold,
  Poppins_700Bold,
  ...Feather.font,
};

export function App({ services, ...navigationProps }: NavigationProps & { services: Services }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const [sessionManager] = useState(() => createSessionManager(services));
  const [signedOutQueryClient] = useState(createQueryClient);

  useEffect(() => {
    void sessionManager.restoreSession();
    return () => void sessionManager.closeAccount();
  }, [sessionManager]);

  useEffect(
    () => services.network.watchConnection((isOnline) => onlineManager.setOnline(isOnline)),
    [services],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);

  return (
    <ServicesContext value={services}>
      <SessionContext value={sessionManager}>
        <QueryClientProvider client={signedOutQueryClient}>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <KeyboardProvider>
                <StatusBar style="auto" />
                {(areFontsLoaded || fontError) && <SessionNavigator {...navigationProps} />}
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </QueryClientProvider>
      </SessionContext>
    </ServicesContext>
  );
}
