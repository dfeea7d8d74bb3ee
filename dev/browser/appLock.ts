import type { AppLockService } from '@/services/device/appLock';

/** A confirm dialog replaces the biometric prompt. */
export const browserAppLockService: AppLockService = {
  isAvailable: async () => true,
  authenticate: async (promptMessage) => window.confirm(promptMessage),
  // A browser has no app switcher.
  setHiddenInAppSwitcher: () => Promise.resolve(),
};
