import { randomUUID } from 'node:crypto';

import type { Appointment, Slot, SlotInput } from '@/services/api/generated';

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
