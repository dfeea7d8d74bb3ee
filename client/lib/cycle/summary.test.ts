import { createPeriodDays } from '@/testing/cycleDays';

import { findPeriods } from './periods';
import { summarizeCycles } from './summary';

function summarizeLengths(cycleLengths: number[]) {
  return summarizeCycles(findPeriods(createPeriodDays(cycleLengths, '2027-03-01')));
}

test('has no figures without a completed cycle', () => {
  expect(summarizeLengths([])).toEqual({
    typical: null,
    recent: null,
    cycleCount: 0,
    lastPeriodStartDate: '2027-03-01',
    history: [],
  });
});

test('excludes an out-of-range cycle from the typical length', () => {
  expect(summarizeLengths([28, 30, 117, 29]).typical).toEqual({
    cycleLength: 29,
    cycleCount: 3,
    skippedCount: 1,
  });
});

test('includes an out-of-range cycle in the range', () => {
  expect(summarizeLengths([28, 30, 117, 29]).recent).toEqual({
    shortest: 28,
    longest: 117,
    periodLength: 5,
    cycleCount: 4,
  });
});

test('lists out-of-range cycles, newest first', () => {
  expect(summarizeLengths([50, 62, 48]).history).toMatchObject(
    [48, 62, 50].map((length) => ({ length, bleedingDayCount: 5, isInRange: false })),
  );
});
