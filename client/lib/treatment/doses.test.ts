import { createTreatment, createTreatmentLog } from '@/testing/fixtures/tracking';

import { listDayDoses } from './doses';

const stoppedTreatment = createTreatment({ active: false, endDate: '2027-02-01' });

test.each([
  ['2026-12-31', 0],
  ['2027-02-01', 1],
  ['2027-02-02', 0],
])('on %s a treatment stopped on February 1 gives %i doses', (date, expected) => {
  expect(listDayDoses([stoppedTreatment], [], date)).toHaveLength(expected);
});

test('a dose taken after the end date stays listed', () => {
  const actual = listDayDoses([stoppedTreatment], [createTreatmentLog()], '2027-03-18');

  expect(actual).toMatchObject([{ isTaken: true }]);
});

test('a taken dose keeps its text after the treatment is edited', () => {
  const actual = listDayDoses(
    [createTreatment({ dose: '4 mg' })],
    [createTreatmentLog()],
    '2027-03-18',
  );

  expect(actual).toMatchObject([{ dose: '2 mg' }]);
});

test('a restarted treatment is listed once on a day of its earlier course', () => {
  const nextCourse = createTreatment({ id: 'treatment-2', startDate: '2027-03-01' });

  const actual = listDayDoses([stoppedTreatment, nextCourse], [], '2027-01-15');

  expect(actual).toMatchObject([{ treatment: stoppedTreatment }]);
});
