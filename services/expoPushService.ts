import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { INBOX_STRINGS } from '@/constants/strings/inbox';
import { applyRtlBase } from '@/lib/format/bidi';
import { localizeDigits } from '@/lib/format/digits';

import { createPushPayload, parsePushPayload } from './pushPayload';
import type { InboxItemHandler, NotificationPermission, PushService } from './pushService';

/** Also the `defaultChannel` of the expo-notifications plugin, which remote pushes use. */
const ANDROID_CHANNEL_ID = 'alerts';

// No notification handler is set, so the system shows nothing over the open app: a toast does.
export const expoPushService: PushService = {
  getPermission,

  async requestPermission() {
    // Android 13 shows the prompt only once a channel exists.
    await createAndroidChannel();
    return toPermission(await Notifications.requestPermissionsAsync());
  },

  async getToken() {
    if ((await getPermission()) !== 'granted') return null;
    await createAndroidChannel();
    // Rejects in a build without FCM or APNs credentials; the background task then raises alerts.
    return Notifications.getDevicePushTokenAsync().then(
      (token) => String(token.data),
      () => null,
    );
  },

  onMessage(handler) {
    const subscription = Notifications.addNotificationReceivedListener((notification) =>
      forwardItem(notification, handler),
    );
    return () => subscription.remove();
  },

  onOpen(handler) {
    function handleResponse({ notification }: Notifications.NotificationResponse): void {
      // Otherwise the next subscriber would open the same item again.
      Notifications.clearLastNotificationResponse();
      forwardItem(notification, handler);
    }

    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },

  async showLocalNotification(item) {
    if ((await getPermission()) !== 'granted') return;
    await createAndroidChannel();
    await Notifications.scheduleNotificationAsync({
      // A push of the same item carries this id too, and so replaces this notification.
      identifier: item.id,
      content: {
        title: applyRtlBase(localizeDigits(item.title)),
        body: applyRtlBase(localizeDigits(item.body)),
        data: createPushPayload(item),
        sound: true,
      },
      trigger: Platform.OS === 'android' ? { channelId: ANDROID_CHANNEL_ID } : null,
    });
  },
};

async function getPermission(): Promise<NotificationPermission> {
  return toPermission(await Notifications.getPermissionsAsync());
}

function toPermission({
  status,
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (status === Notifications.PermissionStatus.GRANTED) return 'granted';
  // Android 13 reports `denied` before the first prompt, and keeps `granted` true when the
  // shopper has turned the app's notifications off.
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: INBOX_STRINGS.androidChannelName,
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function forwardItem(notification: Notifications.Notification, handler: InboxItemHandler): void {
  const item = parsePushPayload(notification.request.content.data);
  if (item) handler(item);
}
