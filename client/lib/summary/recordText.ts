import { EXAM_STATUS_LABELS } from '@/constants/care';
import { TREATMENT_SCHEDULE_LABELS } from '@/constants/tracking';
import { splitAppointments } from '@/lib/booking/appointments';
import { formatStartDay } from '@/lib/booking/formatAppointment';
import type { Appointment, Exam, Treatment } from '@/services/api/generated';

const MAX_NAMED_TREATMENT_COUNT = 2;

/** `now` is in epoch milliseconds. */
export function describeAppointments(appointments: Appointment[], now: number): string {
  const { upcoming, past } = splitAppointments(appointments, now);
  if (upcoming[0]) return `Next: ${formatStartDay(upcoming[0], now)}`;
  if (past.length === 0) return 'None yet';
  const earlierCount = past.filter(({ status }) => status !== 'cancelled').length;
  return earlierCount > 0 ? `None upcoming, ${earlierCount} earlier` : 'None upcoming';
}

/** "1 planned, 1 reviewed". */
export function describeExams(exams: readonly Exam[]): string {
  const countTexts = Object.entries(EXAM_STATUS_LABELS).flatMap(([status, label]) => {
    const examCount = exams.filter((exam) => exam.status === status).length;
    return examCount > 0 ? `${examCount} ${label.toLowerCase()}` : [];
  });
  return countTexts.join(', ') || 'None yet';
}

/** "Ibuprofen, as needed", "Dienogest, Ibuprofen and 1 more". */
export function describeTreatments(treatments: readonly Treatment[]): string {
  const current = treatments.filter(({ active }) => active);
  const [first] = current;
  if (!first)
    return treatments.length > 0 ? `None current, ${treatments.length} stopped` : 'None yet';
  if (current.length === 1) {
    return `${first.name}, ${TREATMENT_SCHEDULE_LABELS[first.schedule].toLowerCase()}`;
  }
  const names = current.slice(0, MAX_NAMED_TREATMENT_COUNT).map(({ name }) => name);
  const unnamedCount = current.length - names.length;
  return names.join(', ') + (unnamedCount > 0 ? ` and ${unnamedCount} more` : '');
}
