import { MODE_LABELS } from '@/constants/care';
import { countDaysBetween } from '@/lib/date/calendarDate';
import { formatDate } from '@/lib/date/formatDate';
import { formatCount } from '@/lib/text/formatCount';
import type { Appointment, CalendarDate, Timestamp } from '@/services/api/generated';

import { getTimeZoneLabel, getZonedTime } from './timeZones';

const MINUTE_MS = 60_000;
const RELATIVE_DAYS: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** A time at a centre is given in the centre's time zone, and a video call in the device's. */
type Schedule = Pick<Appointment, 'startsAt' | 'durationMin' | 'centre'>;

/** "Today", "Tomorrow", "Friday 22 January" or, in another year, "22 January 2026". */
export function formatRelativeDay(date: CalendarDate, today: CalendarDate): string {
  const isSameYear = date.slice(0, 4) === today.slice(0, 4);
  return (
    RELATIVE_DAYS[countDaysBetween(today, date)] ??
    formatDate(date, isSameYear ? 'weekdayDayMonth' : 'full')
  );
}

/** "10:30" or "10:30 (Paris time)". */
export function formatStartTime({ startsAt, centre }: Schedule): string {
  return formatZonedTime(startsAt, centre?.timeZone);
}

/** "10:30 to 11:00". */
export function formatTimeRange({ startsAt, durationMin, centre }: Schedule): string {
  const endsAt = new Date(Date.parse(startsAt) + durationMin * MINUTE_MS).toISOString();
  return `${formatDate(startsAt, 'time', centre?.timeZone)} to ${formatZonedTime(endsAt, centre?.timeZone)}`;
}

/** The relative day of the start. `now` is in epoch milliseconds. */
export function formatStartDay({ startsAt, centre }: Schedule, now: number): string {
  return formatRelativeDay(
    getZonedTime(startsAt, centre?.timeZone).date,
    getZonedTime(now, centre?.timeZone).date,
  );
}

/** "Today, 10:30". `now` is in epoch milliseconds. */
export function formatStart(schedule: Schedule, now: number): string {
  return `${formatStartDay(schedule, now)}, ${formatStartTime(schedule)}`;
}

/** "Starts in 5 min", "Starts in 3 hours" or "In 2 days". `now` is in epoch milliseconds. */
export function formatCountdown({ startsAt, centre }: Schedule, now: number): string {
  const minuteCount = Math.ceil((Date.parse(startsAt) - now) / MINUTE_MS);
  if (minuteCount < 0) return `Started ${-minuteCount} min ago`;
  if (minuteCount === 0) return 'Starting now';
  if (minuteCount < 60) return `Starts in ${minuteCount} min`;
  const hourCount = Math.floor(minuteCount / 60);
  if (hourCount <= 24) return `Starts in ${formatCount(hourCount, 'hour')}`;
  const dayCount = countDaysBetween(
    getZonedTime(now, centre?.timeZone).date,
    getZonedTime(startsAt, centre?.timeZone).date,
  );
  return `In ${formatCount(dayCount, 'day')}`;
}

/** "Video with Claire Martin" or "Avens Lyon with Claire Martin". */
export function describeConsultation({
  mode,
  centre,
  midwifeName,
}: Pick<Appointment, 'mode' | 'centre' | 'midwifeName'>): string {
  return `${centre?.name ?? MODE_LABELS[mode]} with ${midwifeName || 'a midwife'}`;
}

function formatZonedTime(instant: Timestamp, timeZone: string | undefined): string {
  const time = formatDate(instant, 'time', timeZone);
  const zoneLabel = getTimeZoneLabel(instant, timeZone);
  return zoneLabel ? `${time} (${zoneLabel})` : time;
}
