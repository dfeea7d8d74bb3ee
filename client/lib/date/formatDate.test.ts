import { formatDate } from './formatDate';

test.each(['Pacific/Pago_Pago', 'Pacific/Kiritimati'])(
  'a calendar date keeps its day in %s',
  (timeZone) => {
    expect(formatDate('2027-01-20', 'dayMonth', timeZone)).toContain('20');
  },
);

test('a timestamp takes the day of the given time zone', () => {
  expect(formatDate('2027-01-20T02:00:00Z', 'dayMonth', 'America/Los_Angeles')).toContain('19');
});
