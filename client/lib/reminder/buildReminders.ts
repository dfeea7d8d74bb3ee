import { getActiveReminderTime, getDoseWeekday } from '@/lib/treatment/schedule';
import type { Appointment, Treatment } from '@/services/api/generated';
import type { Reminder } from '@/services/device/reminders';

const APPOINTMENT_LEAD_TIME_MS = 60 * 60_000;

export function buildTreatmentReminders(treatments: readonly Treatment[]): Reminder[] {
  return treatments.flatMap((treatment) => {
    const time = getActiveReminderTime(treatment);
    if (!time) return [];
    return {
      id: treatment.id,
      schedule:
        treatment.schedule === 'weekly'
          ? { type: 'weekly', time, weekday: getDoseWeekday(treatment) }
          : { type: 'daily', time },
    };
  });
}

export function buildAppointmentReminders(appointments: readonly Appointment[]): Reminder[] {
  return appointments
    .filter(({ status }) => status === 'booked')
    .map(({ id, startsAt }) => ({
      id,
      schedule: {
        type: 'once',
        at: new Date(Date.parse(startsAt) - APPOINTMENT_LEAD_TIME_MS).toISOString(),
      },
    }));
}
