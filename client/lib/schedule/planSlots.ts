import type { CalendarDate, Slot, Timestamp } from '@/services/api/generated';

import { resolveWallClock } from './resolveWallClock';

export const SLOT_DURATION_MIN = 30;
const SLOT_DURATION_MS = SLOT_DURATION_MIN * 60_000;

interface SlotPattern {
  dates: CalendarDate[];
  /** HH:mm. */
  startTime: string;
  /** HH:mm; the last slot ends at or before it. */
  endTime: string;
  /** Defaults to the device's. */
  timeZone?: string;
}

export interface SlotPlan {
  startTimestamps: Timestamp[];
  pastCount: number;
  overlapCount: number;
}

/** Expands `pattern` into slots, without those at or before `now` or overlapping `existingSlots`. */
export function planSlots(
  { dates, startTime, endTime, timeZone }: SlotPattern,
  existingSlots: Pick<Slot, 'startsAt'>[],
  now: number,
): SlotPlan {
  const startMinutes = listStartMinutes(startTime, endTime);
  const existingStarts = existingSlots.map(({ startsAt }) => Date.parse(startsAt));

  const starts = dates.flatMap((date) =>
    startMinutes.flatMap((minuteOfDay) => resolveWallClock(date, minuteOfDay, timeZone) ?? []),
  );
  const futureStarts = starts.filter((start) => start > now);
  const freeStarts = futureStarts.filter((start) =>
    existingStarts.every((existingStart) => Math.abs(existingStart - start) >= SLOT_DURATION_MS),
  );
  return {
    startTimestamps: freeStarts.map((start) => new Date(start).toISOString()),
    pastCount: starts.length - futureStarts.length,
    overlapCount: futureStarts.length - freeStarts.length,
  };
}

/** The minute of the day at which each slot between two HH:mm times starts. */
export function listStartMinutes(startTime: string, endTime: string): number[] {
  const firstMinute = toMinuteOfDay(startTime);
  const slotCount = Math.floor((toMinuteOfDay(endTime) - firstMinute) / SLOT_DURATION_MIN);
  return Array.from({ length: slotCount }, (_, index) => firstMinute + index * SLOT_DURATION_MIN);
}

function toMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}
