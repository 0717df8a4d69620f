import { describe, expect, test } from 'vitest';

import {
  createFeedItem,
  EXTERNAL_ID,
  getProductId,
  importDays,
  importItems,
  repeatDays,
  STORE_ID,
  type ItemFields,
} from '../../../test/catalogFactories.js';
import { createTestDevice, listJobs, watchProductAt } from '../../../test/deviceFactories.js';
import { setUpTestContext } from '../../../test/testContext.js';
import { importFeed } from '../imports/importFeed.js';
import { importHistory } from '../imports/importHistory.js';

const context = setUpTestContext();

/** Imports the product on each of the following days. */
async function importNextDays(...days: ItemFields[]) {
  context.advanceDays(1);
  await importDays(context, days);
}

describe('drop alerts', () => {
  test('a drop gives an inbox item with the old and the new price', async () => {
    const { device, productId } = await watchProductAt(context, 500);

    await importNextDays({ price: 450 });

    expect(await device.listInbox()).toEqual([
      {
        id: expect.any(String),
        type: 'drop',
        title: 'انخفض السعر ١٠٪',
        body: 'سماعات رأس لاسلكية: من ٥٠٠ إلى ٤٥٠ ر.س',
        productId,
        couponId: null,
        receivedAt: '2027-03-02T09:00:00.000Z',
        oldPrice: 500,
        newPrice: 450,
        currency: 'SAR',
        isBroadcast: false,
        isPushed: false,
      },
    ]);
  });

  test('an alert moves lastNotifiedPrice and keeps priceAtWatch', async () => {
    const { device } = await watchProductAt(context, 500);

    await importNextDays({ price: 450 });

    expect(await device.listWatches()).toMatchObject([
      { priceAtWatch: 500, lastNotifiedPrice: 450 },
    ]);
  });

  test('the import counts one alert for each watching device', async () => {
    const { productId } = await watchProductAt(context, 500);
    await createTestDevice(context).watch(productId);

    expect(await importItems(context, [{ price: 450 }])).toMatchObject({ alertCount: 2 });
  });

  test('Exactly 1%: a drop from 10.00 to 9.90 alerts', async () => {
    const { device } = await watchProductAt(context, 10);

    await importNextDays({ price: 9.9 });

    expect(await device.listInbox()).toMatchObject([{ type: 'drop', newPrice: 9.9 }]);
  });

  test('a drop under 1% is ignored', async () => {
    const { device } = await watchProductAt(context, 10);

    await importNextDays({ price: 9.91 });

    expect(await device.listInbox()).toEqual([]);
  });

  test('small drops alert once they add up to 1%', async () => {
    const { device } = await watchProductAt(context, 1000);

    await importNextDays({ price: 994 }, { price: 988 });

    expect(await device.listInbox()).toMatchObject([{ oldPrice: 1000, newPrice: 988 }]);
  });

  test('a drop to the lowest price says so and keeps the type drop', async () => {
    await importDays(context, repeatDays(6, { price: 500 }));
    const { device } = await watchProductAt(context, 500);

    await importNextDays({ price: 450 });

    expect(await device.listInbox()).toMatchObject([
      { type: 'drop', title: 'انخفض السعر ١٠٪ إلى أقل سعر مسجّل' },
    ]);
  });

  test('a watch queued offline alerts from the price that the shopper saw', async () => {
    const { device } = await watchProductAt(context, 450, { priceAtWatch: 500 });

    await importNextDays({ price: 450 });

    expect(await device.listInbox()).toMatchObject([{ oldPrice: 500, newPrice: 450 }]);
  });
});

describe('rise alerts', () => {
  test('a rise is silent while rise alerts are off', async () => {
    const { device } = await watchProductAt(context, 500);

    await importNextDays({ price: 550 });

    expect(await device.listInbox()).toEqual([]);
  });

  test('a rise of exactly 1% alerts while rise alerts are on', async () => {
    const { device } = await watchProductAt(context, 500, { notifyRise: true });

    await importNextDays({ price: 505 });

    expect(await device.listInbox()).toMatchObject([{ type: 'rise', newPrice: 505 }]);
  });

  test('a rise under 1% is ignored', async () => {
    const { device } = await watchProductAt(context, 500, { notifyRise: true });

    await importNextDays({ price: 504.99 });

    expect(await device.listInbox()).toEqual([]);
  });

  test('an earlier rise that still holds alerts once rise alerts are on', async () => {
    const { device, productId } = await watchProductAt(context, 500);
    await importNextDays({ price: 550 });
    await device.watch(productId, { notifyRise: true });

    await importNextDays({ price: 550 });

    expect(await device.listInbox()).toMatchObject([{ type: 'rise', oldPrice: 500 }]);
  });
});

describe('target price', () => {
  test('a drop that stays above the target is silent', async () => {
    const { device } = await watchProductAt(context, 500, { targetPrice: 400 });

    await importNextDays({ price: 401 });

    expect(await device.listInbox()).toEqual([]);
  });

  test('reaching the target alerts even by under 1%', async () => {
    const { device } = await watchProductAt(context, 500, { targetPrice: 499 });

    await importNextDays({ price: 499 });

    expect(await device.listInbox()).toMatchObject([
      { type: 'drop', title: 'وصل إلى سعرك المستهدف' },
    ]);
  });

  test('below the target, a further drop needs 1%', async () => {
    const { device } = await watchProductAt(context, 500, { targetPrice: 400 });

    await importNextDays({ price: 400 }, { price: 399 }, { price: 390 });

    expect(await device.listInbox()).toMatchObject([{ newPrice: 390 }, { newPrice: 400 }]);
  });
});

