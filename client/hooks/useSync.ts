import { useNavigation } from '@react-navigation/native';
import { focusManager, onlineManager, useMutation } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import type { SyncBannerProps } from '@/components/SyncBanner';

import { useServices } from './useServices';
import { useAccount } from './useSession';
import { useIsEntitled } from './useSubscription';

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

/** Syncs at launch, on foreground, on reconnect and when a subscription starts. */
export function useAutomaticSync(): void {
  const { sync } = useAccount();
  const isOnline = useIsOnline();
  const isEntitled = useIsEntitled();
  useEffect(() => {
    if (!isOnline) return;
    void sync.syncAll();
    return focusManager.subscribe((isFocused) => {
      if (isFocused) void sync.syncAll();
    });
  }, [sync, isOnline]);
  useEffect(() => {
    // A subscription changes only what the server accepts, so an empty queue needs no sync.
    if (isOnline && isEntitled && sync.status.getState().pendingCount > 0) void sync.syncAll();
  }, [sync, isOnline, isEntitled]);
}

/** Pull to refresh for a patient's screens: syncs, and refetches the queries in use. */
export function useRefreshAll(): () => Promise<unknown> {
  const { sync, queryClient } = useAccount();
  return () => Promise.all([sync.syncAll(), queryClient.invalidateQueries()]);
}

export function useSyncBannerProps(): SyncBannerProps {
  const navigation = useNavigation();
  const { dialogs } = useServices();
  const { sync } = useAccount();
  const status = useStore(sync.status);
  const discardMutation = useMutation({
    async mutationFn() {
      const isConfirmed =
        !status.rejection ||
        (await dialogs.confirmAction({
          title: 'Discard these changes?',
          message: 'Only the changes that could not be synced are removed from this phone.',
          confirmLabel: 'Discard',
          cancelLabel: 'Keep',
        }));
      if (isConfirmed) await sync.discardFailedChanges();
    },
  });
  return {
    status,
    isOnline: useIsOnline(),
    onRetry: () => void sync.syncAll(),
    onRenew: () => navigation.navigate('Paywall'),
    onDiscard: () => discardMutation.mutate(),
  };
}
