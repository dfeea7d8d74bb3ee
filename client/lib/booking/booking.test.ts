import { createAppointment, createCentre, createSlot } from '@/testing/fixtures/care';

import {
  findAppointmentToRebook,
  findImminentAppointment,
  hasReachedBookingLimit,
  isUpcoming,
} from './appointments';
import { sortCentres } from './centres';
import { formatCountdown, formatRelativeDay, formatStart } from './formatAppointment';
import { isInsideCancelNotice } from './selection';
import { getDayPeriod, listSlotDays } from './slots';
import { getTimeZoneLabel, getZonedTime } from './timeZones';

const appointment = createAppointment({ startsAt: '2027-01-22T10:30:00Z', centre: createCentre() });

test.each([
  ['2027-01-21', 'Yesterday'],
  ['2027-01-22', 'Today'],
  ['2027-01-23', 'Tomorrow'],
  ['2027-01-25', 'Monday, January 25'],
  ['2026-11-03', 'November 3, 2026'],
])('on January 22, %s is worded as %s', (date, expected) => {
  expect(formatRelativeDay(date, '2027-01-22')).toBe(expected);
});

test.each([
  ['2027-01-19T18:00:00Z', 'In 3 days'],
  ['2027-01-22T09:30:00Z', 'Starts in 1 hour'],
  ['2027-01-22T10:25:00Z', 'Starts in 5 min'],
  ['2027-01-22T10:30:00Z', 'Starting now'],
  ['2027-01-22T10:42:00Z', 'Started 12 min ago'],
])('the countdown at %s is "%s"', (now, expected) => {
  expect(formatCountdown(appointment, Date.parse(now))).toBe(expected);
});

test("a start in another time zone has the centre's day, time and zone name", () => {
  const centre = createCentre({ timeZone: 'Pacific/Pago_Pago' });

  const actual = formatStart({ ...appointment, centre }, Date.parse('2027-01-21T12:00:00Z'));

  expect(actual).toMatch(/^Today, 11:30\sPM \(Pago Pago time\)$/);
});

test("the device's own time zone is not named", () => {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();

  expect(getTimeZoneLabel(appointment.startsAt, timeZone)).toBeUndefined();
});

test.each([
  ['2027-01-21T23:00:00Z', { date: '2027-01-22', hour: 0, minute: 0 }],
  ['2027-03-26T08:00:00Z', { date: '2027-03-26', hour: 9, minute: 0 }],
  ['2027-03-29T07:00:00Z', { date: '2027-03-29', hour: 9, minute: 0 }],
])('%s in Paris is %j', (instant, expected) => {
  expect(getZonedTime(instant, 'Europe/Paris')).toEqual(expected);
});

test.each([
  ['2027-01-22T11:30:00Z', true],
  ['2027-01-22T11:31:00Z', false],
])('at %s, a 10:30 appointment is upcoming: %s', (now, expected) => {
  expect(isUpcoming(appointment, Date.parse(now))).toBe(expected);
});

test.each([
  ['2027-01-21T10:29:00Z', false],
  ['2027-01-21T10:30:00Z', true],
  ['2027-01-22T11:31:00Z', false],
])('at %s, an appointment on January 22 at 10:30 is imminent: %s', (now, expected) => {
  expect(findImminentAppointment([appointment], Date.parse(now)) !== undefined).toBe(expected);
});

test('an appointment that has started does not count towards the limit', () => {
  const appointments = [appointment, createAppointment({ startsAt: '2027-01-25T10:00:00Z' })];

  expect(hasReachedBookingLimit(appointments, Date.parse(appointment.startsAt))).toBe(false);
});

test.each([
  ['before', '2027-01-19T11:00:00Z', 'cancelled'],
  ['after', '2027-01-19T13:00:00Z', undefined],
])(
  "with a booking made %s a midwife's cancellation, at %s, the one to rebook is %s",
  (_, createdAt, expected) => {
    const appointments = [
      createAppointment({
        id: 'cancelled',
        status: 'cancelled',
        cancelledBy: 'midwife',
        cancelledAt: '2027-01-19T12:00:00Z',
      }),
      createAppointment({ createdAt }),
    ];

    expect(findAppointmentToRebook(appointments, Date.parse('2027-01-20'))?.id).toBe(expected);
  },
);

test.each([
  ['2027-01-21T10:29:00Z', false],
  ['2027-01-21T10:30:00Z', true],
])('at %s, a slot on January 22 at 10:30 is inside the cancel notice: %s', (time, expected) => {
  expect(isInsideCancelNotice(createSlot(), Date.parse(time))).toBe(expected);
});

test('two future appointments reach the booking limit', () => {
  const appointments = [appointment, createAppointment({ startsAt: '2027-01-25T09:00:00Z' })];

  expect(hasReachedBookingLimit(appointments, Date.parse('2027-01-20'))).toBe(true);
});

test('a time that two midwives offer is listed once', () => {
  const slots = [createSlot(), createSlot({ id: 'slot-2' })];

  expect(listSlotDays(slots, 'UTC')).toEqual([{ date: '2027-01-22', slots: [slots[0]] }]);
});

test('the selected day stays listed without a slot', () => {
  expect(listSlotDays([createSlot()], 'UTC', '2027-01-21')[0]).toEqual({
    date: '2027-01-21',
    slots: [],
  });
});

test.each([
  ['11:30', 'morning'],
  ['12:00', 'afternoon'],
  ['18:00', 'evening'],
])('%s is in the %s', (time, expected) => {
  expect(getDayPeriod(createSlot({ startsAt: `2027-01-22T${time}:00Z` }), 'UTC')).toBe(expected);
});

test('Lyon is 392 km from Paris', () => {
  const [{ distanceKm }] = sortCentres([createCentre()], { lat: 48.8566, lng: 2.3522 });

  expect(distanceKm).toBeCloseTo(392, 0);
});
