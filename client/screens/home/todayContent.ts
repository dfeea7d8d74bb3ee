import { isLoggedDay } from '@/lib/cycle/loggedDay';
import { findPeriods, MAX_CYCLE_LENGTH, MIN_CYCLE_LENGTH } from '@/lib/cycle/periods';
import { getCycleStatus } from '@/lib/cycle/status';
import { countDaysBetween } from '@/lib/date/calendarDate';
import { formatDate } from '@/lib/date/formatDate';
import { formatCount } from '@/lib/text/formatCount';
import type { CalendarDate, CycleDay } from '@/services/api/generated';

import type { CycleRingProps } from './CycleRing';

export interface TodayContent {
  ring: CycleRingProps;
  title: string;
  detail?: string;
}

export const LOCKED_CONTENT: TodayContent = {
  ring: { icon: 'calendar' },
  title: 'Track your cycle',
  detail: 'Part of Avens Plus',
};

export const UNAVAILABLE_CONTENT: TodayContent = {
  ring: { icon: 'cloud-off' },
  title: 'Cycle not loaded yet',
  detail: 'We will keep trying.',
};

export function buildTodayContent(cycleDays: CycleDay[], today: CalendarDate): TodayContent {
  const periods = findPeriods(cycleDays);
  const status = getCycleStatus(periods, today);
  if (status.kind === 'no_data') {
    return {
      ring: { icon: 'droplet' },
      title: 'How do you feel?',
      detail: cycleDays.some(isLoggedDay)
        ? 'Every day counts, with or without a period.'
        : 'Log pain, symptoms or a period.',
    };
  }
  if (status.kind === 'no_recent_period') {
    return {
      ring: { icon: 'droplet' },
      title: 'No recent period',
      detail: `Your last one started on ${formatDate(status.lastPeriodStartDate, 'full')}.`,
    };
  }

  const { cycleDayNumber, forecast } = status;
  const period = periods.findLast(({ startDate }) => startDate <= today);
  const ring = {
    cycleDayNumber,
    cycleLength: forecast.prediction ? forecast.cycleLength : undefined,
    periodLength: period && countDaysBetween(period.startDate, period.endDate) + 1,
  };
  switch (status.kind) {
    case 'on_period':
      return { ring, title: `Day ${cycleDayNumber} of your period` };
    case 'no_prediction':
      return {
        ring,
        title: 'Log more periods',
        detail:
          status.forecast.reason === 'cycles_out_of_range'
            ? `Predictions need cycles of ${MIN_CYCLE_LENGTH} to ${MAX_CYCLE_LENGTH} days.`
            : 'There is no prediction yet.',
      };
    case 'overdue':
      return {
        ring,
        title: `Period expected ${formatCount(status.daysOverdue, 'day')} ago`,
        detail: 'Going by what you logged.',
      };
    case 'expected':
      return {
        ring,
        title:
          status.daysUntilPeriod === 0
            ? 'Your period may start today'
            : `Next period in about ${formatCount(status.daysUntilPeriod, 'day')}`,
      };
  }
}
