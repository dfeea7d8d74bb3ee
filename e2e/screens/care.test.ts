import { type Page, test } from '@playwright/test';

import { getButton, getText, goBack, openTab, signIn } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import {
  bookSlot,
  createAppointment,
  createCentre,
  createScoredPatient,
  createSlot,
  dropCall,
  getSlotTimes,
  signInOnNewPage,
  waitForCallStatus,
} from '../support/care';
import { pickFile } from '../support/files';
import { createMidwife, createPatient, type TestUser } from '../support/users';

async function openCareTab(page: Page, patient: TestUser) {
  await signIn(page, patient);
  await openTab(page, 'Care');
}

test('locked care, and a first exam', async ({ page }) => {
  await openCareTab(page, await createPatient());
  await captureScreen(getText(page, 'Talk to a midwife'), 'care-locked');
  await getButton(page, 'Add an exam').click();
  await page.getByRole('radio', { name: 'Reviewed' }).click();
  await page.getByLabel('Place').fill('Hôpital de la Croix-Rousse');
  await page
    .getByLabel('Result notes')
    .fill('A 2 cm cyst on the left ovary. To be checked again in six months.');
  await captureScreen(getText(page, /^Type$/), 'exam-form');
  await getButton(page, 'Save exam').click();
  await pickFile(
    getButton(page, /Attach the report/),
    'Ultrasound report.pdf',
    'application/pdf',
    Buffer.from('%PDF-1.7\n'.padEnd(240_000)),
  );
  await captureScreen(getButton(page, 'Open report'), 'exam-reviewed');
});

test('no appointments, and locked booking', async ({ page }) => {
  await signIn(page, await createPatient());
  await openTab(page, 'Record');
  await getButton(page, /^Appointments/).click();
  await captureScreen(getText(page, 'No appointments yet'), 'appointment-list-empty');
  await getButton(page, 'Book a consultation').click();
  await captureScreen(getText(page, 'Start with a short test'), 'booking-locked');
});

test('an appointment without an outcome', async ({ page }) => {
  const patient = await createScoredPatient();
  await createAppointment(patient, await createMidwife(), -24 * 60);
  await openCareTab(page, patient);
  await captureScreen(getButton(page, /Ended/), 'care-past');
  await getButton(page, /Ended/).click();
  await captureScreen(getText(page, 'has not updated'), 'appointment-ended');
});

test('video booking', async ({ page, context }) => {
  await openCareTab(page, await createScoredPatient());
  await captureScreen(getText(page, 'Talk to a midwife'), 'care-empty');
  await getButton(page, 'Book a consultation').click();
  await page
    .getByRole('radio', { name: /([3-9]|\d\d) free$/ })
    .nth(2)
    .click();
  await getSlotTimes(page).nth(2).click();
  await page
    .getByLabel('What would you like to discuss?')
    .fill('Painful periods that keep me off work, and my recent score.');
  await captureScreen(page.getByRole('tab', { name: 'Video' }), 'booking-video');
  await context.setOffline(true);
  await captureScreen(getText(page, "You're offline"), 'booking-offline');
});

test('in-centre booking', async ({ page }) => {
  const centre = createCentre();
  const midwife = await createMidwife();
  const slotInput = { mode: 'centre', centreId: centre.id } as const;
  await openCareTab(page, await createScoredPatient());
  await getButton(page, 'Book a consultation').click();
  await openTab(page, 'In-centre');
  await captureScreen(getText(page, 'Choose a centre'), 'booking-centres');
  await getButton(page, new RegExp(centre.name)).click();
  await captureScreen(getText(page, 'No free times right now'), 'booking-no-slots');

  await getButton(page, 'Change centre').click();
  const startsAt = new Date((Math.ceil(Date.now() / 3_600_000) + 12) * 3_600_000).toISOString();
  const slot = await createSlot(midwife, { ...slotInput, startsAt });
  await createSlot(await createMidwife('Amina Diallo'), { ...slotInput, startsAt });
  await createSlot(midwife, slotInput);
  await getButton(page, new RegExp(centre.name)).click();
  await getSlotTimes(page).click();
  await page.getByRole('radio', { name: 'Claire Martin' }).click();
  await captureScreen(page.getByRole('radio', { name: 'Claire Martin' }), 'booking-short-notice');
  await bookSlot(await createScoredPatient(), slot);
  await captureScreen(getText(page, 'Slot just taken'), 'booking-slot-taken');

  await page.getByRole('radio', { name: /free$/ }).last().click();
  await getSlotTimes(page).click();
  await getButton(page, 'Confirm booking').click();
  await captureScreen(getText(page, /^Booked$/), 'appointment-centre');
  await getButton(page, 'Reschedule').click();
  await getSlotTimes(page).waitFor();
  await captureScreen(getText(page, 'stays booked'), 'booking-reschedule');
});

