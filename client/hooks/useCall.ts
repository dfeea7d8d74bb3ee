import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, useSyncExternalStore } from 'react';

import type { CallState } from '@/services/call/types';

import { useServices } from './useServices';
import { useAccount } from './useSession';

interface JoinedCall {
  /** Undefined until the server grants access: the service still holds the previous call's state. */
  state: CallState | undefined;
  accessError: unknown;
}

/** Joins the appointment's call on mount, and leaves it on unmount. */
export function useCall(appointmentId: string): JoinedCall {
  const { call } = useServices();
  const { api, events } = useAccount();
  const state = useSyncExternalStore(call.subscribeToState, call.getState);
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

  return { state: hasJoined ? state : undefined, accessError };
}

export function useSwitchCameraMutation() {
  const { call } = useServices();
  return useMutation({ mutationFn: () => call.switchCamera() });
}
