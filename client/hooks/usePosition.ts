import { useMutation } from '@tanstack/react-query';

import { useServices } from './useServices';

/** Reads the device's position on request. The result is neither stored nor sent. */
export function usePositionMutation() {
  const { location } = useServices();
  return useMutation({ mutationFn: () => location.getCoarsePosition() });
}
