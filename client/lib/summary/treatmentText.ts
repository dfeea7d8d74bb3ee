import { TREATMENT_SCHEDULE_LABELS } from '@/constants/tracking';
import { formatDate } from '@/lib/date/formatDate';
import { formatWeekday } from '@/lib/date/weekday';
import { formatCount } from '@/lib/text/formatCount';
import { getDoseWeekday } from '@/lib/treatment/schedule';
import { TREND_DAY_COUNT } from '@/lib/trends/figures';
import type { ComparisonSide, TreatmentInsight } from '@/lib/trends/treatments';
import type { Treatment } from '@/services/api/generated';

import { formatAverage } from './figureText';

export const COMPARISON_LABELS = {
  before: `${TREND_DAY_COUNT} days before`,
  since: `First ${TREND_DAY_COUNT} days`,
};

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

function describeSide({ averagePain, missedDays }: ComparisonSide): string {
  const painText = averagePain.hasEnoughData
    ? `average pain ${formatAverage(averagePain.value)} from ${formatCount(averagePain.loggedDayCount, 'logged day')}`
    : 'too few pain logs for an average';
  return missedDays.hasEnoughData
    ? `${painText}, plans missed on ${missedDays.value} of ${formatCount(missedDays.loggedDayCount, 'logged day')}`
    : painText;
}

export function describeTreatmentInsight(insight: TreatmentInsight): string {
  switch (insight.kind) {
    case 'comparison':
      return `${COMPARISON_LABELS.before}: ${describeSide(insight.before)}. ${COMPARISON_LABELS.since}: ${describeSide(insight.since)}.`;
    case 'insufficient_data':
      return `A comparison needs ${insight.requiredDayCount} logged days on each side of the start. The diary has ${insight.beforeDayCount} before and ${insight.sinceDayCount} after.`;
    case 'usage': {
      const monthTexts = insight.months.map(
        ({ monthStartDate, dayCount }) => `${dayCount} in ${formatDate(monthStartDate, 'month')}`,
      );
      return monthTexts.length > 0 ? `Days used: ${monthTexts.join(', ')}.` : 'No doses logged.';
    }
  }
}
