import type { CycleDay, Treatment, TreatmentLog } from '@/services/api/generated';

export interface Diary {
  cycleDays: CycleDay[];
  treatments: Treatment[];
  treatmentLogs: TreatmentLog[];
}
