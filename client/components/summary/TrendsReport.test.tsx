import { fireEvent, render, screen, within } from '@testing-library/react-native';

import type { Diary } from '@/lib/cycle/diary';
import { buildDiarySummary } from '@/lib/summary/healthSummary';
import { createDays, createPeriodDays } from '@/testing/cycleDays';
import { createRecord } from '@/testing/fixtures/record';
import { createTreatment } from '@/testing/fixtures/tracking';
import { pressButton } from '@/testing/renderApp';

import { TrendsReport } from './TrendsReport';

const TODAY = '2027-03-18';

const cycleDays = [
  ...createDays('2027-03-01', 4, {
    flow: 'medium',
    pain: 8,
    symptoms: ['cramps', 'diarrhoea'],
    painLocations: ['pelvis'],
    activityImpact: 'missed',
  }),
  ...createDays('2027-03-10', 3, { pain: 2, symptoms: ['cramps'] }),
  { date: '2027-03-17', pain: 0 },
];

async function renderReport(diary: Partial<Diary>) {
  render(<TrendsReport summary={buildDiarySummary(createRecord(diary), TODAY)} />);
  await screen.findByText('Across cycles');
}

const getCard = (title: string) => within(screen.getByLabelText(title));

describe('figures', () => {
  test('pain on period days is averaged apart from other days', async () => {
    await renderReport({ cycleDays });

    expect(screen.root).toHaveTextContent(
      /8\.0Pain on period days4 logged days1\.5Pain on other days4 logged days/,
    );
  });

  test('two logged days give no average', async () => {
    await renderReport({ cycleDays: createDays('2027-03-10', 2, { pain: 6 }) });

    expect(screen.root).toHaveTextContent(/–Average painNeeds 1 more day/);
  });

  test('without periods, severe days replace the period comparison', async () => {
    await renderReport({
      cycleDays: [...createDays('2027-03-10', 2, { pain: 7 }), { date: TODAY, pain: 6 }],
    });

    expect(screen.root).toHaveTextContent(/6\.7Average pain3 logged days2Days with pain 7–10/);
  });
});

describe('pain chart', () => {
  test('says what it needs when there are too few days', async () => {
    await renderReport({ cycleDays: createDays('2027-03-10', 2, { pain: 6 }) });

    expect(getCard('Pain, last 90 days').getByText('2 of 3')).toBeVisible();
  });

  test('has a text summary', async () => {
    await renderReport({ cycleDays });

    expect(screen.getByText(/^Pain peaked at 8 out of 10.*7 or more on 4 days\.$/)).toBeVisible();
  });

  test('opens on the latest logged day, a 0 included', async () => {
    await renderReport({ cycleDays });

    expect(screen.getByText('No pain')).toBeVisible();
  });

  test('steps to a gap, which is not a 0', async () => {
    await renderReport({ cycleDays });

    await pressButton('Previous day');

    expect(getCard('Pain, last 90 days').getByText('Not logged')).toBeVisible();
  });

  test('does not step past today', async () => {
    await renderReport({ cycleDays });

    await pressButton('Next day');

    expect(screen.getByRole('button', { name: 'Next day' })).toBeDisabled();
  });

  test('shows the value of a touched day', async () => {
    await renderReport({ cycleDays });
    const chart = screen.getByRole('img', { name: 'Chart of daily pain' });
    fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 924 } } });

    fireEvent(chart, 'responderRelease', { nativeEvent: { locationX: 755 } });

    expect(screen.getByText('Pain 8 · Period day')).toBeVisible();
  });
});

