import type { CalendarDate, ExamInput } from '@/services/api/generated';

export const NEW_EXAM: ExamInput = { type: 'ultrasound', status: 'planned' };

/** Keeps only the fields that the API accepts, with text trimmed and blank text omitted. */
export function toExamInput({ type, status, date, place, resultNote }: ExamInput): ExamInput {
  return {
    type,
    status,
    date,
    place: place?.trim() || undefined,
    resultNote: resultNote?.trim() || undefined,
  };
}

export function hasExamChanges(form: ExamInput, original: ExamInput): boolean {
  return JSON.stringify(toExamInput(form)) !== JSON.stringify(toExamInput(original));
}

/** Only a planned exam can have a date after `today`. */
export function isExamDateValid({ status, date }: ExamInput, today: CalendarDate): boolean {
  return status === 'planned' || date === undefined || date <= today;
}
