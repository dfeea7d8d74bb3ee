import type { CalendarDate, Timestamp } from '@/services/api/generated';

// Constructing a formatter costs far more than using one, and a slot list has hundreds of times.
const formatters = new Map<string, Intl.DateTimeFormat>();

interface ZonedTime {
  date: CalendarDate;
  hour: number;
  minute: number;
}

/** The wall-clock time of `instant` in `timeZone`, by default the device's. */
export function getZonedTime(instant: Timestamp | number, timeZone?: string): ZonedTime {
  const key = timeZone ?? String(new Date().getTimezoneOffset());
  const formatter =
    formatters.get(key) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hour12: false,
    });
  formatters.set(key, formatter);
  const [month, day, year, hour, minute] = formatter.format(new Date(instant)).split(/\D+/);
  // With hour12 set to false, en-US writes midnight as 24.
  return { date: `${year}-${month}-${day}`, hour: Number(hour) % 24, minute: Number(minute) };
}

/** "Paris time", or undefined when `timeZone` shows the same time as the device at `instant`. */
export function getTimeZoneLabel(instant: Timestamp, timeZone?: string): string | undefined {
  if (!timeZone) return undefined;
  const zoned = getZonedTime(instant, timeZone);
  const local = getZonedTime(instant);
  if (zoned.date === local.date && zoned.hour === local.hour && zoned.minute === local.minute)
    return undefined;
  return `${timeZone.replace(/.*\//, '').replace(/_/g, ' ')} time`;
}
