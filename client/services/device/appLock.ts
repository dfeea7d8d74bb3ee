import * as LocalAuthentication from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

export interface AppLockService {
  /** Whether the device has biometrics or a passcode. */
  isAvailable(): Promise<boolean>;
  /**
   * Resolves with whether to unlock. Falls back to the passcode, and unlocks without a prompt on a
   * device that has neither biometrics nor a passcode.
   */
  authenticate(promptMessage: string): Promise<boolean>;
  /** On Android, hiding also blocks screenshots. */
  setHiddenInAppSwitcher(isHidden: boolean): Promise<void>;
}

const MAX_BLUR_INTENSITY = 1;

async function hasDeviceCredential(): Promise<boolean> {
  const level = await LocalAuthentication.getEnrolledLevelAsync();
  return level !== LocalAuthentication.SecurityLevel.NONE;
}

export const appLockService: AppLockService = {
  isAvailable: hasDeviceCredential,

  async authenticate(promptMessage) {
    // Removing the passcode requires the passcode, so this does not weaken the lock.
    if (!(await hasDeviceCredential())) {
      return true;
    }
    const result = await LocalAuthentication.authenticateAsync({
      promptMessage,
      disableDeviceFallback: false,
    });
    return result.success;
  },

  setHiddenInAppSwitcher(isHidden) {
    if (Platform.OS === 'ios') {
      return isHidden
        ? ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
        : ScreenCapture.disableAppSwitcherProtectionAsync();
    }
    return isHidden
      ? ScreenCapture.preventScreenCaptureAsync()
      : ScreenCapture.allowScreenCaptureAsync();
  },
};
