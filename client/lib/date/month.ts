import { addMonths } from 'date-fns/addMonths';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';

import type { CalendarDate, Weekday } from '@/services/api/generated';

import { toCalendarDate, toLocalDate } from './calendarDate';
import { listDates } from './listDates';
import { getWeekday, WEEK_DAY_COUNT } from './weekday';

/** The first day of the month that is `monthOffset` months after that of `date`. */
export function getMonthStart(date: CalendarDate, monthOffset = 0): CalendarDate {
  return toCalendarDate(addMonths(toLocalDate(`${date.slice(0, -2)}01`), monthOffset));
}

/** Rows of seven cells; a cell outside the month is undefined. */
export function listMonthWeeks(
  monthStartDate: CalendarDate,
  firstWeekday: Weekday,
): (CalendarDate | undefined)[][] {
  const dates = listDates(monthStartDate, getDaysInMonth(toLocalDate(monthStartDate)));
  const offset = (getWeekday(monthStartDate) - firstWeekday + WEEK_DAY_COUNT) % WEEK_DAY_COUNT;
  const weekCount = Math.ceil((offset + dates.length) / WEEK_DAY_COUNT);
  return Array.from({ length: weekCount }, (_week, weekIndex) =>
    Array.from(
      { length: WEEK_DAY_COUNT },
      (_cell, columnIndex) => dates[weekIndex * WEEK_DAY_COUNT + columnIndex - offset],
    ),
  );
}
