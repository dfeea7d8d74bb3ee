import { toCalendarDate } from '@/lib/date/calendarDate';
import type { Appointment, CalendarDate, Slot } from '@/services/api/generated';

/** Each appointment is in at most one list. */
export interface Agenda {
  /** In progress or about to start, waiting patients first; without any, the next one today. */
  current: Appointment[];
  upcoming: Appointment[];
  /** From today or earlier, without an outcome or a note. */
  incomplete: Appointment[];
  finished: Appointment[];
}

interface AgendaContext {
  today: CalendarDate;
  now: number;
  waitingAppointmentIds: string[];
}

/** `appointments` must be ordered by start time. */
export function buildAgenda(
  appointments: Appointment[],
  { today, now, waitingAppointmentIds }: AgendaContext,
): Agenda {
  const booked = appointments.filter(({ status }) => status === 'booked');
  const waiting = booked.filter(
    ({ id, joinClosesAt }) => waitingAppointmentIds.includes(id) && now <= Date.parse(joinClosesAt),
  );
  const remaining = booked.filter((appointment) => !hasEnded(appointment, now));
  // Not limited to today: a join window can open before midnight for a start after it.
  const inProgress = remaining.filter(({ joinOpensAt }) => Date.parse(joinOpensAt) <= now);
  const active = [...new Set([...waiting, ...inProgress])];
  const remainingToday = filterByDate(remaining, today);
  const current = active.length > 0 ? active : remainingToday.slice(0, 1);
  const isNotCurrent = (appointment: Appointment) => !current.includes(appointment);

  return {
    current,
    upcoming: remainingToday.filter(isNotCurrent),
    incomplete: appointments
      .filter((appointment) => needsOutcome(appointment, now) || needsNote(appointment))
      .filter(isNotCurrent),
    finished: filterByDate(appointments, today).filter(
      ({ status, note }) => status === 'no_show' || (status === 'completed' && note),
    ),
  };
}

export function needsOutcome(appointment: Appointment, now: number): boolean {
  return appointment.status === 'booked' && hasEnded(appointment, now);
}

/** The server refuses a note once the patient's summary is closed to the midwife. */
export function needsNote(appointment: Appointment): boolean {
  return appointment.status === 'completed' && !appointment.note && canReadSummary(appointment);
}

/** The server sends `birthYear` only while the midwife may read the patient's summary. */
export function canReadSummary({ patient }: Appointment): boolean {
  return patient?.birthYear !== undefined;
}

/** The items that start on `date` in the device's time zone. */
export function filterByDate<Item extends Pick<Slot, 'startsAt'>>(
  items: Item[],
  date: CalendarDate,
): Item[] {
  return items.filter(({ startsAt }) => toCalendarDate(new Date(startsAt)) === date);
}

function hasEnded({ startsAt, durationMin }: Appointment, now: number): boolean {
  return now >= Date.parse(startsAt) + durationMin * 60_000;
}
