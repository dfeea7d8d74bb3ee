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
  /** The length that the prediction uses; null when the cycles do not support one. */
  typical: { cycleLength: number; cycleCount: number } | null;
  /** The last six cycles, out-of-range ones included; null without a completed cycle. */
  recent: { shortest: number; longest: number; periodLength: number; cycleCount: number } | null;
  cycleCount: number;
  lastPeriodStartDate: CalendarDate | null;
  /** Every completed cycle, newest first. */
  history: Cycle[];
}

export function summarizeCycles(periods: readonly Period[]): CycleSummary {
  const cycles = findCycles(periods);
  const typicalCycles = selectTypicalCycles(cycles);
  const recentCycles = cycles.slice(-RECENT_CYCLE_COUNT);
  return {
    typical:
      typicalCycles.length === 0
        ? null
        : {
            cycleLength: calculateMeanDays(typicalCycles, 'length'),
            cycleCount: typicalCycles.length,
          },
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
