import { countDaysBetween } from '@/lib/date/calendarDate';
import { calculateMean } from '@/lib/math/calculateMean';
import type { CalendarDate } from '@/services/api/generated';

import { MAX_CYCLE_LENGTH, MIN_CYCLE_LENGTH, type Period } from './periods';

export const RECENT_CYCLE_COUNT = 6;
export const MIN_CYCLE_COUNT = 2;
/** Older cycles stop being typical once this many of the latest are all out of range. */
const OUT_OF_RANGE_RUN_LENGTH = 3;

/** A completed cycle, from one period's start to the next. */
export interface Cycle {
  startDate: CalendarDate;
  length: number;
  /** Days from the period's first to its last bleeding day, inclusive. */
  periodLength: number;
  bleedingDayCount: number;
  isInRange: boolean;
}

/** Oldest first. The last period starts a cycle that is not complete, so it has no entry. */
export function findCycles(periods: readonly Period[]): Cycle[] {
  return periods.flatMap(({ startDate, endDate, bleedingDayCount }, periodIndex) => {
    const nextPeriod = periods[periodIndex + 1];
    if (!nextPeriod) return [];
    const length = countDaysBetween(startDate, nextPeriod.startDate);
    return {
      startDate,
      length,
      periodLength: countDaysBetween(startDate, endDate) + 1,
      bleedingDayCount,
      isInRange: length >= MIN_CYCLE_LENGTH && length <= MAX_CYCLE_LENGTH,
    };
  });
}

/** The last six in-range cycles; empty when `cycles` do not support a typical length. */
export function selectTypicalCycles(cycles: readonly Cycle[]): Cycle[] {
  const typicalCycles = cycles.filter((cycle) => cycle.isInRange).slice(-RECENT_CYCLE_COUNT);
  const isCurrent = cycles.slice(-OUT_OF_RANGE_RUN_LENGTH).some((cycle) => cycle.isInRange);
  return isCurrent && typicalCycles.length >= MIN_CYCLE_COUNT ? typicalCycles : [];
}

/** Whole days, halves rounded up. `cycles` must not be empty. */
export function calculateMeanDays(
  cycles: readonly Cycle[],
  field: 'length' | 'periodLength',
): number {
  return Math.round(calculateMean(cycles.map((cycle) => cycle[field])));
}

/** `cycles` must not be empty. */
export function getLengthRange(cycles: readonly Cycle[]): { shortest: number; longest: number } {
  const lengths = cycles.map((cycle) => cycle.length);
  return { shortest: Math.min(...lengths), longest: Math.max(...lengths) };
}
