import { getWeekday } from '@/lib/date/weekday';
import type { CalendarDate, Treatment, TreatmentSchedule, Weekday } from '@/services/api/generated';

import { getDoseWeekday } from './schedule';

export interface TreatmentForm {
  name: string;
  dose: string;
  schedule: TreatmentSchedule;
  weekday: Weekday;
  startDate: CalendarDate;
  /** Null until the treatment is stopped. */
  endDate: CalendarDate | null;
  reminderTime: string | null;
}

export type TreatmentFields = Partial<Omit<Treatment, 'id'>>;

/** The blank form when `treatment` is undefined. */
export function toTreatmentForm(
  treatment: Treatment | undefined,
  today: CalendarDate,
): TreatmentForm {
  return {
    name: treatment?.name ?? '',
    dose: treatment?.dose ?? '',
    schedule: treatment?.schedule ?? 'daily',
    weekday: treatment ? getDoseWeekday(treatment) : getWeekday(today),
    startDate: treatment?.startDate ?? today,
    endDate: treatment?.endDate ?? null,
    reminderTime: treatment?.reminderTime ?? null,
  };
}

/** The fields that differ from `treatment`, or every field of a new one. */
export function buildTreatmentFields(
  form: TreatmentForm,
  treatment: Treatment | undefined,
): TreatmentFields {
  const fields = {
    ...form,
    name: form.name.trim(),
    dose: form.dose.trim(),
    weekday: form.schedule === 'weekly' ? form.weekday : null,
    reminderTime: form.schedule === 'as_needed' ? null : form.reminderTime,
  };
  if (!treatment) return { ...fields, active: true };
  return Object.fromEntries(
    Object.entries(fields).filter(
      ([field, value]) => value !== (treatment[field as keyof TreatmentForm] ?? null),
    ),
  );
}

/** Whether `fields` at most stop or delete a treatment or its reminder, which needs no subscription. */
export function isRemovalOnly({
  isDeleted,
  active,
  endDate,
  reminderTime,
  ...otherFields
}: TreatmentFields): boolean {
  if (isDeleted) return true;
  return !active && endDate !== null && !reminderTime && Object.keys(otherFields).length === 0;
}
