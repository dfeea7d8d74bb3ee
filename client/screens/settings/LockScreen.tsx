import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { Keyboard, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Bouquet } from '@/components/artwork/Bouquet';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Column } from '@/components/Layout';
import { Text } from '@/components/Text';
import { SCREEN_PADDING, SPACING } from '@/constants/theme';
import { useAccountLock } from '@/hooks/useAccountLock';
import { useColors } from '@/theme/useColors';

import { SignOutButton } from './SignOutButton';

/** Rendered outside the navigator, which a hero Screen requires. */
export function LockScreen() {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const lock = useAccountLock();
  const hasPromptFailed = useStore(lock.store, (state) => state.hasPromptFailed);
  // The keyboard has its own window above the overlay, and would still edit the hidden field.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <ScrollView
      style={{ backgroundColor: colors.heroBackground }}
      contentContainerStyle={{
        flexGrow: 1,
        gap: SPACING.md,
        paddingHorizontal: SCREEN_PADDING,
        paddingTop: insets.top + SCREEN_PADDING,
        paddingBottom: insets.bottom + SCREEN_PADDING,
      }}
    >
      <StatusBar style="light" />
      <Column align="center" justify="center" gap="xl" style={{ flexGrow: 1 }}>
        <Bouquet size={176} />
        <Column gap="sm">
          <Text role="heading" variant="title" color="onHero" align="center">
            Avens is locked
          </Text>
          <Text color="onHeroSecondary" align="center">
            Use your face, fingerprint or passcode.
          </Text>
        </Column>
      </Column>
      {hasPromptFailed && (
        <Banner message="Your phone could not check that it is you. Try again, or sign out and sign back in." />
      )}
      <Button icon="unlock" label="Unlock" onPress={lock.requestUnlock} />
      {hasPromptFailed && <SignOutButton variant="plainOnHero" />}
    </ScrollView>
  );
}
