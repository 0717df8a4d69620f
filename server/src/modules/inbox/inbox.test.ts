import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';

import { importItems } from '../../../test/catalogFactories.js';
import { createTestDevice, watchProductAt } from '../../../test/deviceFactories.js';
import { setUpTestContext } from '../../../test/testContext.js';
import { alerts, broadcasts } from '../../db/schema/notifications.js';
import { IMPORT_TIMEOUT_MS } from '../imports/importFeed.js';
import { pruneNotifications } from './inbox.js';

const context = setUpTestContext();

/** Returns a device with one alert and one broadcast, which share their time and row id. */
async function createAlertAndBroadcast() {
  const { device } = await watchProductAt(context, 500);
  await importItems(context, [{ price: 450 }]);
  await context.database.execute(sql`
    insert into broadcasts (id, kind, date, created_at, product_id, old_price, new_price)
    overriding system value
    select id, 'lowest', date, created_at, product_id, old_price, new_price from alerts`);
  return device;
}

test('an alert and a broadcast with one row id have different item ids', async () => {
  const device = await createAlertAndBroadcast();

  const items = await device.listInbox();

  expect(new Set(items.map(({ id }) => id)).size).toBe(2);
});

test("a device gets the broadcast and not another device's alert", async () => {
  const otherDevice = createTestDevice(context);
  await otherDevice.register();

  await createAlertAndBroadcast();

  expect(await otherDevice.listInbox()).toMatchObject([{ type: 'lowest' }]);
});

test('a device gets no broadcast from before its registration', async () => {
  await createAlertAndBroadcast();
  context.advanceDays(1);
  const laterDevice = createTestDevice(context);
  await laterDevice.register();

  expect(await laterDevice.listInbox()).toEqual([]);
});

test('alerts and broadcasts are listed together, newest first', async () => {
  const device = await createAlertAndBroadcast();
  context.advanceDays(1);

  await importItems(context, [{ price: 400 }]);

  expect(await device.listInbox()).toMatchObject([
    { type: 'drop', newPrice: 400 },
    { newPrice: 450 },
    { newPrice: 450 },
  ]);
});

test('since leaves out earlier items', async () => {
  const device = await createAlertAndBroadcast();
  context.advanceDays(1);
  const { nextSince } = (await device.api.get('/inbox')).body;

  expect(await device.listInbox(nextSince)).toEqual([]);
});

test('nextSince still covers an import that commits at its timeout', async () => {
  const { device } = await watchProductAt(context, 500);
  const importStart = context.clock.getNow();
  const importEnd = new Date(importStart.getTime() + IMPORT_TIMEOUT_MS);
  context.setNow(importEnd);
  const { nextSince } = (await device.api.get('/inbox')).body;

  context.setNow(importStart);
  await importItems(context, [{ price: 450 }]);
  context.setNow(importEnd);

  expect(await device.listInbox(nextSince)).toHaveLength(1);
});

test.each(['0000-01-01T00:00:00+23:59', '9999-12-31T23:59:59-23:59'])(
  'a since of %s is answered',
  async (since) => {
    const device = await createAlertAndBroadcast();

    expect(await device.listInbox(since)).toHaveLength(2);
  },
);

test('only the newest 500 items are listed', async () => {
  const device = await createAlertAndBroadcast();
  context.advanceDays(1);
  await context.database.execute(sql`
    insert into alerts (
      device_key, product_id, date, created_at, kind, old_price, new_price, is_lowest, push_status
    )
    select device_key, product_id, date + index, ${context.clock.getNow()}, 'rise', 1000, 2000,
      false, 'skipped'
    from alerts, generate_series(1, 500) as index`);

  const items = await device.listInbox();

  expect(items.map(({ type }) => type)).toEqual(Array(500).fill('rise'));
});

test('items are listed for 90 days', async () => {
  const device = await createAlertAndBroadcast();

  context.advanceDays(90);
  expect(await device.listInbox()).toHaveLength(2);

  context.advanceDays(1);
  expect(await device.listInbox()).toEqual([]);
});

test('pruning deletes only the items older than 90 days', async () => {
  await createAlertAndBroadcast();
  context.advanceDays(1);
  await importItems(context, [{ price: 400 }]);
  context.advanceDays(90);

  await pruneNotifications(context);

  expect(await context.database.select().from(alerts)).toMatchObject([{ date: '2027-03-02' }]);
  expect(await context.database.$count(broadcasts)).toBe(0);
});
