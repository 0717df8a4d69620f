import { and, eq, lt, notExists, or, type SQL } from 'drizzle-orm';

import { getToday, type Context } from '../../context.js';
import { acquireAdvisoryLock } from '../../db/advisoryLock.js';
import type { Transaction } from '../../db/client.js';
import { isAnyOf } from '../../db/conditions.js';
import { devices, watches } from '../../db/schema/devices.js';
import { addDays } from '../../lib/marketDate.js';
import type { Device, DeviceRegistration } from './deviceContract.js';

// Deleting a device locks its row and then its watches and alerts. To avoid a deadlock with it, a
// transaction that writes several of those rows locks their device first, or skips locked rows.

const MAX_INACTIVE_DAYS = 180;

type DeviceRow = typeof devices.$inferSelect;
type DeviceSettings = Pick<DeviceRow, 'pushToken' | 'pushPlatform' | 'digestEnabled'>;

/** Registers or updates the device, whose row stays locked until `transaction` ends. */
export async function upsertDevice(
  context: Context,
  transaction: Transaction,
  deviceId: string,
  settings?: DeviceSettings,
): Promise<DeviceRow> {
  const changes = { ...settings, lastSeenOn: getToday(context) };
  const [device] = await transaction
    .insert(devices)
    .values({ ...changes, id: deviceId, createdAt: context.clock.getNow() })
    .onConflictDoUpdate({ target: devices.id, set: changes })
    .returning();
  if (!device) throw new Error('The upsert of a device returned no row');
  return device;
}

/** Locks in key order, so that two transactions never wait for each other's devices. */
async function lockDevices(transaction: Transaction, condition: SQL | undefined): Promise<void> {
  await transaction
    .select({ key: devices.key })
    .from(devices)
    .where(condition)
    .orderBy(devices.key)
    .for('no key update');
}

export async function clearPushTokens(
  transaction: Transaction,
  pushTokens: string[],
): Promise<void> {
  const holdsToken = isAnyOf(devices.pushToken, pushTokens);
  await lockDevices(transaction, holdsToken);
  await transaction.update(devices).set({ pushToken: null }).where(holdsToken);
}

export function registerDevice(
  context: Context,
  registration: DeviceRegistration,
): Promise<Device> {
  const { deviceId, pushToken, pushPlatform = null, digestEnabled, locale } = registration;
  const settings = { pushToken, pushPlatform, digestEnabled };
  return context.database.transaction(async (transaction) => {
    if (pushToken !== null) {
      // A token that no device holds yet has no row to lock.
      await acquireAdvisoryLock(transaction, `push_token:${pushToken}`);
      await lockDevices(
        transaction,
        or(eq(devices.id, deviceId), eq(devices.pushToken, pushToken)),
      );
      await clearPushTokens(transaction, [pushToken]);
    }
    const { createdAt } = await upsertDevice(context, transaction, deviceId, settings);
    return { ...settings, deviceId, locale, createdAt: createdAt.toISOString() };
  });
}

/** Returns the device if it is registered, and records that it is in use. */
export async function touchDevice(
  context: Context,
  deviceId: string,
): Promise<DeviceRow | undefined> {
  const { database } = context;
  const today = getToday(context);
  const [device] = await database.select().from(devices).where(eq(devices.id, deviceId));
  if (device && device.lastSeenOn < today) {
    await database.update(devices).set({ lastSeenOn: today }).where(eq(devices.key, device.key));
  }
  return device;
}

/** Foreign keys delete the device's watches, alerts and digest pushes with it. */
export async function deleteDevice({ database }: Context, deviceId: string): Promise<void> {
  await database.delete(devices).where(eq(devices.id, deviceId));
}

/** Deletes the devices that have no watch and were last seen over 180 days ago. */
export async function pruneInactiveDevices(context: Context): Promise<void> {
  const { database } = context;
  await database
    .delete(devices)
    .where(
      and(
        lt(devices.lastSeenOn, addDays(getToday(context), -MAX_INACTIVE_DAYS)),
        notExists(database.select().from(watches).where(eq(watches.deviceKey, devices.key))),
      ),
    );
}
