import type {
  Reminder,
  ReminderGroup,
  ReminderPermission,
  ReminderService,
  TappedReminder,
} from '@/services/device/reminders';

interface FakeReminderService extends jest.Mocked<ReminderService> {
  permission: ReminderPermission;
  /** The user's answer when `permission` is undetermined. */
  promptResult: ReminderPermission;
  scheduled: Record<ReminderGroup, Reminder[]>;
  /** Before the first subscription, simulates the tap that launches the app. */
  tapReminder(reminder: TappedReminder): void;
}

export function createFakeReminderService(): FakeReminderService {
  const listeners = new Set<(reminder: TappedReminder) => void>();
  const pendingTaps: TappedReminder[] = [];
  const service: FakeReminderService = {
    permission: 'undetermined',
    promptResult: 'granted',
    scheduled: { treatment: [], appointment: [] },
    getPermission: jest.fn(async () => service.permission),
    requestPermission: jest.fn(async () => {
      if (service.permission === 'undetermined') {
        service.permission = service.promptResult;
      }
      return service.permission;
    }),
    reconcileGroup: jest.fn(async (group, reminders) => {
      service.scheduled[group] = reminders;
    }),
    cancelAll: jest.fn(async () => {
      service.scheduled = { treatment: [], appointment: [] };
    }),
    subscribeToTaps: jest.fn((listener) => {
      listeners.add(listener);
      pendingTaps.splice(0).forEach((reminder) => listener(reminder));
      return () => void listeners.delete(listener);
    }),
    tapReminder(reminder) {
      if (listeners.size === 0) {
        pendingTaps.push(reminder);
      }
      listeners.forEach((listener) => listener(reminder));
    },
  };
  return service;
}
