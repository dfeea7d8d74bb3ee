import { findPeriods } from '@/lib/cycle/periods';
import { summarizeCycles } from '@/lib/cycle/summary';
import { buildPainHeatMap } from '@/lib/trends/heatMap';
import { calculateTreatmentInsight } from '@/lib/trends/treatments';
import { calculateTrends } from '@/lib/trends/trends';
import { createDays, createPeriodDays } from '@/testing/cycleDays';
import { createAppointment } from '@/testing/fixtures/care';
import { createRecord } from '@/testing/fixtures/record';
import { createTreatment } from '@/testing/fixtures/tracking';

import { listCycleStats } from './cycleText';
import { describePainSeries, listTrendStats } from './figureText';
import { describeHeatMap } from './heatMapText';
import { describeAppointments, describeTreatments } from './recordText';
import { describeSchedule, listComparisonStats } from './treatmentText';

const TODAY = '2027-03-18';

test.each([
  [[28, 30], '29', 'From 2 cycles'],
  [[28], '28', 'From 1 cycle'],
  [[50, 62, 48], '48–62', 'From 3 cycles'],
  [[28, 30, 117, 29], '29', 'From 3 of 4 cycles'],
  [[28, 30, 55, 60], '28–60', 'From 4 cycles'],
  [[], '–', 'Needs 2 periods'],
])('cycles of %j days give a length of %s', (lengths, value, caption) => {
  const cycles = summarizeCycles(findPeriods(createPeriodDays(lengths, '2027-03-01')));

  expect(listCycleStats(cycles)[0]).toMatchObject({ value, caption });
});

test('a series of zeros has no peak', () => {
  const trends = calculateTrends(createDays('2027-03-01', 3, { pain: 0 }), TODAY);

  expect(describePainSeries(trends)).toBe('No pain on any logged day.');
});

test('equal pain on and off the period is not a higher peak', () => {
  const cycleDays = [
    ...createDays('2027-03-01', 3, { flow: 'heavy', pain: 5 }),
    { date: '2027-03-10', pain: 5 },
  ];

  expect(describeHeatMap(buildPainHeatMap(cycleDays, TODAY).value)).toContain('in 0 of 1 cycle');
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

describe('a comparison', () => {
  const cycleDays = [
    ...createDays('2027-01-01', 14, { symptoms: ['fatigue'] }),
    ...createDays('2027-02-01', 14, { pain: 3 }),
  ];
  const treatment = createTreatment({ startDate: '2027-02-01' });
  const [before, since] = listComparisonStats(
    calculateTreatmentInsight(treatment, createRecord({ cycleDays }), TODAY),
  );

  test('gives no average for a side without pain levels', () => {
    expect(before.stats[0]).toEqual({ label: 'Average pain', value: '–', caption: 'Not logged' });
  });

  test('names the days that the treatment has run', () => {
    expect(since.title).toBe('First 46 days');
  });
});

test('missed plans state how many of the logged days have an answer', () => {
  const cycleDays = [
    ...createDays('2027-03-01', 2, { activityImpact: 'missed' }),
    ...createDays('2027-03-03', 5, { pain: 2 }),
  ];

  const actual = listTrendStats(calculateTrends(cycleDays, TODAY)).at(-1);

  expect(actual).toMatchObject({ value: '2', caption: 'Answered on 2 of 7 days' });
});

test('a count of one day has a singular label', () => {
  const cycleDays = [{ date: '2027-03-01', pain: 8, activityImpact: 'missed' }];

  const actual = listTrendStats(calculateTrends(cycleDays, TODAY)).map(({ label }) => label);

  expect(actual).toEqual(['Average pain', 'Day with pain 7–10', 'Day of plans missed']);
});

test('pain logged only outside a period is not called the average', () => {
  const cycleDays = [
    ...createPeriodDays([], '2027-03-01'),
    ...createDays('2027-03-10', 3, { pain: 2 }),
  ];

  const actual = listTrendStats(calculateTrends(cycleDays, TODAY));

  expect(actual[1]).toMatchObject({ label: 'Pain on other days', value: '2.0' });
});

test('a list of treatments names two and counts the rest', () => {
  const treatments = ['Dienogest', 'Ibuprofen', 'Iron'].map((name) => createTreatment({ name }));

  expect(describeTreatments(treatments)).toBe('Dienogest, Ibuprofen and 1 more');
});

test('a cancelled appointment is neither the next one nor an earlier one', () => {
  const appointments = [
    createAppointment({ status: 'cancelled', startsAt: '2027-04-01T10:00:00Z' }),
  ];

  expect(describeAppointments(appointments, Date.parse(TODAY))).toBe('None upcoming');
});
