import type { CalendarDate, Weekday } from '@/services/api/generated';

import { addCalendarDays, toLocalDate } from './calendarDate';
import { formatDate } from './formatDate';

export const WEEK_DAY_COUNT = 7;
const REFERENCE_SUNDAY = '2023-01-01';

/** 0 (Sunday) to 6, as in the API. */
export function getWeekday(date: CalendarDate): Weekday {
  return toLocalDate(date).getDay();
}

export function listWeekdays(firstWeekday: Weekday): Weekday[] {
  return Array.from(
    { length: WEEK_DAY_COUNT },
    (_, index) => (firstWeekday + index) % WEEK_DAY_COUNT,
  );
}

export function formatWeekday(
  weekday: Weekday,
  style: 'weekday' | 'shortWeekday' | 'narrowWeekday',
): string {
  return formatDate(addCalendarDays(REFERENCE_SUNDAY, weekday), style);
}
