import { parseISO } from 'date-fns/parseISO';

const OPTIONS_BY_STYLE = {
  /** 20 January 2027 */
  full: { day: 'numeric', month: 'long', year: 'numeric' },
  /** 20 Jan 2027 */
  short: { day: 'numeric', month: 'short', year: 'numeric' },
  /** Wednesday 20 January */
  weekdayDayMonth: { weekday: 'long', day: 'numeric', month: 'long' },
  /** 20 January */
  dayMonth: { day: 'numeric', month: 'long' },
  /** 20 Jan */
  dayShortMonth: { day: 'numeric', month: 'short' },
  monthYear: { month: 'long', year: 'numeric' },
  month: { month: 'long' },
  shortMonth: { month: 'short' },
  weekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
  narrowWeekday: { weekday: 'narrow' },
  time: { timeStyle: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof OPTIONS_BY_STYLE;

// Constructing a formatter costs far more than using one, and a month grid formats 31 dates.
const formatters = new Map<string, Intl.DateTimeFormat>();

/** Formats a Date, timestamp or calendar date in the device's locale and, by default, time zone. */
export function formatDate(value: Date | string, style: DateStyle, timeZone?: string): string {
  const key = `${style} ${timeZone} ${new Date().getTimezoneOffset()}`;
  const formatter =
    formatters.get(key) ??
    new Intl.DateTimeFormat(undefined, { ...OPTIONS_BY_STYLE[style], timeZone });
  formatters.set(key, formatter);
  return formatter.format(typeof value === 'string' ? parseISO(value) : value);
}

/** Formats HH:mm in the device's locale. */
export function formatTimeOfDay(time: string): string {
  return formatDate(`2000-01-01T${time}Z`, 'time', 'UTC');
}
