import type {
  ReminderGroup,
  ReminderPermission,
  ReminderService,
  TappedReminder,
} from '@/services/device/reminders';

const PERMISSION_KEY = 'dev.reminders.permission';
const TAP_EVENT = 'dev:reminder-tap';

function getGroupKey(group: ReminderGroup): string {
  return `dev.reminders.${group}`;
}

function readPermission(): ReminderPermission {
  const permission = localStorage.getItem(PERMISSION_KEY);
  return permission === 'granted' || permission === 'denied' ? permission : 'undetermined';
}

export function grantReminderPermission(): void {
  localStorage.setItem(PERMISSION_KEY, 'granted');
}

/**
 * Records reminders in localStorage and delivers none. Store `denied` under PERMISSION_KEY to
 * refuse permission. Dispatch TAP_EVENT on window, with a TappedReminder as `detail`, to tap one.
 */
export const browserReminderService: ReminderService = {
  getPermission: async () => readPermission(),
  async requestPermission() {
    if (readPermission() === 'undetermined') {
      grantReminderPermission();
    }
    return readPermission();
  },
  async reconcileGroup(group, reminders) {
    localStorage.setItem(getGroupKey(group), JSON.stringify(reminders));
  },
  async cancelAll() {
    localStorage.removeItem(getGroupKey('treatment'));
    localStorage.removeItem(getGroupKey('appointment'));
  },
  subscribeToTaps(listener) {
    const handleTap = (event: Event) => listener((event as CustomEvent<TappedReminder>).detail);
    window.addEventListener(TAP_EVENT, handleTap);
    return () => window.removeEventListener(TAP_EVENT, handleTap);
  },
};
