import { act } from '@testing-library/react-native';

import type { Appointment, ServerEvent } from '@/services/api/generated';

import type { FakeRequest, Routes } from './fakeServer';
import { createAppointment, createCentre, createSlot } from './fixtures/care';
import { createResult } from './fixtures/screening';
import { pressButton, pressControl, renderApp } from './renderApp';

export const SLOTS = [
  createSlot({ id: 'slot-1', startsAt: '2027-01-22T10:30:00Z' }),
  createSlot({ id: 'slot-2', startsAt: '2027-01-22T14:00:00Z' }),
  createSlot({ id: 'slot-3', startsAt: '2027-01-22T14:00:00Z', midwifeName: 'Amina Diallo' }),
  createSlot({ id: 'slot-4', startsAt: '2027-01-25T09:00:00Z' }),
];

const CENTRES = [
  createCentre(),
  createCentre({ id: 'centre-2', name: 'Avens Paris', city: 'Paris', lat: 48.85, lng: 2.37 }),
];

/** Opens the Booking screen on a server that remembers what is booked. */
export async function renderBooking(routes: Routes = {}, rescheduledAppointment?: Appointment) {
  let appointments = rescheduledAppointment ? [rescheduledAppointment] : [];
  function saveAppointment({ id, body }: FakeRequest) {
    const { startsAt, midwifeName } = SLOTS.find((slot) => slot.id === body.slotId);
    appointments = [createAppointment({ id, startsAt, midwifeName, ...body })];
    return appointments[0];
  }
  const app = await renderApp({
    route: ['Booking', { rescheduledAppointmentId: rescheduledAppointment?.id }],
    results: [createResult()],
    routes: {
      'GET /slots': { slots: SLOTS },
      'GET /centres': { centres: CENTRES },
      'GET /appointments': () => ({ appointments }),
      'POST /appointments': saveAppointment,
      'POST /appointments/:id/reschedule': saveAppointment,
      ...routes,
    },
  });
  return {
    ...app,
    saveAppointment,
    emitEvent: (event: ServerEvent) =>
      act(async () => app.services.webSockets.getLatestSocket().emitEvent(event)),
  };
}

export async function confirmTime(time: RegExp) {
  await pressControl('radio', time);
  await pressButton(/^Confirm/);
}
