import { useMutation } from '@tanstack/react-query';

import { formatCount } from '@/lib/text/formatCount';

import { useServices } from './useServices';
import { useAccount, useSessionManager } from './useSession';

/** Uploads the queue, asks before discarding what is left, then erases local data. */
export function useSignOutMutation() {
  const { dialogs } = useServices();
  const { api, sync } = useAccount();
  const { eraseSession } = useSessionManager();

  async function confirmDiscard(): Promise<boolean> {
    if (sync.status.getState().pendingCount > 0) await sync.syncAll();
    const { pendingCount } = sync.status.getState();
    return (
      pendingCount === 0 ||
      dialogs.confirmAction({
        title: `Sign out and lose ${formatCount(pendingCount, 'change')}?`,
        message: 'What has not synced yet is only on this phone, and signing out erases it.',
        confirmLabel: 'Sign out',
        cancelLabel: 'Stay signed in',
      })
    );
  }

  return useMutation({
    async mutationFn() {
      if (!(await confirmDiscard())) return;
      await eraseSession();
      // Offline, the token is gone from the device and its idle session expires on the server.
      await api.deleteSession();
    },
  });
}
