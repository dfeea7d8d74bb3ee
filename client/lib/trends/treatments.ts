import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';

import type { Diary } from '@/lib/cycle/diary';
import {
  addCalendarDays,
  countDaysBetween,
  toCalendarDate,
  toLocalDate,
} from '@/lib/date/calendarDate';
import { listOtherCourses } from '@/lib/treatment/courses';
import type { CalendarDate, CycleDay, Treatment } from '@/services/api/generated';

import {
  calculateAveragePain,
  countMissedDays,
  type Figure,
  hasSymptomLog,
  selectLoggedDays,
  TREND_DAY_COUNT,
} from './figures';

const MIN_COMPARISON_DAY_COUNT = 14;
const USAGE_MONTH_COUNT = 6;

export interface ComparisonSide {
  /** The length of the compared range: 90 days at most. */
  dayCount: number;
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
      /** Whether an earlier course shortened the range before the start. */
      followsEarlierCourse: boolean;
    }
  /** Of the treatment's last six months, those with any diary entry, oldest first. */
  | { kind: 'usage'; months: MonthlyUsage[] }
);

function getEarlierDate(first: CalendarDate, second: CalendarDate): CalendarDate {
  return first < second ? first : second;
}

function summarizeSide(
  cycleDays: readonly CycleDay[],
  startDate: CalendarDate,
  dayCount: number,
): ComparisonSide {
  const loggedDays = selectLoggedDays(
    cycleDays,
    startDate,
    addCalendarDays(startDate, dayCount - 1),
  );
  return {
    dayCount,
    loggedDayCount: loggedDays.length,
    averagePain: calculateAveragePain(loggedDays, MIN_COMPARISON_DAY_COUNT),
    missedDays: countMissedDays(loggedDays),
  };
}

/** The days between the end of each earlier course and the start of `treatment`. */
function listPauseLengths(treatment: Treatment, treatments: readonly Treatment[]): number[] {
  const { startDate } = treatment;
  return listOtherCourses(treatment, treatments)
    .filter((course) => course.startDate < startDate)
    .map(({ endDate }) => Math.max(0, countDaysBetween(endDate ?? startDate, startDate) - 1));
}

function compareAroundStart(
  treatment: Treatment,
  { cycleDays, treatments }: Diary,
  lastDate: CalendarDate,
): TreatmentInsight {
  const { startDate } = treatment;
  const daysBefore = Math.min(TREND_DAY_COUNT, ...listPauseLengths(treatment, treatments));
  const daysSince = Math.min(TREND_DAY_COUNT, countDaysBetween(startDate, lastDate) + 1);
  const before = summarizeSide(cycleDays, addCalendarDays(startDate, -daysBefore), daysBefore);
  const since = summarizeSide(cycleDays, startDate, daysSince);
  if (Math.min(before.loggedDayCount, since.loggedDayCount) < MIN_COMPARISON_DAY_COUNT) {
    return {
      treatment,
      kind: 'insufficient_data',
      beforeDayCount: before.loggedDayCount,
      sinceDayCount: since.loggedDayCount,
      requiredDayCount: MIN_COMPARISON_DAY_COUNT,
      followsEarlierCourse: daysBefore < TREND_DAY_COUNT,
    };
  }
  return { treatment, kind: 'comparison', before, since };
}

function countMonthlyUsage(
  treatment: Treatment,
  { cycleDays, treatmentLogs }: Diary,
  lastDate: CalendarDate,
): MonthlyUsage[] {
  const takenLogs = treatmentLogs.filter(({ taken }) => taken);
  const doseDates = takenLogs
    .filter((log) => log.treatmentId === treatment.id && log.date <= lastDate)
    .map((log) => log.date);
  if (doseDates.length === 0) return [];

  const entries = [...takenLogs, ...cycleDays.filter(hasSymptomLog)];
  const firstDate = doseDates.reduce(getEarlierDate, treatment.startDate);
  return eachMonthOfInterval({ start: toLocalDate(firstDate), end: toLocalDate(lastDate) })
    .slice(-USAGE_MONTH_COUNT)
    .map(toCalendarDate)
    .flatMap((monthStartDate) => {
      const month = monthStartDate.slice(0, 'YYYY-MM'.length);
      if (!entries.some(({ date }) => date.startsWith(month))) return [];
      return {
        monthStartDate,
        dayCount: doseDates.filter((date) => date.startsWith(month)).length,
      };
    });
}

/**
 * A daily or weekly treatment compares the 90 days before its start, back to an earlier course, with
 * its first 90 days, up to its end date. An as-needed one counts the days with a dose in each month.
 */
export function calculateTreatmentInsight(
  treatment: Treatment,
  diary: Diary,
  today: CalendarDate,
): TreatmentInsight {
  const lastDate = getEarlierDate(treatment.endDate ?? today, today);
  return treatment.schedule === 'as_needed'
    ? { treatment, kind: 'usage', months: countMonthlyUsage(treatment, diary, lastDate) }
    : compareAroundStart(treatment, diary, lastDate);
}
