import { describe, expect, it } from 'vitest';

import { importDays, importItems, repeatDays } from '../../../test/catalogFactories.js';
import { createCatalogQueries } from '../../../test/catalogQueries.js';
import { createTestApi } from '../../../test/testApi.js';
import { setUpTestContext } from '../../../test/testContext.js';
import { refreshExpiredDeals } from '../imports/expiredDeals.js';

const context = setUpTestContext();
const api = createTestApi(context);
const { getProduct } = createCatalogQueries(context, api);

describe('discount status', () => {
  it('is no_reduction for an invented old price', async () => {
    await importDays(context, repeatDays(40, { price: 200, advertisedPrice: 900 }));

    expect(await getProduct()).toMatchObject({ discountPct: 78, discountStatus: 'no_reduction' });
  });

  it('keeps an invented old price out of the genuine filter', async () => {
    await importDays(context, repeatDays(40, { price: 200, advertisedPrice: 900 }));

    expect((await api.get('/products?discountStatus=genuine')).body.items).toEqual([]);
  });

  it('is overstated for a price that was raised and then cut', async () => {
    await importDays(context, [
      ...repeatDays(20, { price: 99 }),
      ...repeatDays(10, { price: 179 }),
      { price: 89, advertisedPrice: 179 },
    ]);

    expect(await getProduct()).toMatchObject({
      discountPct: 50,
      discountStatus: 'overstated',
      realDiscountPct: 10,
    });
  });

  it('is genuine, with the badge, for a real cut', async () => {
    await importDays(context, [
      ...repeatDays(39, { price: 500 }),
      { price: 400, advertisedPrice: 500 },
    ]);

    expect(await getProduct()).toMatchObject({
      discountPct: 20,
      discountStatus: 'genuine',
      isLowest: true,
    });
  });

  it('stays genuine after a second cut', async () => {
    await importDays(context, [
      ...repeatDays(39, { price: 500 }),
      ...repeatDays(3, { price: 400, advertisedPrice: 500 }),
      { price: 390, advertisedPrice: 500 },
    ]);

    expect(await getProduct()).toMatchObject({ discountPct: 22, discountStatus: 'genuine' });
  });

  it('is unverified with fewer than 7 points before the drop', async () => {
    await importDays(context, [
      ...repeatDays(6, { price: 500 }),
      { price: 400, advertisedPrice: 500 },
    ]);

    expect((await getProduct()).discountStatus).toBe('unverified');
  });

  it('is null for a discount under 5%', async () => {
    await importItems(context, [{ price: 96, advertisedPrice: 100 }]);

    expect(await getProduct()).toMatchObject({ discountPct: 4, discountStatus: null });
  });

  it('becomes no_reduction when the cut is 30 days old', async () => {
    await importDays(context, [
      ...repeatDays(10, { price: 500 }),
      ...repeatDays(31, { price: 400, advertisedPrice: 500 }),
    ]);

    expect(await getProduct()).toMatchObject({
      dealStartedAt: null,
      discountStatus: 'no_reduction',
    });
  });

  it('expires at a store that has no import', async () => {
    await importDays(context, [...repeatDays(10, { price: 500 }), { price: 400 }]);
    context.advanceDays(30);

    await refreshExpiredDeals(context);

    expect(await getProduct()).toMatchObject({ dealStartedAt: null, discountPct: 0 });
  });
});

describe('discount percentage', () => {
  it('is at most 99', async () => {
    await importItems(context, [{ price: 4, advertisedPrice: 1000 }]);

    expect((await getProduct()).discountPct).toBe(99);
  });

  it('ignores an old price below the current one', async () => {
    await importItems(context, [{ price: 130, advertisedPrice: 80 }]);

    expect(await getProduct()).toMatchObject({ discountPct: 0, previousPrice: null });
  });

  it('comes from the history when the store advertises no old price', async () => {
    await importDays(context, [...repeatDays(10, { price: 500 }), { price: 450 }]);

    expect(await getProduct()).toMatchObject({ previousPrice: 500, discountPct: 10 });
  });
});

describe('lowest-price badge', () => {
  it('is absent with 6 points', async () => {
    await importDays(context, [...repeatDays(5, { price: 500 }), { price: 400 }]);

    expect((await getProduct()).isLowest).toBe(false);
  });

  it('appears on the seventh day of an unchanged price', async () => {
    await importDays(context, repeatDays(7, { price: 500 }));

    expect(await getProduct()).toMatchObject({
      isLowest: true,
      lowestPrice: 500,
      highestPrice: 500,
    });
  });

  it('is absent once the price leaves its minimum', async () => {
    await importDays(context, [...repeatDays(7, { price: 500 }), { price: 500.01 }]);

    expect((await getProduct()).isLowest).toBe(false);
  });
});
