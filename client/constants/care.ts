import type {
  AppointmentStatus,
  ConsultationMode,
  ExamStatus,
  ExamType,
} from '@/services/api/generated';

import type { Tone } from './theme';

export interface StatusTag {
  label: string;
  tone: Tone;
}

export const MODE_LABELS: Record<ConsultationMode, string> = {
  video: 'Video',
  centre: 'In-centre',
};

export const MODE_ICONS = { video: 'video', centre: 'map-pin' } as const;

export const APPOINTMENT_STATUS_TAGS: Record<AppointmentStatus, StatusTag> = {
  booked: { label: 'Booked', tone: 'success' },
  completed: { label: 'Done', tone: 'success' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
  no_show: { label: 'Missed', tone: 'warning' },
};

export const EXAM_TYPE_LABELS: Record<ExamType, string> = {
  ultrasound: 'Ultrasound',
  mri: 'MRI',
  other: 'Other exam',
};

export const EXAM_TYPE_ICONS = { ultrasound: 'radio', mri: 'disc', other: 'clipboard' } as const;

export const EXAM_STATUS_LABELS: Record<ExamStatus, string> = {
  planned: 'Planned',
  done: 'Done',
  reviewed: 'Reviewed',
};

export const EXAM_STATUS_TONES: Record<ExamStatus, Tone> = {
  planned: 'warning',
  done: 'neutral',
  reviewed: 'success',
};
