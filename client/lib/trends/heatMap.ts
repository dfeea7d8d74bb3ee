import { RECENT_CYCLE_COUNT } from '@/lib/cycle/cycles';
import { findPeriods } from '@/lib/cycle/periods';
import { countDaysBetween } from '@/lib/date/calendarDate';
import { listDates } from '@/lib/date/listDates';
import type { CalendarDate, CycleDay } from '@/services/api/generated';

import { createFigure, type Figure, MIN_LOGGED_DAY_COUNT, selectLoggedDays } from './figures';
import type { PainPoint } from './trends';

/** Long cycles keep their premenstrual days, while a gap in the diary cannot shrink every cell. */
export const MAX_HEAT_MAP_DAY_COUNT = 63;

export interface HeatMapRow {
  startDate: CalendarDate;
  /** Null for the cycle in progress. */
  cycleLength: number | null;
  /** Index 0 is cycle day 1. */
  cells: PainPoint[];
  /** True when the cycle runs past `MAX_HEAT_MAP_DAY_COUNT`, where `cells` ends. */
  isTruncated: boolean;
}

/** Pain by cycle day for the last six cycles, including the one in progress, newest first. */
export function buildPainHeatMap(
  cycleDays: readonly CycleDay[],
  today: CalendarDate,
): Figure<HeatMapRow[]> {
  const periods = findPeriods(cycleDays)
    .filter((period) => period.startDate <= today)
    .slice(-RECENT_CYCLE_COUNT);
  const loggedDays = selectLoggedDays(cycleDays, periods[0]?.startDate ?? today, today);
  const painByDate = new Map(loggedDays.map((day) => [day.date, day.pain]));

  const rows = periods.map(({ startDate, endDate }, periodIndex): HeatMapRow => {
    const nextPeriod = periods[periodIndex + 1];
    const cycleLength = nextPeriod ? countDaysBetween(startDate, nextPeriod.startDate) : null;
    const dayCount = cycleLength ?? countDaysBetween(startDate, today) + 1;
    const cells = listDates(startDate, Math.min(dayCount, MAX_HEAT_MAP_DAY_COUNT)).map((date) => ({
      date,
      pain: painByDate.get(date) ?? null,
      isPeriod: date <= endDate,
    }));
    return { startDate, cycleLength, cells, isTruncated: dayCount > cells.length };
  });

  const loggedCells = rows.flatMap((row) => row.cells).filter((cell) => cell.pain !== null);
  return createFigure(loggedCells.length, MIN_LOGGED_DAY_COUNT, () => rows.reverse());
}
