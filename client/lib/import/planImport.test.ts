import type { CycleDay } from '@/services/api/generated';
import { createDays, createPeriodDays } from '@/testing/cycleDays';

import { planImport } from './planImport';

const date = '2027-03-01';
const TODAY = '2027-03-18';

function planDays(cycleDays: CycleDay[], existingDays: CycleDay[] = []) {
  return planImport({ cycleDays, skipped: [] }, existingDays, TODAY);
}

test('fills only absent fields, stamped with the epoch', () => {
  expect(planDays([{ date, flow: 'heavy', pain: 0 }], [{ date, flow: 'none' }]).changes).toEqual([
    { date, pain: 0, updatedAt: '1970-01-01T00:00:00.000Z' },
  ]);
});

test('leaves cleared fields cleared', () => {
  expect(
    planDays([{ date, pain: 4, symptoms: ['cramps'] }], [{ date, pain: null, symptoms: [] }])
      .changes,
  ).toEqual([]);
});

test('skips days after today', () => {
  expect(planDays(createDays(TODAY, 3, { flow: 'medium' }))).toMatchObject({
    changes: [{ date: TODAY }],
    skipped: [{ reason: 'future_date', count: 2 }],
  });
});

test('gives the preview figures', () => {
  expect(planDays(createPeriodDays([28, 30], date))).toMatchObject({
    dateRange: { startDate: '2027-01-02', endDate: '2027-03-05' },
    periodCount: 3,
  });
});

test('adds nothing on a repeat', () => {
  const cycleDays = createPeriodDays([28, 30], date);

  expect(planDays(cycleDays, planDays(cycleDays).changes)).toMatchObject({
    changes: [],
    dateRange: null,
    periodCount: 0,
    skipped: [{ reason: 'already_logged', count: 15 }],
  });
});
