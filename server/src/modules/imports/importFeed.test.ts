import { describe, expect, it } from 'vitest';

import {
  addStore,
  createFeedItem,
  EXTERNAL_ID,
  getProductId,
  importDays,
  importItems,
  repeatDays,
  STORE_ID,
} from '../../../test/catalogFactories.js';
import { createCatalogQueries } from '../../../test/catalogQueries.js';
import { createTestApi } from '../../../test/testApi.js';
import { setUpTestContext } from '../../../test/testContext.js';
import { priceIntervals, products } from '../../db/schema/products.js';
import { imports } from '../../db/schema/stores.js';
import { createMarket } from '../../lib/market.js';
import { importFeed } from './importFeed.js';
import { assertMarketCurrency } from './marketCurrency.js';

const context = setUpTestContext();
const api = createTestApi(context);
const { getProduct, getChart, listChartPrices } = createCatalogQueries(context, api);

const ZERO_PRICE_ROW = {
  rowNumber: 1,
  id: EXTERNAL_ID,
  code: 'invalid_price',
  reason: 'price is 0',
};

function createItems(count: number) {
  return Array.from({ length: count }, (_, index) => ({ externalId: `sku-${index + 1}` }));
}

describe('price points', () => {
  it('keep the last price of a day', async () => {
    await importItems(context, [{ price: 100 }]);
    await importItems(context, [{ price: 90 }]);

    expect(await listChartPrices()).toEqual([90]);
  });

  it('are dated in the market time zone', async () => {
    context.setNow('2027-03-09T21:30:00Z');
    await importItems(context, [{ price: 100 }]);

    expect((await getChart()).points).toEqual([{ date: '2027-03-10', price: 100 }]);
  });

  it('are absent for days without an import', async () => {
    await importDays(context, repeatDays(3, { price: 700 }));
    context.advanceDays(6);
    await importDays(context, repeatDays(2, { price: 500 }));

    const dates = (await getChart()).points.map((point: { date: string }) => point.date);
    expect(dates).toEqual(['2027-03-01', '2027-03-02', '2027-03-03', '2027-03-09', '2027-03-10']);
  });

  it('take one interval for a run of equal prices', async () => {
    await importDays(context, repeatDays(35, { price: 700 }));

    expect(await context.database.$count(priceIntervals)).toBe(1);
  });
});

describe('an out-of-stock row', () => {
  it('leaves the price and the history alone', async () => {
    await importDays(context, [{ price: 600 }, { price: 420, inStock: false }]);

    expect(await getProduct()).toMatchObject({ inStock: false, currentPrice: 600 });
    expect(await listChartPrices()).toEqual([600]);
  });

  it('gives a new product its price but no point', async () => {
    await importItems(context, [{ price: 420, inStock: false }]);

    expect(await getProduct()).toMatchObject({
      currentPrice: 420,
      lowestPrice: 420,
      highestPrice: 420,
    });
    expect(await listChartPrices()).toEqual([]);
  });
});

describe('updatedAt', () => {
  it('stays when the row is unchanged', async () => {
    await importDays(context, repeatDays(3, { price: 100 }));

    expect((await getProduct()).updatedAt).toBe('2027-03-01T09:00:00.000Z');
  });

  it('moves when the title changes', async () => {
    await importDays(context, [{ title: 'سماعات رأس' }, { title: 'سماعات رأس سوداء' }]);

    expect((await getProduct()).updatedAt).toBe('2027-03-02T09:00:00.000Z');
  });
});

describe('a rejected row', () => {
  it('leaves its product available in its last state', async () => {
    await importItems(context, [{ price: 320 }]);
    const otherRow = { rowNumber: 2, item: createFeedItem({ externalId: 'other' }) };

    await importItems(context, [], { openRows: () => [ZERO_PRICE_ROW, otherRow] });

    expect((await getProduct()).currentPrice).toBe(320);
  });

  it('never becomes the lowest price', async () => {
    await importDays(context, repeatDays(10, { price: 320 }));
    context.advanceDays(1);
    await importItems(context, [], { openRows: () => [ZERO_PRICE_ROW], isForced: true });
    context.advanceDays(1);
    await importItems(context, [{ price: 290 }]);

    expect(await getProduct()).toMatchObject({ lowestPrice: 290, isLowest: true });
  });

  it('is the later of two rows with one id', async () => {
    const result = await importItems(context, [{ price: 100 }, { price: 50 }]);

    expect(result.rejections).toMatchObject([
      { rowNumber: 2, id: EXTERNAL_ID, code: 'repeated_id' },
    ]);
    expect((await getProduct()).currentPrice).toBe(100);
  });

  it('is found when its id repeats thousands of rows later', async () => {
    const result = await importItems(context, [...createItems(2500), { externalId: 'sku-1' }]);

    expect(result).toMatchObject({ rowCount: 2501, importedCount: 2500, rejectedCount: 1 });
  });
});

