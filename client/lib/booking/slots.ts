import { groupItems } from '@/lib/collection/groupItems';
import type { CalendarDate, Slot } from '@/services/api/generated';

import { getZonedTime } from './timeZones';

const AFTERNOON_START_HOUR = 12;
const EVENING_START_HOUR = 18;

export type DayPeriod = 'morning' | 'afternoon' | 'evening';

export interface SlotDay {
  date: CalendarDate;
  /** One slot per start time, since several midwives can offer the same one. */
  slots: Slot[];
}

/**
 * Takes slots by start time. `selectedDate` is listed even without a slot, so that the day does not
 * disappear when its last slot is taken.
 */
export function listSlotDays(
  slots: Slot[],
  timeZone?: string,
  selectedDate?: CalendarDate,
): SlotDay[] {
  const distinctSlots = slots.filter((slot, index) => slot.startsAt !== slots[index - 1]?.startsAt);
  const slotsByDate = groupItems(
    distinctSlots,
    (slot) => getZonedTime(slot.startsAt, timeZone).date,
  );
  if (selectedDate && !slotsByDate.has(selectedDate)) slotsByDate.set(selectedDate, []);
  return Array.from(slotsByDate, ([date, daySlots]) => ({ date, slots: daySlots })).sort(
    (first, second) => first.date.localeCompare(second.date),
  );
}

export function getDayPeriod({ startsAt }: Slot, timeZone?: string): DayPeriod {
  const { hour } = getZonedTime(startsAt, timeZone);
  if (hour < AFTERNOON_START_HOUR) return 'morning';
  return hour < EVENING_START_HOUR ? 'afternoon' : 'evening';
}
