import { createTreatment } from '@/testing/fixtures/tracking';

import { buildTreatmentFields, isRemovalOnly, toTreatmentForm } from './treatmentForm';

const treatment = createTreatment({ schedule: 'weekly', weekday: 0, reminderTime: '08:00' });
const form = toTreatmentForm(treatment, '2027-03-18');

test('an unedited form has no changed field', () => {
  expect(buildTreatmentFields(form, treatment)).toEqual({});
});

test('an as-needed schedule clears the fields that do not apply to it', () => {
  const actual = buildTreatmentFields({ ...form, schedule: 'as_needed' }, treatment);

  expect(actual).toEqual({ schedule: 'as_needed', weekday: null, reminderTime: null });
});

test.each([
  [{ active: false, endDate: '2027-03-18' }, true],
  [{ reminderTime: null }, true],
  [{ reminderTime: '09:00' }, false],
  [{ active: true, endDate: null }, false],
  [{ active: false, dose: '' }, false],
])('isRemovalOnly(%j) is %s', (fields, expected) => {
  expect(isRemovalOnly(fields)).toBe(expected);
});
