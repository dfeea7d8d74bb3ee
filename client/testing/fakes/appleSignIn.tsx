import { Pressable } from 'react-native';

import type { AppleButtonProps, AppleSignInService } from '@/services/device/appleSignIn';

function FakeAppleButton({ onPress }: AppleButtonProps) {
  return <Pressable role="button" aria-label="Continue with Apple" onPress={onPress} />;
}

export function createFakeAppleSignInService(): jest.Mocked<AppleSignInService> {
  return {
    isAvailable: jest.fn().mockResolvedValue(true),
    Button: FakeAppleButton,
    signIn: jest.fn(async (nonce) => ({
      identityToken: 'identity-token',
      authorizationCode: 'authorization-code',
      nonce,
    })),
  };
}