describe('an outlier price', () => {
  it('is never recorded when the store corrects it', async () => {
    await importDays(context, [
      ...repeatDays(20, { price: 1850 }),
      { price: 185 },
      { price: 1850 },
      { price: 1600 },
    ]);

    expect(await listChartPrices()).not.toContain(185);
    expect(await getProduct()).toMatchObject({ lowestPrice: 1600, isLowest: true });
  });

  it('is recorded when the next day repeats it', async () => {
    await importDays(context, [{ price: 1850 }, { price: 185 }, { price: 185 }]);

    expect(await listChartPrices()).toEqual([1850, 185]);
  });

  it('stays deferred when the same day repeats it', async () => {
    await importDays(context, [{ price: 100 }, { price: 501 }]);

    expect(await importItems(context, [{ price: 501 }])).toMatchObject({
      deferredCount: 1,
      importedCount: 0,
    });
  });

  it('is deferred again after a normal price in between', async () => {
    await importDays(context, [
      ...repeatDays(30, { price: 1850 }),
      { price: 185 },
      { price: 1850 },
      { price: 185 },
    ]);

    expect(await listChartPrices()).not.toContain(185);
  });

  it('is not one at exactly a fifth', async () => {
    await importDays(context, [{ price: 1000 }, { price: 200 }]);

    expect(await listChartPrices()).toEqual([1000, 200]);
  });
});

describe('a product absent from the feed', () => {
  it('becomes unavailable', async () => {
    await importItems(context, createItems(2));

    const result = await importItems(context, createItems(1));

    expect(result.unavailableCount).toBe(1);
    expect(await getProduct('sku-2')).toMatchObject({ code: 'product_not_found' });
  });

  it('returns with its history', async () => {
    await importDays(context, [{ price: 100 }, { externalId: 'other' }, { price: 90 }]);

    expect(await listChartPrices()).toEqual([100, 90]);
  });
});

describe('a reused id', () => {
  const kettle = { title: 'غلاية ماء كهربائية', buyUrl: 'https://store.example/kettle', price: 80 };
  const chair = { title: 'كرسي مكتب دوار', buyUrl: 'https://store.example/chair', price: 300 };

  it('starts a new history with another link and title', async () => {
    await importDays(context, [kettle, chair]);

    expect(await listChartPrices()).toEqual([300]);
  });

  it('starts a new history with another GTIN', async () => {
    await importDays(context, [{ gtin: '06281000000017' }, { gtin: '06281000000024', price: 90 }]);

    expect(await listChartPrices()).toEqual([90]);
  });

  it('makes the earlier product unavailable', async () => {
    await importItems(context, [kettle]);
    const kettleId = await getProductId(context);

    await importItems(context, [chair]);

    await api.get(`/products/${kettleId}`).expect(404);
  });

  it('continues the history when only the link changes', async () => {
    await importDays(context, [kettle, { ...kettle, buyUrl: chair.buyUrl }]);

    expect(await listChartPrices()).toEqual([80, 80]);
  });

  it('continues the history when only the title changes', async () => {
    await importDays(context, [kettle, { ...kettle, title: 'Electric kettle' }]);

    expect(await listChartPrices()).toEqual([80, 80]);
  });

  it('resumes the history of an earlier product that returns', async () => {
    await importDays(context, [kettle, chair, { ...kettle, price: 70 }]);

    expect(await listChartPrices()).toEqual([80, 70]);
  });
});

describe('the whole import', () => {
  it('fails when over half of the rows are rejected', async () => {
    const attempt = importItems(context, [], { openRows: () => [ZERO_PRICE_ROW] });

    await expect(attempt).rejects.toThrow('1 of 1 rows were rejected');
  });

  it('fails when it would remove over half of 20 products', async () => {
    await importItems(context, createItems(20));

    await expect(importItems(context, createItems(9))).rejects.toThrow(
      "remove 11 of the store's 20",
    );
  });

  it('removes over half of the products when forced', async () => {
    await importItems(context, createItems(20));

    expect((await importItems(context, createItems(9), { isForced: true })).unavailableCount).toBe(
      11,
    );
  });

  it('changes nothing when the rows fail midway', async () => {
    function* openRows() {
      yield* createItems(2500).map((fields, rowNumber) => ({
        rowNumber,
        item: createFeedItem(fields),
      }));
      throw new Error('Truncated');
    }

    await expect(importItems(context, [], { openRows })).rejects.toThrow('Truncated');

    expect(await context.database.$count(products)).toBe(0);
  });

  it('records its failure', async () => {
    await importItems(context, [], { openRows: () => Promise.reject(new Error('HTTP 500')) }).catch(
      () => null,
    );

    expect(await context.database.select().from(imports)).toMatchObject([
      { failureMessage: 'HTTP 500' },
    ]);
  });

  it('reports but stores nothing in a dry run', async () => {
    const result = await importItems(context, createItems(3), { isDryRun: true });

    expect(result.importedCount).toBe(3);
    expect(await context.database.$count(products)).toBe(0);
  });

  it('gives one result when two run at once', async () => {
    await addStore(context);

    await Promise.all([
      importItems(context, createItems(50)),
      importItems(context, createItems(50)),
    ]);

    expect(await context.database.$count(priceIntervals)).toBe(50);
  });

  it('refuses a future date', async () => {
    await expect(importItems(context, [{}], { date: '2027-03-02' })).rejects.toThrow(
      'in the future',
    );
  });

  it('refuses a date before the last import', async () => {
    await importItems(context, [{}]);

    await expect(importItems(context, [{}], { date: '2027-02-28' })).rejects.toThrow(
      'before the last import',
    );
  });

  it('refuses an unknown store', async () => {
    await expect(importFeed(context, { storeId: STORE_ID, openRows: () => [] })).rejects.toThrow(
      'Unknown store "madar"',
    );
  });

  it('fixes the currency of the database', async () => {
    await importItems(context, [{}]);

    await expect(
      assertMarketCurrency({ ...context, market: createMarket('AED', 'Asia/Dubai') }),
    ).rejects.toThrow('MARKET_CURRENCY is AED, but the stored prices are in SAR');
  });
});
