import { randomUUID } from 'node:crypto';

import type { Browser, Page } from '@playwright/test';

import type { Appointment, Slot, SlotInput } from '@/services/api/generated';

import { getButton, getText, openTab, signIn } from './app';
import { executeSql } from './database';
import { createPatient, submitQuestionnaire, type TestUser } from './users';

const DAY_MS = 86_400_000;

/** A patient with a wellness score, which booking requires. */
export async function createScoredPatient(displayName = 'Maya'): Promise<TestUser> {
  const patient = await createPatient({ displayName });
  await submitQuestionnaire(patient, 'wellness');
  return patient;
}

/** Publishes one slot, by default a video slot three days from now. */
export async function createSlot(midwife: TestUser, input: Partial<SlotInput> = {}): Promise<Slot> {
  const startsAt = new Date(Date.now() + 3 * DAY_MS);
  startsAt.setUTCMinutes(0, 0, 0);
  const { data } = await midwife.api.createSlots({
    body: {
      slots: [{ id: randomUUID(), mode: 'video', startsAt: startsAt.toISOString(), ...input }],
    },
  });
  return data.slots[0];
}

export async function bookSlot(
  patient: TestUser,
  slot: Slot,
  reason = 'Painful periods that keep me off work, and my recent score.',
): Promise<Appointment> {
  const body = { id: randomUUID(), slotId: slot.id, reason };
  return (await patient.api.bookAppointment({ body })).data;
}

/** Moves an appointment and its slot, into the past too. The server raises no event for it. */
export function moveAppointment(
  { id, slotId }: Pick<Appointment, 'id' | 'slotId'>,
  minutesFromNow: number,
): void {
  const startsAt = `date_trunc('minute', now()) + interval '${minutesFromNow} minutes'`;
  executeSql(
    `UPDATE appointments SET starts_at = ${startsAt} WHERE id = '${id}';
     UPDATE slots SET starts_at = ${startsAt} WHERE id = '${slotId}'`,
  );
}

/** Books a new slot of `midwife` for a scored `patient`, then moves it to `minutesFromNow`. */
export async function createAppointment(
  patient: TestUser,
  midwife: TestUser,
  minutesFromNow: number,
  slotInput?: Partial<SlotInput>,
): Promise<Appointment> {
  const appointment = await bookSlot(patient, await createSlot(midwife, slotInput));
  moveAppointment(appointment, minutesFromNow);
  return (await patient.api.getAppointment({ path: { id: appointment.id } })).data;
}

/** Inserts a centre with a unique name, so that its slots are those of one test only. */
export function createCentre(): { id: string; name: string } {
  const id = randomUUID();
  const name = `Avens Nantes ${id.slice(0, 4)}`;
  executeSql(
    `INSERT INTO centres (id, name, address, city, time_zone, lat, lng)
     VALUES ('${id}', '${name}', '8 quai de Versailles', 'Nantes', 'Europe/Paris', 47.22, -1.55)`,
  );
  return { id, name };
}

/** Goes from the tabs to the slots of one centre. */
export async function openCentreSlots(page: Page, centreName: string) {
  await openTab(page, 'Care');
  await getButton(page, 'Book a consultation').click();
  await openTab(page, 'In-centre');
  await getButton(page, new RegExp(centreName)).click();
}

export const getSlotTimes = (page: Page) => page.getByRole('radio', { name: /^\d\d:\d\d$/ });

/** Signs `user` in in a separate browser context, which closes with the page. */
export async function signInOnNewPage(browser: Browser, user: TestUser): Promise<Page> {
  const page = await browser.newPage();
  await signIn(page, user);
  return page;
}

export const waitForCallStatus = (page: Page, status: 'Connected' | 'Reconnecting') =>
  getText(page, new RegExp(`^${status}$`)).waitFor({ timeout: 60_000 });

/**
 * Takes `page` offline in a connected call. Offline emulation does not affect WebRTC, so
 * `remotePage` stops the media by hanging up, a signal that `page` can no longer receive.
 */
export async function dropCall(page: Page, remotePage: Page) {
  await page.context().setOffline(true);
  await page.waitForFunction(() => !navigator.onLine);
  await getButton(remotePage, 'Hang up').click();
  await waitForCallStatus(page, 'Reconnecting');
}
