import { describe, expect, test } from 'vitest';

import { getProductId, importItems, type ItemFields } from '../../../test/catalogFactories.js';
import {
  createRecordingSender,
  createTestDevice,
  listJobs,
} from '../../../test/deviceFactories.js';
import { setUpTestContext } from '../../../test/testContext.js';
import { stores } from '../../db/schema/stores.js';
import { createDailyBroadcasts } from './broadcasts.js';
import { deliverPendingPushes } from './pushDelivery.js';

const context = setUpTestContext();

async function importNextDay(items: ItemFields[]) {
  context.advanceDays(1);
  await importItems(context, items);
}

/** Imports the products at 500 for a week, and then as `items` give them. */
async function importAfterWeekAt500(items: ItemFields[]) {
  const earlierItems = items.map((item) => ({ ...item, price: 500, advertisedPrice: null }));
  for (let day = 0; day < 7; day += 1) await importNextDay(earlierItems);
  await importNextDay(items);
}

/** Returns the items of `type` that a device registered today receives. */
async function listTodaysBroadcasts(type: 'deal' | 'lowest') {
  const device = createTestDevice(context);
  await device.register();
  await createDailyBroadcasts(context);
  return (await device.listInbox()).filter((item) => item.type === type);
}

describe('the deal broadcast', () => {
  test('it names the best new genuine discount and counts the others', async () => {
    await importAfterWeekAt500([
      { externalId: 'small', price: 450 },
      { externalId: 'best', price: 400 },
      { externalId: 'overstated', price: 300, advertisedPrice: 2000 },
    ]);

    expect(await listTodaysBroadcasts('deal')).toMatchObject([
      {
        productId: await getProductId(context, 'best'),
        title: 'عروض اليوم: خصم حقيقي ٢٠٪',
        body: 'سماعات رأس لاسلكية بـ ٤٠٠ ر.س، وخصم حقيقي آخر',
        isBroadcast: true,
      },
    ]);
  });

  test('a deal that started yesterday is not new', async () => {
    await importAfterWeekAt500([{ price: 400 }]);
    await importNextDay([{ price: 390 }]);

    expect(await listTodaysBroadcasts('deal')).toEqual([]);
  });
});

describe('the lowest broadcast', () => {
  test('it names the largest fall below an earlier lowest price', async () => {
    await importItems(context, [{ externalId: 'was-cheap', price: 310 }]);
    await importAfterWeekAt500([
      { externalId: 'was-cheap', price: 300 },
      { externalId: 'largest', price: 450 },
    ]);

    expect(await listTodaysBroadcasts('lowest')).toMatchObject([
      { productId: await getProductId(context, 'largest'), oldPrice: 500, newPrice: 450 },
    ]);
  });

  test('a return to an earlier lowest price is not a new low', async () => {
    await importItems(context, [{ price: 400 }]);
    await importAfterWeekAt500([{ price: 400 }]);

    expect(await listTodaysBroadcasts('lowest')).toEqual([]);
  });

  test('a product without the badge is not named', async () => {
    await importItems(context, [{ price: 500 }]);
    await importNextDay([{ price: 400 }]);

    expect(await listTodaysBroadcasts('lowest')).toEqual([]);
  });
});

describe.each(['deal', 'lowest'] as const)('the daily %s item', (type) => {
  test('it skips a product that is out of stock', async () => {
    await importAfterWeekAt500([{ price: 400 }]);
    await importItems(context, [{ price: 400, inStock: false }]);

    expect(await listTodaysBroadcasts(type)).toEqual([]);
  });

  test('it skips a disabled store', async () => {
    await importAfterWeekAt500([{ price: 400 }]);
    await context.database.update(stores).set({ isEnabled: false });

    expect(await listTodaysBroadcasts(type)).toEqual([]);
  });

  test('two workers and a rerun create it once', async () => {
    await importAfterWeekAt500([{ price: 400 }]);

    await Promise.all([createDailyBroadcasts(context), createDailyBroadcasts(context)]);

    expect(await listTodaysBroadcasts(type)).toHaveLength(1);
  });
});

describe('the digest', () => {
  async function registerThenBroadcast(digestEnabled: boolean) {
    const device = createTestDevice(context);
    await device.register({ pushToken: 'token', digestEnabled });
    await importAfterWeekAt500([{ price: 400 }]);
    await createDailyBroadcasts(context);
    return device;
  }

  async function deliverMessages() {
    const sender = createRecordingSender();
    await deliverPendingPushes(context, sender);
    return sender.messages;
  }

  test('the deal broadcast queues one delivery job', async () => {
    await registerThenBroadcast(true);

    await createDailyBroadcasts(context);

    expect(await listJobs(context)).toHaveLength(1);
  });

  test('only the deal item is pushed', async () => {
    const device = await registerThenBroadcast(true);

    const messages = await deliverMessages();

    const dealItems = (await device.listInbox()).filter(({ type }) => type === 'deal');
    expect(messages.map(({ data }) => JSON.parse(data.item))).toEqual(dealItems);
  });

  test('a device with the digest off gets no push', async () => {
    await registerThenBroadcast(false);

    expect(await deliverMessages()).toEqual([]);
  });

  test('turning the digest off cancels its pending push', async () => {
    const device = await registerThenBroadcast(true);

    await device.register({ pushToken: 'token', digestEnabled: false });

    expect(await deliverMessages()).toEqual([]);
  });

  test("one device's push does not mark the item pushed for another", async () => {
    const otherDevice = createTestDevice(context);
    await otherDevice.register();
    await registerThenBroadcast(true);

    await deliverMessages();

    expect(await otherDevice.listInbox()).toMatchObject([{ isPushed: false }, { isPushed: false }]);
  });
});
