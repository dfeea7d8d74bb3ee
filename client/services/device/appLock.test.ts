import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import { appLockService } from './appLock';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: jest.requireActual('expo-local-authentication').SecurityLevel,
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));
jest.mock('expo-screen-capture');

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.BIOMETRIC_STRONG);
  jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error: 'user_cancel' });
});

test.each([
  ['NONE', false],
  ['SECRET', true],
  ['BIOMETRIC_STRONG', true],
] as const)('availability at security level %s is %s', async (level, expected) => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel[level]);

  expect(await appLockService.isAvailable()).toBe(expected);
});

test('unlocks after a successful prompt', async () => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: true });

  expect(await appLockService.authenticate('Unlock')).toBe(true);
});

test.each(['user_cancel', 'lockout', 'not_enrolled'] as const)(
  'stays locked on %s',
  async (error) => {
    jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error });

    expect(await appLockService.authenticate('Unlock')).toBe(false);
  },
);

test('prompts for the passcode after biometrics are removed', async () => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.SECRET);

  await appLockService.authenticate('Unlock');

  expect(authenticateAsync).toHaveBeenCalledWith({
    promptMessage: 'Unlock',
    disableDeviceFallback: false,
  });
});

test('unlocks after every device credential is removed', async () => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.NONE);

  expect(await appLockService.authenticate('Unlock')).toBe(true);
});

test.each([
  { isHidden: true, ios: 'enableAppSwitcherProtectionAsync', android: 'preventScreenCaptureAsync' },
  { isHidden: false, ios: 'disableAppSwitcherProtectionAsync', android: 'allowScreenCaptureAsync' },
] as const)('uses the platform API for isHidden $isHidden', async ({ isHidden, ios, android }) => {
  await appLockService.setHiddenInAppSwitcher(isHidden);

  expect(ScreenCapture[Platform.OS === 'ios' ? ios : android]).toHaveBeenCalled();
});
