import { TREATMENT_SCHEDULE_LABELS } from '@/constants/tracking';
import { formatDate } from '@/lib/date/formatDate';
import { formatWeekday } from '@/lib/date/weekday';
import { getDoseWeekday } from '@/lib/treatment/schedule';
import type { ComparisonSide, TreatmentInsight } from '@/lib/trends/treatments';
import type { Treatment } from '@/services/api/generated';

import { createStat, formatAverage, type Stat } from './figureText';

export const COMPARISON_CAVEAT =
  'These figures describe what was logged. They do not show that a treatment caused a change.';

/** "2 mg · Daily", "1 patch · Every Monday", "As needed". */
export function describeSchedule(treatment: Treatment): string {
  const { dose, schedule } = treatment;
  const scheduleText =
    schedule === 'weekly'
      ? `Every ${formatWeekday(getDoseWeekday(treatment), 'weekday')}`
      : TREATMENT_SCHEDULE_LABELS[schedule];
  return dose ? `${dose} · ${scheduleText}` : scheduleText;
}

/** "Since 20 Jan 2027", or both dates once stopped. */
export function describeTreatmentDates({ startDate, endDate }: Treatment): string {
  const startText = formatDate(startDate, 'short');
  return endDate ? `${startText} to ${formatDate(endDate, 'short')}` : `Since ${startText}`;
}

/** The sides have different numbers of answered days, so a bare count would mislead. */
function createMissedShareStat({ missedDays }: ComparisonSide): Stat {
  const stat = createStat(
    'Plans missed',
    missedDays,
    (dayCount) => `${dayCount} of ${missedDays.loggedDayCount}`,
  );
  return missedDays.hasEnoughData ? { ...stat, caption: 'Days answered' } : stat;
}

/** The side before the start, then the side since. */
export function listComparisonStats({
  before,
  since,
}: Record<'before' | 'since', ComparisonSide>): { title: string; stats: Stat[] }[] {
  const listStats = (side: ComparisonSide) => [
    createStat('Average pain', side.averagePain, formatAverage),
    createMissedShareStat(side),
  ];
  return [
    { title: `${before.dayCount} days before`, stats: listStats(before) },
    { title: `First ${since.dayCount} days`, stats: listStats(since) },
  ];
}

export function describeTreatmentInsight(
  insight: Exclude<TreatmentInsight, { kind: 'comparison' }>,
): string {
  switch (insight.kind) {
    case 'insufficient_data': {
      const beforeText = insight.followsEarlierCourse ? 'in the break before it' : 'before';
      return `A comparison needs ${insight.requiredDayCount} logged days on each side of the start. The diary has ${insight.beforeDayCount} ${beforeText} and ${insight.sinceDayCount} after.`;
    }
    case 'usage': {
      const monthTexts = insight.months.map(
        ({ monthStartDate, dayCount }) => `${dayCount} in ${formatDate(monthStartDate, 'month')}`,
      );
      return monthTexts.length > 0
        ? `Days used: ${monthTexts.join(', ')}.`
        : 'No recent doses logged.';
    }
  }
}
