import { createStore } from 'zustand/vanilla';

import type { CallEndReason, CallService, CallState } from './types';

const INITIAL_STATE: CallState = {
  status: 'idle',
  endReason: null,
  localStream: null,
  remoteStream: null,
  isMuted: false,
  isFrontCamera: true,
};

interface CallStore {
  /** The members of `CallService` that are the same for every transport. */
  reader: Pick<CallService, 'getState' | 'subscribeToState' | 'subscribeToEvents'>;
  startCall(): void;
  /** Does nothing outside a call. */
  updateCall(changes: Partial<CallState>): void;
  endCall(reason: CallEndReason): void;
}

export function createCallStore(): CallStore {
  const store = createStore<CallState>(() => INITIAL_STATE);

  function updateCall(changes: Partial<CallState>) {
    const { status } = store.getState();
    if (status !== 'idle' && status !== 'ended') store.setState(changes);
  }

  return {
    reader: {
      getState: store.getState,
      subscribeToState: store.subscribe,
      subscribeToEvents: (listener) =>
        store.subscribe(({ status, endReason }, previous) => {
          if (status === previous.status) return;
          if (status === 'connected') listener({ type: 'remoteJoined' });
          if (endReason) listener({ type: 'ended', reason: endReason });
        }),
    },
    startCall: () => store.setState({ ...INITIAL_STATE, status: 'starting' }),
    updateCall,
    endCall: (endReason) => updateCall({ ...INITIAL_STATE, status: 'ended', endReason }),
  };
}
