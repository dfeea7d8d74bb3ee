import { getWeekday } from '@/lib/date/weekday';
import type { Treatment, Weekday } from '@/services/api/generated';

/** Edits merged from two devices can leave a weekly treatment without `weekday`. */
export function getDoseWeekday({ weekday, startDate }: Treatment): Weekday {
  return weekday ?? getWeekday(startDate);
}

/** HH:mm; undefined for a stopped or as-needed treatment, and for one without a reminder. */
export function getActiveReminderTime({
  active,
  schedule,
  reminderTime,
}: Treatment): string | undefined {
  return active && schedule !== 'as_needed' && reminderTime ? reminderTime : undefined;
}
