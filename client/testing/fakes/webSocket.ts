import type { ClientMessage, ServerEvent } from '@/services/api/generated';
import type { WebSocketConnection } from '@/services/realtime/eventSocket';

/** The test plays the server with `acceptConnection`, `emitEvent` and `dropConnection`. */
class FakeWebSocket implements WebSocketConnection {
  onopen: ((event: Event) => void) | null = null;
  onmessage: ((event: MessageEvent) => void) | null = null;
  onclose: ((event: CloseEvent) => void) | null = null;
  sentMessages: ClientMessage[] = [];
  isClosed = false;

  constructor(
    readonly url: string,
    readonly protocols: string[],
  ) {}

  send(data: string) {
    this.sentMessages.push(JSON.parse(data));
  }

  close() {
    this.isClosed = true;
  }

  acceptConnection() {
    this.onopen?.({} as Event);
  }

  emitEvent(event: ServerEvent) {
    this.onmessage?.({ data: JSON.stringify(event) } as MessageEvent);
  }

  dropConnection() {
    this.onclose?.({} as CloseEvent);
  }
}

export function createFakeWebSockets() {
  const sockets: FakeWebSocket[] = [];
  return {
    sockets,
    createWebSocket(url: string, protocols: string[]): FakeWebSocket {
      const socket = new FakeWebSocket(url, protocols);
      sockets.push(socket);
      return socket;
    },
    getLatestSocket(): FakeWebSocket {
      const socket = sockets.at(-1);
      if (!socket) throw new Error('createWebSocket has not been called');
      return socket;
    },
  };
}
