import { createPeriodDays } from '@/testing/cycleDays';
import { createRecord } from '@/testing/fixtures/record';
import { createResult } from '@/testing/fixtures/screening';
import { createTreatment } from '@/testing/fixtures/tracking';

import { buildHealthSummary } from './healthSummary';

const TODAY = '2027-03-18';

test('the main result is the risk score although a wellness result is newer', () => {
  const results = [
    createResult({ id: 'wellness', kind: 'wellness' }),
    createResult({ id: 'risk' }),
  ];

  expect(buildHealthSummary(createRecord({ results }), TODAY).mainResult.id).toBe('risk');
});

test('core symptoms are the flagged answers, warning signs first', () => {
  const answerDetails = [
    { topic: 'Period pain', flag: 'presentation' },
    { topic: 'Cycle length' },
    { topic: 'Blood in stool', flag: 'warning' },
  ];
  const record = createRecord({ results: [createResult({ answerDetails })] });

  const actual = buildHealthSummary(record, TODAY).coreSymptoms.map(({ topic }) => topic);

  expect(actual).toEqual(['Blood in stool', 'Period pain']);
});

test('insights list current treatments before stopped ones', () => {
  const treatments = [
    createTreatment({ id: 'stopped', startDate: '2027-03-01', active: false }),
    createTreatment({ id: 'older', startDate: '2026-01-01' }),
    createTreatment({ id: 'newer', startDate: '2027-01-01' }),
  ];

  const { treatmentInsights } = buildHealthSummary(createRecord({ treatments }), TODAY);

  expect(treatmentInsights.map(({ treatment }) => treatment.id)).toEqual([
    'newer',
    'older',
    'stopped',
  ]);
});

test('a period that starts after today completes no cycle', () => {
  const record = createRecord({ cycleDays: createPeriodDays([28], '2027-03-19') });

  expect(buildHealthSummary(record, TODAY).cycles.cycleCount).toBe(0);
});
