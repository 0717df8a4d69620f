import type { PushPlatform } from '../devices/deviceContract.js';

export interface PushMessage {
  /** Unique per item and device, and the same on every attempt. */
  id: string;
  token: string;
  platform: PushPlatform | null;
  title: string;
  body: string;
  /** `item` is the `InboxItem` as JSON, because FCM's data values must be strings. */
  data: { item: string };
}

export interface PushReceipt {
  /** The tokens that can never be delivered to. Every other message is accepted. */
  invalidTokens: string[];
}

export interface PushSender {
  /** Rejects when the batch was not accepted; its messages are then sent again later. */
  sendBatch(messages: PushMessage[]): Promise<PushReceipt>;
}
