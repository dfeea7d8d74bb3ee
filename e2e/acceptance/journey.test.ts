import { expect, type Page, test } from '@playwright/test';

import { answerQuestions, getButton, getText, goBack, openTab, signUp } from '../support/app';
import {
  createCentre,
  getSlotTimes,
  moveAppointment,
  openCentreSlots,
  signInOnNewPage,
} from '../support/care';
import {
  buildAnswers,
  createEmail,
  createMidwife,
  createSubscriber,
  HIGH_RISK_ANSWERS,
} from '../support/users';

const REASON = 'Painful periods that keep me off work.';
const NOTE = 'We talked through your pain. The next step is a pelvic ultrasound.';
const SPECIALTY = 'Radiologist, pelvic imaging';
const REFERRAL_TEXT = 'Bring your health summary.';

async function completeQuestionnaire(page: Page, labels: string[]) {
  await getButton(page, 'Start').click();
  await answerQuestions(page, labels);
  await getButton(page, 'See my result').click();
  await expect(getButton(page, 'See your advice')).toBeVisible();
  await getButton(page, 'Close').click();
}

async function expectDoneStepCount(page: Page, expected: number) {
  await openTab(page, 'Home');
  await expect(getText(page, `${expected} of 5 done`)).toBeVisible();
}

test("a new user's journey reaches five petals through the UI of both roles", async ({
  page,
  browser,
}) => {
  test.slow();
  const centre = createCentre();
  const midwife = await createMidwife();
  const questionnaireReader = await createSubscriber();
  const wellnessAnswers = await buildAnswers(questionnaireReader, 'wellness');
  const riskAnswers = await buildAnswers(questionnaireReader, 'risk', HIGH_RISK_ANSWERS);
  const midwifePage = await signInOnNewPage(browser, midwife);
  midwifePage.on('dialog', (dialog) => dialog.accept());

  await test.step('the midwife publishes a week of slots', async () => {
    await getButton(midwifePage, 'Publish slots').click();
    await openTab(midwifePage, 'In-centre');
    await midwifePage.getByRole('radio', { name: centre.name }).click();
    await getButton(midwifePage, 'Next week').click();
    await getButton(midwifePage, 'Publish 30 slots').click();
    await expect(getText(midwifePage, '0 booked, 6 open')).toBeVisible();
  });

  await test.step('the patient takes the wellness test', async () => {
    await signUp(page, createEmail());
    await getButton(page, 'Start the test').click();
    await completeQuestionnaire(page, wellnessAnswers.labels);
    await expectDoneStepCount(page, 1);
  });

  await test.step('the patient gets a risk score', async () => {
    await getButton(page, /Risk score/).click();
    await getButton(page, 'Subscribe').click();
    await getButton(page, 'Get your risk score').click();
    await completeQuestionnaire(page, riskAnswers.labels);
    await expectDoneStepCount(page, 2);
  });

  await test.step('the patient books a published slot', async () => {
    await openCentreSlots(page, centre.name);
    await getSlotTimes(page).first().click();
    await page.getByLabel('What would you like to discuss?').fill(REASON);
    await getButton(page, 'Confirm booking').click();
    await expect(getButton(midwifePage, /09:00 · Maya.*Risk 65/)).toBeVisible();
  });

  await test.step('the midwife completes the consultation', async () => {
    // The test cannot wait for the start, so it moves the appointment in the database.
    const [appointment] = (await midwife.api.listAppointments()).data.appointments;
    moveAppointment(appointment, -5);
    await midwifePage.reload();
    await expect(getText(midwifePage, REASON)).toBeVisible();
    await getButton(midwifePage, 'Mark as done').click();
    await midwifePage.getByLabel('Note', { exact: true }).fill(NOTE);
    await midwifePage.getByLabel('Refer to').fill(SPECIALTY);
    await midwifePage.getByLabel('Referral details').fill(REFERRAL_TEXT);
    await midwifePage.getByRole('checkbox', { name: 'Ultrasound' }).click();
    await getButton(midwifePage, 'Save and share').click();
  });

  await test.step('the patient receives the note with its referral', async () => {
    for (const text of [NOTE, SPECIALTY, REFERRAL_TEXT])
      await expect(getText(page, text)).toBeVisible();
    await goBack(page);
    await expectDoneStepCount(page, 3);
  });

  await test.step('the patient completes the planned exam', async () => {
    await getButton(page, /See your exams|Imaging exams/).click();
    await getButton(page, /^Ultrasound.*Planned/).click();
    await getButton(page, 'Edit exam').click();
    await page.getByRole('radio', { name: 'Done' }).click();
    await getButton(page, 'Save exam').click();
    await expect(getButton(page, 'Edit exam')).toBeVisible();
    await goBack(page);
    await expect(getButton(page, /^Ultrasound.*Done/)).toBeVisible();
    await goBack(page);
    await expectDoneStepCount(page, 4);
  });

  await test.step('the patient reads her advice', async () => {
    await getButton(page, 'Read your advice').click();
    await expect(getText(page, 'not a diagnosis')).toBeVisible();
    await expectDoneStepCount(page, 5);
  });

  await midwifePage.close();
});
