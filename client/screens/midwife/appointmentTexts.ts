import type { TagProps } from '@/components/Tag';
import { APPOINTMENT_STATUS_TAGS, MODE_LABELS } from '@/constants/care';
import { BAND_TONES } from '@/constants/screening';
import { formatStartTime } from '@/lib/booking/formatAppointment';
import { getTimeZoneLabel } from '@/lib/booking/timeZones';
import { needsNote, needsOutcome } from '@/lib/consultation/agenda';
import type { Appointment, Patient, QuestionnaireKind } from '@/services/api/generated';

const RESULT_PREFIXES: Record<QuestionnaireKind, string> = { risk: 'Risk', wellness: 'Wellness' };

export function getPatientName(patient: Patient | undefined): string {
  return patient?.displayName ?? 'Patient';
}

/** "Maya, 30", with the age that she reaches in the year of `now`. */
export function formatNameWithAge(patient: Patient | undefined, now: number): string {
  const name = getPatientName(patient);
  return patient?.birthYear
    ? `${name},\u00a0${new Date(now).getFullYear() - patient.birthYear}`
    : name;
}

/** The schedule is in the device's time zone, so this adds a centre's own time where it differs. */
export function formatMode(
  entry: Pick<Appointment, 'mode' | 'centre' | 'startsAt' | 'durationMin'>,
): string {
  const { mode, centre, startsAt } = entry;
  const centreTime = getTimeZoneLabel(startsAt, centre?.timeZone) && formatStartTime(entry);
  return [MODE_LABELS[mode], centre?.city, centreTime].filter(Boolean).join(' · ');
}

export function getResultTag(patient: Patient | undefined): TagProps | undefined {
  if (!patient?.latestResult) return undefined;
  const { kind, score, band } = patient.latestResult;
  return { label: `${RESULT_PREFIXES[kind]} ${score}`, tone: BAND_TONES[band] };
}

export function getStatusTag(appointment: Appointment, now: number): TagProps {
  if (needsOutcome(appointment, now)) return { label: 'Outcome due', tone: 'warning' };
  if (needsNote(appointment)) return { label: 'Note due', tone: 'warning' };
  if (appointment.status === 'no_show') return { label: 'No-show', tone: 'neutral' };
  return APPOINTMENT_STATUS_TAGS[appointment.status];
}
