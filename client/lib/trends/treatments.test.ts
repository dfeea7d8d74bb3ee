import { createDays } from '@/testing/cycleDays';
import { createRecord } from '@/testing/fixtures/record';
import { createTreatment, createTreatmentLog } from '@/testing/fixtures/tracking';

import { calculateTreatmentInsight } from './treatments';

const TODAY = '2027-06-15';
const treatment = createTreatment({ startDate: '2027-03-01' });
const cycleDays = [
  ...createDays('2026-11-01', 120, { pain: 6, activityImpact: 'missed' }),
  ...createDays('2027-03-01', 100, { pain: 2, activityImpact: 'none' }),
];
const diary = createRecord({ cycleDays });

test('compares the 90 days before the start with the 90 days since', () => {
  expect(calculateTreatmentInsight(treatment, diary, TODAY)).toMatchObject({
    before: { loggedDayCount: 90, averagePain: { value: 6 }, missedDays: { value: 90 } },
    since: { loggedDayCount: 90, averagePain: { value: 2 }, missedDays: { value: 0 } },
  });
});

test('excludes days after the treatment ended', () => {
  expect(
    calculateTreatmentInsight({ ...treatment, endDate: '2027-03-14' }, diary, TODAY),
  ).toMatchObject({ since: { loggedDayCount: 14 } });
});

test('makes no comparison with 13 logged days on one side', () => {
  expect(calculateTreatmentInsight(treatment, diary, '2027-03-13')).toMatchObject({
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
    createRecord({ treatmentLogs }),
    '2027-04-10',
  );

  expect(actual).toMatchObject({
    months: [
      { monthStartDate: '2027-03-01', dayCount: 2 },
      { monthStartDate: '2027-04-01', dayCount: 0 },
    ],
  });
});

test('compares a restart with the pause only', () => {
  const earlierCourse = createTreatment({
    id: 'treatment-0',
    startDate: '2026-11-01',
    endDate: '2027-02-08',
    active: false,
  });

  const actual = calculateTreatmentInsight(
    treatment,
    { ...diary, treatments: [earlierCourse, treatment] },
    TODAY,
  );

  expect(actual).toMatchObject({ before: { dayCount: 20, loggedDayCount: 20 } });
});

test('omits a month without any diary entry from the usage', () => {
  const actual = calculateTreatmentInsight(
    { ...treatment, schedule: 'as_needed' },
    createRecord({ treatmentLogs: [createTreatmentLog({ date: '2027-05-02' })] }),
    TODAY,
  );

  expect(actual).toMatchObject({ months: [{ monthStartDate: '2027-05-01', dayCount: 1 }] });
});
