import fc from 'fast-check';

import { parseHistoryFile } from './parseHistoryFile';

function parseJson(json: unknown) {
  return parseHistoryFile(JSON.stringify(json));
}

const date = '2027-01-01';

describe('Clue measurements', () => {
  test('merges the measurements of a date', () => {
    const actual = parseJson([
      { type: 'period', date, value: { option: 'very_heavy' } },
      {
        type: 'pain',
        date,
        value: [{ option: 'migraine' }, { option: 'headache' }, { option: 'lower_back' }],
      },
      { type: 'spotting', date, value: [{ option: 'red' }] },
      { type: 'notes', date, value: { text: 'Stayed home' } },
    ]);

    expect(actual).toHaveProperty('cycleDays', [
      {
        date,
        flow: 'heavy',
        symptoms: ['headache', 'spotting'],
        painLocations: ['lower_back'],
        note: 'Stayed home',
      },
    ]);
  });

  test('derives no value from pain_free', () => {
    expect(parseJson([{ type: 'pain', date, value: [{ option: 'pain_free' }] }])).toMatchObject({
      cycleDays: [],
      skipped: [{ reason: 'unsupported_entry', examples: ['pain: pain free'] }],
    });
  });

  test('skips only the malformed measurement', () => {
    expect(parseJson([null, { type: 'period', date, value: { option: 'light' } }])).toMatchObject({
      cycleDays: [{ date, flow: 'light' }],
      skipped: [{ reason: 'malformed_entry', count: 1 }],
    });
  });

  test('removes characters that the server cannot store', () => {
    expect(parseJson([{ type: 'notes', date, value: { text: 'a\0b\uD800🌼' } }])).toHaveProperty(
      'cycleDays',
      [{ date, note: 'ab🌼' }],
    );
  });
});

test('reads a Clue backup without converting time zones', () => {
  const actual = parseJson({
    data: [
      { day: '2027-01-02T00:00:00Z', period: 'heavy', pain: ['cramps'] },
      { day: '2027-01-01T00:00:00Z', period: 'spotting' },
    ],
  });

  expect(actual).toHaveProperty('cycleDays', [
    { date, symptoms: ['spotting'] },
    { date: '2027-01-02', flow: 'heavy', symptoms: ['cramps'] },
  ]);
});

describe('Flo', () => {
  function parsePeriod(endDate: string | null) {
    return parseJson({
      operationalData: {
        cycles: [{ period_start_date: '2027-01-01 00:00:00.0', period_end_date: endDate }],
      },
    });
  }

  test('reads each day of a period as medium', () => {
    expect(parsePeriod('2027-01-02')).toMatchObject({
      format: 'flo',
      hasAssumedFlow: true,
      cycleDays: [
        { date, flow: 'medium' },
        { date: '2027-01-02', flow: 'medium' },
      ],
    });
  });

  test('reads the first day of a period without an end', () => {
    expect(parsePeriod(null)).toHaveProperty('cycleDays', [{ date, flow: 'medium' }]);
  });

  test.each(['2026-12-31', '9999-12-31', 'soon'])('skips a period that ends on %s', (endDate) => {
    expect(parsePeriod(endDate)).toMatchObject({
      cycleDays: [],
      skipped: [{ reason: 'invalid_date' }],
    });
  });

  test.each(['operationalData', 'pointEventsManualData'])(
    'dates an event under %s by local_date',
    (section) => {
      const event = {
        category: 'Symptom',
        subcategory: 'DrawingPain',
        date: '2026-12-31 23:30:00.0',
        local_date: '2027-01-01 00:30:00.0',
      };

      expect(
        parseJson({ operationalData: {}, [section]: { point_events_manual_v2: [event] } }),
      ).toHaveProperty('cycleDays', [{ date, symptoms: ['cramps'] }]);
    },
  );

  test('joins the notes of a date', () => {
    expect(
      parseJson({
        operationalData: {
          notes: [
            { date, text: 'Morning' },
            { date, text: 'Evening' },
          ],
        },
      }),
    ).toHaveProperty('cycleDays', [{ date, note: 'Morning\nEvening' }]);
  });
});

test.each([
  ['0,false,,', { symptoms: ['spotting'] }],
  ['1,FALSE,,false', { flow: 'light' }],
  ['3,true,,', { symptoms: ['spotting'] }],
  [',,,true', { symptoms: ['cramps'] }],
  [',,"two\nlines",', { note: 'two\nlines' }],
  [',,a ""bad"" day,', { note: 'a "bad" day' }],
  [',,""bad"" day,', { note: '"bad" day' }],
])('reads the drip cells %j', (cells, expected) => {
  expect(
    parseHistoryFile(
      `date,bleeding.value,bleeding.exclude,note.value,pain.cramps\n${date},${cells}\n`,
    ),
  ).toHaveProperty('cycleDays', [{ date, ...expected }]);
});

test.each([
  [' \n', 'empty_file'],
  ['name,amount\nrent,900', 'unknown_format'],
  ['{"data":[1]}', 'unknown_format'],
  ['[{"type":"period"', 'malformed_json'],
])('refuses %j as %s', (text, cause) => {
  expect(parseHistoryFile(text)).toEqual({ success: false, cause });
});

test('never throws on arbitrary text', () => {
  const prefixes = fc.constantFrom('', '{', 'date,flow,pain,note\n', 'date;bleeding.value\n');
  const fragments = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom(
      ',',
      ';',
      '"',
      '\n',
      '\r',
      date,
      '99/99/9999',
      '1/2/27',
      '99999',
      'constructor',
    ),
  );

  fc.assert(
    fc.property(prefixes, fc.array(fragments, { maxLength: 40 }), (prefix, parts) => {
      expect(parseHistoryFile(prefix + parts.join(''))).toHaveProperty('success');
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test('never throws on arbitrary values inside a known JSON format', () => {
  fc.assert(
    fc.property(fc.jsonValue(), (value) => {
      const files = [
        [{ type: 'pain', date, value }, value],
        { data: [{ day: date, pain: value }, value] },
        {
          operationalData: {
            cycles: [{ period_start_date: date, period_end_date: value }],
            notes: [value],
          },
        },
      ];

      expect(files.map((file) => parseJson(file).success)).toEqual([true, true, true]);
    }),
    { seed: 1, numRuns: 500 },
  );
});
