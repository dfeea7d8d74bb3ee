import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { Timestamp } from '@/services/api/generated';
import { createSerialExecutor } from '@/services/storage/serialExecutor';

export type ReminderGroup = 'treatment' | 'appointment';

/** `undetermined`: not granted, but the prompt can still be shown. Android allows two prompts. */
export type ReminderPermission = 'granted' | 'denied' | 'undetermined';

/** `time` is HH:mm in the device's time zone. `weekday` is 0 (Sunday) to 6, as in the API. */
export type ReminderSchedule =
  | { type: 'daily'; time: string }
  | { type: 'weekly'; time: string; weekday: number }
  | { type: 'once'; at: Timestamp };

export interface Reminder {
  /** The treatment's or the appointment's id. */
  id: string;
  schedule: ReminderSchedule;
}

export interface TappedReminder {
  group: ReminderGroup;
  id: string;
}

export interface ReminderService {
  getPermission(): Promise<ReminderPermission>;
  requestPermission(): Promise<ReminderPermission>;
  /** Makes `reminders` the only ones scheduled in `group`. Concurrent calls apply in order. */
  reconcileGroup(group: ReminderGroup, reminders: Reminder[]): Promise<void>;
  /** Also removes delivered reminders and an unhandled tap. */
  cancelAll(): Promise<void>;
  /** Reports each tap once, including one that launched the app. Returns the unsubscribe function. */
  subscribeToTaps(listener: (reminder: TappedReminder) => void): () => void;
}

const CHANNEL_ID = 'reminders';

// The text is fixed because it appears on the lock screen: it must reveal no health data.
const CONTENT_BY_GROUP = {
  treatment: { title: 'Your reminder', body: 'It’s the time you chose. Tap to open today.' },
  appointment: { title: 'Coming up soon', body: 'Tap to see the details.' },
};

// iOS keeps at most 64 pending requests.
const MAX_COUNT_BY_GROUP = { treatment: 56, appointment: 4 };

function createTrigger(schedule: ReminderSchedule): Notifications.NotificationTriggerInput {
  const { DAILY, DATE, WEEKLY } = Notifications.SchedulableTriggerInputTypes;
  if (schedule.type === 'once') {
    return { type: DATE, channelId: CHANNEL_ID, date: Date.parse(schedule.at) };
  }
  const hour = Number(schedule.time.slice(0, 2));
  const minute = Number(schedule.time.slice(3, 5));
  if (schedule.type === 'daily') {
    return { type: DAILY, channelId: CHANNEL_ID, hour, minute };
  }
  // expo-notifications numbers weekdays from 1 (Sunday).
  return { type: WEEKLY, channelId: CHANNEL_ID, weekday: schedule.weekday + 1, hour, minute };
}

function isUpcoming({ schedule }: Reminder): boolean {
  return schedule.type !== 'once' || Date.parse(schedule.at) > Date.now();
}

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Reminders',
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

async function getPermission(): Promise<ReminderPermission> {
  // `status` is unusable: Android 13 reports `denied` before the first prompt.
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) {
    return 'granted';
  }
  return canAskAgain ? 'undetermined' : 'denied';
}

async function requestPermission(): Promise<ReminderPermission> {
  // On Android even a request without a prompt pauses the activity, which engages the app lock.
  const permission = await getPermission();
  if (permission !== 'undetermined') {
    return permission;
  }
  // Android 13 shows the prompt only once a channel exists.
  await createAndroidChannel();
  const { granted } = await Notifications.requestPermissionsAsync();
  return granted ? 'granted' : 'denied';
}

async function replaceGroup(group: ReminderGroup, reminders: Reminder[]): Promise<void> {
  const requests = reminders
    .filter(isUpcoming)
    .slice(0, MAX_COUNT_BY_GROUP[group])
    .map(({ id, schedule }) => ({
      identifier: `${group}:${id}`,
      content: { ...CONTENT_BY_GROUP[group], sound: true },
      trigger: createTrigger(schedule),
    }));
  const identifiers = new Set(requests.map((request) => request.identifier));

  for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
    if (identifier.startsWith(`${group}:`) && !identifiers.has(identifier)) {
      await Notifications.cancelScheduledNotificationAsync(identifier);
    }
  }
  await createAndroidChannel();
  // A request replaces the one with its identifier. Unchanged requests are scheduled again because
  // Android does not recompute an alarm after a time zone change.
  for (const request of requests) {
    await Notifications.scheduleNotificationAsync(request);
  }
}

async function removeAllNotifications(): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await Notifications.dismissAllNotificationsAsync();
  Notifications.clearLastNotificationResponse();
}

function subscribeToTaps(listener: (reminder: TappedReminder) => void): () => void {
  function handleResponse(response: Notifications.NotificationResponse): void {
    Notifications.clearLastNotificationResponse();
    const [group, id] = response.notification.request.identifier.split(':');
    if ((group === 'treatment' || group === 'appointment') && id) {
      listener({ group, id });
    }
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) {
    handleResponse(launchResponse);
  }
  return () => subscription.remove();
}

export function createReminderService(): ReminderService {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  const runSerially = createSerialExecutor();

  return {
    getPermission,
    requestPermission,
    reconcileGroup: (group, reminders) => runSerially(() => replaceGroup(group, reminders)),
    cancelAll: () => runSerially(removeAllNotifications),
    subscribeToTaps,
  };
}
