import type { CycleDay } from '@/services/api/generated';

import { getRelativeDate, saveCycleDays } from './tracking';
import type { TestUser } from './users';

export const MAX_CHANGE_COUNT = 500;

type DayFields = Omit<CycleDay, 'date'>;

/** Saves `days` (oldest first) on consecutive dates that end yesterday. A null day is not logged. */
export async function saveDiary(user: TestUser, days: (DayFields | null)[]): Promise<CycleDay[]> {
  const cycleDays = days.flatMap((fields, index) =>
    fields ? { ...fields, date: getRelativeDate(index - days.length) } : [],
  );
  for (let offset = 0; offset < cycleDays.length; offset += MAX_CHANGE_COUNT) {
    await saveCycleDays(user, cycleDays.slice(offset, offset + MAX_CHANGE_COUNT));
  }
  return cycleDays;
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
