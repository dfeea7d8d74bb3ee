import { formatDate } from '@/lib/date/formatDate';
import { formatCount, selectNoun } from '@/lib/text/formatCount';
import { type Figure, MAX_PAIN, MIN_SEVERE_PAIN, TREND_DAY_COUNT } from '@/lib/trends/figures';
import type { PainPoint, Trends } from '@/lib/trends/trends';

/** Shown in place of a figure that the data does not support. */
export const NO_VALUE = '–';

export interface Stat {
  value: string;
  label: string;
  /** The data that the figure rests on, or still needs. */
  caption: string;
}

/** "6.4", "2.0". */
export function formatAverage(average: number): string {
  return average.toFixed(1);
}

/** "From 81 logged days". */
export function formatLoggedDays(dayCount: number): string {
  return `From ${formatCount(dayCount, 'logged day')}`;
}

export function createStat(
  label: string,
  figure: Figure<number>,
  formatValue: (value: number) => string = String,
): Stat {
  if (figure.hasEnoughData) {
    const caption = formatCount(figure.loggedDayCount, 'logged day');
    return { label, value: formatValue(figure.value), caption };
  }
  const missingDayCount = figure.requiredDayCount - figure.loggedDayCount;
  const caption =
    figure.loggedDayCount === 0
      ? 'Not logged'
      : `Needs ${formatCount(missingDayCount, 'more day')}`;
  return { label, value: NO_VALUE, caption };
}

/** "Last 90 days", or "90 days to 20 Jan 2027" when logging stopped earlier. */
export function describeTrendRange({ isCurrent, endDate }: Trends): string {
  return isCurrent
    ? `Last ${TREND_DAY_COUNT} days`
    : `${TREND_DAY_COUNT} days to ${formatDate(endDate, 'short')}`;
}

/** Its label is "Day" or "Days", followed by `qualifier`. */
function createDayCountStat(qualifier: string, figure: Figure<number>): Stat {
  const dayCount = figure.hasEnoughData ? figure.value : 0;
  return createStat(`${selectNoun(dayCount, 'Day')} ${qualifier}`, figure);
}

/** `activityImpact` is often skipped, so the caption relates its days to all logged days. */
function createMissedDaysStat({ missedDays, loggedDayCount }: Trends): Stat {
  const stat = createDayCountStat('of plans missed', missedDays);
  if (!missedDays.hasEnoughData || missedDays.loggedDayCount === loggedDayCount) return stat;
  return { ...stat, caption: `Answered on ${missedDays.loggedDayCount} of ${loggedDayCount} days` };
}

/** The three headline figures. Without a period in range, every day is an "other" day. */
export function listTrendStats(trends: Trends): Stat[] {
  const painStats = trends.hasPeriod
    ? [
        createStat('Pain on period days', trends.periodPain, formatAverage),
        createStat('Pain on other days', trends.otherPain, formatAverage),
      ]
    : [
        createStat('Average pain', trends.otherPain, formatAverage),
        createDayCountStat(`with pain ${MIN_SEVERE_PAIN}–${MAX_PAIN}`, trends.severeDays),
      ];
  return [...painStats, createMissedDaysStat(trends)];
}

/** The text alternative of the pain chart; empty when there is no chart. */
export function describePainSeries({ painSeries, severeDays }: Trends): string {
  if (!painSeries.hasEnoughData || !severeDays.hasEnoughData) return '';
  const peak = painSeries.value.reduce((highest, point) =>
    (point.pain ?? 0) >= (highest.pain ?? 0) ? point : highest,
  );
  if (!peak.pain) return 'No pain on any logged day.';
  const peakText = `Pain peaked at ${peak.pain} out of ${MAX_PAIN}, most recently on ${formatDate(peak.date, 'dayMonth')}.`;
  return severeDays.value === 0
    ? peakText
    : `${peakText} It was ${MIN_SEVERE_PAIN} or more on ${formatCount(severeDays.value, 'day')}.`;
}

/** "Pain 7 · Period day", "No pain", "Not logged". */
export function describePainPoint({ pain, isPeriod }: PainPoint): string {
  const loggedText = pain === 0 ? 'No pain' : `Pain ${pain}`;
  const painText = pain === null ? 'Not logged' : loggedText;
  return isPeriod ? `${painText} · Period day` : painText;
}
