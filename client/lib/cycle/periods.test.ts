import type { CycleDay } from '@/services/api/generated';
import { createDays, createPeriodDays } from '@/testing/cycleDays';

import { findCycles } from './cycles';
import { findPeriods, getCycleDayNumber } from './periods';

const januaryPeriod = createDays('2027-01-01', 3, { flow: 'medium' });

function findStartDates(cycleDays: CycleDay[]) {
  return findPeriods(cycleDays).map((period) => period.startDate);
}

test('joins bleeding days with two other days between them', () => {
  const cycleDays = ['2027-03-01', '2027-03-02', '2027-03-05'].map((date): CycleDay => ({
    date,
    flow: 'medium',
  }));

  expect(findPeriods(cycleDays)).toEqual([
    { startDate: '2027-03-01', endDate: '2027-03-05', bleedingDayCount: 3 },
  ]);
});

test('light bleeding three other days before heavier flow is not the start of a period', () => {
  const cycleDays: CycleDay[] = [{ date: '2026-12-28', flow: 'light' }, ...januaryPeriod];

  expect(findStartDates(cycleDays)).toEqual(['2027-01-01']);
});

test('keeps one period across a month boundary', () => {
  expect(findPeriods(createDays('2027-01-30', 4, { flow: 'heavy' }))).toEqual([
    { startDate: '2027-01-30', endDate: '2027-02-02', bleedingDayCount: 4 },
  ]);
});

test.each<Omit<CycleDay, 'date'>>([{ symptoms: ['spotting'] }, { flow: 'none' }, { flow: null }])(
  'starts no period from %j',
  (fields) => {
    expect(findPeriods(createDays('2027-01-01', 3, fields))).toEqual([]);
  },
);

test('extends a period with an episode 9 days after its start', () => {
  expect(findPeriods([...januaryPeriod, { date: '2027-01-10', flow: 'light' }])).toEqual([
    { startDate: '2027-01-01', endDate: '2027-01-10', bleedingDayCount: 4 },
  ]);
});

test.each([
  ['medium', '2027-01-11', 2],
  ['light', '2027-01-21', 1],
  ['light', '2027-01-22', 2],
] as const)(
  '%s flow on %s after a period on 1 January gives %i periods',
  (flow, date, expected) => {
    expect(findPeriods([...januaryPeriod, { date, flow }])).toHaveLength(expected);
  },
);

test('ignores a light day shortly before a period', () => {
  const periods = findPeriods([
    ...createPeriodDays([28, 28], '2027-02-26'),
    { date: '2027-02-20', flow: 'light' },
  ]);

  expect(findCycles(periods).map((cycle) => cycle.length)).toEqual([28, 28]);
});

test('ignores two light episodes shortly before a period', () => {
  expect(
    findStartDates([
      { date: '2027-02-01', flow: 'light' },
      { date: '2027-02-05', flow: 'light' },
      { date: '2027-02-10', flow: 'heavy' },
    ]),
  ).toEqual(['2027-02-10']);
});

test('starts a period from a light episode 10 days before a heavier one', () => {
  expect(
    findStartDates([
      { date: '2027-02-01', flow: 'light' },
      { date: '2027-02-11', flow: 'heavy' },
    ]),
  ).toEqual(['2027-02-01', '2027-02-11']);
});

test.each([
  ['2026-12-31', null],
  ['2027-01-01', 1],
  ['2027-04-01', 91],
  ['2027-04-02', null],
])('the cycle day of %s is %s', (date, expected) => {
  expect(getCycleDayNumber(findPeriods(januaryPeriod), date)).toBe(expected);
});
