import { describe, expect, test } from 'vitest';

import { getProductId, importItems } from '../../../test/catalogFactories.js';
import { createTestDevice, watchProductAt } from '../../../test/deviceFactories.js';
import { setUpTestContext } from '../../../test/testContext.js';
import { products } from '../../db/schema/products.js';
import { MAX_WATCH_COUNT, saveWatch } from './watches.js';

const context = setUpTestContext();

const removeProductFromFeed = () => importItems(context, [{ externalId: 'other' }]);

describe('a new watch', () => {
  test('it starts at the current price with rise alerts off', async () => {
    const { device, productId } = await watchProductAt(context, 500);

    expect(await device.listWatches()).toEqual([
      {
        productId,
        product: expect.objectContaining({ id: productId, currentPrice: 500 }),
        isAvailable: true,
        priceAtWatch: 500,
        lastNotifiedPrice: 500,
        notifyRise: false,
        targetPrice: null,
        createdAt: '2027-03-01T09:00:00.000Z',
      },
    ]);
  });

  test('it takes the price that the shopper saw', async () => {
    const { device } = await watchProductAt(context, 500, { priceAtWatch: 519.99 });

    expect(await device.listWatches()).toMatchObject([
      { priceAtWatch: 519.99, lastNotifiedPrice: 519.99 },
    ]);
  });

  test('it is listed first', async () => {
    await importItems(context, [{ externalId: 'newer' }, { externalId: 'older' }]);
    const newerId = await getProductId(context, 'newer');
    const device = createTestDevice(context);
    await device.watch(await getProductId(context, 'older'));
    context.advanceDays(1);

    await device.watch(newerId);

    expect(await device.listWatches()).toMatchObject([{ productId: newerId }, {}]);
  });

  test.each(['999999', 'abc', '99999999999999999999'])('product %s is a 404', async (productId) => {
    const response = await createTestDevice(context).watch(productId);

    expect(response.body).toMatchObject({ status: 404, code: 'product_not_found' });
  });

  test.each([0, -5, 1e300])('a targetPrice of %s is a 400', async (targetPrice) => {
    const response = await createTestDevice(context).watch('1', { targetPrice });

    expect(response.body).toMatchObject({ status: 400, code: 'invalid_request' });
  });
});

describe('a repeated PUT', () => {
  test('it changes only the options that it carries', async () => {
    const { device, productId } = await watchProductAt(context, 500, { targetPrice: 400 });

    await device.watch(productId, { notifyRise: true, priceAtWatch: 900 });
    await device.watch(productId, {});

    expect(await device.listWatches()).toMatchObject([
      { notifyRise: true, targetPrice: 400, priceAtWatch: 500, lastNotifiedPrice: 500 },
    ]);
  });

  test.each([350, null])('changing the target to %s resets lastNotifiedPrice', async (target) => {
    const { device, productId } = await watchProductAt(context, 500, { targetPrice: 400 });
    await importItems(context, [{ price: 450 }]);

    await device.watch(productId, { targetPrice: target });

    expect(await device.listWatches()).toMatchObject([
      { targetPrice: target, lastNotifiedPrice: 450 },
    ]);
  });

  test('the same target keeps lastNotifiedPrice', async () => {
    const { device, productId } = await watchProductAt(context, 500, { targetPrice: 400 });
    await importItems(context, [{ price: 450 }]);

    await device.watch(productId, { targetPrice: 400 });

    expect(await device.listWatches()).toMatchObject([{ lastNotifiedPrice: 500 }]);
  });
});

describe('an unavailable product', () => {
  test('its watch stays listed, marked unavailable', async () => {
    const { device } = await watchProductAt(context, 500);

    await removeProductFromFeed();

    expect(await device.listWatches()).toMatchObject([{ isAvailable: false }]);
  });

  test("its watch's options can change", async () => {
    const { device, productId } = await watchProductAt(context, 500);
    await removeProductFromFeed();

    const response = await device.watch(productId, { notifyRise: true });

    expect(response.body).toMatchObject({ notifyRise: true, isAvailable: false });
  });

  test('a new watch on it is a 404', async () => {
    const { productId } = await watchProductAt(context, 500);
    await removeProductFromFeed();

    expect((await createTestDevice(context).watch(productId)).status).toBe(404);
  });
});

describe('the limit', () => {
  async function fillWatchlist(watchCount: number) {
    const items = Array.from({ length: MAX_WATCH_COUNT + 10 }, (_, index) => ({
      externalId: `sku-${index}`,
    }));
    await importItems(context, items);
    const rows = await context.database.select({ id: products.id }).from(products);
    const unwatchedIds = rows.map(({ id }) => String(id));
    const watchedIds = unwatchedIds.splice(0, watchCount);
    const device = createTestDevice(context);
    for (const productId of watchedIds) await saveWatch(context, device.id, productId, {});
    return { device, watchedIds, unwatchedIds };
  }

  test('the 201st watch is refused', async () => {
    const { device, unwatchedIds } = await fillWatchlist(200);

    const response = await device.watch(unwatchedIds[0]!);

    expect(response.body).toMatchObject({ status: 409, code: 'watchlist_full' });
  });

  test('a full watchlist still accepts a change of options', async () => {
    const { device, watchedIds } = await fillWatchlist(200);

    expect((await device.watch(watchedIds[0]!, { notifyRise: true })).status).toBe(200);
  });

  test('concurrent requests stop at 200', async () => {
    const { device, unwatchedIds } = await fillWatchlist(198);

    await Promise.all(unwatchedIds.map((productId) => device.watch(productId)));

    expect(await device.listWatches()).toHaveLength(200);
  });
});

describe('DELETE', () => {
  test('it removes the watch', async () => {
    const { device, productId } = await watchProductAt(context, 500);

    await device.api.delete(`/watches/${productId}`).expect(204);

    expect(await device.listWatches()).toEqual([]);
  });

  test('it succeeds without such a watch', async () => {
    expect((await createTestDevice(context).api.delete('/watches/abc')).status).toBe(204);
  });
});

describe('isolation', () => {
  test("a device does not see another's watches", async () => {
    await watchProductAt(context, 500);
    const otherDevice = createTestDevice(context);
    await otherDevice.register();

    expect(await otherDevice.listWatches()).toEqual([]);
  });

  test("a device does not change or delete another's watch", async () => {
    const { device, productId } = await watchProductAt(context, 500);
    const otherDevice = createTestDevice(context);

    await otherDevice.watch(productId);
    await otherDevice.watch(productId, { notifyRise: true });
    await otherDevice.api.delete(`/watches/${productId}`);

    expect(await device.listWatches()).toMatchObject([{ notifyRise: false }]);
  });
});
