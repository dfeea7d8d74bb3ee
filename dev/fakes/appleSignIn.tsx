import { Pressable, StyleSheet, Text, useColorScheme } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { BUTTON_HEIGHT, RADII, SPACING } from '@/constants/theme';
import type { AppleButtonProps, AppleSignInService } from '@/services/device/appleSignIn';

const ICON_PATH =
  'M12 7.4C10 6.4 8 6 6.3 7 2.5 9.2 2.8 15 5.8 19.4c1.8 2.8 3.3 2.9 5 2.1q1.5-.6 3 0c2.6 1.3 4.9-.2 6.7-4.5-3.3-1.6-3.7-6.2-.4-8.4-2-2.7-5-2.5-8.1-1.2ZM12 6c0-2.4 1.7-4.3 4.2-4.7C16.3 3.8 14.6 6 12 6Z';

function FakeAppleButton({ onPress }: AppleButtonProps) {
  const isDark = useColorScheme() === 'dark';
  const color = isDark ? 'black' : 'white';
  const backgroundColor = isDark ? 'white' : 'black';
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [styles.button, { backgroundColor }, pressed && styles.pressed]}
      onPress={onPress}
    >
      <Svg width={20} height={20} viewBox="0 0 24 25">
        <Path d={ICON_PATH} fill={color} />
      </Svg>
      <Text style={[styles.label, { color }]}>Continue with Apple</Text>
    </Pressable>
  );
}

export const fakeAppleSignInService: AppleSignInService = {
  isAvailable: async () => true,
  Button: FakeAppleButton,
  signIn: async (nonce) => ({ identityToken: 'dev:apple', authorizationCode: 'dev:apple', nonce }),
};

const styles = StyleSheet.create({
  button: {
    width: '100%',
    height: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderRadius: RADII.pill,
  },
  pressed: { opacity: 0.7 },
  label: { fontSize: 18, fontWeight: '600' },
});
