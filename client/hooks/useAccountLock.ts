import { useQuery } from '@tanstack/react-query';
import { createContext, use, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { type AccountLock, createAccountLock } from '@/services/session/accountLock';

import { useServices } from './useServices';
import { useAccount } from './useSession';

export const AccountLockContext = createContext<AccountLock | null>(null);

export function useAccountLock(): AccountLock {
  const lock = use(AccountLockContext);
  if (!lock) throw new Error('useAccountLock was called outside AccountLockContext');
  return lock;
}

/** Creates the account's lock and connects it to the app's state and the app switcher. */
export function useCreateAccountLock(): AccountLock {
  const { appLock } = useServices();
  const { storage } = useAccount();
  const [lock] = useState(() => createAccountLock(appLock, storage));
  const isEnabled = useStore(lock.store, (state) => state.isEnabled);

  useEffect(() => {
    lock.handleAppState(AppState.currentState);
    const subscription = AppState.addEventListener('change', lock.handleAppState);
    return () => subscription.remove();
  }, [lock]);

  useEffect(() => {
    if (!isEnabled) return;
    function setHidden(isHidden: boolean): void {
      appLock
        .setHiddenInAppSwitcher(isHidden)
        .catch((error: unknown) => console.warn('Failed to set app switcher protection', error));
    }
    setHidden(true);
    return () => setHidden(false);
  }, [appLock, isEnabled]);

  return lock;
}

/** Checked again on each foreground, because she may have just set a passcode. */
export function useLockAvailabilityQuery() {
  const { appLock } = useServices();
  return useQuery({
    queryKey: ['lockAvailability'],
    queryFn: () => appLock.isAvailable(),
    staleTime: 0,
    meta: { isTransient: true },
  });
}
