import { countDaysBetween } from '@/lib/date/calendarDate';
import type { CalendarDate } from '@/services/api/generated';

import { getCycleDayNumber, type Period } from './periods';
import {
  type AvailableForecast,
  calculateForecast,
  type Forecast,
  type UnavailableForecast,
} from './prediction';

export type CycleStatus =
  | { kind: 'no_data' }
  | { kind: 'no_recent_period'; lastPeriodStartDate: CalendarDate }
  | { kind: 'on_period'; cycleDayNumber: number; forecast: Forecast }
  | { kind: 'no_prediction'; cycleDayNumber: number; forecast: UnavailableForecast }
  /** `daysUntilPeriod` is 0 on the predicted date. */
  | {
      kind: 'expected';
      cycleDayNumber: number;
      forecast: AvailableForecast;
      daysUntilPeriod: number;
    }
  | { kind: 'overdue'; cycleDayNumber: number; forecast: AvailableForecast; daysOverdue: number };

export function getCycleStatus(periods: readonly Period[], today: CalendarDate): CycleStatus {
  // A device in a later time zone can log a period that has not started by this device's today.
  const startedPeriods = periods.filter((period) => period.startDate <= today);
  const lastPeriod = startedPeriods.at(-1);
  if (!lastPeriod) return { kind: 'no_data' };

  const cycleDayNumber = getCycleDayNumber(startedPeriods, today);
  if (cycleDayNumber === null) {
    return { kind: 'no_recent_period', lastPeriodStartDate: lastPeriod.startDate };
  }

  const forecast = calculateForecast(startedPeriods, today);
  if (today <= lastPeriod.endDate) return { kind: 'on_period', cycleDayNumber, forecast };
  if (forecast.prediction === null) return { kind: 'no_prediction', cycleDayNumber, forecast };

  const daysUntilPeriod = countDaysBetween(today, forecast.prediction.startDate);
  return daysUntilPeriod >= 0
    ? { kind: 'expected', cycleDayNumber, forecast, daysUntilPeriod }
    : { kind: 'overdue', cycleDayNumber, forecast, daysOverdue: -daysUntilPeriod };
}
