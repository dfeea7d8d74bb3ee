import type { Treatment } from '@/services/api/generated';
import { createDays } from '@/testing/cycleDays';

import { calculateTreatmentInsight } from './treatments';

const TODAY = '2027-06-15';
const treatment: Treatment = {
  id: 'treatment-1',
  name: 'Dienogest',
  dose: '2 mg',
  schedule: 'daily',
  active: true,
  startDate: '2027-03-01',
};
const cycleDays = [
  ...createDays('2026-11-01', 120, { pain: 6, activityImpact: 'missed' }),
  ...createDays('2027-03-01', 100, { pain: 2, activityImpact: 'none' }),
];

test('compares the 90 days before the start with the 90 days since', () => {
  expect(calculateTreatmentInsight(treatment, cycleDays, [], TODAY)).toMatchObject({
    before: { loggedDayCount: 90, averagePain: { value: 6 }, missedDays: { value: 90 } },
    since: { loggedDayCount: 90, averagePain: { value: 2 }, missedDays: { value: 0 } },
  });
});

test('excludes days after the treatment ended', () => {
  expect(
    calculateTreatmentInsight({ ...treatment, endDate: '2027-03-14' }, cycleDays, [], TODAY),
  ).toMatchObject({ since: { loggedDayCount: 14 } });
});

test('makes no comparison with 13 logged days on one side', () => {
  expect(calculateTreatmentInsight(treatment, cycleDays, [], '2027-03-13')).toMatchObject({
    kind: 'insufficient_data',
    beforeDayCount: 90,
    sinceDayCount: 13,
  });
});

test('counts the days per month on which an as-needed treatment was taken', () => {
  const log = { treatmentId: treatment.id, dose: '2 mg', taken: true };
  const treatmentLogs = [
    { ...log, date: '2027-03-01' },
    { ...log, date: '2027-03-31' },
    { ...log, date: '2027-04-01', taken: false },
    { ...log, date: '2027-04-02', treatmentId: 'treatment-2' },
  ];

  const actual = calculateTreatmentInsight(
    { ...treatment, schedule: 'as_needed' },
    [],
    treatmentLogs,
    '2027-04-10',
  );

  expect(actual).toMatchObject({
    months: [
      { monthStartDate: '2027-03-01', dayCount: 2 },
      { monthStartDate: '2027-04-01', dayCount: 0 },
    ],
  });
});
