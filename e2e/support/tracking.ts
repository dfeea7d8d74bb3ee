import { randomUUID } from 'node:crypto';

import { addCalendarDays } from '@/lib/date/calendarDate';
import type { CalendarDate, CycleDay, Treatment } from '@/services/api/generated';
import { createTreatment } from '@/testing/fixtures/tracking';

import type { TestUser } from './users';

/** Relative to today in the browser's time zone. */
export function getRelativeDate(dayOffset: number): CalendarDate {
  const today = new Date().toLocaleDateString('en-CA', { timeZone: 'Europe/Paris' });
  return addCalendarDays(today, dayOffset);
}

const stampChange = <Change>(change: Change) => ({
  ...change,
  updatedAt: new Date().toISOString(),
});

export async function saveCycleDays({ api }: TestUser, cycleDays: CycleDay[]) {
  await api.saveCycleDays({ body: { changes: cycleDays.map(stampChange) } });
}

export async function saveTreatment({ api }: TestUser, overrides: Partial<Treatment> = {}) {
  const treatment = createTreatment({
    id: randomUUID(),
    startDate: getRelativeDate(-60),
    ...overrides,
  });
  await api.saveTreatments({ body: { changes: [stampChange(treatment)] } });
  return treatment;
}

export async function saveDoses({ api }: TestUser, { id, dose }: Treatment, dates: CalendarDate[]) {
  const changes = dates.map((date) => stampChange({ treatmentId: id, date, dose, taken: true }));
  await api.saveTreatmentLogs({ body: { changes } });
}
