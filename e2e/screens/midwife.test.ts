import { test } from '@playwright/test';

import type { SlotInput } from '@/services/api/generated';

import { getButton, getText, goBack, openTab, signIn } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { createAppointment, signInOnNewPage } from '../support/care';
import {
  createMidwife,
  createSubscriber,
  HIGH_RISK_ANSWERS,
  submitQuestionnaire,
  type TestUser,
} from '../support/users';

// A zone in which it is now about noon, so that a working day fits around the current time.
const hoursBehindUtc = new Date().getUTCHours() - 12;
test.use({ timezoneId: `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}` });

test.beforeEach(({ page }) => {
  page.on('dialog', (dialog) => dialog.accept());
});

const LONG_NAME = 'Maximiliana-Alexandra de la Tour';
const NOTE = 'We talked through your pain and your score. The next step is a pelvic ultrasound.';

async function bookNewPatient(
  midwife: TestUser,
  displayName: string,
  minutesFromNow: number,
  { kind = 'risk', slot }: { kind?: 'risk' | 'wellness'; slot?: Partial<SlotInput> } = {},
) {
  const patient = await createSubscriber({ displayName });
  await submitQuestionnaire(patient, kind, HIGH_RISK_ANSWERS);
  const { id } = await createAppointment(patient, midwife, minutesFromNow, slot);
  return { patient, path: { id } };
}

test('a day of twelve appointments', async ({ page, context }) => {
  const midwife = await createMidwife();
  const { api } = midwife;
  const [centre] = (await api.listCentres()).data.centres;
  await bookNewPatient(midwife, 'Chloé', -24 * 60);
  const noted = await bookNewPatient(midwife, 'Léa Bernard', -150);
  const missed = await bookNewPatient(midwife, 'Nora', -110);
  const unnoted = await bookNewPatient(midwife, 'Amira', -70);
  await api.saveAppointmentOutcome({ path: noted.path, body: { status: 'completed' } });
  await api.saveConsultationNote({ path: noted.path, body: { note: NOTE, needsNoImaging: false } });
  await api.saveAppointmentOutcome({ path: missed.path, body: { status: 'no_show' } });
  await api.saveAppointmentOutcome({ path: unnoted.path, body: { status: 'completed' } });
  await bookNewPatient(midwife, 'Maya', 8);
  await bookNewPatient(midwife, 'Inès', 50, { kind: 'wellness' });
  await bookNewPatient(midwife, 'Sam', 90, { slot: { mode: 'centre', centreId: centre.id } });
  for (const [index, name] of ['Jade', LONG_NAME, 'Priya', 'Zoé', 'Alex', ''].entries())
    await bookNewPatient(midwife, name, 130 + index * 40);

  await signIn(page, midwife);
  await captureScreen(getText(page, 'Open slots'), 'midwife-today');
  await captureScreen(getText(page, 'not a diagnosis'), 'midwife-today-finished');
  await getButton(page, /Nora/).click();
  await captureScreen(getButton(page, 'Mark as done'), 'midwife-consultation-no-show');
  await goBack(page);
  await getButton(page, /Maximiliana/).click();
  await captureScreen(getText(page, 'Born 1997'), 'midwife-consultation-upcoming');
  await getButton(page, 'Cancel appointment').click();
  await captureScreen(getText(page, 'You cancelled'), 'midwife-consultation-cancelled');
  await goBack(page);

  await openTab(page, 'Patients');
  await captureScreen(page.getByLabel('Search by name'), 'midwife-patients');
  await page.getByLabel('Search by name').fill('Ophélie');
  await captureScreen(getButton(page, 'Clear search'), 'midwife-patients-no-match');
  await openTab(page, 'Today');
  await context.setOffline(true);
  await captureScreen(getText(page, /may be out of date/), 'midwife-today-offline');
});

test('a consultation with its note', async ({ page, browser }) => {
  const midwife = await createMidwife();
  const { patient } = await bookNewPatient(midwife, 'Maya', -2);
  const patientPage = await signInOnNewPage(browser, patient);
  await openTab(patientPage, 'Care');
  await getButton(patientPage, 'Join call').click();
  await signIn(page, midwife);
  await captureScreen(getText(page, 'waiting for you'), 'midwife-today-waiting');
  await patientPage.close();
  await getText(page, 'waiting for you').waitFor({ state: 'hidden' });
  await getButton(page, 'Summary').click();
  await captureScreen(getText(page, 'Read-only'), 'midwife-summary');
  await getButton(page, /· Video/).click();
  await captureScreen(getText(page, 'Video consultation'), 'midwife-consultation-started');
  await getButton(page, 'Mark as done').click();
  await page.getByLabel('Note', { exact: true }).fill(NOTE);
  await captureScreen(getText(page, 'The patient can read'), 'midwife-note');
  await page.getByRole('checkbox', { name: 'Ultrasound' }).click();
  await getButton(page, 'Save and share').click();
  await captureScreen(page.getByRole('checkbox', { name: 'No imaging' }), 'midwife-note-invalid');
  await page.getByLabel('Refer to').fill('Radiologist, pelvic imaging');
  await page.getByLabel('Referral details').fill('Bring your health summary.');
  await getButton(page, 'Save and share').click();
  await captureScreen(getText(page, 'Referred to'), 'midwife-consultation-done');
});

test('a summary after access has ended', async ({ page }) => {
  const midwife = await createMidwife();
  const { patient, path } = await bookNewPatient(midwife, 'Maya', 48 * 60);
  await signIn(page, midwife);
  await openTab(page, 'Patients');
  await getButton(page, /Maya/).click();
  await getText(page, 'Read-only').waitFor();
  await patient.api.cancelAppointment({ path });
  await captureScreen(getText(page, 'This summary is closed'), 'midwife-summary-closed');
});

test('a first schedule', async ({ page }) => {
  const midwife = await createMidwife();
  await signIn(page, midwife);
  await captureScreen(getText(page, 'No appointments today'), 'midwife-today-empty');
  await openTab(page, 'Patients');
  await captureScreen(getText(page, 'No patients yet'), 'midwife-patients-empty');
  await openTab(page, 'Schedule');
  await captureScreen(getText(page, 'Nothing on this day'), 'midwife-schedule-empty');

  await bookNewPatient(midwife, 'Maya', 75);
  await page.reload();
  await openTab(page, 'Schedule');
  await getButton(page, 'Publish slots').click();
  await page.getByRole('checkbox').first().check();
  await getButton(page, /^Until/).click();
  await page.locator('input[type=time]').fill('16:30');
  await getButton(page, 'Done').click();
  await captureScreen(getText(page, /minutes a day/), 'midwife-publish');
  await openTab(page, 'In-centre');
  await page.getByRole('radio').first().click();
  await captureScreen(page.getByRole('radio').first(), 'midwife-publish-centre');
  await openTab(page, 'Video');
  await getButton(page, /^Publish \d+ slots$/).click();
  await captureScreen(getText(page, /^1 booked/), 'midwife-schedule');
  // Removes her slots, which other tests would otherwise be offered.
  await midwife.api.deleteMe();
});
