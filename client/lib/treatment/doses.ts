import type { CalendarDate, Treatment, TreatmentLog } from '@/services/api/generated';

import { isRunningOn, listOtherCourses } from './courses';

export interface DayDose {
  treatment: Treatment;
  /** The text stored with a taken dose, otherwise the treatment's current one. */
  dose: string;
  isTaken: boolean;
}

export function compareByName(first: Treatment, second: Treatment): number {
  return first.name.localeCompare(second.name);
}

/**
 * By name: the treatments that ran or were taken on `date`. An active one is also offered before
 * its start date, unless an earlier course of it ran then.
 */
export function listDayDoses(
  treatments: readonly Treatment[],
  treatmentLogs: readonly TreatmentLog[],
  date: CalendarDate,
): DayDose[] {
  const takenLogs = treatmentLogs.filter((log) => log.date === date && log.taken);
  return [...treatments].sort(compareByName).flatMap((treatment) => {
    const { id, active, dose } = treatment;
    const log = takenLogs.find(({ treatmentId }) => treatmentId === id);
    const hasOtherCourse = listOtherCourses(treatment, treatments).some((course) =>
      isRunningOn(course, date),
    );
    const isOffered = isRunningOn(treatment, date) || (active && !hasOtherCourse);
    if (!log && !isOffered) return [];
    return { treatment, dose: log?.dose ?? dose, isTaken: log !== undefined };
  });
}
