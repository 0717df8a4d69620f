import type { InboxItem } from '@/lib/api/types';

export type NotificationPermission = 'undetermined' | 'granted' | 'denied';

export type InboxItemHandler = (item: InboxItem) => void;

/** Each `on…` method returns the function that unsubscribes. */
export interface PushService {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** null without permission, and in a build without push credentials. */
  getToken(): Promise<string | null>;
  /** A push that arrives while the app is open. */
  onMessage(handler: InboxItemHandler): () => void;
  /** A tapped notification, including the one that launched the app. */
  onOpen(handler: InboxItemHandler): () => void;
  showLocalNotification(item: InboxItem): Promise<void>;
}
