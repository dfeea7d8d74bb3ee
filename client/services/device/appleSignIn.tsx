import * as AppleAuthentication from 'expo-apple-authentication';
import type { ComponentType } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { BUTTON_HEIGHT } from '@/constants/theme';
import type { AppleSignInInput } from '@/services/api/generated';

export interface AppleButtonProps {
  onPress(): void;
}

export interface AppleSignInService {
  isAvailable(): Promise<boolean>;
  /** Render only where `isAvailable` resolved with true. */
  Button: ComponentType<AppleButtonProps>;
  /** Resolves with the body of `POST /auth/apple`, or null when cancelled. */
  signIn(nonce: string): Promise<AppleSignInInput | null>;
}

function AppleButton({ onPress }: AppleButtonProps) {
  const { BLACK, WHITE } = AppleAuthentication.AppleAuthenticationButtonStyle;
  const isDark = useColorScheme() === 'dark';
  return (
    <AppleAuthentication.AppleAuthenticationButton
      buttonType={AppleAuthentication.AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={isDark ? WHITE : BLACK}
      cornerRadius={BUTTON_HEIGHT / 2}
      style={styles.button}
      onPress={onPress}
    />
  );
}

function isCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED';
}

export const appleSignInService: AppleSignInService = {
  isAvailable: () => AppleAuthentication.isAvailableAsync(),
  Button: AppleButton,
  async signIn(nonce) {
    try {
      const { identityToken, authorizationCode } = await AppleAuthentication.signInAsync({
        nonce,
        requestedScopes: [AppleAuthentication.AppleAuthenticationScope.EMAIL],
      });
      if (!identityToken || !authorizationCode) {
        throw new Error('Apple credential has no identityToken or authorizationCode');
      }
      return { identityToken, authorizationCode, nonce };
    } catch (error) {
      if (isCancellation(error)) {
        return null;
      }
      throw error;
    }
  },
};

const styles = StyleSheet.create({
  button: { width: '100%', height: BUTTON_HEIGHT },
});
