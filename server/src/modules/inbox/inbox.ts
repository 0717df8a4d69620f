import { and, desc, eq, gte, inArray, lt, sql } from 'drizzle-orm';

import type { Context } from '../../context.js';
import { coupons } from '../../db/schema/coupons.js';
import { alerts, broadcasts, digestPushes } from '../../db/schema/notifications.js';
import { products } from '../../db/schema/products.js';
import { stores } from '../../db/schema/stores.js';
import { MILLISECONDS_PER_DAY } from '../../lib/marketDate.js';
import { touchDevice } from '../devices/devices.js';
import { IMPORT_TIMEOUT_MS } from '../imports/importFeed.js';
import type { InboxItem } from './inboxContract.js';
import {
  alertColumns,
  couponBroadcastColumns,
  productBroadcastColumns,
  toInboxItem,
  type Notification,
} from './notification.js';

const MAX_ITEM_COUNT = 500;
const RETENTION_MS = 90 * MILLISECONDS_PER_DAY;
const MAX_CLOCK_SKEW_MS = 5 * 60_000;
/** An alert is dated before its import commits, so it can appear later than newer ones. */
const OVERLAP_MS = IMPORT_TIMEOUT_MS + MAX_CLOCK_SKEW_MS;

async function listAlerts(
  { database }: Context,
  deviceKey: number,
  startTime: Date,
): Promise<Notification[]> {
  return database
    .select({ ...alertColumns, isPushed: sql<boolean>`${alerts.pushStatus} = 'accepted'` })
    .from(alerts)
    .innerJoin(products, eq(products.id, alerts.productId))
    .where(and(eq(alerts.deviceKey, deviceKey), gte(alerts.createdAt, startTime)))
    .orderBy(desc(alerts.createdAt), desc(alerts.id))
    .limit(MAX_ITEM_COUNT);
}

/** Needs no limit: there are at most two a day. */
async function listProductBroadcasts(
  { database }: Context,
  deviceKey: number,
  startTime: Date,
): Promise<Notification[]> {
  return database
    .select({
      ...productBroadcastColumns,
      isPushed: sql<boolean>`(${digestPushes.pushStatus} = 'accepted') is true`,
    })
    .from(broadcasts)
    .innerJoin(products, eq(products.id, broadcasts.productId))
    .leftJoin(
      digestPushes,
      and(eq(digestPushes.broadcastId, broadcasts.id), eq(digestPushes.deviceKey, deviceKey)),
    )
    .where(gte(broadcasts.createdAt, startTime))
    .orderBy(desc(broadcasts.id));
}

async function listCouponBroadcasts(
  { database }: Context,
  startTime: Date,
): Promise<Notification[]> {
  return database
    .select(couponBroadcastColumns)
    .from(broadcasts)
    .innerJoin(coupons, eq(coupons.id, broadcasts.couponId))
    .innerJoin(stores, eq(stores.id, coupons.storeId))
    .where(gte(broadcasts.createdAt, startTime))
    .orderBy(desc(broadcasts.createdAt), desc(broadcasts.id))
    .limit(MAX_ITEM_COUNT);
}

export async function listInboxItems(
  context: Context,
  deviceId: string,
  since: string | undefined,
): Promise<{ items: InboxItem[]; nextSince: string }> {
  const now = context.clock.getNow().getTime();
  const nextSince = new Date(now - OVERLAP_MS).toISOString();
  const device = await touchDevice(context, deviceId);
  if (!device) return { items: [], nextSince };

  const sinceTime = since ? Math.min(Date.parse(since), now) : 0;
  const startTime = new Date(Math.max(sinceTime, now - RETENTION_MS));
  const broadcastStartTime = device.createdAt > startTime ? device.createdAt : startTime;
  const notifications = [
    ...(await listAlerts(context, device.key, startTime)),
    ...(await listProductBroadcasts(context, device.key, broadcastStartTime)),
    ...(await listCouponBroadcasts(context, broadcastStartTime)),
  ];
  const items = notifications
    .sort((first, second) => second.createdAt.getTime() - first.createdAt.getTime())
    .slice(0, MAX_ITEM_COUNT)
    .map((notification) => toInboxItem(notification, context.market));
  return { items, nextSince };
}

/** Deletes the alerts and broadcasts older than 90 days, which no inbox lists. */
export async function pruneNotifications({ database, clock }: Context): Promise<void> {
  const oldestTime = new Date(clock.getNow().getTime() - RETENTION_MS);
  // A locked alert is being deleted with its device, and waiting for it could deadlock.
  const oldAlertIds = database
    .select({ id: alerts.id })
    .from(alerts)
    .where(lt(alerts.createdAt, oldestTime))
    .for('update', { skipLocked: true });
  await database.delete(alerts).where(inArray(alerts.id, oldAlertIds));
  await database.delete(broadcasts).where(lt(broadcasts.createdAt, oldestTime));
}