describe('stock and availability', () => {
  test('Out of stock: a lower price alerts once, on the day it is back in stock', async () => {
    const { device } = await watchProductAt(context, 600);

    await importNextDays({ price: 420, inStock: false }, { price: 420 });

    expect(await device.listInbox()).toMatchObject([
      { type: 'drop', newPrice: 420, receivedAt: '2027-03-03T09:00:00.000Z' },
    ]);
  });

  test('a return to stock at the same price sends one deal item', async () => {
    const { device } = await watchProductAt(context, 600);

    await importNextDays({ price: 600, inStock: false }, { price: 600 }, { price: 600 });

    expect(await device.listInbox()).toMatchObject([
      { type: 'deal', title: 'متوفر من جديد', isBroadcast: false },
    ]);
  });

  test('a watch that began out of stock learns of the return', async () => {
    await importItems(context, [{ inStock: false }]);
    const device = createTestDevice(context);
    await device.watch(await getProductId(context));

    await importNextDays({ inStock: true });

    expect(await device.listInbox()).toMatchObject([{ type: 'deal' }]);
  });

  test('an out-of-stock product sends no pending drop', async () => {
    const { device } = await watchProductAt(context, 450, { priceAtWatch: 500 });

    await importNextDays({ price: 450, inStock: false });

    expect(await device.listInbox()).toEqual([]);
  });

  test('an unavailable product sends no pending drop', async () => {
    const { device } = await watchProductAt(context, 450, { priceAtWatch: 500 });

    await importNextDays({ externalId: 'other' });

    expect(await device.listInbox()).toEqual([]);
  });

  test("another store's import does not evaluate the watch", async () => {
    const { device } = await watchProductAt(context, 450, { priceAtWatch: 500 });

    await importItems(context, [{}], { storeId: 'other' });

    expect(await device.listInbox()).toEqual([]);
  });
});

describe('daily limit', () => {
  test('Second drop in a day: it is sent the next day', async () => {
    const { device } = await watchProductAt(context, 300);
    await importItems(context, [{ price: 280 }]);
    await importItems(context, [{ price: 250 }]);

    await importNextDays({ price: 250 });

    expect(await device.listInbox()).toMatchObject([
      { oldPrice: 280, newPrice: 250, receivedAt: '2027-03-02T09:00:00.000Z' },
      { oldPrice: 300, newPrice: 280, receivedAt: '2027-03-01T09:00:00.000Z' },
    ]);
  });

  test("the day ends at the market's midnight", async () => {
    const { device } = await watchProductAt(context, 300);
    await importItems(context, [{ price: 280 }]);
    context.setNow('2027-03-01T21:00:00Z');

    await importItems(context, [{ price: 250 }]);

    expect(await device.listInbox()).toHaveLength(2);
  });

  test("a return to stock after the day's alert is sent the next day", async () => {
    const { device } = await watchProductAt(context, 300);
    for (const inStock of [true, false, true])
      await importItems(context, [{ price: 280, inStock }]);

    await importNextDays({ price: 280 });

    expect(await device.listInbox()).toMatchObject([
      { type: 'deal', receivedAt: '2027-03-02T09:00:00.000Z' },
      { type: 'drop' },
    ]);
  });

  test('Repeat import: a failed import and two equal ones give one item', async () => {
    const { device } = await watchProductAt(context, 500);
    function* readTruncatedFeed() {
      yield { rowNumber: 1, item: createFeedItem({ price: 450 }) };
      throw new Error('Truncated');
    }

    await importNextDays({ price: 450 });
    await expect(
      importFeed(context, { storeId: STORE_ID, openRows: readTruncatedFeed }),
    ).rejects.toThrow('Truncated');
    await importItems(context, [{ price: 450 }]);
    await importNextDays({ price: 450 });

    expect(await device.listInbox()).toHaveLength(1);
  });
});

describe('other writes', () => {
  test('a dry run counts its alerts and creates no alert or job', async () => {
    const { device } = await watchProductAt(context, 500);

    const result = await importItems(context, [{ price: 450 }], { isDryRun: true });

    expect(result.alertCount).toBe(1);
    expect(await device.listInbox()).toEqual([]);
    expect(await listJobs(context)).toEqual([]);
  });

  test('a backfill creates no alert', async () => {
    const { device } = await watchProductAt(context, 450, { priceAtWatch: 500 });
    const item = { externalId: EXTERNAL_ID, date: '2027-02-20', price: 300_000, inStock: true };

    const result = await importHistory(context, STORE_ID, [{ rowNumber: 1, item }]);

    expect(result.importedCount).toBe(1);
    expect(await device.listInbox()).toEqual([]);
  });

  test('an import without alerts queues no job', async () => {
    await watchProductAt(context, 500);

    await importNextDays({ price: 500 });

    expect(await listJobs(context)).toEqual([]);
  });
});
