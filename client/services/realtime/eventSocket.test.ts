import { createFakeWebSockets } from '@/testing/fakes/webSocket';

import { createEventSocket } from './eventSocket';

function startEventSocket() {
  const { createWebSocket, sockets, getLatestSocket } = createFakeWebSockets();
  const apiUrl = 'https://api.avens.test/';
  const eventSocket = createEventSocket({ apiUrl, token: 'secret', createWebSocket });
  eventSocket.start();

  function measureRetryDelayMs() {
    const droppedAt = Date.now();
    getLatestSocket().dropConnection();
    jest.advanceTimersToNextTimer();
    return Date.now() - droppedAt;
  }
  return { eventSocket, sockets, getLatestSocket, measureRetryDelayMs };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0.5);
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('sends the token as a subprotocol, not in the URL', () => {
  const { getLatestSocket } = startEventSocket();

  expect(getLatestSocket()).toMatchObject({
    url: 'wss://api.avens.test/events',
    protocols: ['avens', 'bearer.secret'],
  });
});

test('delivers events until the listener unsubscribes', () => {
  const { eventSocket, getLatestSocket } = startEventSocket();
  const listener = jest.fn();
  const unsubscribe = eventSocket.subscribeToEvents(listener);

  getLatestSocket().emitEvent({ type: 'slot_taken' });
  unsubscribe();
  getLatestSocket().emitEvent({ type: 'slot_released' });

  expect(listener.mock.calls).toEqual([[{ type: 'slot_taken' }]]);
});

test('reports each change of connection', () => {
  const { eventSocket, getLatestSocket } = startEventSocket();
  const listener = jest.fn();
  eventSocket.subscribeToConnection(listener);

  getLatestSocket().acceptConnection();
  getLatestSocket().dropConnection();
  jest.advanceTimersToNextTimer();
  getLatestSocket().acceptConnection();

  expect(listener.mock.calls).toEqual([[true], [false], [true]]);
});

test('sends only while connected', () => {
  const { eventSocket, getLatestSocket } = startEventSocket();

  eventSocket.send({ type: 'join_call', callChannel: 'before' });
  getLatestSocket().acceptConnection();
  eventSocket.send({ type: 'join_call', callChannel: 'after' });

  expect(getLatestSocket().sentMessages).toEqual([{ type: 'join_call', callChannel: 'after' }]);
});

test('doubles the retry delay up to a limit', () => {
  const { measureRetryDelayMs } = startEventSocket();

  const actual = Array.from({ length: 7 }, measureRetryDelayMs);

  expect(actual).toEqual([750, 1500, 3000, 6000, 12_000, 22_500, 22_500]);
});

test.each([
  { connectedMs: 100, expected: 1500 },
  { connectedMs: 10_000, expected: 750 },
])('retries in $expected ms after $connectedMs ms connected', ({ connectedMs, expected }) => {
  const { getLatestSocket, measureRetryDelayMs } = startEventSocket();
  measureRetryDelayMs();

  getLatestSocket().acceptConnection();
  jest.advanceTimersByTime(connectedMs);

  expect(measureRetryDelayMs()).toBe(expected);
});

test('retries a handshake that times out', () => {
  const { sockets } = startEventSocket();

  jest.advanceTimersByTime(16_000);

  expect(sockets).toMatchObject([{ isClosed: true }, { isClosed: false }]);
});

test('reconnect replaces an open connection at once', () => {
  const { eventSocket, sockets, getLatestSocket } = startEventSocket();
  getLatestSocket().acceptConnection();

  eventSocket.reconnect();

  expect(sockets).toMatchObject([{ isClosed: true }, { isClosed: false }]);
});

test('a second start opens no second connection', () => {
  const { eventSocket, sockets } = startEventSocket();

  eventSocket.start();

  expect(sockets).toHaveLength(1);
});

test('opens no connection after stop', () => {
  const { eventSocket, sockets, getLatestSocket } = startEventSocket();
  getLatestSocket().dropConnection();

  eventSocket.stop();
  eventSocket.reconnect();
  jest.advanceTimersByTime(60_000);

  expect(sockets).toMatchObject([{ isClosed: true }]);
});
