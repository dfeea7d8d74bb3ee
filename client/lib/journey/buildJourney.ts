import { hasUnreadAdvice, type ScreeningResult } from '@/lib/screening/results';
import type { Appointment, Exam, QuestionnaireKind, Timestamp } from '@/services/api/generated';

export const STEP_IDS = ['wellness', 'risk', 'consultation', 'exams', 'advice'] as const;
export const PREMIUM_STEP_ID = 'risk';

export type StepId = (typeof STEP_IDS)[number];
export type StepStatus = 'locked' | 'available' | 'inProgress' | 'done';

interface JourneyInput {
  /** Newest first. */
  results: ScreeningResult[];
  hasDraft: Record<QuestionnaireKind, boolean>;
  appointments: Appointment[];
  exams: Exam[];
  adviceOpenedAt: Timestamp | undefined;
  isEntitled: boolean;
}

export interface Journey {
  statuses: Record<StepId, StepStatus>;
  /** Undefined when every step that she is entitled to is done. */
  nextStepId: StepId | undefined;
}

export function buildJourney(input: JourneyInput): Journey {
  const statuses: Journey['statuses'] = {
    wellness: getQuestionnaireStatus(input, 'wellness'),
    risk: getQuestionnaireStatus(input, 'risk'),
    consultation: getConsultationStatus(input),
    exams: getExamsStatus(input),
    advice: getAdviceStatus(input),
  };
  return { statuses, nextStepId: findNextStep(statuses, input.isEntitled) };
}

function findNextStep(statuses: Journey['statuses'], isEntitled: boolean): StepId | undefined {
  // A risk score supersedes the wellness test, which must not then delay a consultation.
  const orderedStepIds: readonly StepId[] =
    statuses.risk === 'done' ? ['consultation', 'exams', 'advice', 'wellness'] : STEP_IDS;
  const stepIds = orderedStepIds.filter((stepId) => isEntitled || stepId !== PREMIUM_STEP_ID);
  const findStep = (status: StepStatus) => stepIds.find((stepId) => statuses[stepId] === status);
  return findStep('inProgress') ?? findStep('available');
}

function getQuestionnaireStatus(
  { results, hasDraft }: JourneyInput,
  kind: QuestionnaireKind,
): StepStatus {
  if (results.some((result) => result.kind === kind)) return 'done';
  return hasDraft[kind] ? 'inProgress' : 'available';
}

function getConsultationStatus({ results, appointments }: JourneyInput): StepStatus {
  if (appointments.some(({ status }) => status === 'completed')) return 'done';
  if (appointments.some(({ status }) => status === 'booked')) return 'inProgress';
  return results.length > 0 ? 'available' : 'locked';
}

function getExamsStatus({ appointments, exams }: JourneyInput): StepStatus {
  const completedAppointments = appointments.filter(({ status }) => status === 'completed');
  if (completedAppointments.length === 0) return 'locked';
  if (exams.some(({ status }) => status === 'planned')) return 'inProgress';
  const needsNoImaging = completedAppointments.some((appointment) => appointment.needsNoImaging);
  return exams.length > 0 || needsNoImaging ? 'done' : 'available';
}

function getAdviceStatus({ results, adviceOpenedAt }: JourneyInput): StepStatus {
  if (results.length === 0) return 'locked';
  return hasUnreadAdvice(results, adviceOpenedAt) ? 'available' : 'done';
}
