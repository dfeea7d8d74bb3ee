import { findPeriods } from '@/lib/cycle/periods';
import { summarizeCycles } from '@/lib/cycle/summary';
import { buildPainHeatMap } from '@/lib/trends/heatMap';
import { calculateTreatmentInsight } from '@/lib/trends/treatments';
import { calculateTrends } from '@/lib/trends/trends';
import { createDays, createPeriodDays } from '@/testing/cycleDays';
import { createAppointment } from '@/testing/fixtures/care';
import { createTreatment } from '@/testing/fixtures/tracking';

import { listCycleStats } from './cycleText';
import { describePainSeries } from './figureText';
import { describeHeatMap } from './heatMapText';
import { describeAppointments, describeTreatments } from './recordText';
import { describeSchedule, describeTreatmentInsight } from './treatmentText';

const TODAY = '2027-03-18';

test.each([
  [[28, 30], '29', 'From 2 cycles'],
  [[28], '28', 'From 1 cycle'],
  [[50, 62, 48], '48–62', 'From 3 cycles'],
  [[], '–', 'Needs 2 periods'],
])('cycles of %j days give a length of %s', (lengths, value, caption) => {
  const cycles = summarizeCycles(findPeriods(createPeriodDays(lengths, '2027-03-01')));

  expect(listCycleStats(cycles)[0]).toMatchObject({ value, caption });
});

test('a series of zeros has no peak', () => {
  const trends = calculateTrends(createDays('2027-03-01', 3, { pain: 0 }), TODAY);

  expect(describePainSeries(trends)).toBe('No pain on any logged day.');
});

test('pain logged on period days only supports no comparison', () => {
  const heatMap = buildPainHeatMap(createDays('2027-03-01', 5, { flow: 'heavy', pain: 8 }), TODAY);

  expect(describeHeatMap(heatMap.value)).toBe('');
});

test.each([
  [{ dose: '2 mg', schedule: 'daily' }, '2 mg · Daily'],
  [{ dose: '1 patch', schedule: 'weekly', weekday: 0 }, '1 patch · Every Sunday'],
  [{ dose: '', schedule: 'as_needed' }, 'As needed'],
])('schedule %j reads "%s"', (fields, expected) => {
  expect(describeSchedule(createTreatment(fields))).toBe(expected);
});

test('a comparison gives no average for a side without pain levels', () => {
  const cycleDays = [
    ...createDays('2027-01-01', 14, { symptoms: ['fatigue'] }),
    ...createDays('2027-02-01', 14, { pain: 3, activityImpact: 'none' }),
  ];
  const treatment = createTreatment({ schedule: 'daily', startDate: '2027-02-01' });

  const actual = describeTreatmentInsight(
    calculateTreatmentInsight(treatment, cycleDays, [], TODAY),
  );

  expect(actual).toBe(
    '90 days before: too few pain logs for an average. First 90 days: average pain 3.0 from 14 logged days, plans missed on 0 of 14 logged days.',
  );
});

test('a list of treatments names two and counts the rest', () => {
  const treatments = ['Dienogest', 'Ibuprofen', 'Iron'].map((name) => createTreatment({ name }));

  expect(describeTreatments(treatments)).toBe('Dienogest, Ibuprofen and 1 more');
});

test('a cancelled appointment is not the next one', () => {
  const appointments = [
    createAppointment({ status: 'cancelled', startsAt: '2027-04-01T10:00:00Z' }),
  ];

  expect(describeAppointments(appointments, Date.parse(TODAY))).toMatch(/^None upcoming/);
});
