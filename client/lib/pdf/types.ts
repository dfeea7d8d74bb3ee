import type { HealthRecord, HealthSummary } from '@/lib/summary/healthSummary';
import type { CalendarDate, User } from '@/services/api/generated';

export type PdfSection =
  'scores' | 'symptoms' | 'cycles' | 'treatments' | 'exams' | 'appointments' | 'dayNotes';

export interface PdfOptions {
  includedSections: Record<PdfSection, boolean>;
  /** Her questions for the doctor, as typed. */
  questions: string;
}

export interface PdfInput extends PdfOptions {
  patient: Pick<User, 'displayName' | 'birthYear' | 'country'>;
  record: HealthRecord;
  today: CalendarDate;
}

export interface PdfContext extends PdfInput {
  summary: HealthSummary;
}
