import { act } from '@testing-library/react-native';

import type { Appointment, ServerEvent, Slot } from '@/services/api/generated';

import { setDeviceTime } from './clock';
import { createProblem, type FakeRequest, type Routes } from './fakeServer';
import { createUser } from './fixtures/account';
import { createCentre, createSlot } from './fixtures/care';
import { createConsultation, createPatient, toTimestamp } from './fixtures/midwife';
import { renderApp } from './renderApp';

type RenderOptions = Parameters<typeof renderApp>[0] & {
  now?: string;
  appointments?: Appointment[];
  slots?: Slot[];
};

/** Launches the app as a midwife, by default at 10:25 with one video appointment at 10:30. */
export async function renderMidwifeApp({
  now = toTimestamp('10:25'),
  appointments = [createConsultation()],
  slots = [],
  routes,
  ...options
}: RenderOptions = {}) {
  await setDeviceTime(now);
  const app = await renderApp({
    user: createUser({ id: 'midwife-1', role: 'midwife', displayName: 'Claire Martin' }),
    routes: { ...createMidwifeRoutes(appointments, slots), ...routes },
    ...options,
  });
  const getSocket = () => app.services.webSockets.getLatestSocket();
  return {
    ...app,
    getSocket,
    emitEvent: (event: ServerEvent) => act(async () => getSocket().emitEvent(event)),
  };
}

function createMidwifeRoutes(initialAppointments: Appointment[], initialSlots: Slot[]): Routes {
  const appointments = new Map(initialAppointments.map((item) => [item.id, item]));
  let slots = initialSlots;

  function updateAppointment(id: string, change: Partial<Appointment>) {
    appointments.set(id, { ...appointments.get(id), ...change });
    return appointments.get(id);
  }

  return {
    'GET /centres': { centres: [createCentre()] },
    'GET /patients': { patients: [{ patient: createPatient() }] },
    'GET /slots': () => ({ slots }),
    'POST /slots': ({ body }: FakeRequest) => {
      const createdSlots = body.slots.map(createSlot);
      slots = [...slots, ...createdSlots];
      return { slots: createdSlots };
    },
    'DELETE /slots/:id': ({ id }: FakeRequest) => {
      slots = slots.filter((slot) => slot.id !== id);
      return {};
    },
    'GET /appointments': () => ({ appointments: [...appointments.values()] }),
    'GET /appointments/:id': ({ id }: FakeRequest) =>
      appointments.get(id) ?? createProblem(404, 'not_found'),
    'POST /appointments/:id/cancel': ({ id }: FakeRequest) =>
      updateAppointment(id, { status: 'cancelled', cancelledBy: 'midwife' }),
    'PUT /appointments/:id/outcome': ({ id, body }: FakeRequest) => updateAppointment(id, body),
    'PUT /appointments/:id/note': ({ id, body }: FakeRequest) =>
      updateAppointment(id, { ...body, plannedExamTypes: body.referral?.plannedExamTypes ?? [] }),
  };
}
