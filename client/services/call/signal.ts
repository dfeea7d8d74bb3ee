import type { IceCandidate } from './webRtcPrimitives';

/** Each peer connection has its own `negotiationId`, so that a late signal cannot reach the next. */
export type NegotiationSignal =
  | { type: 'offer' | 'answer'; negotiationId: string; sdp: string }
  | { type: 'candidate'; negotiationId: string; candidate: IceCandidate };

/** The payload of a `call_signal`, which the server relays without reading it. */
export type Signal = NegotiationSignal | { type: 'hangUp' };

/** Returns null for a payload that this version of the app does not understand. */
export function parseSignal(payload: string): Signal | null {
  try {
    const signal = JSON.parse(payload) as Signal;
    return hasValidFields(signal) ? signal : null;
  } catch {
    return null;
  }
}

/** The fields come from the other participant, and native code reads them without checking. */
function hasValidFields(signal: Signal): boolean {
  switch (signal.type) {
    case 'offer':
    case 'answer':
      return typeof signal.negotiationId === 'string' && typeof signal.sdp === 'string';
    case 'candidate':
      return (
        typeof signal.negotiationId === 'string' &&
        typeof signal.candidate.candidate === 'string' &&
        typeof (signal.candidate.sdpMid ?? '') === 'string' &&
        typeof (signal.candidate.sdpMLineIndex ?? 0) === 'number'
      );
    default:
      return signal.type === 'hangUp';
  }
}
