import { randomUUID } from 'node:crypto';

import { type Browser, expect, type Page, test } from '@playwright/test';

import { getButton, getText, openTab, signIn } from '../support/app';
import {
  createAppointment,
  createCentre,
  createScoredPatient,
  createSlot,
  dropCall,
  getSlotTimes,
  openCentreSlots,
  signInOnNewPage,
  waitForCallStatus,
} from '../support/care';
import { executeSql } from '../support/database';
import { downloadFile, pickFile } from '../support/files';
import { createMidwife, createPatient, setSubscription } from '../support/users';

const countDecodedFrames = (page: Page) =>
  page
    .getByTestId('remote-video')
    .evaluate((video: HTMLVideoElement) => video.getVideoPlaybackQuality().totalVideoFrames);

async function createCentreSlot() {
  const centre = createCentre();
  const slot = await createSlot(await createMidwife(), { mode: 'centre', centreId: centre.id });
  return { centre, slot };
}

const countBookings = (slotId: string) =>
  Number(executeSql(`SELECT count(*) FROM appointments WHERE slot_id = '${slotId}'`));

test('of two patients who confirm one slot, the second sees "Slot just taken"', async ({
  page,
  browser,
}) => {
  const { centre, slot } = await createCentreSlot();
  await signIn(page, await createScoredPatient());
  const otherPage = await signInOnNewPage(browser, await createScoredPatient('Inès'));
  const pages = [page, otherPage];
  // Both requests are held until both are sent: a live update would otherwise disable one button.
  const heldRequests: (() => Promise<void>)[] = [];
  for (const currentPage of pages) {
    await openCentreSlots(currentPage, centre.name);
    await getSlotTimes(currentPage).click();
    await currentPage.route('**/appointments', async (route) => {
      if (route.request().method() === 'POST') heldRequests.push(() => route.continue());
      else await route.continue();
    });
  }

  await Promise.all(pages.map((currentPage) => getButton(currentPage, 'Confirm booking').click()));
  await expect.poll(() => heldRequests.length).toBe(2);
  await Promise.all(heldRequests.map((sendRequest) => sendRequest()));

  const outcomes = await Promise.all(
    pages.map((currentPage) => getText(currentPage, /^Booked$|^Slot just taken/).innerText()),
  );
  expect(outcomes.sort()).toEqual(['Booked', 'Slot just taken. Please choose another time.']);
  expect(countBookings(slot.id)).toBe(1);
  await otherPage.close();
});

test('a booking whose response is lost is still found', async ({ page }) => {
  const { centre, slot } = await createCentreSlot();
  await signIn(page, await createScoredPatient());
  await openCentreSlots(page, centre.name);
  await getSlotTimes(page).click();
  await page.route('**/appointments', async (route) => {
    if (route.request().method() !== 'POST') return route.continue();
    await route.fetch();
    await route.abort();
  });

  await getButton(page, 'Confirm booking').click();

  await expect(getText(page, /^Booked$/)).toBeVisible();
  expect(countBookings(slot.id)).toBe(1);
});

test('an appointment that starts in 20 hours cannot be cancelled', async ({ page }) => {
  const patient = await createScoredPatient();
  await createAppointment(patient, await createMidwife(), 20 * 60);
  await signIn(page, patient);
  await openTab(page, 'Care');

  await getButton(page, /Starts in/).click();

  await expect(getButton(page, 'Cancel appointment')).toBeDisabled();
  await expect(getText(page, 'cannot be changed in the last 24 hours')).toBeVisible();
});

/** Joins a call that starts in 5 minutes, as a new patient on `page` and as her midwife. */
async function joinCall(page: Page, browser: Browser) {
  const patient = await createScoredPatient();
  const midwife = await createMidwife();
  await createAppointment(patient, midwife, 5);
  await signIn(page, patient);
  const midwifePage = await signInOnNewPage(browser, midwife);
  await getButton(midwifePage, /^Join call/).click();
  await openTab(page, 'Care');
  await getButton(page, 'Join call').click();
  return { patient, midwifePage };
}

test('a call joined 5 minutes before the start connects video both ways', async ({
  page,
  browser,
}) => {
  const { midwifePage } = await joinCall(page, browser);

  for (const currentPage of [page, midwifePage])
    await expect
      .poll(() => countDecodedFrames(currentPage), { timeout: 60_000 })
      .toBeGreaterThan(5);
  await midwifePage.close();
});

test('a dropped call resumes without any action from the patient', async ({ page, browser }) => {
  const { midwifePage } = await joinCall(page, browser);
  await waitForCallStatus(page, 'Connected');
  await dropCall(page, midwifePage);
  await getButton(midwifePage, 'Rejoin call').click();

  await page.context().setOffline(false);

  await expect(getText(page, /^Connected$/)).toBeVisible({ timeout: 60_000 });
  await midwifePage.close();
});

test('a call continues while the midwife opens a report', async ({ page, browser }) => {
  const { patient, midwifePage } = await joinCall(page, browser);
  const path = { id: randomUUID() };
  const file = new File(['%PDF-1.7\n'], 'scan.pdf', { type: 'application/pdf' });
  await patient.api.saveExam({ path, body: { type: 'mri', status: 'done' } });
  await patient.api.saveExamAttachment({ path, body: { file } });
  await waitForCallStatus(page, 'Connected');
  await getButton(midwifePage, 'Summary').click();
  await openTab(midwifePage, 'Exams');

  await downloadFile(getButton(midwifePage, /scan\.pdf/));

  const frameCount = await countDecodedFrames(page);
  await expect.poll(() => countDecodedFrames(page)).toBeGreaterThan(frameCount);
  await midwifePage.close();
});

test('a lapsed subscriber opens her summary from her appointment', async ({ page }) => {
  const patient = await createScoredPatient();
  await setSubscription(patient, 'expired');
  await createAppointment(patient, await createMidwife(), 12 * 60);
  await signIn(page, patient);
  await openTab(page, 'Care');
  await getButton(page, /Starts in/).click();

  await getButton(page, /^Health summary/).click();

  await expect(page.getByRole('heading', { name: 'Scores and answers' })).toBeVisible();
});

test('an attached report opens with the bytes that were uploaded', async ({ page }) => {
  const expected = Buffer.concat([Buffer.from('%PDF-1.7\n'), Buffer.from([0, 128, 255])]);
  await signIn(page, await createPatient());
  await openTab(page, 'Care');
  await getButton(page, 'Add an exam').click();
  await getButton(page, 'Save exam').click();
  await pickFile(
    getButton(page, /Attach the report/),
    'échographie.pdf',
    'application/pdf',
    expected,
  );

  expect(await downloadFile(getButton(page, 'Open report'))).toEqual(expected);
});
