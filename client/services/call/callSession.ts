import type { CallAccess, ServerEvent } from '@/services/api/generated';
import type { EventSocket } from '@/services/realtime/eventSocket';

import { createNegotiation, type Negotiation } from './negotiation';
import { parseSignal, type Signal } from './signal';
import type { CallEndReason, CallStream, ConnectionStatus } from './types';
import type { LocalStream, WebRtcPrimitives } from './webRtcPrimitives';

/** How long a call may be connecting or reconnecting before it is joined again. */
const REJOIN_TIMEOUT_MS = 12_000;

interface CallSessionOptions {
  access: CallAccess;
  socket: EventSocket;
  localStream: LocalStream;
  createPeerConnection: WebRtcPrimitives['createPeerConnection'];
  onChange(state: { status: ConnectionStatus; remoteStream: CallStream | null }): void;
  /** The receiver closes the session. */
  onEnd(reason: CallEndReason): void;
}

export interface CallSession {
  start(): void;
  sendHangUp(): void;
  close(): void;
}

/**
 * Keeps one participant in a call. After each `join_call` that finds both present, the server asks
 * the same participant for an offer, so offers never collide and joining again is the only recovery.
 */
export function createCallSession({
  access: { callChannel, iceServers },
  socket,
  localStream,
  createPeerConnection,
  onChange,
  onEnd,
}: CallSessionOptions): CallSession {
  let negotiation: Negotiation | null = null;
  let isRemotePresent = false;
  let hasConnected = false;
  let isClosed = false;
  let rejoinTimer: ReturnType<typeof setInterval> | undefined;

  function getStatus(): ConnectionStatus {
    // Media flows between the peers, so it outlasts the loss of either socket.
    if (negotiation?.getRemoteStream()) return 'connected';
    if (socket.isConnected() && !isRemotePresent) return 'waiting';
    return hasConnected ? 'reconnecting' : 'connecting';
  }

  function updateStatus() {
    if (isClosed) return;
    const status = getStatus();
    hasConnected ||= status === 'connected';
    if (status === 'connected' || status === 'waiting') {
      clearRejoinTimer();
    } else {
      // The network change that broke the media can leave the socket open but dead.
      rejoinTimer ??= setInterval(() => socket.reconnect(), REJOIN_TIMEOUT_MS);
    }
    onChange({ status, remoteStream: negotiation?.getRemoteStream() ?? null });
  }

  function clearRejoinTimer() {
    clearInterval(rejoinTimer);
    rejoinTimer = undefined;
  }

  function sendSignal(signal: Signal) {
    socket.send({ type: 'call_signal', callChannel, payload: JSON.stringify(signal) });
  }

  function closeNegotiation() {
    negotiation?.close();
    negotiation = null;
  }

  function replaceNegotiation(id: string): Negotiation {
    closeNegotiation();
    clearRejoinTimer();
    negotiation = createNegotiation({
      id,
      connection: createPeerConnection({ iceServers, bundlePolicy: 'max-bundle' }),
      localStream,
      sendSignal,
      onChange: updateStatus,
      onFailure() {
        closeNegotiation();
        // A negotiation starts only with both present; this arms the rejoin timer.
        isRemotePresent = true;
        updateStatus();
      },
    });
    return negotiation;
  }

  function handleSignal(signal: Signal | null) {
    if (!signal) return;
    if (signal.type === 'hangUp') return onEnd('remoteLeft');
    isRemotePresent = true;
    if (signal.type === 'offer') replaceNegotiation(signal.negotiationId);
    if (negotiation?.id === signal.negotiationId) negotiation.receiveSignal(signal);
  }

  function handleEvent(event: ServerEvent) {
    if (event.callChannel !== callChannel) return;
    switch (event.type) {
      case 'participant_joined':
        replaceNegotiation(Math.random().toString(36).slice(2)).sendOffer();
        break;
      case 'participant_left':
        isRemotePresent = false;
        break;
      case 'call_signal':
        handleSignal(parseSignal(event.payload ?? ''));
        break;
      case 'call_refused':
        onEnd('refused');
        break;
    }
    updateStatus();
  }

  function handleConnectionChange(isConnected: boolean) {
    if (isConnected) socket.send({ type: 'join_call', callChannel });
    updateStatus();
  }

  const unsubscribeFromEvents = socket.subscribeToEvents(handleEvent);
  const unsubscribeFromConnection = socket.subscribeToConnection(handleConnectionChange);

  return {
    start: () => handleConnectionChange(socket.isConnected()),
    sendHangUp: () => sendSignal({ type: 'hangUp' }),
    close() {
      isClosed = true;
      unsubscribeFromEvents();
      unsubscribeFromConnection();
      clearRejoinTimer();
      closeNegotiation();
      socket.send({ type: 'leave_call', callChannel });
    },
  };
}
