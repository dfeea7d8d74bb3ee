import { addCalendarDays, countDaysBetween, toCalendarDate, toLocalDate } from './calendarDate';

test('adds days across a year boundary', () => {
  expect(addCalendarDays('2026-12-30', 3)).toBe('2027-01-02');
});

test('counts whole days across daylight saving changes', () => {
  expect(countDaysBetween('2027-03-01', '2027-04-10')).toBe(40);
});

test('converts a late local time to its local date', () => {
  expect(toCalendarDate(new Date(2027, 0, 9, 23, 59))).toBe('2027-01-09');
});

test('converts a date to local midnight', () => {
  expect(toLocalDate('2027-01-09')).toEqual(new Date(2027, 0, 9));
});
