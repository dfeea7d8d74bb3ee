import { describeImportFailure, describeSkippedGroup } from './messages';

test('names the row of a malformed CSV', () => {
  expect(
    describeImportFailure({ success: false, cause: 'malformed_csv', rowNumber: 12 }),
  ).toContain('row 12');
});

test('quotes the ambiguous date', () => {
  expect(
    describeImportFailure({ success: false, cause: 'ambiguous_date_order', example: '01/02/2027' }),
  ).toContain('01/02/2027');
});

test.each([
  [1, "1 entry we couldn't read"],
  [2, "2 entries we couldn't read"],
])('describes %i skipped entries', (count, expected) => {
  expect(describeSkippedGroup({ reason: 'malformed_entry', count, examples: [] })).toBe(expected);
});
