import { addCalendarDays, toCalendarDate } from '@/lib/date/calendarDate';
import type { CycleDay } from '@/services/api/generated';

import type { TestUser } from './users';

const MAX_CHANGE_COUNT = 500;

type DayFields = Omit<CycleDay, 'date'>;

export const getPastDate = (daysAgo: number) =>
  addCalendarDays(toCalendarDate(new Date()), -daysAgo);

/** Saves `days` (oldest first) on consecutive dates that end yesterday. A null day is not logged. */
export async function saveDiary({ api }: TestUser, days: (DayFields | null)[]) {
  const updatedAt = new Date().toISOString();
  const changes = days.flatMap((fields, index) =>
    fields ? { ...fields, date: getPastDate(days.length - index), updatedAt } : [],
  );
  for (let offset = 0; offset < changes.length; offset += MAX_CHANGE_COUNT) {
    await api.saveCycleDays({
      body: { changes: changes.slice(offset, offset + MAX_CHANGE_COUNT) },
    });
  }
}

/** Every day of one cycle: a painful five-day period, mild days, then rising pain. */
export function buildCycle(length: number): DayFields[] {
  return Array.from({ length }, (_, dayIndex): DayFields => {
    if (dayIndex < 5) {
      return {
        flow: 'medium',
        pain: 8 - dayIndex,
        symptoms: dayIndex < 3 ? ['cramps', 'fatigue', 'painful_bowel_movements'] : ['fatigue'],
        activityImpact: dayIndex === 0 ? 'missed' : 'limited',
      };
    }
    return dayIndex >= length - 3
      ? { pain: 5, symptoms: ['bloating'], activityImpact: 'none' }
      : { pain: dayIndex % 3, activityImpact: 'none' };
  });
}
