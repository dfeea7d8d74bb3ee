import { APPOINTMENT_STATUS_TAGS, type StatusTag } from '@/constants/care';
import type { Appointment } from '@/services/api/generated';

/** The server enforces this limit. The app only explains it before she fills in the form. */
const MAX_FUTURE_APPOINTMENTS = 2;
const IMMINENT_INTERVAL_MS = 24 * 3_600_000;

/** A booked appointment stays upcoming until its join window closes. */
export function isUpcoming({ status, joinClosesAt }: Appointment, now: number): boolean {
  return status === 'booked' && now <= Date.parse(joinClosesAt);
}

/** The status that the patient sees. */
export function getPatientStatusTag(appointment: Appointment, now: number): StatusTag {
  if (appointment.status === 'booked' && !isUpcoming(appointment, now))
    return { label: 'Ended', tone: 'neutral' };
  return APPOINTMENT_STATUS_TAGS[appointment.status];
}

/** Takes appointments by start time. Returns `upcoming` soonest first and `past` latest first. */
export function splitAppointments(
  appointments: Appointment[],
  now: number,
): { upcoming: Appointment[]; past: Appointment[] } {
  return {
    upcoming: appointments.filter((appointment) => isUpcoming(appointment, now)),
    past: appointments.filter((appointment) => !isUpcoming(appointment, now)).reverse(),
  };
}

/** The first upcoming appointment that starts within 24 hours. Takes appointments by start time. */
export function findImminentAppointment(
  appointments: Appointment[],
  now: number,
): Appointment | undefined {
  return appointments.find(
    (appointment) =>
      isUpcoming(appointment, now) &&
      Date.parse(appointment.startsAt) - now <= IMMINENT_INTERVAL_MS,
  );
}

export function hasReachedBookingLimit(appointments: Appointment[], now: number): boolean {
  const futureAppointments = appointments.filter(
    ({ status, startsAt }) => status === 'booked' && Date.parse(startsAt) > now,
  );
  return futureAppointments.length >= MAX_FUTURE_APPOINTMENTS;
}

/** A future appointment that its midwife cancelled, unless the patient has booked since. */
export function findAppointmentToRebook(
  appointments: Appointment[],
  now: number,
): Appointment | undefined {
  return appointments.find(
    ({ cancelledBy, joinClosesAt, createdAt, cancelledAt = createdAt }) =>
      cancelledBy === 'midwife' &&
      now <= Date.parse(joinClosesAt) &&
      !appointments.some(
        (other) =>
          other.status !== 'cancelled' && Date.parse(other.createdAt) > Date.parse(cancelledAt),
      ),
  );
}
