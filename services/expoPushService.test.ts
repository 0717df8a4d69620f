import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { buildInboxItem } from '@/test/factories';

import { expoPushService } from './expoPushService';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  PermissionStatus: { GRANTED: 'granted' },
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const notifications = jest.mocked(Notifications);

function setPermission(response: object) {
  notifications.getPermissionsAsync.mockResolvedValue(response as never);
}

function receivePush(data: unknown) {
  const handler = jest.fn();
  expoPushService.onMessage(handler);
  const [listener] = notifications.addNotificationReceivedListener.mock.lastCall!;
  listener({ request: { content: { data } } } as never);
  return handler;
}

beforeEach(() => setPermission({ status: 'granted' }));

test.each([
  ['iOS before the prompt', 'undetermined', false, true, 'undetermined'],
  ['Android 13 before the prompt', 'denied', false, true, 'undetermined'],
  ['Android 13 with notifications turned off', 'denied', true, true, 'denied'],
  ['a refused prompt', 'denied', false, false, 'denied'],
  ['an accepted prompt', 'granted', true, true, 'granted'],
])('reads the permission of %s', async (_case, status, granted, canAskAgain, expected) => {
  setPermission({ status, granted, canAskAgain });

  expect(await expoPushService.getPermission()).toBe(expected);
});

test('gives no token without permission', async () => {
  setPermission({ status: 'denied' });
  notifications.getDevicePushTokenAsync.mockResolvedValue({ type: 'ios', data: 'token' });

  expect(await expoPushService.getToken()).toBeNull();
});

test('gives no token in a build without push credentials', async () => {
  notifications.getDevicePushTokenAsync.mockRejectedValue(new Error('Firebase is not set up'));

  expect(await expoPushService.getToken()).toBeNull();
});

test('hands on the item of a push', () => {
  const item = buildInboxItem();

  expect(receivePush({ item: JSON.stringify(item) })).toHaveBeenCalledWith(item);
});

test.each([
  ['no data', null],
  ['broken JSON', { item: '{' }],
  ['an unknown type', { item: JSON.stringify({ ...buildInboxItem(), type: 'advert' }) }],
  ['an invalid time', { item: JSON.stringify(buildInboxItem({ receivedAt: 'today' })) }],
])('ignores a push with %s', (_case, data) => {
  expect(receivePush(data)).not.toHaveBeenCalled();
});

test('opens the item of the local notification that launched the app', async () => {
  const item = buildInboxItem();
  await expoPushService.showLocalNotification(item);
  const [request] = notifications.scheduleNotificationAsync.mock.lastCall!;
  notifications.getLastNotificationResponse.mockReturnValue({ notification: { request } } as never);
  const handler = jest.fn();

  expoPushService.onOpen(handler);

  expect(handler).toHaveBeenCalledWith(item);
  expect(notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('shows a local notification at once, on the alerts channel on Android', async () => {
  await expoPushService.showLocalNotification(buildInboxItem());

  const [{ trigger }] = notifications.scheduleNotificationAsync.mock.lastCall!;
  expect(trigger).toEqual(Platform.OS === 'android' ? { channelId: 'alerts' } : null);
});
