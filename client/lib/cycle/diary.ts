import type { CycleDay, Treatment, TreatmentLog } from '@/services/api/generated';

import { isLoggedDay } from './loggedDay';

export interface Diary {
  cycleDays: CycleDay[];
  treatments: Treatment[];
  treatmentLogs: TreatmentLog[];
}

export type TreatmentHistory = Pick<Diary, 'treatments' | 'treatmentLogs'>;

export function hasDiaryEntries({ cycleDays, treatmentLogs }: Diary): boolean {
  return cycleDays.some(isLoggedDay) || treatmentLogs.some(({ taken }) => taken);
}

/** Sync keeps the rows of a deleted treatment and of its doses. */
export function omitDeletedTreatments({
  treatments,
  treatmentLogs,
}: TreatmentHistory): TreatmentHistory {
  const deletedIds = new Set(treatments.filter(({ isDeleted }) => isDeleted).map(({ id }) => id));
  return {
    treatments: treatments.filter(({ id }) => !deletedIds.has(id)),
    treatmentLogs: treatmentLogs.filter(({ treatmentId }) => !deletedIds.has(treatmentId)),
  };
}
