import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, it } from 'vitest';

import { toMajorUnits } from '../../src/lib/money.js';
import { createTestApi } from '../../test/testApi.js';
import { setUpTestContext } from '../../test/testContext.js';
import { listListings } from './listings.js';
import { changeDemoPrice } from './priceChange.js';
import { seedDemoCatalog } from './seed.js';

const context = setUpTestContext();
const api = createTestApi(context);
const storeListings = listListings().filter(({ storeId }) => storeId === 'sighar');

async function watchDeal(index = 0) {
  const deal = (await api.get('/products')).body.items[index];
  await api.put(`/watches/${deal.id}`).set('X-Device-Id', randomUUID()).send({ notifyRise: false });
  return deal;
}

async function getPrice(productId: number | string) {
  return (await api.get(`/products/${productId}`)).body.currentPrice;
}

describe('changeDemoPrice', () => {
  beforeEach(() => seedDemoCatalog(context, storeListings));

  it('lowers the most recently watched product by 10% and alerts its device', async () => {
    await watchDeal(0);
    context.setNow(new Date(context.clock.getNow().getTime() + 1000));
    const deal = await watchDeal(1);

    const { watchOutcomes } = await changeDemoPrice(context, {});

    expect(await getPrice(deal.id)).toBeCloseTo(deal.currentPrice * 0.9, 1);
    expect(watchOutcomes).toEqual(['Alert created.']);
  });

  it('explains the daily limit on a second change', async () => {
    await watchDeal();
    await changeDemoPrice(context, {});

    const { watchOutcomes } = await changeDemoPrice(context, {});

    expect(watchOutcomes).toEqual([expect.stringContaining('once a day')]);
  });

  it('keeps a price when another product of the store changes', async () => {
    const [first, second] = (await api.get('/products')).body.items;
    const { price } = await changeDemoPrice(context, { productId: first.id });

    await changeDemoPrice(context, { productId: second.id });

    expect(await getPrice(first.id)).toBe(toMajorUnits(price));
  });

  it('keeps a price through a restart on the same day', async () => {
    const deal = await watchDeal();
    const { price } = await changeDemoPrice(context, {});

    await seedDemoCatalog(context, storeListings);

    expect(await getPrice(deal.id)).toBe(toMajorUnits(price));
  });
});
