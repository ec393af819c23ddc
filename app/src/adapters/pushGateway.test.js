import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createFakeKeyValueStorage } from '../../../dev/fakes/createFakeKeyValueStorage.js';
import { createPushGateway } from './pushGateway.js';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { LOW: 4, DEFAULT: 5, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const REMINDER = {
  id: 'shiftReminder-1',
  kind: 'shiftReminder',
  atMs: Date.parse('2027-01-09T11:00Z'),
  title: 'Day starts in 1 h',
  body: '07:00 – 19:00',
  route: { name: 'DayDetail', params: { date: '2027-01-09' } },
};

let pushGateway;

function mockPermission(permission) {
  Notifications.getPermissionsAsync.mockResolvedValue(permission);
  Notifications.requestPermissionsAsync.mockResolvedValue(permission);
}

const getScheduledRequest = () => Notifications.scheduleNotificationAsync.mock.lastCall[0];

beforeEach(() => {
  jest.clearAllMocks();
  pushGateway = createPushGateway(createFakeKeyValueStorage());
});

describe('permission', () => {
  test('register returns the same installation UUID each time', async () => {
    mockPermission({ granted: true });
    const installationId = await pushGateway.register();

    expect(installationId).toMatch(/^[\da-f-]{36}$/);
    expect(await pushGateway.register()).toBe(installationId);
  });

  test('register returns null without permission', async () => {
    mockPermission({ granted: false, canAskAgain: false });

    expect(await pushGateway.register()).toBeNull();
  });

  test('is undetermined before the first prompt, although Android reports it as denied', async () => {
    mockPermission({ granted: false, canAskAgain: true, status: 'denied' });

    expect(await pushGateway.getPermissionStatus()).toBe('undetermined');
  });

  test('is denied after a rejected prompt', async () => {
    mockPermission({ granted: false, canAskAgain: true, status: 'denied' });

    await pushGateway.register();

    expect(await pushGateway.getPermissionStatus()).toBe('denied');
  });
});

describe('schedule', () => {
  test('uses a date trigger for a future notification', async () => {
    await pushGateway.schedule(REMINDER);

    expect(getScheduledRequest().trigger).toEqual({
      type: 'date',
      date: REMINDER.atMs,
      channelId: 'shiftReminder',
    });
  });

  test('presents a notification without atMs at once', async () => {
    await pushGateway.schedule({ ...REMINDER, kind: 'share', atMs: null });

    expect(getScheduledRequest().trigger).toEqual({ channelId: 'share' });
  });

  test('creates the channel on Android only', async () => {
    await pushGateway.schedule(REMINDER);

    const channelIds = Notifications.setNotificationChannelAsync.mock.calls.map(([channelId]) => channelId);
    expect(channelIds).toEqual(Platform.select({ android: ['shiftReminder'], ios: [] }));
  });

  test('plays no sound for the daily quote', async () => {
    await pushGateway.schedule({ ...REMINDER, kind: 'quote' });

    expect(getScheduledRequest().content.sound).toBe(false);
  });
});

test('listPending returns the notifications as they were scheduled', async () => {
  await pushGateway.schedule(REMINDER);
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([getScheduledRequest()]);

  expect(await pushGateway.listPending()).toEqual([REMINDER]);
});

test('onReceive delivers the notification that launched the app', async () => {
  await pushGateway.schedule(REMINDER);
  Notifications.getLastNotificationResponse.mockReturnValue({
    notification: { request: getScheduledRequest() },
  });
  const handler = jest.fn();

  pushGateway.onReceive(handler);

  expect(handler).toHaveBeenCalledWith(REMINDER);
});
