import { parseHistoryFile } from './parseHistoryFile';

const date = '2027-03-14';

test.each([
  ['semicolons', `date;flow;pain\n${date};heavy;7,0`],
  ['tabs', `date\tflow\tpain\n${date}\theavy\t7`],
  ['a byte order mark', `\uFEFF"date",flow,pain\n${date},heavy,7`],
  ['mixed row terminators', `date,flow,pain\r\n${date},heavy,\n${date},,7\r`],
  ['other headers', ` DATE ,Period,Pain Level (0-10)\n${date},HEAVY,7/10`],
  ['a title row', `[Draft] My diary, 2027\n\ndate;flow;pain\n${date};heavy;7`],
  ['empty rows', `date,flow,pain\n\n,,\n${date},heavy,7\n\n`],
  ['padded quotes', `date, flow, pain\n "March 14, 2027" , "heavy", 7`],
])('reads a file with %s', (_description, text) => {
  expect(parseHistoryFile(text)).toMatchObject({
    cycleDays: [{ date, flow: 'heavy', pain: 7 }],
    skipped: [],
  });
});

test.each([
  '2027/3/14',
  '2027-03-14T23:30:00-08:00',
  '14/03/2027',
  '3/14/27 0:00',
  '14.03.2027',
  '14-Mar-27',
  'Sunday 14th March 2027',
  'Mar 14 2027',
  '20270314',
  '46460',
])('reads the date %s', (cell) => {
  expect(parseHistoryFile(`date,pain\n${cell},0`)).toHaveProperty('cycleDays', [{ date, pain: 0 }]);
});

test.each(['2027-02-29', '0027-03-14', '14 March', 'Total'])(
  'reports the invalid date %s',
  (cell) => {
    expect(parseHistoryFile(`date,pain\n${cell},3`)).toHaveProperty('skipped', [
      { reason: 'invalid_date', count: 1, examples: [`Row 2: ${cell}`] },
    ]);
  },
);

describe('day and month order', () => {
  const text = 'date,pain\n01/02/2027,3';

  test('is not guessed', () => {
    expect(parseHistoryFile(text)).toEqual({
      success: false,
      cause: 'ambiguous_date_order',
      example: '01/02/2027',
    });
  });

  test.each([
    ['day_first', '2027-02-01'],
    ['month_first', '2027-01-02'],
  ] as const)('follows the option %s', (dateOrder, expected) => {
    expect(parseHistoryFile(text, { dateOrder })).toHaveProperty('cycleDays.0.date', expected);
  });

  test('follows another date in the file', () => {
    expect(parseHistoryFile(`${text}\n01/13/2027,4`)).toHaveProperty(
      'cycleDays.0.date',
      '2027-01-02',
    );
  });

  test('is ambiguous when dates contradict each other', () => {
    expect(parseHistoryFile(`${text}\n01/13/2027,4\n14/01/2027,5`)).toHaveProperty(
      'cause',
      'ambiguous_date_order',
    );
  });
});

test.each([
  ['pain', '11'],
  ['pain', '-1'],
  ['pain', '6.5'],
  ['flow', '2'],
  ['symptoms', 'constructor'],
])('reports the invalid %s value %s', (column, cell) => {
  expect(parseHistoryFile(`date,${column}\n${date},${cell}`)).toMatchObject({
    cycleDays: [],
    skipped: [{ reason: 'invalid_value', examples: [`Row 2: ${cell}`] }],
  });
});

test('reads spotting in the flow column as a symptom', () => {
  expect(parseHistoryFile(`date,flow\n${date},Spotting`)).toHaveProperty('cycleDays', [
    { date, symptoms: ['spotting'] },
  ]);
});

test('reports that a period marker was read as medium flow', () => {
  expect(parseHistoryFile(`date,period\n${date},yes`)).toMatchObject({
    cycleDays: [{ flow: 'medium' }],
    hasAssumedFlow: true,
  });
});

test('reports a column that is not imported', () => {
  expect(parseHistoryFile(`date,pain,Weight\n${date},3,61`)).toHaveProperty('skipped', [
    { reason: 'unsupported_column', count: 1, examples: ['Weight'] },
  ]);
});

test('keeps the first of two values for a date', () => {
  expect(parseHistoryFile(`date,pain\n${date},0\n${date},5`)).toMatchObject({
    cycleDays: [{ pain: 0 }],
    skipped: [{ reason: 'conflicting_value' }],
  });
});

test('skips a row with more cells than the header', () => {
  expect(parseHistoryFile(`date,note,pain\n${date},woke at 2,3,8`)).toMatchObject({
    cycleDays: [],
    skipped: [{ reason: 'malformed_entry' }],
  });
});

test('truncates a note to 2000 code points', () => {
  expect(parseHistoryFile(`date,note\n${date},${'🌼'.repeat(2001)}`)).toMatchObject({
    cycleDays: [{ note: '🌼'.repeat(2000) }],
    skipped: [{ reason: 'truncated_note' }],
  });
});

test('refuses a file with an unclosed quote', () => {
  expect(parseHistoryFile(`date,note\n${date},"open\n2027-03-15,next`)).toEqual({
    success: false,
    cause: 'malformed_csv',
    rowNumber: 2,
  });
});

test('refuses dates that may start with a two-digit year', () => {
  expect(parseHistoryFile('date,pain\n26-03-01,3\n26-03-02,4')).toEqual({
    success: false,
    cause: 'ambiguous_year',
  });
});

test('does not read another pain scale as 0 to 10', () => {
  expect(parseHistoryFile(`date,flow,Pain (1-5)\n${date},,5`)).toMatchObject({
    cycleDays: [],
    skipped: [{ reason: 'unsupported_column', examples: ['Pain (1-5)'] }],
  });
});

test('reads a pain level in full-width digits', () => {
  expect(parseHistoryFile(`date,pain\n${date},８`)).toHaveProperty('cycleDays', [
    { date, pain: 8 },
  ]);
});

test('reads the row after a note with 20,000 quotes', () => {
  const text = `date,note\n${date},"${'a""'.repeat(20_000)}"\n2027-03-15,next`;

  expect(parseHistoryFile(text)).toHaveProperty('cycleDays.1.note', 'next');
});
