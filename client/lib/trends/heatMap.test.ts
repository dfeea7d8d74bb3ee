import { createPeriodDays } from '@/testing/cycleDays';

import { buildPainHeatMap } from './heatMap';

const TODAY = '2027-03-18';

function buildRows(cycleLengths: number[]) {
  const cycleDays = createPeriodDays(cycleLengths, '2027-03-01').map((day) => ({
    ...day,
    pain: 7,
  }));
  const heatMap = buildPainHeatMap(cycleDays, TODAY);
  return heatMap.hasEnoughData ? heatMap.value : [];
}

test('has a row for each of the last six cycles, newest first', () => {
  expect(buildRows([24, 25, 26, 27, 28, 29, 30]).map((row) => row.cells.length)).toEqual([
    18, 30, 29, 28, 27, 26,
  ]);
});

test('indexes cells by cycle day', () => {
  expect(buildRows([])[0]?.cells.slice(4, 6)).toEqual([
    { date: '2027-03-05', pain: 7, isPeriod: true },
    { date: '2027-03-06', pain: null, isPeriod: false },
  ]);
});

test('keeps every day of a 50-day cycle', () => {
  expect(buildRows([50])[1]?.cells).toHaveLength(50);
});

test('marks a cycle of over 63 days as truncated', () => {
  expect(buildRows([117])[1]).toMatchObject({ cycleLength: 117, isTruncated: true });
});

test('has too little data when no pain was logged', () => {
  expect(buildPainHeatMap(createPeriodDays([28], '2027-03-01'), TODAY).hasEnoughData).toBe(false);
});
