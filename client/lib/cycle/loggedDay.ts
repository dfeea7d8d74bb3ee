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

export type DayFields = Pick<CycleDay, DayField>;

const CLEARED_FIELDS: Required<DayFields> = {
  flow: null,
  pain: null,
  symptoms: [],
  painLocations: [],
  activityImpact: null,
  note: null,
};

/** Clears only the logged fields, so that one set on another device meanwhile survives. */
export function buildClearedFields(cycleDay: CycleDay): DayFields {
  const loggedFields = DAY_FIELDS.filter((field) => isLoggedValue(cycleDay[field]));
  return Object.fromEntries(loggedFields.map((field) => [field, CLEARED_FIELDS[field]]));
}

/** Pain above 0 counts as a symptom. */
export function hasSymptoms({ pain, symptoms, painLocations }: CycleDay): boolean {
  return Boolean(pain) || isLoggedValue(symptoms) || isLoggedValue(painLocations);
}
