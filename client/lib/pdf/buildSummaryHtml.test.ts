import { createDays } from '@/testing/cycleDays';
import { createPdfInput, createTenYearRecord, EMPTY_RECORD } from '@/testing/fixtures/pdf';
import { createResult } from '@/testing/fixtures/screening';

import { buildSummaryHtml } from './buildSummaryHtml';

const TEN_YEAR_RECORD = createTenYearRecord();

function buildPageTexts(overrides) {
  const [, body] = buildSummaryHtml(createPdfInput(overrides)).split('<body>');
  const [firstPage, details] = body
    .split('<div class="details">')
    .map((markup) => markup.replace(/<[^>]+>/g, ' ').replace(/\s+/g, ' '));
  return { firstPage, details, allPages: `${firstPage} ${details}` };
}

const buildWithRecord = (record) => buildPageTexts({ record: { ...EMPTY_RECORD, ...record } });

test('forbids every resource except inline styles', () => {
  expect(buildSummaryHtml(createPdfInput())).toContain(
    `content="default-src 'none'; style-src 'unsafe-inline'"`,
  );
});

test('an empty record has no detail pages', () => {
  expect(buildWithRecord({}).details).toBeUndefined();
});

test.each([
  'Maya Born 1997 · France',
  '65 / 100 High',
  'Risk questionnaire, version 1',
  'This is a screening aid, not a diagnosis.',
  'Period pain Yes',
])('page 1 states "%s"', (expected) => {
  expect(buildWithRecord({ results: [createResult()] }).firstPage).toContain(expected);
});

test('a low score does not reassure', () => {
  const { firstPage } = buildWithRecord({ results: [createResult({ score: 10, band: 'low' })] });

  expect(firstPage).toContain('does not rule out endometriosis');
});

test('a wellness result is not called a risk score', () => {
  const { allPages } = buildWithRecord({ results: [createResult({ kind: 'wellness' })] });

  expect(allPages).not.toMatch(/risk/i);
});

test('an average states the logged days it rests on', () => {
  const { firstPage } = buildWithRecord({
    cycleDays: createDays('2027-01-10', 4, { flow: 'heavy', pain: 8 }),
  });

  expect(firstPage).toContain('8.0 Pain on period days 4 logged days');
});

test('page 1 keeps the figures of a diary that stopped months ago', () => {
  const { firstPage } = buildWithRecord({ cycleDays: createDays('2026-08-01', 5, { pain: 6 }) });

  expect(firstPage).toMatch(/90 days to Aug 5, 2026.*6\.0 Average pain/);
});

test('page 1 lists a warning sign that was logged once', () => {
  const { firstPage } = buildWithRecord({
    cycleDays: [
      ...createDays('2027-01-01', 5, { symptoms: ['cramps', 'fatigue', 'bloating', 'nausea'] }),
      { date: '2027-01-10', symptoms: ['blood_in_stool'] },
    ],
  });

  expect(firstPage).toContain('Blood in stool 1 day');
});

test('page 1 counts the days of heavy flow', () => {
  const { firstPage } = buildWithRecord({
    cycleDays: [
      ...createDays('2027-01-01', 2, { flow: 'heavy' }),
      ...createDays('2027-01-03', 3, { flow: 'light' }),
    ],
  });

  expect(firstPage).toContain('Any flow 5 days · Heavy flow 2 days');
});

test('an excluded note changes nothing in the document', () => {
  const buildText = (cycleDays) =>
    buildPageTexts({
      record: { ...EMPTY_RECORD, cycleDays },
      includedSections: { dayNotes: false },
    }).allPages;

  expect(buildText([{ date: '2027-01-10', note: 'Private' }])).toBe(buildText([]));
});

test('page 1 counts the current treatments that it omits', () => {
  expect(buildWithRecord(TEN_YEAR_RECORD).firstPage).toMatch(/\d more under Treatment history/);
});

test.each([
  ['scores', /score|questionnaire/i],
  ['symptoms', /average pain|daily pain|pain by cycle day|cramps|plans missed/i],
  ['cycles', /cycle|period days|period began/i],
  ['treatments', /treatment|Medicine 1/i],
  ['exams', /Ultrasound|Endometrioma/],
  ['appointments', /Claire Martin|Gynaecologist/],
  ['dayNotes', /hot water bottle/],
])('excluding %s removes it from every page', (section, pattern) => {
  const buildText = (isIncluded: boolean) =>
    buildPageTexts({ record: TEN_YEAR_RECORD, includedSections: { [section]: isIncluded } })
      .allPages;

  expect(buildText(true)).toMatch(pattern);
  expect(buildText(false)).not.toMatch(pattern);
});

test('short questions are on page 1', () => {
  expect(buildPageTexts({ questions: 'Do I need an MRI?' }).firstPage).toContain(
    'Do I need an MRI?',
  );
});

test('long questions move to page 2 in full', () => {
  const { details } = buildPageTexts({ questions: 'Why?\n'.repeat(20) });

  expect(details.match(/Why\?/g)).toHaveLength(20);
});
