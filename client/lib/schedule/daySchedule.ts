import { filterByDate } from '@/lib/consultation/agenda';
import type { Appointment, CalendarDate, Slot } from '@/services/api/generated';

export interface Schedule {
  appointments: Appointment[];
  slots: Slot[];
}

export interface DaySchedule {
  /** Without cancelled appointments. */
  appointments: Appointment[];
  /** Without slots whose start has passed. */
  openSlots: Slot[];
  /** Both lists, by start time. */
  entries: (Appointment | Slot)[];
}

export function buildDaySchedule(schedule: Schedule, date: CalendarDate, now: number): DaySchedule {
  const appointments = filterByDate(schedule.appointments, date).filter(
    ({ status }) => status !== 'cancelled',
  );
  const openSlots = filterByDate(schedule.slots, date).filter(
    ({ status, startsAt }) => status !== 'booked' && Date.parse(startsAt) > now,
  );
  const entries = [...appointments, ...openSlots].sort(
    (first, second) => Date.parse(first.startsAt) - Date.parse(second.startsAt),
  );
  return { appointments, openSlots, entries };
}
