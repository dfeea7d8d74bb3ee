import { getMonthStart, listMonthWeeks } from './month';

test.each([
  ['2027-01-31', 1, '2027-02-01'],
  ['2027-01-09', -1, '2026-12-01'],
  ['2027-03-28', 0, '2027-03-01'],
])('getMonthStart(%s, %i) is %s', (date, monthOffset, expected) => {
  expect(getMonthStart(date, monthOffset)).toBe(expected);
});

test.each([
  [0, 1],
  [1, 0],
  [6, 2],
])('with first weekday %i, a Monday is in column %i', (firstWeekday, expected) => {
  const [firstWeek] = listMonthWeeks('2027-03-01', firstWeekday);

  expect(firstWeek.indexOf('2027-03-01')).toBe(expected);
});

test.each([
  ['2027-02-01', 4],
  ['2027-03-01', 5],
  ['2027-05-01', 6],
])('the month of %s has %i weeks from Monday', (monthStartDate, expected) => {
  expect(listMonthWeeks(monthStartDate, 1)).toHaveLength(expected);
});

test('February of a leap year ends on the 29th', () => {
  expect(listMonthWeeks('2028-02-01', 1).flat().findLast(Boolean)).toBe('2028-02-29');
});
