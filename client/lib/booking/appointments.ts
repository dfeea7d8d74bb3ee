import type { Appointment } from '@/services/api/generated';

/** A booked appointment stays upcoming until its join window closes. */
export function isUpcoming({ status, joinClosesAt }: Appointment, now: number): boolean {
  return status === 'booked' && now <= Date.parse(joinClosesAt);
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
