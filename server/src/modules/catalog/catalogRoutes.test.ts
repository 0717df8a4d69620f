import { describe, expect, it } from 'vitest';

import {
  addStore,
  getProductId,
  importDays,
  importItems,
  repeatDays,
} from '../../../test/catalogFactories.js';
import { createCatalogQueries } from '../../../test/catalogQueries.js';
import { createTestApi, PUBLIC_BASE_URL } from '../../../test/testApi.js';
import { setUpTestContext } from '../../../test/testContext.js';

const context = setUpTestContext();
const api = createTestApi(context);
const { getProduct, getChart } = createCatalogQueries(context, api);

function createDeal(title: string, fields = {}) {
  return { externalId: title, title, price: 100, advertisedPrice: 200, ...fields };
}

async function listTitles(path: string) {
  return (await api.get(path).expect(200)).body.items.map((item: { title: string }) => item.title);
}

describe('GET /products', () => {
  it('omits products without a discount', async () => {
    await importItems(context, [
      createDeal('deal'),
      createDeal('regular', { advertisedPrice: null }),
    ]);

    expect(await listTitles('/products')).toEqual(['deal']);
  });

  it('filters by category', async () => {
    await importItems(context, [createDeal('pan', { categoryId: 'kitchen' }), createDeal('radio')]);

    expect(await listTitles('/products?category=kitchen')).toEqual(['pan']);
  });

  it('reads an empty parameter as absent', async () => {
    await importItems(context, [createDeal('radio')]);

    expect(await listTitles('/products?category=&sort=&page=')).toEqual(['radio']);
  });

  it.each([
    ['discount', ['half', 'quarter', 'tenth']],
    ['price_asc', ['quarter', 'half', 'tenth']],
    ['price_desc', ['tenth', 'half', 'quarter']],
  ])('sorts by %s', async (sort, expectedTitles) => {
    await importItems(context, [
      createDeal('tenth', { price: 900, advertisedPrice: 1000 }),
      createDeal('half', { price: 100, advertisedPrice: 200 }),
      createDeal('quarter', { price: 30, advertisedPrice: 40 }),
    ]);

    expect(await listTitles(`/products?sort=${sort}`)).toEqual(expectedTitles);
  });

  it('puts an old product that fell today before one first seen yesterday', async () => {
    await importItems(context, [createDeal('old')]);
    context.advanceDays(1);
    await importItems(context, [createDeal('old'), createDeal('new')]);
    context.advanceDays(1);
    await importItems(context, [createDeal('old', { price: 90 }), createDeal('new')]);

    expect(await listTitles('/products?sort=newest')).toEqual(['old', 'new']);
  });

  it('breaks a tie by the latest update', async () => {
    await importItems(context, [createDeal('earlier')]);
    context.advanceDays(1);
    await importItems(context, [createDeal('earlier'), createDeal('later')]);

    expect(await listTitles('/products?sort=discount')).toEqual(['later', 'earlier']);
  });

  it('pages by 20', async () => {
    await importItems(
      context,
      Array.from({ length: 21 }, (_, index) => createDeal(`deal ${index}`)),
    );

    const pages = [(await api.get('/products')).body, (await api.get('/products?page=2')).body];

    expect(pages).toMatchObject([
      { items: { length: 20 }, hasNextPage: true },
      { items: { length: 1 }, hasNextPage: false },
    ]);
  });

  it('keeps an out-of-stock product out of the genuine filter only', async () => {
    await importDays(context, [
      ...repeatDays(7, { price: 500 }),
      { price: 400 },
      { price: 400, inStock: false },
    ]);

    expect(await listTitles('/products')).toHaveLength(1);
    expect(await listTitles('/products?discountStatus=genuine')).toHaveLength(0);
  });

  it.each([
    [3, 1],
    [4, 0],
  ])('with a store last imported %i days ago, lists %i deals', async (dayCount, expectedCount) => {
    await importItems(context, [createDeal('radio')]);
    context.advanceDays(dayCount);

    expect(await listTitles('/products')).toHaveLength(expectedCount);
  });

  it('omits a disabled store', async () => {
    await addStore(context, { isEnabled: false });
    await importItems(context, [createDeal('radio')]);

    expect(await listTitles('/products')).toEqual([]);
  });

  it('names an invalid parameter and its value', async () => {
    const response = await api.get('/products?pageSize=51').expect(400);

    expect(response.body.detail).toMatch(/query\.pageSize.*51/);
  });
});

