import { findPeriods, isBleedingDay, isPeriodDate } from '@/lib/cycle/periods';
import { addCalendarDays, countDaysBetween } from '@/lib/date/calendarDate';
import { listDates } from '@/lib/date/listDates';
import type { CalendarDate, CycleDay } from '@/services/api/generated';

import {
  calculateAveragePain,
  countMissedDays,
  countSevereDays,
  createFigure,
  type Figure,
  hasSymptomLog,
  MIN_LOGGED_DAY_COUNT,
  selectLoggedDays,
  TREND_DAY_COUNT,
} from './figures';
import {
  calculateSymptomShares,
  countPainLocations,
  countSymptoms,
  countWarningSigns,
  type PainLocationCount,
  type SymptomCount,
  type SymptomShare,
} from './symptoms';

/** After a longer gap, such as a lapsed subscription, trends end on the last logged day. */
const MAX_LOGGING_GAP_DAYS = 30;

export interface PainPoint {
  date: CalendarDate;
  /** Null is a gap; 0 is a logged day without pain. */
  pain: number | null;
  isPeriod: boolean;
}

export interface Trends {
  startDate: CalendarDate;
  endDate: CalendarDate;
  /** Whether `endDate` is today. */
  isCurrent: boolean;
  /** Whether a period falls in the range, even one logged as flow only. */
  hasPeriod: boolean;
  /** Includes bleeding between periods. */
  bleedingDayCount: number;
  heavyFlowDayCount: number;
  /** Days with a pain level, symptom, pain location or activity impact. */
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
  warningSignCounts: SymptomCount[];
  symptomShares: SymptomShare[];
  painLocationCounts: PainLocationCount[];
}

function findEndDate(cycleDays: readonly CycleDay[], today: CalendarDate): CalendarDate {
  const lastLoggedDate =
    cycleDays
      .filter(hasSymptomLog)
      .map(({ date }) => date)
      .sort()
      .at(-1) ?? today;
  return countDaysBetween(lastLoggedDate, today) > MAX_LOGGING_GAP_DAYS ? lastLoggedDate : today;
}

/** The figures of the latest 90 days. `cycleDays` is the whole diary, in any order. */
export function calculateTrends(cycleDays: readonly CycleDay[], today: CalendarDate): Trends {
  const endDate = findEndDate(cycleDays, today);
  const startDate = addCalendarDays(endDate, 1 - TREND_DAY_COUNT);
  const periods = findPeriods(cycleDays);
  const loggedDays = selectLoggedDays(cycleDays, startDate, endDate);
  const bleedingDays = cycleDays.filter(
    (day) => day.date >= startDate && day.date <= endDate && isBleedingDay(day),
  );
  const periodDays = loggedDays.filter((day) => isPeriodDate(periods, day.date));
  const otherDays = loggedDays.filter((day) => !isPeriodDate(periods, day.date));
  const painByDate = new Map(
    loggedDays.filter((day) => typeof day.pain === 'number').map((day) => [day.date, day.pain]),
  );

  return {
    startDate,
    endDate,
    isCurrent: endDate === today,
    hasPeriod: bleedingDays.some(({ date }) => isPeriodDate(periods, date)),
    bleedingDayCount: bleedingDays.length,
    heavyFlowDayCount: bleedingDays.filter(({ flow }) => flow === 'heavy').length,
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
    warningSignCounts: countWarningSigns(loggedDays),
    symptomShares: calculateSymptomShares(periodDays, otherDays),
    painLocationCounts: countPainLocations(loggedDays),
  };
}
