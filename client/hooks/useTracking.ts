import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { type Diary, omitDeletedTreatments, type TreatmentHistory } from '@/lib/cycle/diary';
import { AppError } from '@/lib/errors/AppError';
import type { QueryState } from '@/lib/query/combineQueries';
import type { CycleDay } from '@/services/api/generated';
import type { Collection } from '@/services/sync/collection';

import { useAccount } from './useSession';

export function useCycleDays(): CycleDay[] {
  return useItems(useAccount().sync.collections.cycleDays);
}

export function useTreatmentHistory(): TreatmentHistory {
  const { treatments, treatmentLogs } = useAccount().sync.collections;
  return omitDeletedTreatments({
    treatments: useItems(treatments),
    treatmentLogs: useItems(treatmentLogs),
  });
}

/** Has no data before the first pull, unless the device already holds a record. */
export function useTrackingQuery(): QueryState<Diary> {
  const { sync } = useAccount();
  const cycleDays = useCycleDays();
  const { treatments, treatmentLogs } = useTreatmentHistory();
  // Collections are pulled in order, and treatmentLogs is the last of the three.
  const hasPulled = useStore(sync.collections.treatmentLogs.store, (state) => state.hasPulled);
  const failure = useStore(sync.status, (status) => status.failure);
  const syncMutation = useMutation({ mutationFn: () => sync.syncAll() });
  const hasData = hasPulled || cycleDays.length + treatments.length > 0;
  return {
    data: hasData ? { cycleDays, treatments, treatmentLogs } : undefined,
    error: failure ? new AppError(failure) : null,
    isFetching: syncMutation.isPending,
    refetch: () => syncMutation.mutateAsync(),
  };
}

function useItems<Item, Change>(collection: Collection<Item, Change>): Item[] {
  const items = useStore(collection.store, (state) => state.items);
  return [...items.values()];
}
