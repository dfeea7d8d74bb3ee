import { TREATMENT_SCHEDULE_LABELS } from '@/constants/tracking';
import { addCalendarDays } from '@/lib/date/calendarDate';
import { formatDate } from '@/lib/date/formatDate';
import { formatCount } from '@/lib/text/formatCount';
import { TREND_DAY_COUNT } from '@/lib/trends/figures';
import type { ComparisonSide, TreatmentInsight } from '@/lib/trends/treatments';
import type { Treatment } from '@/services/api/generated';

import { formatAverage } from './figureText';

/** Any Sunday, which is weekday 0. */
const REFERENCE_SUNDAY = '2000-01-02';

export const COMPARISON_LABELS = {
  before: `${TREND_DAY_COUNT} days before`,
  since: `First ${TREND_DAY_COUNT} days`,
};

export const COMPARISON_CAVEAT =
  'These figures describe what was logged. They do not show that a treatment caused a change.';

/** "2 mg · Daily", "1 patch · Every Monday", "As needed". */
export function describeSchedule({ dose, schedule, weekday }: Treatment): string {
  const scheduleText =
    schedule === 'weekly' && typeof weekday === 'number'
      ? `Every ${formatDate(addCalendarDays(REFERENCE_SUNDAY, weekday), 'weekday')}`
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
