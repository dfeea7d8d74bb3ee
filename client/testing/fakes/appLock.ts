import type { AppLockService } from '@/services/device/appLock';

export function createFakeAppLockService(): jest.Mocked<AppLockService> {
  return {
    isAvailable: jest.fn().mockResolvedValue(true),
    authenticate: jest.fn().mockResolvedValue(true),
    setHiddenInAppSwitcher: jest.fn().mockResolvedValue(undefined),
  };
}
