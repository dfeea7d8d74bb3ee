import type { ClientMessage, ServerEvent } from '@/services/api/generated';

import { createEmitter, type Unsubscribe } from './emitter';

const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;
const HANDSHAKE_TIMEOUT_MS = 15_000;
/** A connection that closes sooner does not reset the backoff. */
const STABLE_CONNECTION_MS = 10_000;

export type WebSocketConnection = Pick<
  WebSocket,
  'onopen' | 'onmessage' | 'onclose' | 'send' | 'close'
>;
export type CreateWebSocket = (url: string, protocols: string[]) => WebSocketConnection;

/** One account's connection to the server's events. It reconnects until it is stopped. */
export interface EventSocket {
  start(): void;
  stop(): void;
  /** Replaces the connection now, even an open one, which a network change may have broken. */
  reconnect(): void;
  isConnected(): boolean;
  /** Discards `message` while disconnected: it would belong to a connection that is gone. */
  send(message: ClientMessage): void;
  subscribeToEvents(listener: (event: ServerEvent) => void): Unsubscribe;
  /** Events are not replayed, so refetch whenever `isConnected` becomes true. */
  subscribeToConnection(listener: (isConnected: boolean) => void): Unsubscribe;
}

interface EventSocketOptions {
  apiUrl: string;
  token: string;
  createWebSocket: CreateWebSocket;
}

export function createEventSocket({
  apiUrl,
  token,
  createWebSocket,
}: EventSocketOptions): EventSocket {
  const url = `${apiUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/events`;
  const events = createEmitter<ServerEvent>();
  const connectionChanges = createEmitter<boolean>();
  let isStarted = false;
  let isConnected = false;
  let failureCount = 0;
  let webSocket: WebSocketConnection | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function replaceTimer(callback: () => void, delayMs: number) {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function setConnected(value: boolean) {
    if (isConnected === value) return;
    isConnected = value;
    connectionChanges.emit(value);
  }

  function openWebSocket() {
    webSocket = createWebSocket(url, ['avens', `bearer.${token}`]);
    webSocket.onopen = handleOpen;
    webSocket.onmessage = ({ data }) => events.emit(JSON.parse(data));
    webSocket.onclose = handleFailure;
    replaceTimer(handleFailure, HANDSHAKE_TIMEOUT_MS);
  }

  function closeWebSocket() {
    clearTimeout(timer);
    if (!webSocket) return;
    webSocket.onopen = null;
    webSocket.onmessage = null;
    webSocket.onclose = null;
    webSocket.close();
    webSocket = null;
  }

  function handleOpen() {
    replaceTimer(() => (failureCount = 0), STABLE_CONNECTION_MS);
    setConnected(true);
  }

  function handleFailure() {
    closeWebSocket();
    replaceTimer(openWebSocket, calculateRetryDelayMs(failureCount));
    failureCount += 1;
    setConnected(false);
  }

  return {
    start() {
      if (isStarted) return;
      isStarted = true;
      openWebSocket();
    },
    stop() {
      isStarted = false;
      failureCount = 0;
      closeWebSocket();
      setConnected(false);
    },
    reconnect() {
      if (!isStarted) return;
      failureCount = 0;
      closeWebSocket();
      openWebSocket();
      setConnected(false);
    },
    isConnected: () => isConnected,
    send(message) {
      if (isConnected) webSocket?.send(JSON.stringify(message));
    },
    subscribeToEvents: events.subscribe,
    subscribeToConnection: connectionChanges.subscribe,
  };
}

/** The jitter spreads the reconnections of the clients of a replica that restarts. */
function calculateRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(MAX_RETRY_DELAY_MS, MIN_RETRY_DELAY_MS * 2 ** failureCount);
  return delayMs * (0.5 + Math.random() / 2);
}
