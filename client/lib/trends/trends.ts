import { findPeriods, isPeriodDate } from '@/lib/cycle/periods';
import { addCalendarDays } from '@/lib/date/calendarDate';
import { listDates } from '@/lib/date/listDates';
import type { CalendarDate, CycleDay } from '@/services/api/generated';

import {
  calculateAveragePain,
  countMissedDays,
  countSevereDays,
  createFigure,
  type Figure,
  MIN_LOGGED_DAY_COUNT,
  selectLoggedDays,
  TREND_DAY_COUNT,
} from './figures';
import {
  calculateSymptomShares,
  countPainLocations,
  countSymptoms,
  type PainLocationCount,
  type SymptomCount,
  type SymptomShare,
} from './symptoms';

export interface PainPoint {
  date: CalendarDate;
  /** Null is a gap; 0 is a logged day without pain. */
  pain: number | null;
  isPeriod: boolean;
}

export interface Trends {
  startDate: CalendarDate;
  endDate: CalendarDate;
  /** Days with at least one logged field. */
  loggedDayCount: number;
  /** The logged days that fall in a period. */
  periodDayCount: number;
  /** One point per date, oldest first. */
  painSeries: Figure<PainPoint[]>;
  periodPain: Figure<number>;
  otherPain: Figure<number>;
  severeDays: Figure<number>;
  missedDays: Figure<number>;
  symptomCounts: Figure<SymptomCount[]>;
  symptomShares: SymptomShare[];
  painLocationCounts: PainLocationCount[];
}

/** The figures of the 90 days that end with `today`. `cycleDays` is the whole diary, in any order. */
export function calculateTrends(cycleDays: readonly CycleDay[], today: CalendarDate): Trends {
  const startDate = addCalendarDays(today, 1 - TREND_DAY_COUNT);
  const periods = findPeriods(cycleDays);
  const loggedDays = selectLoggedDays(cycleDays, startDate, today);
  const periodDays = loggedDays.filter((day) => isPeriodDate(periods, day.date));
  const otherDays = loggedDays.filter((day) => !isPeriodDate(periods, day.date));
  const painByDate = new Map(
    loggedDays.filter((day) => typeof day.pain === 'number').map((day) => [day.date, day.pain]),
  );

  return {
    startDate,
    endDate: today,
    loggedDayCount: loggedDays.length,
    periodDayCount: periodDays.length,
    painSeries: createFigure(painByDate.size, MIN_LOGGED_DAY_COUNT, () =>
      listDates(startDate, TREND_DAY_COUNT).map((date) => ({
        date,
        pain: painByDate.get(date) ?? null,
        isPeriod: isPeriodDate(periods, date),
      })),
    ),
    periodPain: calculateAveragePain(periodDays),
    otherPain: calculateAveragePain(otherDays),
    severeDays: countSevereDays(loggedDays),
    missedDays: countMissedDays(loggedDays),
    symptomCounts: createFigure(loggedDays.length, MIN_LOGGED_DAY_COUNT, () =>
      countSymptoms(loggedDays),
    ),
    symptomShares: calculateSymptomShares(periodDays, otherDays),
    painLocationCounts: countPainLocations(loggedDays),
  };
}
