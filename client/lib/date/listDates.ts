import type { CalendarDate } from '@/services/api/generated';

import { addCalendarDays } from './calendarDate';

/** `dayCount` consecutive dates, beginning with `startDate`. */
export function listDates(startDate: CalendarDate, dayCount: number): CalendarDate[] {
  return Array.from({ length: dayCount }, (_, dayIndex) => addCalendarDays(startDate, dayIndex));
}
