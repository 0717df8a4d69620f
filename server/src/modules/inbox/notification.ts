import { sql } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';

import { coupons } from '../../db/schema/coupons.js';
import { alerts, broadcasts } from '../../db/schema/notifications.js';
import { products } from '../../db/schema/products.js';
import { stores } from '../../db/schema/stores.js';
import type { Market } from '../../lib/market.js';
import { toMajorUnits } from '../../lib/money.js';
import type { InboxItem } from './inboxContract.js';
import { renderNotificationText } from './notificationText.js';

/** For a query that joins `alerts` and `products`. */
export const alertColumns = {
  id: alerts.id,
  kind: alerts.kind,
  createdAt: alerts.createdAt,
  productId: alerts.productId,
  productTitle: products.title,
  oldPrice: alerts.oldPrice,
  newPrice: alerts.newPrice,
  isLowest: alerts.isLowest,
};

/** For a query that joins `broadcasts` and `products`. The join rules out coupons and null prices. */
export const productBroadcastColumns = {
  id: broadcasts.id,
  kind: sql<'deal' | 'lowest'>`${broadcasts.kind}`,
  createdAt: broadcasts.createdAt,
  productId: products.id,
  productTitle: products.title,
  oldPrice: sql`${broadcasts.oldPrice}`.mapWith(Number),
  newPrice: sql`${broadcasts.newPrice}`.mapWith(Number),
  otherDealCount: broadcasts.otherDealCount,
};

/** For a query that joins `broadcasts`, `coupons` and `stores`. */
export const couponBroadcastColumns = {
  id: broadcasts.id,
  kind: sql<'coupon'>`${broadcasts.kind}`,
  createdAt: broadcasts.createdAt,
  couponId: coupons.id,
  storeName: stores.name,
  descriptionAr: coupons.descriptionAr,
};

/** The stored facts behind an inbox item or a push. */
export type Notification = { isPushed?: boolean } & (
  | SelectResultFields<typeof alertColumns>
  | SelectResultFields<typeof productBroadcastColumns>
  | SelectResultFields<typeof couponBroadcastColumns>
);

const CLASSIFICATIONS: Record<Notification['kind'], Pick<InboxItem, 'type' | 'isBroadcast'>> = {
  drop: { type: 'drop', isBroadcast: false },
  target: { type: 'drop', isBroadcast: false },
  rise: { type: 'rise', isBroadcast: false },
  restock: { type: 'deal', isBroadcast: false },
  deal: { type: 'deal', isBroadcast: true },
  lowest: { type: 'lowest', isBroadcast: true },
  coupon: { type: 'coupon', isBroadcast: true },
};

export function toInboxItem(notification: Notification, market: Market): InboxItem {
  const { type, isBroadcast } = CLASSIFICATIONS[notification.kind];
  const isCoupon = notification.kind === 'coupon';
  return {
    id: `${isBroadcast ? 'broadcast' : 'alert'}-${notification.id}`,
    type,
    ...renderNotificationText(notification, market),
    productId: isCoupon ? null : String(notification.productId),
    couponId: isCoupon ? String(notification.couponId) : null,
    receivedAt: notification.createdAt.toISOString(),
    oldPrice: isCoupon ? null : toMajorUnits(notification.oldPrice),
    newPrice: isCoupon ? null : toMajorUnits(notification.newPrice),
    currency: isCoupon ? null : market.currency,
    isBroadcast,
    isPushed: notification.isPushed ?? false,
  };
}