describe('symptoms', () => {
  test('frequency counts the days of each symptom', async () => {
    await renderReport({ cycleDays });

    expect(screen.getByLabelText('Most frequent symptoms')).toHaveTextContent(
      /From 8 logged daysCramps7 daysDiarrhoea4 days/,
    );
  });

  test('logged days without a symptom say so', async () => {
    await renderReport({ cycleDays: createDays('2027-03-10', 3, { pain: 1 }) });

    expect(screen.getByText('No symptoms were noted on the 3 logged days.')).toBeVisible();
  });

  test('pain locations count their days', async () => {
    await renderReport({ cycleDays });

    expect(screen.getByText('Pelvis · 4 days')).toBeVisible();
  });

  test('shares list bowel and bladder symptoms first', async () => {
    await renderReport({ cycleDays });

    await pressButton(/^Symptoms on and off/);

    const [first, second] = getCard('Symptoms on and off periods').getAllByRole('img');

    expect(first).toHaveAccessibleName('Diarrhoea: 100% of period days, 0% of other days');
    expect(second).toHaveAccessibleName('Cramps: 100% of period days, 75% of other days');
  });

  test('shares need logged days outside the period', async () => {
    await renderReport({ cycleDays: cycleDays.slice(0, 5) });

    expect(screen.getByLabelText('Symptoms on and off periods')).toHaveTextContent(
      /Other days logged1 of 3/,
    );
  });
});

describe('cycles', () => {
  test('one notice replaces the cycle insights without periods', async () => {
    await renderReport({ cycleDays: createDays('2027-03-10', 3, { pain: 6 }) });

    expect(screen.getByText('No periods logged')).toBeVisible();
    expect(screen.queryByText('Pain by cycle day')).toBeNull();
  });

  test('the heat map describes each cycle to a screen reader', async () => {
    await renderReport({ cycleDays });

    expect(screen.getByRole('img', { name: /highest pain 8, on day 1/ })).toBeVisible();
  });

  test('the heat map needs pain levels', async () => {
    await renderReport({ cycleDays: createPeriodDays([28], '2027-03-01') });

    expect(getCard('Pain by cycle day').getByText('0 of 3')).toBeVisible();
  });

  test('the history needs a second period', async () => {
    await renderReport({ cycleDays });

    expect(screen.getByText(/listed once the next period is logged/)).toBeVisible();
  });

  test('the history marks a cycle that is out of range', async () => {
    await renderReport({ cycleDays: createPeriodDays([50], '2027-03-01') });

    await pressButton(/^Cycle history/);

    expect(screen.getByLabelText('Cycle history')).toHaveTextContent(
      /50 days, 5 bleedingLonger than 45 days/,
    );
  });

  test('ten years of history render six cycles', async () => {
    await renderReport({ cycleDays: createPeriodDays(Array(130).fill(28), '2027-03-01') });

    await pressButton(/^Cycle history/);

    expect(screen.getAllByText('28 days')).toHaveLength(6);
  });

  test('the history extends by one page per press', async () => {
    await renderReport({ cycleDays: createPeriodDays(Array(130).fill(28), '2027-03-01') });

    await pressButton(/^Cycle history/);
    await pressButton('Show 20 more: Cycle history');

    expect(screen.getAllByText('28 days')).toHaveLength(26);
  });
});

describe('treatments', () => {
  const treatment = createTreatment({
    name: 'Dienogest',
    schedule: 'daily',
    startDate: '2027-02-01',
  });

  test('a daily treatment compares pain around its start', async () => {
    await renderReport({
      treatments: [treatment],
      cycleDays: [
        ...createDays('2027-01-01', 14, { pain: 6 }),
        ...createDays('2027-02-01', 20, { pain: 3 }),
      ],
    });

    await pressButton(/^Dienogest/);

    expect(screen.getByLabelText('Dienogest')).toHaveTextContent(
      /90 days before6\.0Average pain14 logged days.*First 46 days3\.0Average pain20 logged days.*do not show that a treatment caused/,
    );
  });

  test('a comparison with too few days says how many there are', async () => {
    await renderReport({ treatments: [treatment], cycleDays });

    await pressButton(/^Dienogest/);

    expect(screen.getByText(/The diary has 0 before and 8 after/)).toBeVisible();
  });

  test('an as-needed treatment shows the days used per month', async () => {
    await renderReport({
      treatments: [{ ...treatment, schedule: 'as_needed' }],
      cycleDays: [{ date: '2027-02-10', pain: 2 }],
      treatmentLogs: [{ treatmentId: treatment.id, date: '2027-03-02', taken: true, dose: '' }],
    });

    await pressButton(/^Dienogest/);

    expect(
      screen.getByRole('img', { name: 'Days used: 0 in February, 1 in March.' }),
    ).toBeVisible();
  });
});
