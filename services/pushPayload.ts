import * as v from 'valibot';

import type { InboxItem } from '@/lib/api/types';

const payloadSchema: v.GenericSchema<{ item: string }, { item: InboxItem }> = v.object({
  // A JSON string, because every value in FCM's data is a string.
  item: v.pipe(
    v.string(),
    v.parseJson(),
    v.object({
      id: v.pipe(v.string(), v.nonEmpty()),
      type: v.picklist(['drop', 'rise', 'lowest', 'deal', 'coupon']),
      title: v.string(),
      body: v.string(),
      productId: v.nullable(v.string()),
      couponId: v.nullable(v.string()),
      receivedAt: v.pipe(v.string(), v.isoTimestamp()),
      oldPrice: v.nullable(v.number()),
      newPrice: v.nullable(v.number()),
      currency: v.nullable(v.string()),
      isBroadcast: v.boolean(),
      isPushed: v.boolean(),
    }),
  ),
});

/** Returns null for anything but a valid item, since a push is outside input. */
export function parsePushPayload(payload: unknown): InboxItem | null {
  const result = v.safeParse(payloadSchema, payload);
  return result.success ? result.output.item : null;
}

export function createPushPayload(item: InboxItem): { item: string } {
  return { item: JSON.stringify(item) };
}
