import { isLoggedValue } from '@/lib/cycle/loggedDay';
import { calculateMean } from '@/lib/math/calculateMean';
import type { CalendarDate, CycleDay } from '@/services/api/generated';

export const TREND_DAY_COUNT = 90;
/** The fewest logged days behind an average, a share or a chart. */
export const MIN_LOGGED_DAY_COUNT = 3;
export const MAX_PAIN = 10;
export const MIN_SEVERE_PAIN = 7;

/** A result with the number of logged days it rests on. */
export type Figure<Value> =
  | { hasEnoughData: true; loggedDayCount: number; value: Value }
  | { hasEnoughData: false; loggedDayCount: number; requiredDayCount: number };

export function createFigure<Value>(
  loggedDayCount: number,
  requiredDayCount: number,
  calculateValue: () => Value,
): Figure<Value> {
  return loggedDayCount >= requiredDayCount
    ? { hasEnoughData: true, loggedDayCount, value: calculateValue() }
    : { hasEnoughData: false, loggedDayCount, requiredDayCount };
}

/** False for a day with only a flow or a note, which is no evidence of a symptom-free day. */
export function hasSymptomLog({
  pain,
  symptoms,
  painLocations,
  activityImpact,
}: CycleDay): boolean {
  return [pain, symptoms, painLocations, activityImpact].some(isLoggedValue);
}

/** The days that figures rest on. Both bounds are inclusive. */
export function selectLoggedDays(
  cycleDays: readonly CycleDay[],
  startDate: CalendarDate,
  endDate: CalendarDate,
): CycleDay[] {
  return cycleDays.filter(
    (day) => day.date >= startDate && day.date <= endDate && hasSymptomLog(day),
  );
}

/** Rounded to one decimal. Rests on the days that have a pain level. */
export function calculateAveragePain(
  cycleDays: readonly CycleDay[],
  requiredDayCount: number = MIN_LOGGED_DAY_COUNT,
): Figure<number> {
  const painLevels = cycleDays.flatMap((day) => day.pain ?? []);
  return createFigure(
    painLevels.length,
    requiredDayCount,
    () => Math.round(calculateMean(painLevels) * 10) / 10,
  );
}

/** Rests on the days that have an `activityImpact`. A count is exact, so one day is enough. */
export function countMissedDays(cycleDays: readonly CycleDay[]): Figure<number> {
  const impacts = cycleDays.flatMap((day) => day.activityImpact ?? []);
  return createFigure(
    impacts.length,
    1,
    () => impacts.filter((impact) => impact === 'missed').length,
  );
}

/** Rests on the days that have a pain level. A count is exact, so one day is enough. */
export function countSevereDays(cycleDays: readonly CycleDay[]): Figure<number> {
  const painLevels = cycleDays.flatMap((day) => day.pain ?? []);
  return createFigure(
    painLevels.length,
    1,
    () => painLevels.filter((pain) => pain >= MIN_SEVERE_PAIN).length,
  );
}
