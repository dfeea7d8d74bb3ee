import { addCalendarDays } from '@/lib/date/calendarDate';
import { listDates } from '@/lib/date/listDates';
import type { CalendarDate, CycleDay } from '@/services/api/generated';

/** `dayCount` consecutive days with the same `fields`. */
export function createDays(
  startDate: CalendarDate,
  dayCount: number,
  fields: Omit<CycleDay, 'date'>,
): CycleDay[] {
  return listDates(startDate, dayCount).map((date) => ({ date, ...fields }));
}

/** Five-day periods, `cycleLengths` apart (oldest first); the last starts on `lastStartDate`. */
export function createPeriodDays(cycleLengths: number[], lastStartDate: CalendarDate): CycleDay[] {
  return [...cycleLengths, 0].flatMap((_, cycleIndex) => {
    const offsetDays = cycleLengths.slice(cycleIndex).reduce((sum, length) => sum + length, 0);
    return createDays(addCalendarDays(lastStartDate, -offsetDays), 5, { flow: 'medium' });
  });
}
