import { addCalendarDays, countDaysBetween } from '@/lib/date/calendarDate';
import { listDates } from '@/lib/date/listDates';
import { WEEK_DAY_COUNT } from '@/lib/date/weekday';
import type { CalendarDate } from '@/services/api/generated';

/** The server accepts slots up to a year ahead. */
const LAST_WEEK_INDEX = 51;

export interface Week {
  dates: CalendarDate[];
  startDate: CalendarDate;
  endDate: CalendarDate;
  previousStartDate?: CalendarDate;
  nextStartDate?: CalendarDate;
}

/** The week that contains `date`. Weeks are counted from `today`, so none has a past day. */
export function getWeek(date: CalendarDate, today: CalendarDate): Week {
  const weekIndex = Math.max(0, Math.floor(countDaysBetween(today, date) / WEEK_DAY_COUNT));
  const getStartDate = (index: number) => addCalendarDays(today, index * WEEK_DAY_COUNT);
  const startDate = getStartDate(weekIndex);
  return {
    dates: listDates(startDate, WEEK_DAY_COUNT),
    startDate,
    endDate: addCalendarDays(startDate, WEEK_DAY_COUNT - 1),
    previousStartDate: weekIndex > 0 ? getStartDate(weekIndex - 1) : undefined,
    nextStartDate: weekIndex < LAST_WEEK_INDEX ? getStartDate(weekIndex + 1) : undefined,
  };
}
