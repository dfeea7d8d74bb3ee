import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';

import { addCalendarDays, toCalendarDate, toLocalDate } from '@/lib/date/calendarDate';
import type { CalendarDate, CycleDay, Treatment, TreatmentLog } from '@/services/api/generated';

import {
  calculateAveragePain,
  countMissedDays,
  type Figure,
  selectLoggedDays,
  TREND_DAY_COUNT,
} from './figures';

const MIN_COMPARISON_DAY_COUNT = 14;
const USAGE_MONTH_COUNT = 6;

export interface ComparisonSide {
  loggedDayCount: number;
  averagePain: Figure<number>;
  missedDays: Figure<number>;
}

export interface MonthlyUsage {
  monthStartDate: CalendarDate;
  dayCount: number;
}

export type TreatmentInsight = { treatment: Treatment } & (
  | { kind: 'comparison'; before: ComparisonSide; since: ComparisonSide }
  | {
      kind: 'insufficient_data';
      beforeDayCount: number;
      sinceDayCount: number;
      requiredDayCount: number;
    }
  /** The treatment's last six calendar months, oldest first; empty when no dose was logged. */
  | { kind: 'usage'; months: MonthlyUsage[] }
);

function getEarlierDate(first: CalendarDate, second: CalendarDate): CalendarDate {
  return first < second ? first : second;
}

function summarizeSide(loggedDays: CycleDay[]): ComparisonSide {
  return {
    loggedDayCount: loggedDays.length,
    averagePain: calculateAveragePain(loggedDays, MIN_COMPARISON_DAY_COUNT),
    missedDays: countMissedDays(loggedDays),
  };
}

function compareAroundStart(
  treatment: Treatment,
  cycleDays: readonly CycleDay[],
  lastDate: CalendarDate,
): TreatmentInsight {
  const { startDate } = treatment;
  const daysBefore = selectLoggedDays(
    cycleDays,
    addCalendarDays(startDate, -TREND_DAY_COUNT),
    addCalendarDays(startDate, -1),
  );
  const daysSince = selectLoggedDays(
    cycleDays,
    startDate,
    getEarlierDate(addCalendarDays(startDate, TREND_DAY_COUNT - 1), lastDate),
  );
  if (Math.min(daysBefore.length, daysSince.length) < MIN_COMPARISON_DAY_COUNT) {
    return {
      treatment,
      kind: 'insufficient_data',
      beforeDayCount: daysBefore.length,
      sinceDayCount: daysSince.length,
      requiredDayCount: MIN_COMPARISON_DAY_COUNT,
    };
  }
  return {
    treatment,
    kind: 'comparison',
    before: summarizeSide(daysBefore),
    since: summarizeSide(daysSince),
  };
}

function countMonthlyUsage(
  treatment: Treatment,
  treatmentLogs: readonly TreatmentLog[],
  lastDate: CalendarDate,
): MonthlyUsage[] {
  const doseDates = treatmentLogs
    .filter((log) => log.treatmentId === treatment.id && log.taken && log.date <= lastDate)
    .map((log) => log.date);
  if (doseDates.length === 0) return [];

  const firstDate = doseDates.reduce(getEarlierDate, treatment.startDate);
  return eachMonthOfInterval({ start: toLocalDate(firstDate), end: toLocalDate(lastDate) })
    .slice(-USAGE_MONTH_COUNT)
    .map(toCalendarDate)
    .map((monthStartDate) => {
      const month = monthStartDate.slice(0, 'YYYY-MM'.length);
      return {
        monthStartDate,
        dayCount: doseDates.filter((date) => date.startsWith(month)).length,
      };
    });
}

/**
 * A daily or weekly treatment compares the 90 days before its start with its first 90 days, up to
 * its end date. An as-needed one counts the days with a dose in each month.
 */
export function calculateTreatmentInsight(
  treatment: Treatment,
  cycleDays: readonly CycleDay[],
  treatmentLogs: readonly TreatmentLog[],
  today: CalendarDate,
): TreatmentInsight {
  const lastDate = getEarlierDate(treatment.endDate ?? today, today);
  return treatment.schedule === 'as_needed'
    ? { treatment, kind: 'usage', months: countMonthlyUsage(treatment, treatmentLogs, lastDate) }
    : compareAroundStart(treatment, cycleDays, lastDate);
}
