import { eq, gte, sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { priceIntervals, products } from '../../src/db/schema/products.js';
import { groupBy } from '../../src/lib/groupBy.js';
import { createMarket } from '../../src/lib/market.js';
import type { Product } from '../../src/modules/catalog/catalogContract.js';
import { CATEGORY_IDS } from '../../src/modules/catalog/categories.js';
import { DISCOUNT_STATUSES } from '../../src/modules/pricing/discount.js';
import { addStore } from '../../test/catalogFactories.js';
import { createTestApi } from '../../test/testApi.js';
import { setUpTestContext } from '../../test/testContext.js';
import { DEMO_STORES } from './content/stores.js';
import { listListings } from './listings.js';
import { findSeedConflict, seedDemoCatalog } from './seed.js';

const context = setUpTestContext();
const sampleListings = listListings().slice(0, 40);

function countLargestGroup(items: Product[], getKey: (product: Product) => unknown) {
  return Math.max(...[...groupBy(items, getKey).values()].map((group) => group.length));
}

function listAvailableIntervals() {
  const { startDate, endDate, price } = priceIntervals;
  return context.database
    .select({ externalId: products.externalId, startDate, endDate, price })
    .from(priceIntervals)
    .innerJoin(products, eq(products.id, priceIntervals.productId))
    .where(eq(products.isAvailable, true))
    .orderBy(products.externalId, startDate);
}

describe('seedDemoCatalog', { timeout: 180_000 }, () => {
  it('loads 3,000 or more deals, with every discount status in every category', async () => {
    await seedDemoCatalog(context);

    const deals = await context.database
      .select()
      .from(products)
      .where(gte(products.discountPct, 1));
    expect(deals.length).toBeGreaterThanOrEqual(3000);
    for (const categoryId of CATEGORY_IDS) {
      const statuses = deals
        .filter((deal) => deal.categoryId === categoryId)
        .map((deal) => deal.discountStatus);
      expect(statuses).toEqual(expect.arrayContaining([...DISCOUNT_STATUSES]));
    }
  });

  it('lets no picture, store or status fill the first page of a sort', async () => {
    await seedDemoCatalog(context);
    const api = createTestApi(context);

    for (const category of [undefined, ...CATEGORY_IDS]) {
      for (const sort of ['newest', 'discount', 'price_asc', 'price_desc']) {
        const { items } = (await api.get('/products').query({ category, sort })).body;
        const page = `${category} by ${sort}`;
        expect(
          countLargestGroup(items, ({ imageUrls }) => imageUrls[0]),
          page,
        ).toBeLessThanOrEqual(7);
        expect(
          countLargestGroup(items, ({ storeId }) => storeId),
          page,
        ).toBeLessThanOrEqual(14);
        expect(
          countLargestGroup(items, ({ discountStatus }) => discountStatus),
          page,
        ).toBeLessThanOrEqual(15);
      }
    }
  });

  it("opens Deals with one card per store, in each store's lead status", async () => {
    await seedDemoCatalog(context);

    const response = await createTestApi(context)
      .get('/products')
      .query({ pageSize: DEMO_STORES.length });

    expect(response.body.items).toMatchObject(
      DEMO_STORES.map(({ id, leadStatus }) => ({ storeId: id, discountStatus: leadStatus })),
    );
  });

  it('gives a start after a week the same history as a start on each day', async () => {
    for (let dayIndex = 0; dayIndex <= 7; dayIndex++) {
      await seedDemoCatalog(context, sampleListings);
      context.advanceDays(1);
    }
    const expectedIntervals = await listAvailableIntervals();
    await context.reset();

    await seedDemoCatalog(context, sampleListings);
    context.advanceDays(7);
    await seedDemoCatalog(context, sampleListings);

    expect(await listAvailableIntervals()).toEqual(expectedIntervals);
  });
});

describe('findSeedConflict', () => {
  it('names a store that is not a demo store', async () => {
    await addStore(context, { id: 'real-store' });

    expect(await findSeedConflict(context)).toContain('real-store');
  });

  it("names an operator's store that has a demo store's id", async () => {
    await context.database.execute(sql`drop table if exists demo_loads`);
    await addStore(context, { id: 'madar' });

    expect(await findSeedConflict(context)).toContain('madar');
  });

  it('finds none after a load', async () => {
    await seedDemoCatalog(context, sampleListings);

    expect(await findSeedConflict(context)).toBeNull();
  });

  it('names a currency other than the riyal', async () => {
    const market = createMarket('AED', 'Asia/Dubai');

    expect(await findSeedConflict({ ...context, market })).toContain('AED');
  });
});
