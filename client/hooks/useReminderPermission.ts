import { useMutation, useQuery } from '@tanstack/react-query';

import type { ReminderPermission } from '@/services/device/reminders';

import { useServices } from './useServices';
import { useAccount } from './useSession';

const PERMISSION_QUERY_KEY = ['reminderPermission'];

export interface ReminderPermissionState {
  /** Undefined until the device has answered. */
  permission: ReminderPermission | undefined;
  /** Shows the system prompt, if the system still allows one. */
  requestPermission: () => void;
  openSettings: () => void;
}

export function useReminderPermission(): ReminderPermissionState {
  const { links, reminders } = useServices();
  const { queryClient } = useAccount();
  const { data: permission } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => reminders.getPermission(),
    // Read again on every foreground: it can change in the system settings.
    staleTime: 0,
    meta: { isTransient: true },
  });
  const requestMutation = useMutation({
    mutationFn: () => reminders.requestPermission(),
    onSuccess: (result) => queryClient.setQueryData(PERMISSION_QUERY_KEY, result),
  });
  return {
    permission,
    requestPermission: () => requestMutation.mutate(),
    openSettings: () => void links.openSettings(),
  };
}
