import fc from 'fast-check';

import { createDayServer, createSyncDevice, failOffline } from '@/testing/syncDevice';

beforeEach(() => jest.useFakeTimers());

const deviceIndex = fc.nat(1);
const fields = fc.record(
  {
    pain: fc.option(fc.nat(10)),
    flow: fc.constantFrom('light', 'heavy', null),
    note: fc.constantFrom('a', 'b', null),
  },
  { requiredKeys: [] },
);
const step = fc.oneof(
  {
    weight: 5,
    arbitrary: fc.record({
      type: fc.constant('edit'),
      deviceIndex,
      date: fc.constantFrom('2026-12-31', '2027-01-01', '2027-01-02'),
      fields,
    }),
  },
  {
    weight: 3,
    arbitrary: fc.record({
      type: fc.constant('network'),
      deviceIndex,
      mode: fc.constantFrom('up', 'down', 'responsesLost', 'delayed'),
    }),
  },
  {
    weight: 3,
    arbitrary: fc.record({ type: fc.constantFrom('sync', 'restart', 'deliver'), deviceIndex }),
  },
);

async function runSteps(steps) {
  const server = createDayServer();
  let time = 0;
  const devices = await Promise.all([0, 1].map(() => createSyncDevice(server, () => ++time)));
  const delayedDeliveries = [];
  const deliverResponses = () => delayedDeliveries.splice(0).forEach((deliver) => deliver());
  const transports = {
    up: (send) => send(),
    down: failOffline,
    responsesLost: (send) => send().then(failOffline),
    delayed: (send) =>
      send().then(
        (response) => new Promise((resolve) => delayedDeliveries.push(() => resolve(response))),
      ),
  };
  function setNetwork({ api }, mode) {
    for (const name of ['saveCycleDays', 'listCycleDays']) {
      api[name].mockImplementation((request) => transports[mode](() => server[name](request)));
    }
  }

  for (const { type, deviceIndex, date, fields, mode } of steps) {
    const device = devices[deviceIndex];
    if (type === 'edit') await device.saveDays({ date, ...fields });
    if (type === 'network') setNetwork(device, mode);
    if (type === 'sync') void device.engine.syncAll();
    if (type === 'restart') await device.restartApp();
    if (type === 'deliver') deliverResponses();
  }

  for (const device of devices) setNetwork(device, 'up');
  await jest.advanceTimersByTimeAsync(0);
  deliverResponses();
  for (const device of [...devices, ...devices]) await device.engine.syncAll();
  for (const device of devices) await device.restartApp();
  return devices;
}

test("two devices converge on each field's latest edit", async () => {
  const property = fc.asyncProperty(
    fc.array(step, { minLength: 10, maxLength: 60 }),
    async (steps) => {
      const expected = {};
      for (const { date, fields } of steps.filter(({ type }) => type === 'edit')) {
        expected[date] = { date, ...expected[date], ...fields };
      }

      const devices = await runSteps(steps);

      expect(devices.map((device) => device.getDays())).toEqual([expected, expected]);
    },
  );

  await fc.assert(property, { seed: 2027, numRuns: 300 });
});
