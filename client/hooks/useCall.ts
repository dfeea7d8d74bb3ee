import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, useSyncExternalStore } from 'react';

import type { Appointment } from '@/services/api/generated';
import type { CallState } from '@/services/call/types';

import { useHasPassed } from './useClock';
import { useServices } from './useServices';
import { useAccount } from './useSession';

interface JoinedCall {
  /** Undefined until the server grants access: the service still holds the previous call's state. */
  state: CallState | undefined;
  accessError: unknown;
}

export function useCallState(): CallState {
  const { call } = useServices();
  return useSyncExternalStore(call.subscribeToState, call.getState);
}

/** Joins the appointment's call on mount, and leaves it on unmount. */
export function useCall({ id: appointmentId, joinClosesAt }: Appointment): JoinedCall {
  const { call } = useServices();
  const { api, events } = useAccount();
  const state = useCallState();
  const hasJoinWindowClosed = useHasPassed(joinClosesAt);
  const [hasJoined, setHasJoined] = useState(false);
  const [accessError, setAccessError] = useState<unknown>();

  useEffect(() => {
    let isMounted = true;
    api.joinCall({ path: { id: appointmentId } }).then(({ data }) => {
      // A late response must not open the camera after she has left.
      if (!isMounted) return;
      void call.join(data, events);
      setHasJoined(true);
    }, setAccessError);
    return () => {
      isMounted = false;
      call.leave();
    };
  }, [api, call, events, appointmentId]);

  // The other participant can no longer join, so waiting would keep the camera on indefinitely.
  useEffect(() => {
    if (hasJoinWindowClosed && state.status === 'waiting') call.leave();
  }, [call, hasJoinWindowClosed, state.status]);

  return { state: hasJoined ? state : undefined, accessError };
}

export function useSwitchCameraMutation() {
  const { call } = useServices();
  return useMutation({ mutationFn: () => call.switchCamera() });
}
