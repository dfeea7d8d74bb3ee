import { createDays } from '@/testing/cycleDays';

import { sortSymptomsByUsage } from './symptoms';
import { calculateTrends } from './trends';

const TODAY = '2027-03-31';
const cycleDays = [
  ...createDays('2027-03-01', 2, {
    flow: 'heavy',
    pain: 8,
    activityImpact: 'missed',
    symptoms: ['diarrhoea', 'nausea'],
  }),
  ...createDays('2027-03-03', 1, { flow: 'light', pain: 3, activityImpact: 'limited' }),
  ...createDays('2027-03-10', 3, { pain: 0 }),
  ...createDays('2027-03-13', 1, { pain: null, symptoms: ['diarrhoea'] }),
];
const trends = calculateTrends(cycleDays, TODAY);

test('covers the 90 days that end today', () => {
  expect(calculateTrends(createDays('2026-12-01', 150, { pain: 1 }), TODAY)).toMatchObject({
    startDate: '2027-01-01',
    loggedDayCount: 90,
  });
});

test.each([
  { date: '2027-03-01', pain: 8, isPeriod: true },
  { date: '2027-03-09', pain: null, isPeriod: false },
  { date: '2027-03-10', pain: 0, isPeriod: false },
  { date: '2027-03-13', pain: null, isPeriod: false },
])('the pain series contains %j', (expected) => {
  expect(trends.painSeries).toMatchObject({ value: expect.arrayContaining([expected]) });
});

test('averages pain on period days to one decimal', () => {
  expect(trends.periodPain).toEqual({ hasEnoughData: true, loggedDayCount: 3, value: 6.3 });
});

test('averages only the days that have a pain level', () => {
  expect(trends.otherPain).toEqual({ hasEnoughData: true, loggedDayCount: 3, value: 0 });
});

test('gives no average from two days', () => {
  expect(calculateTrends(createDays('2027-03-01', 2, { pain: 5 }), TODAY).otherPain).toEqual({
    hasEnoughData: false,
    loggedDayCount: 2,
    requiredDayCount: 3,
  });
});

test('counts days of missed plans', () => {
  expect(trends.missedDays).toEqual({ hasEnoughData: true, loggedDayCount: 3, value: 2 });
});

test('gives no count of missed plans when the effect was never logged', () => {
  expect(
    calculateTrends(createDays('2027-03-01', 20, { pain: 9 }), TODAY).missedDays.hasEnoughData,
  ).toBe(false);
});

test('does not count a cleared day as logged', () => {
  const clearedDays = createDays(TODAY, 1, {
    flow: null,
    pain: null,
    symptoms: [],
    painLocations: [],
    activityImpact: null,
    note: '',
  });

  expect(calculateTrends(clearedDays, TODAY).loggedDayCount).toBe(0);
});

test('orders symptoms by frequency', () => {
  expect(trends.symptomCounts).toMatchObject({
    loggedDayCount: 7,
    value: [
      { symptom: 'diarrhoea', dayCount: 3 },
      { symptom: 'nausea', dayCount: 2 },
    ],
  });
});

test('compares a symptom on period days with other days', () => {
  expect(trends.symptomShares[0]).toMatchObject({
    symptom: 'diarrhoea',
    periodDays: { loggedDayCount: 3, value: { dayCount: 2, percentage: 67 } },
    otherDays: { loggedDayCount: 4, value: { dayCount: 1, percentage: 25 } },
  });
});

test('lists the most used symptoms before the others', () => {
  expect(sortSymptomsByUsage(cycleDays, TODAY).slice(0, 6)).toEqual([
    'diarrhoea',
    'nausea',
    'cramps',
    'fatigue',
    'bloating',
    'spotting',
  ]);
});

test.each([{ flow: 'medium' }, { note: 'Private' }])(
  'a day with only %j does not dilute a symptom share',
  (fields) => {
    const actual = calculateTrends([...cycleDays, ...createDays('2027-02-01', 5, fields)], TODAY);

    expect(actual.symptomShares).toEqual(trends.symptomShares);
  },
);

test.each([
  ['2027-04-12', '2027-04-12'],
  ['2027-04-13', '2027-03-13'],
])('on %s, trends last logged on March 13 end on %s', (today, expected) => {
  expect(calculateTrends(cycleDays, today).endDate).toBe(expected);
});
