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

function getFormatter(style: DateStyle, timeZone?: string): Intl.DateTimeFormat {
  const key = `${style} ${timeZone ?? new Date().getTimezoneOffset()}`;
  const formatter =
    formatters.get(key) ??
    new Intl.DateTimeFormat(undefined, { ...OPTIONS_BY_STYLE[style], timeZone });
  formatters.set(key, formatter);
  return formatter;
}

/** Formats a Date, timestamp or calendar date in the device's locale and, by default, time zone. */
export function formatDate(value: Date | string, style: DateStyle, timeZone?: string): string {
  // A calendar date bypasses the device's zone, on which Hermes's Date and Intl can disagree.
  if (typeof value === 'string' && value.length === 'YYYY-MM-DD'.length) {
    return getFormatter(style, 'UTC').format(new Date(value));
  }
  return getFormatter(style, timeZone).format(typeof value === 'string' ? parseISO(value) : value);
}

/** Formats HH:mm in the device's locale. */
export function formatTimeOfDay(time: string): string {
  return formatDate(`2000-01-01T${time}Z`, 'time', 'UTC');
}
