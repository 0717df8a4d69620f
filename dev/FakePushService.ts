import AsyncStorage from '@react-native-async-storage/async-storage';

import type { InboxItem } from '@/lib/api/types';
import type { InboxItemHandler, NotificationPermission, PushService } from '@/services/pushService';

export const FAKE_PUSH_TOKEN = 'fake-push-token';

// Stored, because an operating system remembers the permission across launches.
const PERMISSION_KEY = 'fakePushPermission';

/** Stands in for the operating system's notifications. */
export class FakePushService implements PushService {
  /** What the shopper answers to the permission prompt. */
  promptAnswer: NotificationPermission = 'granted';
  promptCount = 0;
  readonly localNotifications: InboxItem[] = [];

  private readonly messageHandlers = new Set<InboxItemHandler>();
  private openHandler: InboxItemHandler | undefined;
  private launchItem: InboxItem | undefined;

  async getPermission(): Promise<NotificationPermission> {
    const stored = await AsyncStorage.getItem(PERMISSION_KEY);
    return stored === 'granted' || stored === 'denied' ? stored : 'undetermined';
  }

  async requestPermission(): Promise<NotificationPermission> {
    if ((await this.getPermission()) === 'undetermined') {
      this.promptCount += 1;
      await this.setPermission(this.promptAnswer);
    }
    return this.getPermission();
  }

  async getToken(): Promise<string | null> {
    return (await this.getPermission()) === 'granted' ? FAKE_PUSH_TOKEN : null;
  }

  onMessage(handler: InboxItemHandler): () => void {
    this.messageHandlers.add(handler);
    return () => this.messageHandlers.delete(handler);
  }

  onOpen(handler: InboxItemHandler): () => void {
    this.openHandler = handler;
    if (this.launchItem) handler(this.launchItem);
    this.launchItem = undefined;
    return () => (this.openHandler = undefined);
  }

  showLocalNotification(item: InboxItem): Promise<void> {
    this.localNotifications.push(item);
    return Promise.resolve();
  }

  /** Changes the permission as the system settings would. */
  setPermission(permission: NotificationPermission): Promise<void> {
    return AsyncStorage.setItem(PERMISSION_KEY, permission);
  }

  /** Delivers a push of any of the five types to the open app. */
  emitMessage(item: InboxItem): void {
    this.messageHandlers.forEach((handler) => handler(item));
  }

  /** Taps a notification. Before the app has started, that is a cold start. */
  tapNotification(item: InboxItem): void {
    if (this.openHandler) this.openHandler(item);
    else this.launchItem = item;
  }
}
