import { getZonedTime } from '@/lib/booking/timeZones';
import type { CalendarDate } from '@/services/api/generated';

const DAY_MS = 86_400_000;
const MINUTE_MS = 60_000;

/**
 * The epoch milliseconds of a wall-clock time in `timeZone`, by default the device's. A time that a
 * DST change skips is undefined, and one that it repeats resolves to its first occurrence.
 */
export function resolveWallClock(
  date: CalendarDate,
  minuteOfDay: number,
  timeZone?: string,
): number | undefined {
  const wallClock = Date.parse(date) + minuteOfDay * MINUTE_MS;
  const offsetMs = [wallClock - DAY_MS, wallClock + DAY_MS]
    .map((instant) => getOffsetMs(instant, timeZone))
    .find((candidate) => getOffsetMs(wallClock - candidate, timeZone) === candidate);
  return offsetMs === undefined ? undefined : wallClock - offsetMs;
}

function getOffsetMs(instant: number, timeZone: string | undefined): number {
  const { date, hour, minute } = getZonedTime(instant, timeZone);
  return Date.parse(date) + (hour * 60 + minute) * MINUTE_MS - instant;
}
