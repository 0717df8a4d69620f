import { describe, expect, it } from 'vitest';

import {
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
import { toMoney } from '../../lib/money.js';
import type { HistoryItem } from '../feeds/rowTypes.js';
import { deletePricePoint } from './deletePricePoint.js';
import { importHistory } from './importHistory.js';

const context = setUpTestContext();
const { getProduct, getChart, listChartPrices } = createCatalogQueries(
  context,
  createTestApi(context),
);

function backfillPoints(points: (Partial<HistoryItem> & { date: string; price: number })[]) {
  const rows = points.map((point, index) => ({
    rowNumber: index + 1,
    item: { externalId: EXTERNAL_ID, inStock: true, ...point, price: toMoney(point.price) },
  }));
  return importHistory(context, STORE_ID, rows);
}

describe('a backfill', () => {
  it('removes the badge when an older day was cheaper', async () => {
    await importDays(context, repeatDays(10, { price: 240 }));

    await backfillPoints([{ date: '2027-02-01', price: 210 }]);

    expect(await getProduct()).toMatchObject({
      currentPrice: 240,
      lowestPrice: 210,
      isLowest: false,
    });
  });

  it('moves firstSeenAt to the earliest point', async () => {
    await importItems(context, [{}]);

    await backfillPoints([{ date: '2027-02-01', price: 110 }]);

    expect((await getProduct()).firstSeenAt).toBe('2027-02-01T09:00:00.000Z');
  });

  it('keeps the last of two rows for one day', async () => {
    await importItems(context, [{ price: 100 }]);

    await backfillPoints([
      { date: '2027-02-01', price: 120 },
      { date: '2027-02-01', price: 110 },
    ]);

    expect(await listChartPrices()).toEqual([110, 100]);
  });

  it('gives no point for an out-of-stock row', async () => {
    await importItems(context, [{ price: 100 }]);

    await backfillPoints([{ date: '2027-02-01', price: 50, inStock: false }]);

    expect(await listChartPrices()).toEqual([100]);
  });

  it('rejects another price for a recorded day', async () => {
    await importItems(context, [{ price: 100 }]);

    const result = await backfillPoints([{ date: '2027-03-01', price: 50 }]);

    expect(result.rejections).toMatchObject([{ rowNumber: 1, code: 'recorded_date' }]);
    expect(await listChartPrices()).toEqual([100]);
  });

  it('rejects nothing when repeated', async () => {
    await importItems(context, [{ price: 100 }]);
    await backfillPoints([{ date: '2027-02-01', price: 110 }]);

    expect((await backfillPoints([{ date: '2027-02-01', price: 110 }])).rejectedCount).toBe(0);
  });

  it('rejects an unknown id', async () => {
    await importItems(context, [{}]);

    const result = await backfillPoints([{ externalId: 'other', date: '2027-02-01', price: 50 }]);

    expect(result.rejections).toMatchObject([{ id: 'other', code: 'unknown_id' }]);
  });

  it('rejects a future date', async () => {
    await importItems(context, [{}]);

    const result = await backfillPoints([{ date: '2027-03-02', price: 50 }]);

    expect(result.rejections).toMatchObject([{ code: 'future_date' }]);
  });
});

describe('deleting a point', () => {
  it('restores the badge that a wrong point took', async () => {
    await importDays(context, [{ price: 100 }, { price: 30 }, ...repeatDays(7, { price: 100 })]);

    await deletePricePoint(context, await getProductId(context), '2027-03-02');

    expect(await getProduct()).toMatchObject({ lowestPrice: 100, isLowest: true });
  });

  it('returns the price to the point before the last', async () => {
    await importDays(context, [{ price: 100 }, { price: 30 }]);

    await deletePricePoint(context, await getProductId(context), '2027-03-02');

    expect((await getProduct()).currentPrice).toBe(100);
  });

  it('starts the chart at the next point when it was the first', async () => {
    await importItems(context, [{}]);
    await backfillPoints([{ date: '2017-02-28', price: 100 }]);

    await deletePricePoint(context, await getProductId(context), '2017-02-28');

    expect((await getChart()).startDate).toBe('2027-03-01');
  });

  it('fails for a day without a point', async () => {
    await importItems(context, [{}]);

    await expect(
      deletePricePoint(context, await getProductId(context), '2027-02-01'),
    ).rejects.toThrow('no price point on 2027-02-01');
  });
});
