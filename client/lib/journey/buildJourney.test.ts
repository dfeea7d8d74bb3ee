import { createResult } from '@/testing/fixtures/screening';

import { buildJourney } from './buildJourney';

const NEW_USER = {
  results: [],
  hasDraft: { wellness: false, risk: false },
  appointments: [],
  exams: [],
  adviceOpenedAt: undefined,
  isEntitled: true,
};
const results = [createResult({ kind: 'wellness', submittedAt: '2027-01-05T12:00:00Z' })];
const appointments = [{ status: 'completed' }];

test.each([
  ['wellness', 'available', 'for a new user', {}],
  ['wellness', 'inProgress', 'with a draft', { hasDraft: { wellness: true } }],
  ['wellness', 'done', 'during a retake', { results, hasDraft: { wellness: true } }],
  ['risk', 'available', 'after a wellness result', { results }],
  ['consultation', 'locked', 'without a score', {}],
  ['consultation', 'available', 'after a wellness result', { results }],
  [
    'consultation',
    'available',
    'after a cancellation',
    { results, appointments: [{ status: 'cancelled' }] },
  ],
  ['consultation', 'inProgress', 'when booked', { results, appointments: [{ status: 'booked' }] }],
  ['consultation', 'done', 'when completed', { results, appointments }],
  ['exams', 'locked', 'with only an earlier exam', { exams: [{ status: 'done' }] }],
  ['exams', 'available', 'after a consultation', { appointments }],
  [
    'exams',
    'inProgress',
    'with a planned exam',
    { appointments, exams: [{ status: 'done' }, { status: 'planned' }] },
  ],
  ['exams', 'done', 'when none is planned', { appointments, exams: [{ status: 'reviewed' }] }],
  [
    'exams',
    'done',
    'when no imaging is needed',
    { appointments: [{ status: 'completed', needsNoImaging: true }] },
  ],
  ['advice', 'locked', 'without a score', {}],
  [
    'advice',
    'available',
    'when opened before the latest score',
    { results, adviceOpenedAt: '2027-01-05T11:00:00Z' },
  ],
  [
    'advice',
    'done',
    'when opened since the latest score',
    { results, adviceOpenedAt: '2027-01-05T12:00:00.5Z' },
  ],
])('step %s is %s %s', (stepId, expected, _condition, input) => {
  expect(buildJourney({ ...NEW_USER, ...input }).statuses[stepId]).toBe(expected);
});

test('a step in progress comes before an earlier available one', () => {
  const journey = buildJourney({ ...NEW_USER, results, appointments: [{ status: 'booked' }] });

  expect(journey.nextStepId).toBe('consultation');
});

test.each([
  ['risk', 'for a subscriber', { results }],
  ['consultation', 'without a subscription', { results, isEntitled: false }],
  [
    'consultation',
    'when a risk draft outlasts the subscription',
    { results, hasDraft: { risk: true }, isEntitled: false },
  ],
  ['consultation', 'after a risk score alone', { results: [createResult({ kind: 'risk' })] }],
])('the next step is %s %s', (expected, _condition, input) => {
  expect(buildJourney({ ...NEW_USER, ...input }).nextStepId).toBe(expected);
});
