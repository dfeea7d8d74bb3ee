import { createFakeStorageServices } from '@/testing/fakes/storage';

import { loadServerClock } from './serverClock';

beforeEach(() => jest.useFakeTimers({ now: 100_000 }));

test('the correction of a fast device survives a restart', async () => {
  const { keyValueStore } = createFakeStorageServices();
  (await loadServerClock(keyValueStore)).recordSample({
    sentAt: 100_000,
    serverTime: 40_000,
    receivedAt: 100_000,
  });

  const clock = await loadServerClock(keyValueStore);

  expect(clock.getTime()).toBe(40_000);
});

test('a slow response does not move a correct clock', async () => {
  const clock = await loadServerClock(createFakeStorageServices().keyValueStore);

  clock.recordSample({ sentAt: 90_000, serverTime: 90_100, receivedAt: 100_000 });

  expect(clock.getTime()).toBe(100_000);
});

test('a device clock that is set back does not precede the last server time', async () => {
  const clock = await loadServerClock(createFakeStorageServices().keyValueStore);
  clock.recordSample({ sentAt: 100_000, serverTime: 100_000, receivedAt: 100_000 });

  jest.setSystemTime(40_000);

  expect(clock.getTime()).toBe(100_000);
});
