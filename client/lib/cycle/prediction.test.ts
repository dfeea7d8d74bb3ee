import fc from 'fast-check';

import { addCalendarDays } from '@/lib/date/calendarDate';
import { createPeriodDays } from '@/testing/cycleDays';

import { findPeriods } from './periods';
import { calculateForecast, predictNextPeriod } from './prediction';

const LAST_START_DATE = '2027-03-01';
const TODAY = '2027-03-18';

test.each([
  [[28, 30], 29, 26, 32],
  [[28, 29], 29, 26, 32],
  [[24, 35, 28, 30], 29, 24, 34],
  [[28, 30, 117, 29], 29, 26, 32],
  [[21, 45], 33, 26, 40],
  [[45, 28, 28, 28, 28, 28, 28], 28, 25, 31],
])('cycles of %j predict %i days, likely %i to %i', (cycleLengths, length, earliest, latest) => {
  expect(predictNextPeriod(createPeriodDays(cycleLengths, LAST_START_DATE), TODAY)).toEqual({
    startDate: addCalendarDays(LAST_START_DATE, length),
    earliestDate: addCalendarDays(LAST_START_DATE, earliest),
    latestDate: addCalendarDays(LAST_START_DATE, latest),
  });
});

test.each([
  [[28], 'too_few_cycles'],
  [[20, 46], 'cycles_out_of_range'],
  [[50, 62, 48], 'cycles_out_of_range'],
  [[28, 30, 50, 62, 48], 'cycles_out_of_range'],
])('cycles of %j give no prediction: %s', (cycleLengths, reason) => {
  const periods = findPeriods(createPeriodDays(cycleLengths, LAST_START_DATE));

  expect(calculateForecast(periods, TODAY)).toEqual({ prediction: null, reason });
});

describe('with cycles of 28 and 30 days', () => {
  const cycleDays = createPeriodDays([28, 30], LAST_START_DATE);

  test('does not roll the prediction forward', () => {
    expect(predictNextPeriod(cycleDays, '2027-05-30')?.startDate).toBe('2027-03-30');
  });

  test('predicts nothing 91 days after the last start', () => {
    expect(predictNextPeriod(cycleDays, '2027-05-31')).toBeNull();
  });

  test('predicts a period of the usual length', () => {
    expect(calculateForecast(findPeriods(cycleDays), TODAY)).toMatchObject({
      predictedDates: ['2027-03-30', '2027-03-31', '2027-04-01', '2027-04-02', '2027-04-03'],
    });
  });

  test('ignores input order', () => {
    const permutations = fc.shuffledSubarray(cycleDays, { minLength: cycleDays.length });

    fc.assert(
      fc.property(permutations, (shuffledDays) => {
        expect(predictNextPeriod(shuffledDays, TODAY)).toEqual({
          startDate: '2027-03-30',
          earliestDate: '2027-03-27',
          latestDate: '2027-04-02',
        });
      }),
      { seed: 1 },
    );
  });
});
