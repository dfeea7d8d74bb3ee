import type { AppStateStatus } from 'react-native';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppLockService } from '@/services/device/appLock';
import type { EncryptedStorage } from '@/services/storage/encryptedStorage';

export const LOCK_ENTRY_NAME = 'isLockEnabled';

interface LockState {
  isEnabled: boolean;
  isLocked: boolean;
  /** False from a locked launch until the first unlock. */
  hasUnlocked: boolean;
  /** The device failed to show its prompt. A declined prompt is not a failure. */
  hasPromptFailed: boolean;
}

/** One account's biometric lock on this device. */
export interface AccountLock {
  store: StoreApi<LockState>;
  /** Never rejects: a failure is reported in `store`. */
  requestUnlock(): Promise<void>;
  /** Changes the setting only after a successful authentication. */
  setEnabled(isEnabled: boolean): Promise<void>;
  handleAppState(appState: AppStateStatus): void;
}

export function createAccountLock(appLock: AppLockService, storage: EncryptedStorage): AccountLock {
  // An unreadable setting counts as enabled.
  const isEnabledAtLaunch =
    storage.readEntry<boolean>(LOCK_ENTRY_NAME) ?? storage.corruptNames.includes(LOCK_ENTRY_NAME);
  const store = createStore<LockState>(() => ({
    isEnabled: isEnabledAtLaunch,
    isLocked: isEnabledAtLaunch,
    hasUnlocked: !isEnabledAtLaunch,
    hasPromptFailed: false,
  }));
  let isPromptOpen = false;
  let isPromptDue = isEnabledAtLaunch;

  async function authenticateUser(promptMessage: string): Promise<boolean> {
    if (isPromptOpen) return false;
    isPromptOpen = true;
    isPromptDue = false;
    try {
      const isAuthenticated = await appLock.authenticate(promptMessage);
      if (isAuthenticated)
        store.setState({ isLocked: false, hasUnlocked: true, hasPromptFailed: false });
      return isAuthenticated;
    } finally {
      isPromptOpen = false;
    }
  }

  async function requestUnlock(): Promise<void> {
    try {
      await authenticateUser('Unlock Avens');
    } catch (error) {
      console.warn('Failed to show the authentication prompt', error);
      store.setState({ hasPromptFailed: true });
    }
  }

  return {
    store,
    requestUnlock,
    async setEnabled(isEnabled) {
      if (!(await authenticateUser(isEnabled ? 'Turn on app lock' : 'Turn off app lock'))) return;
      await storage.writeEntries({ [LOCK_ENTRY_NAME]: isEnabled });
      store.setState({ isEnabled });
    },
    // `inactive` is ignored: iOS reports it for system overlays, including the biometric prompt.
    handleAppState(appState) {
      if (appState === 'background' && store.getState().isEnabled) {
        store.setState({ isLocked: true });
        // Android's passcode screen backgrounds the app, and cancelling it must not reopen it.
        isPromptDue = !isPromptOpen;
      }
      if (appState === 'active' && isPromptDue) void requestUnlock();
    },
  };
}
