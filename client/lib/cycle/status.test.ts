import { createPeriodDays } from '@/testing/cycleDays';

import { findPeriods } from './periods';
import { getCycleStatus } from './status';

test('has no data without a period', () => {
  expect(getCycleStatus([], '2027-03-18')).toEqual({ kind: 'no_data' });
});

test.each([
  [
    '2027-02-28',
    { kind: 'no_prediction', cycleDayNumber: 30, forecast: { reason: 'too_few_cycles' } },
  ],
  ['2027-03-05', { kind: 'on_period', cycleDayNumber: 5 }],
  ['2027-03-18', { kind: 'expected', cycleDayNumber: 18, daysUntilPeriod: 12 }],
  ['2027-03-30', { kind: 'expected', daysUntilPeriod: 0 }],
  ['2027-04-02', { kind: 'overdue', cycleDayNumber: 33, daysOverdue: 3 }],
  ['2027-05-31', { kind: 'no_recent_period', lastPeriodStartDate: '2027-03-01' }],
])('the status on %s is %j', (today, expected) => {
  const periods = findPeriods(createPeriodDays([28, 30], '2027-03-01'));

  expect(getCycleStatus(periods, today)).toMatchObject(expected);
});
