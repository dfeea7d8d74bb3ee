import type { CalendarDate } from '@/services/api/generated';

import {
  calculateMeanDays,
  type Cycle,
  findCycles,
  getLengthRange,
  RECENT_CYCLE_COUNT,
  selectTypicalCycles,
} from './cycles';
import type { Period } from './periods';

export interface CycleSummary {
  /**
   * The length that the prediction uses, with the out-of-range cycles that it skips. Null when the
   * cycles do not support one, or when half of the last six are out of range.
   */
  typical: { cycleLength: number; cycleCount: number; skippedCount: number } | null;
  /** The last six cycles, out-of-range ones included; null without a completed cycle. */
  recent: { shortest: number; longest: number; periodLength: number; cycleCount: number } | null;
  cycleCount: number;
  lastPeriodStartDate: CalendarDate | null;
  /** Every completed cycle, newest first. */
  history: Cycle[];
}

function summarizeTypicalCycles(cycles: readonly Cycle[]): CycleSummary['typical'] {
  const typicalCycles = selectTypicalCycles(cycles);
  const [firstCycle] = typicalCycles;
  const recentCycles = cycles.slice(-RECENT_CYCLE_COUNT);
  const outOfRangeCount = recentCycles.filter(({ isInRange }) => !isInRange).length;
  if (!firstCycle || outOfRangeCount >= recentCycles.length / 2) return null;
  return {
    cycleLength: calculateMeanDays(typicalCycles, 'length'),
    cycleCount: typicalCycles.length,
    skippedCount: cycles.length - cycles.indexOf(firstCycle) - typicalCycles.length,
  };
}

export function summarizeCycles(periods: readonly Period[]): CycleSummary {
  const cycles = findCycles(periods);
  const recentCycles = cycles.slice(-RECENT_CYCLE_COUNT);
  return {
    typical: summarizeTypicalCycles(cycles),
    recent:
      recentCycles.length === 0
        ? null
        : {
            ...getLengthRange(recentCycles),
            periodLength: calculateMeanDays(recentCycles, 'periodLength'),
            cycleCount: recentCycles.length,
          },
    cycleCount: cycles.length,
    lastPeriodStartDate: periods.at(-1)?.startDate ?? null,
    history: [...cycles].reverse(),
  };
}
