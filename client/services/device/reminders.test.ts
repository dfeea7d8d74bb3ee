import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createReminderService, type Reminder } from './reminders';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DAILY: 'daily', DATE: 'date', WEEKLY: 'weekly' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(Notifications);
const requests = new Map<string, Notifications.NotificationRequestInput>();

beforeEach(() => {
  jest.clearAllMocks();
  requests.clear();
  library.scheduleNotificationAsync.mockImplementation(async (request) => {
    const identifier = request.identifier ?? `generated-${requests.size}`;
    requests.set(identifier, { ...request, identifier });
    return identifier;
  });
  library.getAllScheduledNotificationsAsync.mockImplementation(
    async () => [...requests.values()] as Notifications.NotificationRequest[],
  );
  library.cancelScheduledNotificationAsync.mockImplementation(async (identifier) => {
    requests.delete(identifier);
  });
  library.cancelAllScheduledNotificationsAsync.mockImplementation(async () => requests.clear());
  library.getLastNotificationResponse.mockReturnValue(null);
  library.clearLastNotificationResponse.mockImplementation(() => {
    library.getLastNotificationResponse.mockReturnValue(null);
  });
});

function createDailyReminder(id: string, time = '08:00'): Reminder {
  return { id, schedule: { type: 'daily', time } };
}

function createOneOffReminder(id: string, at = '2999-01-01T09:00:00Z'): Reminder {
  return { id, schedule: { type: 'once', at } };
}

function createResponse(identifier: string) {
  return { notification: { request: { identifier } } } as Notifications.NotificationResponse;
}

function createPermission(granted: boolean, canAskAgain: boolean) {
  const status = granted ? 'granted' : 'denied';
  return { status, granted, canAskAgain } as Notifications.NotificationPermissionsStatus;
}

describe('reconcileGroup', () => {
  test('keeps one reminder per treatment after six launches', async () => {
    const reminders = [createDailyReminder('a'), createDailyReminder('b')];

    for (let launchIndex = 0; launchIndex < 6; launchIndex++) {
      await createReminderService().reconcileGroup('treatment', reminders);
    }

    expect([...requests.keys()]).toEqual(['treatment:a', 'treatment:b']);
  });

  test('applies the last of concurrent calls', async () => {
    const service = createReminderService();

    await Promise.all([
      service.reconcileGroup('treatment', [createDailyReminder('a')]),
      service.reconcileGroup('treatment', [createDailyReminder('b')]),
    ]);

    expect([...requests.keys()]).toEqual(['treatment:b']);
  });

  test('cancels the reminder of a stopped treatment', async () => {
    const service = createReminderService();
    await service.reconcileGroup('treatment', [createDailyReminder('a')]);

    await service.reconcileGroup('treatment', []);

    expect(requests.size).toBe(0);
  });

  test('does not change the other group', async () => {
    const service = createReminderService();
    await service.reconcileGroup('appointment', [createOneOffReminder('a')]);

    await service.reconcileGroup('treatment', []);

    expect([...requests.keys()]).toEqual(['appointment:a']);
  });

  test('schedules 08:00 as a local time, which a DST change does not shift', async () => {
    await createReminderService().reconcileGroup('treatment', [createDailyReminder('a', '08:00')]);

    const expected = { type: 'daily', hour: 8, minute: 0, channelId: 'reminders' };
    expect(requests.get('treatment:a')?.trigger).toEqual(expected);
  });

  test('applies an edited time', async () => {
    const service = createReminderService();
    await service.reconcileGroup('treatment', [createDailyReminder('a', '08:00')]);

    await service.reconcileGroup('treatment', [createDailyReminder('a', '21:45')]);

    expect(requests.get('treatment:a')?.trigger).toMatchObject({ hour: 21, minute: 45 });
  });

  test.each([
    [0, 1],
    [6, 7],
  ])('maps API weekday %i to Expo weekday %i', async (weekday, expected) => {
    await createReminderService().reconcileGroup('treatment', [
      { id: 'a', schedule: { type: 'weekly', time: '08:00', weekday } },
    ]);

    expect(requests.get('treatment:a')?.trigger).toMatchObject({
      type: 'weekly',
      weekday: expected,
    });
  });

  test('skips a one-off reminder in the past', async () => {
    const reminder = createOneOffReminder('a', '2020-01-01T09:00:00Z');

    await createReminderService().reconcileGroup('appointment', [reminder]);

    expect(requests.size).toBe(0);
  });

  test('limits treatments to 56 of the 64 requests that iOS keeps', async () => {
    const reminders = Array.from({ length: 70 }, (_, index) => createDailyReminder(`${index}`));

    await createReminderService().reconcileGroup('treatment', reminders);

    expect(requests.size).toBe(56);
  });

  test.each(['treatment', 'appointment'] as const)(
    'puts no health data in %s text',
    async (group) => {
      await createReminderService().reconcileGroup(group, [createOneOffReminder('a')]);

      const actual = JSON.stringify(requests.get(`${group}:a`)?.content);
      expect(actual).not.toMatch(/treatment|dose|medic|endometriosis|period|midwife/i);
    },
  );

  test('succeeds after a failed call', async () => {
    const service = createReminderService();
    library.scheduleNotificationAsync.mockRejectedValueOnce(new Error('scheduling failed'));

    const results = await Promise.allSettled([
      service.reconcileGroup('treatment', [createDailyReminder('a')]),
      service.reconcileGroup('treatment', [createDailyReminder('a')]),
    ]);

    expect(results.map((result) => result.status)).toEqual(['rejected', 'fulfilled']);
  });
});