test('appointments, note and follow-up plan', async ({ page }) => {
  const patient = await createScoredPatient();
  const midwife = await createMidwife();
  const path = { id: (await createAppointment(patient, midwife, -9 * 24 * 60)).id };
  await midwife.api.saveAppointmentOutcome({ path, body: { status: 'completed' } });
  await midwife.api.saveConsultationNote({
    path,
    body: {
      note: 'Severe period pain for three years, with little relief from ibuprofen. Keep logging your symptoms.',
      needsNoImaging: false,
      referral: {
        specialty: 'Radiologist, pelvic imaging',
        text: 'Bring your ultrasound report and your health summary.',
        plannedExamTypes: ['mri'],
      },
    },
  });
  const { id } = await createAppointment(patient, midwife, 20 * 60);
  await openCareTab(page, patient);
  await captureScreen(getText(page, /Starts in/), 'care-upcoming');
  await getButton(page, 'All appointments').click();
  await captureScreen(getText(page, /^Upcoming$/), 'appointment-list');
  await getButton(page, /Booked/).click();
  await captureScreen(getText(page, /^Booked$/), 'appointment-video');
  await midwife.api.cancelAppointment({ path: { id } });
  await captureScreen(getText(page, 'Your midwife had to cancel.'), 'appointment-cancelled');
  await goBack(page);
  await getButton(page, /Done/).click();
  await captureScreen(getText(page, "Your midwife's note"), 'appointment-completed');
  await getButton(page, /Your follow-up plan/).click();
  await captureScreen(getButton(page, /^MRI/), 'exam-list');
  await getButton(page, /^MRI/).click();
  await captureScreen(getText(page, 'What to expect'), 'exam-planned');
});

test('long content, no exams and the booking limit', async ({ page }) => {
  const patient = await createScoredPatient();
  const midwife = await createMidwife('Maximiliana-Alexandra de la Tour');
  const path = { id: (await createAppointment(patient, midwife, -24 * 60)).id };
  await midwife.api.saveAppointmentOutcome({ path, body: { status: 'completed' } });
  await createAppointment(patient, midwife, 10 * 24 * 60);
  await createAppointment(patient, midwife, 17 * 24 * 60);
  await signIn(page, patient);
  await getButton(page, /exams/i).click();
  await captureScreen(getText(page, 'No exams yet'), 'exam-list-empty');
  await goBack(page);
  await openTab(page, 'Care');
  await captureScreen(getText(page, /^In \d+ days$/), 'care-long-name');
  await openTab(page, 'Home');
  await getButton(page, /Wellness test/).click();
  await getButton(page, /^Book/).click();
  await captureScreen(getText(page, 'You have two appointments'), 'booking-limit');
});

test('call refused by the device', async ({ page }) => {
  const patient = await createScoredPatient();
  await createAppointment(patient, await createMidwife(), 5);
  await signIn(page, patient);
  await captureScreen(getButton(page, /Video with Claire Martin/), 'home-appointment');
  await openTab(page, 'Care');
  await captureScreen(getButton(page, 'Join call'), 'care-joinable');
  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('Permission denied', 'NotAllowedError'));
  });
  await getButton(page, 'Join call').click();
  await captureScreen(getButton(page, 'Open settings'), 'call-permission');
});

test('call between both roles', async ({ page, context, browser }) => {
  // Two video streams are encoded in software while the screens are captured.
  test.slow();
  const patient = await createScoredPatient();
  const midwife = await createMidwife();
  await createAppointment(patient, midwife, -5);
  await openCareTab(page, patient);
  await getButton(page, 'Join call').click();
  await captureScreen(getText(page, 'Waiting for Claire Martin'), 'call-waiting');
  const midwifePage = await signInOnNewPage(browser, midwife);
  await getButton(midwifePage, /^Join call/).click();
  await getButton(page, 'Mute').click();
  await captureScreen(getText(page, /^Connected$/), 'call-connected');
  await captureScreen(getText(midwifePage, /^Connected$/), 'call-midwife');
  await getButton(midwifePage, 'Summary').click();
  await captureScreen(getText(midwifePage, 'Read-only'), 'midwife-summary-in-call');
  await getButton(midwifePage, /Return to the call/).click();
  await dropCall(page, midwifePage);
  await captureScreen(getText(page, /^Reconnecting$/), 'call-reconnecting');
  await context.setOffline(false);
  await getButton(midwifePage, 'Rejoin call').click();
  await waitForCallStatus(page, 'Connected');
  await getButton(midwifePage, 'Hang up').click();
  await captureScreen(getText(page, 'Call ended'), 'call-ended');
  await midwifePage.close();
});
