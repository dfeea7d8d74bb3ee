import { screen } from '@testing-library/react-native';

import { createProblem, neverRespond } from '@/testing/fakeServer';
import { createPatient, toTimestamp } from '@/testing/fixtures/midwife';
import { pressButton, typeText } from '@/testing/renderApp';
import { renderMidwifeApp } from '@/testing/renderMidwifeApp';

const PATIENTS = ['Inès Moreau', 'Maya'].map((displayName, index) => ({
  patient: createPatient({ id: `patient-${index}`, displayName }),
}));

const renderPatients = (response: unknown = { patients: PATIENTS }) =>
  renderMidwifeApp({ tab: ['Patients'], routes: { 'GET /patients': response } });

test('search ignores accents', async () => {
  await renderPatients();

  await typeText('Search by name', 'ines');

  expect(screen.getByText('Inès Moreau')).toBeVisible();
  expect(screen.queryByText('Maya')).toBeNull();
});

test('a search without a match can be cleared', async () => {
  await renderPatients();
  await typeText('Search by name', 'zoe');

  await pressButton('Clear search');

  expect(await screen.findByText('Maya')).toBeVisible();
});

test.each([
  [{ nextAppointmentAt: toTimestamp('09:00', '2027-01-23') }, 'Next: Tomorrow'],
  [{ lastAppointmentAt: toTimestamp('09:00', '2026-11-03') }, 'Last: November 3, 2026'],
])('a patient with %j is listed with "%s"', async (timestamps, expected) => {
  await renderPatients({ patients: [{ patient: createPatient(), ...timestamps }] });

  expect(await screen.findByText(expected)).toBeVisible();
});

test('an empty list says when patients appear', async () => {
  await renderPatients({ patients: [] });

  expect(await screen.findByText('No patients yet')).toBeVisible();
});

test('the list shows a skeleton while it loads', async () => {
  await renderPatients(neverRespond);

  expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeVisible();
});

test('a failed list offers a retry', async () => {
  await renderPatients(createProblem(500, 'internal_error'));

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeVisible();
});
