import fc from 'fast-check';

import { ACTIVITY_IMPACTS, FLOWS, PAIN_LOCATIONS, SYMPTOMS } from '@/constants/tracking';
import { isLoggedDay } from '@/lib/cycle/loggedDay';
import { compareByDate } from '@/lib/cycle/periods';
import { addCalendarDays } from '@/lib/date/calendarDate';
import type { Treatment } from '@/services/api/generated';

import { exportDiaryCsv } from './exportDiaryCsv';
import { parseHistoryFile } from './parseHistoryFile';

const date = '2027-01-01';

const noteCharacters = fc.oneof(
  { weight: 4, arbitrary: fc.constantFrom(...'\'"=+-@,;| \t\r\n\uFEFFa') },
  { weight: 1, arbitrary: fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }) },
);
const arbitraryDay = fc.record(
  {
    date: fc.nat(3650).map((dayCount) => addCalendarDays(date, -dayCount)),
    flow: fc.constantFrom(...FLOWS),
    pain: fc.nat(10),
    symptoms: fc.shuffledSubarray([...SYMPTOMS], { minLength: 1 }),
    painLocations: fc.shuffledSubarray([...PAIN_LOCATIONS], { minLength: 1 }),
    activityImpact: fc.constantFrom(...ACTIVITY_IMPACTS),
    note: fc.string({ unit: noteCharacters, minLength: 1 }),
  },
  { requiredKeys: ['date'] },
);

test('imports back to the same days', () => {
  fc.assert(
    fc.property(fc.uniqueArray(arbitraryDay, { selector: (day) => day.date }), (cycleDays) => {
      const expected = cycleDays.filter(isLoggedDay).sort(compareByDate);

      expect(parseHistoryFile(exportDiaryCsv(cycleDays, [], []))).toEqual({
        success: true,
        format: 'spreadsheet',
        cycleDays: expected,
        skipped: [],
        hasAssumedFlow: false,
      });
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test.each([
  ['=1+1', "'=1+1"],
  ['+1', "'+1"],
  ['-1', "'-1"],
  ['@A1', "'@A1"],
  [' =1', "' =1"],
  ['=1\n=2', "'=1\n'=2"],
  ['a;=1', "a;'=1"],
])('escapes the formula in the note %j', (note, expected) => {
  expect(exportDiaryCsv([{ date, note }], [], [])).toContain(expected);
});

test('omits a cleared day', () => {
  expect(exportDiaryCsv([{ date, pain: null, symptoms: [] }], [], [])).not.toContain(date);
});

describe('doses', () => {
  const treatment: Treatment = {
    id: 'treatment-1',
    name: '=Ibuprofen',
    dose: '200 mg',
    schedule: 'as_needed',
    active: true,
    startDate: date,
  };
  const log = { treatmentId: treatment.id, date, dose: '400 mg', taken: true };
  const csv = exportDiaryCsv([], [treatment], [log, { ...log, date: '2027-01-02', taken: false }]);

  test('are exported as they were taken', () => {
    expect(csv.split('\n').slice(1)).toEqual([`${date},,,,,,,'=Ibuprofen 400 mg`]);
  });

  test('are not imported', () => {
    expect(parseHistoryFile(csv)).toMatchObject({
      cycleDays: [],
      skipped: [{ reason: 'unsupported_column', examples: ['Treatments taken'] }],
    });
  });
});