describe('GET /products/{id}', () => {
  it('gives prices in major units', async () => {
    await importItems(context, [{ price: 19.99, advertisedPrice: 29.5 }]);

    expect(await getProduct()).toMatchObject({
      currentPrice: 19.99,
      previousPrice: 29.5,
      currency: 'SAR',
    });
  });

  it('gives the address of the shared page', async () => {
    await importItems(context, [{}]);

    expect((await getProduct()).shareUrl).toBe(
      `${PUBLIC_BASE_URL}/p/${await getProductId(context)}`,
    );
  });

  it('starts the sparkline with the price in progress 30 days ago', async () => {
    await importDays(context, [
      { price: 300 },
      ...repeatDays(35, { price: 200 }),
      ...repeatDays(3, { price: 150 }),
    ]);

    expect((await getProduct()).sparkline).toEqual([
      { daysAgo: 29, price: 200 },
      { daysAgo: 2, price: 150 },
    ]);
  });

  it('opens a product of a stale store with its age', async () => {
    await importItems(context, [{}], { date: '2027-02-20' });

    expect((await getProduct()).lastImportedAt).toBe('2027-02-20T09:00:00.000Z');
  });

  it.each(['999', 'abc', '99999999999999999999', '%00'])(
    'answers 404 for the id %s',
    async (id) => {
      expect((await api.get(`/products/${id}`)).body).toMatchObject({
        status: 404,
        code: 'product_not_found',
      });
    },
  );
});

describe('GET /products/{id}/prices', () => {
  it.each([
    ['7d', 7],
    ['30d', 30],
    ['all', 40],
  ])('gives range %s of a 40-day history %i points', async (range, expectedCount) => {
    await importDays(context, repeatDays(40, { price: 100 }));

    expect((await getChart(range)).points).toHaveLength(expectedCount);
  });

  it('gives all-time extremes that lie outside the range', async () => {
    await importDays(context, [{ price: 300 }, { price: 80 }, ...repeatDays(7, { price: 100 })]);

    expect(await getChart('7d')).toMatchObject({
      highestPoint: { date: '2027-03-01', price: 300 },
      lowestPoint: { date: '2027-03-02', price: 80 },
    });
  });

  it('averages the points of the range', async () => {
    await importDays(context, [{ price: 100 }, { price: 100 }, { price: 90 }]);

    expect((await getChart()).averagePrice).toBe(96.67);
  });

  it('ends today although the last point is older', async () => {
    await importItems(context, [{ price: 100 }]);
    context.advanceDays(10);

    expect(await getChart('7d')).toMatchObject({
      endDate: '2027-03-11',
      points: [],
      latestPoint: { date: '2027-03-01', price: 100 },
    });
  });
});

describe('GET /products/{id}/offers', () => {
  it('lists the GTIN at other stores, in stock first, then cheapest', async () => {
    const gtin = '06281000000017';
    await importItems(context, [{ gtin }]);
    await importItems(context, [{ gtin, title: 'sold out', price: 50, inStock: false }], {
      storeId: 'a',
    });
    await importItems(context, [{ gtin, title: 'expensive', price: 120 }], { storeId: 'b' });
    await importItems(context, [{ gtin, title: 'cheap', price: 90 }], { storeId: 'c' });

    expect(await listTitles(`/products/${await getProductId(context)}/offers`)).toEqual([
      'cheap',
      'expensive',
      'sold out',
    ]);
  });

  it('is empty for a product without a GTIN', async () => {
    await importItems(context, [{}]);
    await importItems(context, [{}], { storeId: 'other' });

    expect(await listTitles(`/products/${await getProductId(context)}/offers`)).toEqual([]);
  });
});

describe('GET /categories', () => {
  it('counts the deals of each of the 8 categories', async () => {
    await importItems(context, [
      createDeal('pan', { categoryId: 'kitchen' }),
      { externalId: 'regular' },
    ]);

    const { items } = (await api.get('/categories')).body;

    expect(items.map((item: { dealCount: number }) => item.dealCount)).toEqual([
      0, 0, 0, 1, 0, 0, 0, 0,
    ]);
  });

  it('has no import time on an empty database', async () => {
    expect((await api.get('/categories')).body.lastImportedAt).toBeNull();
  });
});
