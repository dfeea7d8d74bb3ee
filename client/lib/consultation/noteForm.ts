import type { Appointment, ConsultationNoteInput, ExamType } from '@/services/api/generated';

export interface NoteForm {
  note: string;
  specialty: string;
  referralText: string;
  plannedExamTypes: ExamType[];
  needsNoImaging: boolean;
}

export interface NoteFormErrors {
  note?: string;
  specialty?: string;
}

export function toNoteForm(appointment: Appointment): NoteForm {
  const { note = '', referral, plannedExamTypes, needsNoImaging } = appointment;
  return {
    note,
    specialty: referral?.specialty ?? '',
    referralText: referral?.text ?? '',
    plannedExamTypes,
    needsNoImaging,
  };
}

/** Planning an ultrasound or MRI clears `needsNoImaging`; the server refuses them together. */
export function togglePlannedExam(form: NoteForm, examType: ExamType): NoteForm {
  const plannedExamTypes = form.plannedExamTypes.includes(examType)
    ? form.plannedExamTypes.filter((plannedType) => plannedType !== examType)
    : [...form.plannedExamTypes, examType];
  const needsNoImaging = form.needsNoImaging && !plannedExamTypes.some(isImaging);
  return { ...form, plannedExamTypes, needsNoImaging };
}

export function toggleNeedsNoImaging(form: NoteForm): NoteForm {
  const plannedExamTypes = form.plannedExamTypes.filter((examType) => !isImaging(examType));
  return { ...form, plannedExamTypes, needsNoImaging: !form.needsNoImaging };
}

export function validateNoteForm(form: NoteForm): NoteFormErrors {
  const errors: NoteFormErrors = {};
  if (!form.note.trim()) errors.note = 'Write a note before you save.';
  const needsReferral = form.referralText.trim() !== '' || form.plannedExamTypes.length > 0;
  if (needsReferral && !form.specialty.trim()) errors.specialty = 'Say who the referral is to.';
  return errors;
}

/** A blank `specialty` means that there is no referral. */
export function toNoteInput(form: NoteForm): ConsultationNoteInput {
  const { plannedExamTypes, needsNoImaging } = form;
  const specialty = form.specialty.trim();
  return {
    note: form.note.trim(),
    needsNoImaging,
    referral: specialty
      ? { specialty, text: form.referralText.trim(), plannedExamTypes }
      : undefined,
  };
}

function isImaging(examType: ExamType): boolean {
  return examType !== 'other';
}
