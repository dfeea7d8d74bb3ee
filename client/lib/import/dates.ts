import { addCalendarDays } from '@/lib/date/calendarDate';
import type { CalendarDate } from '@/services/api/generated';

import type { DateOrder, ImportFailure } from './types';

const MIN_YEAR = 1900;
/** Two-digit years below this are 20xx, as in POSIX strptime. */
const CENTURY_PIVOT = 69;
const MAX_DATE_TEXT_LENGTH = 64;
/** Day 0 of the serial numbers that a spreadsheet writes for an unformatted date. */
const SPREADSHEET_EPOCH = '1899-12-30';
const MONTH_NAMES = [
  'january',
  'february',
  'march',
  'april',
  'may',
  'june',
  'july',
  'august',
  'september',
  'october',
  'november',
  'december',
];

const TIME_SUFFIX = /(?:t|\s+(?:at\s+)?)\d{1,2}:\d{2}.*$/;
const WEEKDAY_PREFIX = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
const ORDINAL_SUFFIX = /(\d)(?:st|nd|rd|th)(?: of)?/;
const SEPARATORS = /[\s,./'\u2010-\u2015\u2212-]+/;

function toFullYear(year: string): number {
  if (year.length !== 2) return Number(year);
  return Number(year) + (Number(year) < CENTURY_PIVOT ? 2000 : 1900);
}

/** 0 for a name that is not a month's. */
function toMonthNumber(month: string): number {
  if (/^\d{1,2}$/.test(month)) return Number(month);
  return MONTH_NAMES.findIndex((name) => month.length >= 3 && name.startsWith(month)) + 1;
}

function buildDate(year: string, month: string, day: string): CalendarDate | null {
  if (!/^(?:\d{2}|\d{4})$/.test(year) || !/^\d{1,2}$/.test(day)) return null;
  const fullYear = toFullYear(year);
  const monthIndex = toMonthNumber(month) - 1;
  // Date.UTC carries an out-of-range day or month into another month.
  const date = new Date(Date.UTC(fullYear, monthIndex, Number(day)));
  return fullYear >= MIN_YEAR && date.getUTCMonth() === monthIndex
    ? date.toISOString().slice(0, 10)
    : null;
}

function parseDigits(digits: string): CalendarDate | null {
  if (/^\d{5}$/.test(digits)) return addCalendarDays(SPREADSHEET_EPOCH, Number(digits));
  if (/^\d{8}$/.test(digits)) {
    return buildDate(digits.slice(0, 4), digits.slice(4, 6), digits.slice(6));
  }
  return null;
}

/** Reads the `YYYY-MM-DD` that starts `text`, converting no time zone. */
export function parseIsoDate(text: string): CalendarDate | null {
  const [, year = '', month = '', day = ''] = /^(\d{4})-(\d{2})-(\d{2})/.exec(text) ?? [];
  return buildDate(year, month, day);
}

/** Reads a date as people and spreadsheets spell it, ignoring a weekday and a time of day. */
export function parseDateCell(cell: string, dateOrder: DateOrder): CalendarDate | null {
  const text = cell.trim().toLowerCase();
  if (text.length > MAX_DATE_TEXT_LENGTH) return null;
  const parts = text
    .replace(TIME_SUFFIX, '')
    .replace(WEEKDAY_PREFIX, '')
    .replace(ORDINAL_SUFFIX, '$1')
    .split(SEPARATORS)
    .filter(Boolean);
  const [first = '', second = '', third = ''] = parts;

  if (parts.length === 1) return parseDigits(first);
  if (parts.length !== 3) return null;
  if (/^\d{4}$/.test(first)) return buildDate(first, second, third);
  const isMonthFirst = /\D/.test(first) || (dateOrder === 'month_first' && /\d/.test(second));
  return isMonthFirst ? buildDate(third, first, second) : buildDate(third, second, first);
}

/** True for dates such as 26-03-01 and 26-03-02, whose last part varies too much to be a year. */
function hasAmbiguousYear(cells: readonly string[]): boolean {
  const matches = cells
    .map((cell) => /^\s*(\d\d)\D(\d\d?)\D(\d\d)\b/.exec(cell))
    .filter((match) => match !== null);
  const countDistinctValues = (groupIndex: number): number =>
    new Set(matches.map((match) => match[groupIndex])).size;
  return countDistinctValues(3) > Math.max(countDistinctValues(1), countDistinctValues(2));
}

/** Takes the order from dates that are valid in one order only, and else from `chosenOrder`. */
export function resolveDateOrder(
  cells: readonly string[],
  chosenOrder?: DateOrder,
): { success: true; dateOrder: DateOrder } | ImportFailure {
  if (hasAmbiguousYear(cells)) return { success: false, cause: 'ambiguous_year' };

  const readings = cells
    .map((cell) => ({
      cell,
      dayFirst: parseDateCell(cell, 'day_first'),
      monthFirst: parseDateCell(cell, 'month_first'),
    }))
    .filter(({ dayFirst, monthFirst }) => dayFirst !== monthFirst);

  const monthFirstOnly = readings.find(({ dayFirst }) => dayFirst === null);
  const dayFirstOnly = readings.find(({ monthFirst }) => monthFirst === null);
  if (dayFirstOnly && !monthFirstOnly) return { success: true, dateOrder: 'day_first' };
  if (monthFirstOnly && !dayFirstOnly) return { success: true, dateOrder: 'month_first' };

  const ambiguousReading =
    readings.find(({ dayFirst, monthFirst }) => dayFirst && monthFirst) ?? readings[0];
  return ambiguousReading && !chosenOrder
    ? { success: false, cause: 'ambiguous_date_order', example: ambiguousReading.cell.trim() }
    : { success: true, dateOrder: chosenOrder ?? 'day_first' };
}
