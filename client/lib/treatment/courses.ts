import type { CalendarDate, Treatment } from '@/services/api/generated';

/** Each restart is a new treatment with the same name and dose, so that the pause stays recorded. */
export function listOtherCourses(
  treatment: Treatment,
  treatments: readonly Treatment[],
): Treatment[] {
  return treatments.filter(
    ({ id, name, dose }) =>
      id !== treatment.id && name === treatment.name && dose === treatment.dose,
  );
}

export function isRunningOn(
  { active, startDate, endDate }: Treatment,
  date: CalendarDate,
): boolean {
  return startDate <= date && (active || date <= (endDate ?? startDate));
}