describe('cancelAll', () => {
  test('cancels the reminders of a reconciliation in progress', async () => {
    const service = createReminderService();

    await Promise.all([
      service.reconcileGroup('treatment', [createDailyReminder('a')]),
      service.cancelAll(),
    ]);

    expect(requests.size).toBe(0);
  });

  test('dismisses delivered reminders', async () => {
    await createReminderService().cancelAll();

    expect(library.dismissAllNotificationsAsync).toHaveBeenCalled();
  });
});

describe('permission', () => {
  beforeEach(() => library.getPermissionsAsync.mockResolvedValue(createPermission(false, true)));

  test.each([
    { granted: true, canAskAgain: true, expected: 'granted' },
    { granted: false, canAskAgain: true, expected: 'undetermined' },
    { granted: false, canAskAgain: false, expected: 'denied' },
  ])(
    'is $expected for granted $granted, canAskAgain $canAskAgain',
    async ({ granted, canAskAgain, expected }) => {
      library.getPermissionsAsync.mockResolvedValue(createPermission(granted, canAskAgain));

      expect(await createReminderService().getPermission()).toBe(expected);
    },
  );

  test('is denied as the result of a refused prompt', async () => {
    library.requestPermissionsAsync.mockResolvedValue(createPermission(false, true));

    expect(await createReminderService().requestPermission()).toBe('denied');
  });

  test.each([
    { granted: true, expected: 'granted' },
    { granted: false, expected: 'denied' },
  ])('is not requested again once it is $expected', async ({ granted }) => {
    library.getPermissionsAsync.mockResolvedValue(createPermission(granted, false));

    await createReminderService().requestPermission();

    expect(library.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  test('is requested with a channel only on Android', async () => {
    library.requestPermissionsAsync.mockResolvedValue(createPermission(true, true));

    await createReminderService().requestPermission();

    const expected = Platform.OS === 'android' ? 1 : 0;
    expect(library.setNotificationChannelAsync).toHaveBeenCalledTimes(expected);
  });
});

describe('subscribeToTaps', () => {
  test('reports a tap while the app runs', () => {
    const listener = jest.fn();
    createReminderService().subscribeToTaps(listener);
    const emitResponse = library.addNotificationResponseReceivedListener.mock.lastCall?.[0];

    emitResponse?.(createResponse('appointment:a'));

    expect(listener).toHaveBeenCalledWith({ group: 'appointment', id: 'a' });
  });

  test('reports the tap that launched the app exactly once', () => {
    library.getLastNotificationResponse.mockReturnValue(createResponse('treatment:a'));
    const service = createReminderService();
    const listener = jest.fn();

    service.subscribeToTaps(listener);
    service.subscribeToTaps(listener);

    expect(listener.mock.calls).toEqual([[{ group: 'treatment', id: 'a' }]]);
  });
});
