import { eq, inArray, sql, type SQL } from 'drizzle-orm';

import type { Transaction } from '../../db/client.js';
import { isAnyOf } from '../../db/conditions.js';
import { devices } from '../../db/schema/devices.js';
import {
  alerts,
  broadcasts,
  digestPushes,
  type PushStatus,
} from '../../db/schema/notifications.js';
import { products } from '../../db/schema/products.js';
import type { PushPlatform } from '../devices/deviceContract.js';
import { alertColumns, productBroadcastColumns, type Notification } from '../inbox/notification.js';

export interface PendingPush {
  /** The id of the row in the queue's table. */
  id: number;
  /** Null once the device no longer receives such pushes. */
  token: string | null;
  platform: PushPlatform | null;
  notification: Notification;
}

interface PushQueue {
  table: typeof alerts | typeof digestPushes;
  /** Lists the oldest first. */
  listPending(transaction: Transaction, limit: number): Promise<PendingPush[]>;
}

/** Literal, not bound, so that the planner matches the table's partial index. */
function isPending(table: PushQueue['table']): SQL {
  return sql`${table.pushStatus} = 'pending'`;
}

const alertQueue: PushQueue = {
  table: alerts,
  listPending: (transaction, limit) =>
    transaction
      .select({
        id: alerts.id,
        token: devices.pushToken,
        platform: devices.pushPlatform,
        notification: alertColumns,
      })
      .from(alerts)
      .innerJoin(devices, eq(devices.key, alerts.deviceKey))
      .innerJoin(products, eq(products.id, alerts.productId))
      .where(isPending(alerts))
      .orderBy(alerts.id)
      .limit(limit),
};

const digestQueue: PushQueue = {
  table: digestPushes,
  listPending: (transaction, limit) =>
    transaction
      .select({
        id: digestPushes.id,
        token: sql<string | null>`case when ${devices.digestEnabled} then ${devices.pushToken} end`,
        platform: devices.pushPlatform,
        notification: productBroadcastColumns,
      })
      .from(digestPushes)
      .innerJoin(devices, eq(devices.key, digestPushes.deviceKey))
      .innerJoin(broadcasts, eq(broadcasts.id, digestPushes.broadcastId))
      .innerJoin(products, eq(products.id, broadcasts.productId))
      .where(isPending(digestPushes))
      .orderBy(digestPushes.id)
      .limit(limit),
};

/** In order of priority. */
export const PUSH_QUEUES = [alertQueue, digestQueue];

export async function setPushStatus(
  transaction: Transaction,
  { table }: PushQueue,
  pushIds: number[],
  pushStatus: PushStatus,
): Promise<void> {
  // A locked row is being deleted with its device, and waiting for it could deadlock.
  const unlockedIds = transaction
    .select({ id: table.id })
    .from(table)
    .where(isAnyOf(table.id, pushIds))
    .for('no key update', { skipLocked: true });
  await transaction.update(table).set({ pushStatus }).where(inArray(table.id, unlockedIds));
}
