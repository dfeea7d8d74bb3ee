import { listDates } from '@/lib/date/listDates';
import type { PainPoint } from '@/lib/trends/trends';

import { buildPainChartGeometry, findDayIndex } from './chartGeometry';

/** Each day is 10 wide, and each pain level 10 high. */
function buildGeometry(days: Partial<PainPoint>[], startDate = '2027-01-01') {
  const points = listDates(startDate, days.length).map((date, index) => ({
    date,
    pain: null,
    isPeriod: false,
    ...days[index],
  }));
  return buildPainChartGeometry(points, { width: days.length * 10, height: 100 });
}

test('a bar rises from the baseline in proportion to its pain', () => {
  expect(buildGeometry([{}, { pain: 7 }]).bars).toMatchObject([{ x: 11.5, y: 30, height: 70 }]);
});

test('a logged 0 has a mark shorter than a 1', () => {
  const [zeroBar, oneBar] = buildGeometry([{ pain: 0 }, { pain: 1 }]).bars;

  expect(zeroBar.height).toBeGreaterThan(0);
  expect(zeroBar.height).toBeLessThan(oneBar.height / 2);
});

test('an unlogged day has no bar', () => {
  expect(buildGeometry([{ pain: null }]).bars).toEqual([]);
});

test('consecutive period days share a band, at either edge too', () => {
  const days = [true, true, false, true].map((isPeriod) => ({ isPeriod }));

  expect(buildGeometry(days).periodBands).toEqual([
    { x: 0, width: 20 },
    { x: 30, width: 10 },
  ]);
});

test('a month with two visible days has no label', () => {
  const { monthLabels } = buildGeometry(Array(30).fill({}), '2027-01-30');

  expect(monthLabels).toEqual([{ date: '2027-02-01', x: 160 }]);
});

test.each([
  [-5, 0],
  [15, 1],
  [900, 89],
  [950, 89],
])('x = %d selects day index %d', (x, expected) => {
  expect(findDayIndex(x, 900, 90)).toBe(expected);
});
