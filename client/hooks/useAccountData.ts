import { useMutation, useQuery } from '@tanstack/react-query';

import { omitDeletedTreatments } from '@/lib/cycle/diary';
import { AppError } from '@/lib/errors/AppError';
import { exportDiaryCsv } from '@/lib/import/exportDiaryCsv';

import { useToday } from './useClock';
import { useServices } from './useServices';
import { useAccount, useSessionManager } from './useSession';

export function useRecordAccessesQuery() {
  const { api } = useAccount();
  return useQuery({
    queryKey: ['recordAccesses'],
    queryFn: async () => (await api.listRecordAccesses()).data.accesses,
    staleTime: 0,
  });
}

/** Shares everything that the server stores about her, after uploading the queue. */
export function useDownloadDataMutation() {
  const { files } = useServices();
  const { api, sync } = useAccount();
  const today = useToday();
  return useMutation({
    async mutationFn() {
      if (sync.status.getState().pendingCount > 0) await sync.syncAll();
      const { data } = await api.exportData();
      await files.shareText({
        fileName: `avens-data-${today}.json`,
        mediaType: 'application/json',
        text: JSON.stringify(data, null, 2),
      });
    },
  });
}

/** Shares the device's copy of the diary, which includes changes that are not uploaded yet. */
export function useExportDiaryMutation() {
  const { files } = useServices();
  const { sync } = useAccount();
  const today = useToday();
  const { cycleDays, treatments, treatmentLogs } = sync.collections;
  return useMutation({
    async mutationFn() {
      // Before the first complete pull, the file would silently lack days.
      if (!treatmentLogs.store.getState().hasPulled) {
        await sync.syncAll();
        const { failure } = sync.status.getState();
        if (failure) throw new AppError(failure);
      }
      const history = omitDeletedTreatments({
        treatments: [...treatments.store.getState().items.values()],
        treatmentLogs: [...treatmentLogs.store.getState().items.values()],
      });
      await files.shareText({
        fileName: `avens-diary-${today}.csv`,
        mediaType: 'text/csv',
        text: exportDiaryCsv(
          [...cycleDays.store.getState().items.values()],
          history.treatments,
          history.treatmentLogs,
        ),
      });
    },
  });
}

/** Asks first, and erases the device's data only once the server has accepted the request. */
export function useDeleteAccountMutation() {
  const { dialogs } = useServices();
  const { api, userId } = useAccount();
  const { eraseSession } = useSessionManager();
  return useMutation({
    async mutationFn() {
      const isConfirmed = await dialogs.confirmAction({
        title: 'Delete your account?',
        message: 'This cannot be undone.',
        confirmLabel: 'Delete',
        cancelLabel: 'Keep my account',
      });
      if (!isConfirmed) return;
      await api.deleteMe();
      await eraseSession(userId);
    },
  });
}
