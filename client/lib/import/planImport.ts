import { DAY_FIELDS, isLoggedValue } from '@/lib/cycle/loggedDay';
import { findPeriods, isBleedingDay } from '@/lib/cycle/periods';
import type { CalendarDate, CycleDay, CycleDayChange } from '@/services/api/generated';

import { SkipLog } from './SkipLog';
import type { ParsedHistory, SkippedGroup } from './types';

/** Last write wins, so the epoch loses to every entry of hers, even one not yet synced. */
export const IMPORT_TIMESTAMP = '1970-01-01T00:00:00.000Z';

export interface ImportPlan {
  /** One change per day that gains a field, oldest first. Queue them with their `updatedAt`. */
  changes: CycleDayChange[];
  /** The first and last date in `changes`; null when there is nothing to add. */
  dateRange: { startDate: CalendarDate; endDate: CalendarDate } | null;
  /** The periods of the file that gain at least one bleeding day. */
  periodCount: number;
  /** What parsing skipped, followed by what the plan skips. */
  skipped: SkippedGroup[];
}

function countChangedPeriods(importedDays: CycleDay[], changes: CycleDayChange[]): number {
  const bleedingDates = changes.filter(isBleedingDay).map((change) => change.date);
  return findPeriods(importedDays).filter(({ startDate, endDate }) =>
    bleedingDates.some((date) => date >= startDate && date <= endDate),
  ).length;
}

/** Fills only fields absent from `existingDays`: null or [] is a field that she cleared. */
export function planImport(
  history: Pick<ParsedHistory, 'cycleDays' | 'skipped'>,
  existingDays: readonly CycleDay[],
  today: CalendarDate,
): ImportPlan {
  const existingDaysByDate = new Map(existingDays.map((day) => [day.date, day]));
  const skipLog = new SkipLog();
  const changes: CycleDayChange[] = [];

  for (const day of history.cycleDays) {
    if (day.date > today) {
      skipLog.add('future_date', day.date);
      continue;
    }
    const existingDay = existingDaysByDate.get(day.date);
    const importedFields = DAY_FIELDS.filter((field) => isLoggedValue(day[field]));
    const newFields = importedFields.filter((field) => existingDay?.[field] === undefined);
    if (newFields.length < importedFields.length) skipLog.add('already_logged', day.date);
    if (newFields.length > 0) {
      changes.push({
        date: day.date,
        updatedAt: IMPORT_TIMESTAMP,
        ...Object.fromEntries(newFields.map((field) => [field, day[field]])),
      });
    }
  }

  const startDate = changes[0]?.date;
  const endDate = changes.at(-1)?.date;
  return {
    changes,
    dateRange: startDate && endDate ? { startDate, endDate } : null,
    periodCount: countChangedPeriods(history.cycleDays, changes),
    skipped: [...history.skipped, ...skipLog.listGroups()],
  };
}
