import type { CycleDay } from '@/services/api/generated';

export const DAY_FIELDS = [
  'flow',
  'pain',
  'symptoms',
  'painLocations',
  'activityImpact',
  'note',
] as const satisfies (keyof CycleDay)[];

export type DayField = (typeof DAY_FIELDS)[number];

/** False for an absent or cleared field. Pain 0 and flow `none` are logged values. */
export function isLoggedValue(value: CycleDay[DayField]): boolean {
  return typeof value === 'number' || Boolean(value?.length);
}

/** False for a day whose fields were all cleared: sync keeps its row. */
export function isLoggedDay(cycleDay: CycleDay): boolean {
  return DAY_FIELDS.some((field) => isLoggedValue(cycleDay[field]));
}
