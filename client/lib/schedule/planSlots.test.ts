import { planSlots } from './planSlots';

const NOW = Date.parse('2027-03-01T00:00:00Z');
const PATTERN = {
  dates: ['2027-03-26'],
  startTime: '09:00',
  endTime: '09:30',
  timeZone: 'Europe/Paris',
};

function listStarts(overrides: Partial<typeof PATTERN>) {
  const { startTimestamps } = planSlots({ ...PATTERN, ...overrides }, [], NOW);
  return startTimestamps.map((timestamp) => timestamp.slice(5, 16));
}

test('09:00 in Paris stays 09:00 across a DST change', () => {
  const actual = listStarts({ dates: ['2027-03-26', '2027-03-28', '2027-03-29'] });

  expect(actual).toEqual(['03-26T08:00', '03-28T07:00', '03-29T07:00']);
});

test('times that a DST change skips get no slot', () => {
  const actual = listStarts({ dates: ['2027-03-28'], startTime: '01:30', endTime: '03:30' });

  expect(actual).toEqual(['03-28T00:30', '03-28T01:00']);
});

test('a time that a DST change repeats gets one slot', () => {
  const actual = listStarts({ dates: ['2027-10-31'], startTime: '02:30', endTime: '03:30' });

  expect(actual).toEqual(['10-31T00:30', '10-31T02:00']);
});

test.each([
  ['Asia/Kathmandu', '03-25T18:15'],
  ['Pacific/Auckland', '03-25T11:00'],
  ['America/Los_Angeles', '03-26T07:00'],
  ['UTC', '03-26T00:00'],
])('midnight in %s resolves to %s UTC', (timeZone, expected) => {
  expect(listStarts({ timeZone, startTime: '00:00', endTime: '00:30' })).toEqual([expected]);
});

test('the last slot ends by endTime', () => {
  expect(listStarts({ endTime: '10:20' })).toEqual(['03-26T08:00', '03-26T08:30']);
});

test('an endTime before startTime gives no slot', () => {
  expect(listStarts({ endTime: '08:00' })).toEqual([]);
});

test('a slot that starts now counts as past', () => {
  const actual = planSlots({ ...PATTERN, endTime: '10:00' }, [], Date.parse('2027-03-26T08:00Z'));

  expect(actual).toEqual({
    startTimestamps: ['2027-03-26T08:30:00.000Z'],
    pastCount: 1,
    overlapCount: 0,
  });
});

test.each([
  ['08:00', 1],
  ['08:15', 2],
  ['07:30', 0],
])('an existing slot at %s UTC excludes %i slots', (time, expected) => {
  const existingSlots = [{ startsAt: `2027-03-26T${time}:00Z` }];

  const actual = planSlots({ ...PATTERN, endTime: '11:00' }, existingSlots, NOW);

  expect(actual.overlapCount).toBe(expected);
  expect(actual.startTimestamps).toHaveLength(4 - expected);
});
