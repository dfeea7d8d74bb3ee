import type { CalendarDate, Treatment, TreatmentLog } from '@/services/api/generated';

export interface DayDose {
  treatment: Treatment;
  /** The text stored with a taken dose, otherwise the treatment's current one. */
  dose: string;
  isTaken: boolean;
}

export function compareByName(first: Treatment, second: Treatment): number {
  return first.name.localeCompare(second.name);
}

/** By name: every active treatment, and the stopped ones that ran or were taken on `date`. */
export function listDayDoses(
  treatments: readonly Treatment[],
  treatmentLogs: readonly TreatmentLog[],
  date: CalendarDate,
): DayDose[] {
  const takenLogs = treatmentLogs.filter((log) => log.date === date && log.taken);
  return [...treatments].sort(compareByName).flatMap((treatment) => {
    const { id, active, startDate, endDate, dose } = treatment;
    const log = takenLogs.find(({ treatmentId }) => treatmentId === id);
    const wasRunning = startDate <= date && date <= (endDate ?? startDate);
    if (!log && !active && !wasRunning) return [];
    return { treatment, dose: log?.dose ?? dose, isTaken: log !== undefined };
  });
}
