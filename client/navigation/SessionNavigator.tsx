import { QueryClientProvider } from '@tanstack/react-query';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';

import { ErrorBoundary } from '@/components/ErrorBoundary';
import { QueryBoundary } from '@/components/QueryBoundary';
import { Screen } from '@/components/Screen';
import { AccountContext, useSessionState } from '@/hooks/useSession';
import { useUserQuery } from '@/hooks/useUser';
import { StorageErrorScreen } from '@/screens/auth/StorageErrorScreen';
import { AppLockBoundary } from '@/screens/settings/AppLockBoundary';

import { type NavigationProps, RootStackNavigator } from './RootStackNavigator';

/** Chooses what to show for the session's state, and gives each account its own query cache. */
export function SessionNavigator(props: NavigationProps) {
  const session = useSessionState();
  useEffect(() => {
    if (session.status !== 'loading') hideSplashScreen();
  }, [session.status]);

  return (
    <ErrorBoundary>
      {session.status === 'unreadable' && <StorageErrorScreen />}
      {session.status === 'signedOut' && <RootStackNavigator />}
      {session.status === 'signedIn' && (
        <AccountContext value={session.account}>
          <QueryClientProvider client={session.account.queryClient}>
            <AppLockBoundary>
              <SignedInNavigator {...props} />
            </AppLockBoundary>
          </QueryClientProvider>
        </AccountContext>
      )}
    </ErrorBoundary>
  );
}

function SignedInNavigator(props: NavigationProps) {
  const userQuery = useUserQuery();
  if (userQuery.data) return <RootStackNavigator user={userQuery.data} {...props} />;
  return (
    <Screen chrome="none">
      <QueryBoundary query={userQuery} skeleton={[48, 148, 320]}>
        {() => null}
      </QueryBoundary>
    </Screen>
  );
}
