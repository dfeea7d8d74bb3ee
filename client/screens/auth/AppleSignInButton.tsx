import { ActivityIndicator } from 'react-native';

import { ErrorBanner } from '@/components/Banner';
import { BUTTON_HEIGHT } from '@/constants/theme';
import { useServices } from '@/hooks/useServices';
import { useAppleSignInMutation, useIsAppleSignInAvailable } from '@/hooks/useSignIn';

export function AppleSignInButton() {
  const { appleSignIn } = useServices();
  const isAvailable = useIsAppleSignInAvailable();
  const signIn = useAppleSignInMutation();
  if (!isAvailable) return null;
  if (signIn.isPending)
    return <ActivityIndicator aria-label="Signing in" style={{ height: BUTTON_HEIGHT }} />;
  return (
    <>
      <appleSignIn.Button onPress={() => signIn.mutate()} />
      <ErrorBanner error={signIn.error} />
    </>
  );
}
