import type { ServerEventType } from '@/services/api/generated';
import type { Signal } from '@/services/call/signal';
import type { CallEvent } from '@/services/call/types';
import { createWebRtcCallService } from '@/services/call/webRtcCallService';
import { createEventSocket } from '@/services/realtime/eventSocket';

import { createFakeWebRtc } from './fakes/webRtc';
import { createFakeWebSockets } from './fakes/webSocket';

export const CALL_ACCESS = { callChannel: 'channel', iceServers: [{ urls: ['turn:avens.test'] }] };
export const REMOTE_OFFER = { type: 'offer', negotiationId: 'first', sdp: 'remote-sdp' } as const;

/** The real call service and event socket on fake primitives. Requires Jest's fake timers. */
export function createCallFixture() {
  const webRtc = createFakeWebRtc();
  const { createWebSocket, sockets, getLatestSocket } = createFakeWebSockets();
  const socket = createEventSocket({ apiUrl: 'https://avens.test', token: '', createWebSocket });
  socket.start();
  getLatestSocket().acceptConnection();
  const service = createWebRtcCallService(webRtc);
  const events: CallEvent[] = [];
  service.subscribeToEvents((event) => events.push(event));

  async function receiveEvent(type: ServerEventType, payload?: string) {
    getLatestSocket().emitEvent({ type, callChannel: CALL_ACCESS.callChannel, payload });
    await jest.advanceTimersByTimeAsync(0);
  }

  return {
    service,
    webRtc,
    events,
    sockets,
    getLatestSocket,
    receiveEvent,
    joinCall: () => service.join(CALL_ACCESS, socket),
    receiveSignal: (signal: Signal) => receiveEvent('call_signal', JSON.stringify(signal)),
    listSentSignals: () =>
      getLatestSocket().sentMessages.flatMap(({ payload }) => (payload ? JSON.parse(payload) : [])),
  };
}

export async function createWaitingCall() {
  const call = createCallFixture();
  await call.joinCall();
  return call;
}

export async function createConnectedCall() {
  const call = await createWaitingCall();
  await call.receiveSignal(REMOTE_OFFER);
  call.webRtc.getLatestConnection().setConnectionState('connected');
  return call;
}
