import type { NegotiationSignal } from './signal';
import type { CallStream } from './types';
import type { LocalStream, PeerConnection } from './webRtcPrimitives';

/** One offer and answer on one peer connection. Recovery replaces the whole negotiation. */
export interface Negotiation {
  id: string;
  sendOffer(): void;
  receiveSignal(signal: NegotiationSignal): void;
  /** Null unless the peer connection is connected. */
  getRemoteStream(): CallStream | null;
  close(): void;
}

interface NegotiationOptions {
  id: string;
  connection: PeerConnection;
  localStream: LocalStream;
  sendSignal(signal: NegotiationSignal): void;
  onChange(): void;
  onFailure(): void;
}

export function createNegotiation({
  id,
  connection,
  localStream,
  sendSignal,
  onChange,
  onFailure,
}: NegotiationOptions): Negotiation {
  let remoteStream: CallStream | null = null;
  let isClosed = false;
  let operations = Promise.resolve();

  // In both directions, a candidate must follow the description that it belongs to.
  function enqueueOperation(operation: () => Promise<void> | void) {
    operations = operations
      .then(() => (isClosed ? undefined : operation()))
      .catch(() => {
        // Closing the connection rejects the operation in progress.
        if (!isClosed) onFailure();
      });
  }

  async function sendDescription(type: 'offer' | 'answer') {
    await connection.setLocalDescription();
    if (isClosed || !connection.localDescription) return;
    sendSignal({ type, negotiationId: id, sdp: connection.localDescription.sdp });
  }

  async function applySignal(signal: NegotiationSignal) {
    if (signal.type === 'candidate') return connection.addIceCandidate(signal.candidate);
    await connection.setRemoteDescription({ type: signal.type, sdp: signal.sdp });
  }

  connection.addEventListener('connectionstatechange', onChange);
  connection.addEventListener('track', ({ streams }) => {
    remoteStream = streams[0] ?? null;
    onChange();
  });
  connection.addEventListener('icecandidate', ({ candidate }) => {
    if (!candidate) return;
    enqueueOperation(() => sendSignal({ type: 'candidate', negotiationId: id, candidate }));
  });
  localStream.getTracks().forEach((track) => connection.addTrack(track, localStream));

  return {
    id,
    sendOffer: () => enqueueOperation(() => sendDescription('offer')),
    receiveSignal(signal) {
      enqueueOperation(() => applySignal(signal));
      if (signal.type === 'offer') enqueueOperation(() => sendDescription('answer'));
    },
    getRemoteStream: () => (connection.connectionState === 'connected' ? remoteStream : null),
    close() {
      isClosed = true;
      connection.close();
    },
  };
}
