import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { notifications } from './notifications';

// The library's own scheduling code runs, down to its native module.
const mockScheduleNatively = jest.fn();
jest.mock('expo-notifications/build/NotificationScheduler', () => ({
  scheduleNotificationAsync: (...args) => mockScheduleNatively(...args),
}));
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  ...jest.requireActual('expo-notifications/build/scheduleNotificationAsync'),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  getPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const target = { name: 'Documents' };
const reminder = { id: 'id', channel: 'expiry', title: 'Title', body: 'Body', target, timestampMs: 1_900_000_000_000 };
const response = { notification: { request: { content: { data: { target } } } } };

afterEach(() => jest.clearAllMocks());

test.each([
  ['granted', { status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  ['iOS before the prompt', { status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
  ['Android 13 before the prompt', { status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  ['refused', { status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  ['granted, then turned off on Android', { status: 'denied', granted: true, canAskAgain: true }, 'denied'],
])('permission: %s', async (_name, result, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue(result);

  expect(await notifications.getPermission()).toBe(expected);
});

test('a reminder is scheduled for its instant, under its id', async () => {
  await notifications.schedule(reminder);

  expect(mockScheduleNatively).toHaveBeenCalledWith('id', expect.objectContaining({ title: 'Title', body: 'Body' }), {
    type: 'date',
    timestamp: reminder.timestampMs,
    channelId: 'expiry',
  });
});

test('a presented notification has no time trigger', async () => {
  await notifications.present(reminder);

  const expected = Platform.OS === 'android' ? { type: 'channel', channelId: 'expiry' } : null;
  expect(mockScheduleNatively.mock.lastCall[2]).toEqual(expected);
});

test('a scheduled reminder is listed with its instant', async () => {
  await notifications.schedule(reminder);
  const [identifier, content] = mockScheduleNatively.mock.lastCall;
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([{ identifier, content }]);

  expect(await notifications.listScheduled()).toEqual([{ id: 'id', timestampMs: reminder.timestampMs }]);
});

test('channels are created on Android only', async () => {
  await notifications.configure({ expiry: 'Expiry reminders' });

  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

test('the tap that launched the app is delivered, and cleared so that it is not delivered again', () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce(response);
  const listener = jest.fn();

  notifications.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([[target]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('a tap on a running app is delivered', () => {
  const listener = jest.fn();
  notifications.subscribeToTaps(listener);

  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](response);

  expect(listener.mock.calls).toEqual([[target]]);
});
