import { addCalendarDays } from '@/lib/date/calendarDate';
import { listDates } from '@/lib/date/listDates';
import type { CalendarDate, CycleDay } from '@/services/api/generated';

import {
  calculateMeanDays,
  findCycles,
  getLengthRange,
  MIN_CYCLE_COUNT,
  selectTypicalCycles,
} from './cycles';
import { findPeriods, getCycleDayNumber, type Period } from './periods';

const BASE_MARGIN_DAYS = 3;
/** The margin grows by one day for this many days between the shortest and longest cycle. */
const SPREAD_DAYS_PER_MARGIN_DAY = 5;

export interface Prediction {
  startDate: CalendarDate;
  earliestDate: CalendarDate;
  latestDate: CalendarDate;
}

export type NoPredictionReason = 'too_few_cycles' | 'cycles_out_of_range' | 'no_recent_period';

export interface AvailableForecast {
  prediction: Prediction;
  cycleLength: number;
  /** The days of the predicted period, for the calendar. */
  predictedDates: CalendarDate[];
}

export interface UnavailableForecast {
  prediction: null;
  reason: NoPredictionReason;
}

export type Forecast = AvailableForecast | UnavailableForecast;

/** The prediction with the figures behind it, or the reason why there is none. */
export function calculateForecast(periods: readonly Period[], today: CalendarDate): Forecast {
  const lastPeriod = periods.at(-1);
  if (!lastPeriod) return { prediction: null, reason: 'too_few_cycles' };
  if (lastPeriod.startDate < today && getCycleDayNumber(periods, today) === null) {
    return { prediction: null, reason: 'no_recent_period' };
  }

  const cycles = findCycles(periods);
  if (cycles.length < MIN_CYCLE_COUNT) return { prediction: null, reason: 'too_few_cycles' };
  const typicalCycles = selectTypicalCycles(cycles);
  if (typicalCycles.length === 0) return { prediction: null, reason: 'cycles_out_of_range' };

  const cycleLength = calculateMeanDays(typicalCycles, 'length');
  const { shortest, longest } = getLengthRange(typicalCycles);
  const marginDays =
    BASE_MARGIN_DAYS + Math.floor((longest - shortest) / SPREAD_DAYS_PER_MARGIN_DAY);
  const startDate = addCalendarDays(lastPeriod.startDate, cycleLength);
  return {
    prediction: {
      startDate,
      earliestDate: addCalendarDays(startDate, -marginDays),
      latestDate: addCalendarDays(startDate, marginDays),
    },
    cycleLength,
    predictedDates: listDates(startDate, calculateMeanDays(typicalCycles, 'periodLength')),
  };
}

/** `cycleDays` may be in any order. A prediction is not rolled forward once its date has passed. */
export function predictNextPeriod(
  cycleDays: readonly CycleDay[],
  today: CalendarDate,
): Prediction | null {
  return calculateForecast(findPeriods(cycleDays), today).prediction;
}
