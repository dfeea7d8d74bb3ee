import type { Appointment } from '@/services/api/generated';
import { createConsultation, TODAY, toTimestamp } from '@/testing/fixtures/midwife';

import { buildAgenda } from './agenda';

const createAt = (time: string, overrides: Partial<Appointment> = {}, date = TODAY) =>
  createConsultation({ id: time, startsAt: toTimestamp(time, date), ...overrides });

/** The appointment ids in each list that is not empty. */
function listAgendaIds(appointments: Appointment[], time: string, waitingAppointmentIds = []) {
  const now = Date.parse(toTimestamp(time));
  const agenda = buildAgenda(appointments, { today: TODAY, now, waitingAppointmentIds });
  return Object.fromEntries(
    Object.entries(agenda)
      .filter(([, list]) => list.length > 0)
      .map(([name, list]) => [name, list.map(({ id }) => id)]),
  );
}

const MORNING = [createAt('10:00'), createAt('10:30'), createAt('11:00')];

test.each([
  ['08:00', { current: ['10:00'], upcoming: ['10:30', '11:00'] }],
  ['10:20', { current: ['10:00', '10:30'], upcoming: ['11:00'] }],
  ['10:30', { current: ['10:30'], upcoming: ['11:00'], incomplete: ['10:00'] }],
  ['11:30', { incomplete: ['10:00', '10:30', '11:00'] }],
])('consecutive appointments are grouped by time at %s', (time, expected) => {
  expect(listAgendaIds(MORNING, time)).toEqual(expected);
});

test('a late patient who is waiting becomes current again', () => {
  const actual = listAgendaIds(MORNING, '10:35', ['10:00']);

  expect(actual).toEqual({ current: ['10:00', '10:30'], upcoming: ['11:00'] });
});

test('a waiting patient comes first', () => {
  expect(listAgendaIds(MORNING, '10:25', ['10:30']).current).toEqual(['10:30', '10:00']);
});

test.each([
  [{ status: 'completed' }, { incomplete: ['09:00'] }],
  [{ status: 'completed', note: 'Seen.' }, { finished: ['09:00'] }],
  [{ status: 'no_show' }, { finished: ['09:00'] }],
  [{ status: 'cancelled' }, {}],
])('an appointment with %j is listed as %j', (overrides, expected) => {
  expect(listAgendaIds([createAt('09:00', overrides)], '12:00')).toEqual(expected);
});

test.each([
  ['23:49', {}],
  ['23:50', { current: ['00:00'] }],
])("tomorrow's midnight appointment at %s is listed as %j", (time, expected) => {
  expect(listAgendaIds([createAt('00:00', {}, '2027-01-23')], time)).toEqual(expected);
});
