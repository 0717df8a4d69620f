import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  getProductId,
  importItems,
  STORE_ID,
  EXTERNAL_ID,
} from '../../../test/catalogFactories.js';
import { summarizeNaively } from '../../../test/naivePriceModel.js';
import { createTestApi } from '../../../test/testApi.js';
import { setUpTestContext } from '../../../test/testContext.js';
import { getToday } from '../../context.js';
import { addDays } from '../../lib/marketDate.js';
import { toMoney } from '../../lib/money.js';
import { deletePricePoint } from '../imports/deletePricePoint.js';
import { importHistory } from '../imports/importHistory.js';
import {
  addPoints,
  expandToPoints,
  removePoint,
  setPoint,
  type PriceHistory,
} from './priceHistory.js';
import { summarizePrices } from './priceSummary.js';

const SEED = 20_270_301;
const FIRST_DATE = '2027-01-01';

// Neighbours under, at and over 1% apart, and none five times another.
const priceArbitrary = fc.constantFrom(400, 500, 750, 800, 950, 990, 991, 1000, 1010, 1500);
const advertisedPriceArbitrary = fc.option(priceArbitrary, { freq: 2 });

/** One price per day, in runs; null is a day without an observation. */
const dailyPricesArbitrary = fc
  .array(fc.tuple(fc.option(priceArbitrary), fc.integer({ min: 1, max: 35 })), { maxLength: 8 })
  .map((runs) => runs.flatMap(([price, dayCount]) => Array<number | null>(dayCount).fill(price)));

function toSortedPoints(pricesByDate: Map<string, number>) {
  return [...pricesByDate].sort().map(([date, price]) => ({ date, price }));
}

describe('price rules against a day-by-day model', () => {
  it('derive the same summary from any history', () => {
    fc.assert(
      fc.property(
        dailyPricesArbitrary,
        advertisedPriceArbitrary,
        (dailyPrices, advertisedPrice) => {
          const points = dailyPrices.flatMap((price, index) =>
            price === null ? [] : [{ date: addDays(FIRST_DATE, index), price }],
          );
          fc.pre(points.length > 0);
          const today = addDays(FIRST_DATE, dailyPrices.length - 1);
          const listing = { currentPrice: 1, advertisedPrice, firstSeenOn: FIRST_DATE };

          const summary = summarizePrices(listing, addPoints([], points), today);

          expect({
            ...summary,
            dealStartedAt: summary.dealStartedOn,
            lastDropAt: summary.lastDropOn,
          }).toMatchObject(summarizeNaively(points, advertisedPrice, today));
        },
      ),
      { seed: SEED, numRuns: 3000 },
    );
  });

  it('keep the same points through any order of writes and deletions', () => {
    const editArbitrary = fc.tuple(fc.nat(12), fc.option(fc.constantFrom(400, 500)));
    fc.assert(
      fc.property(fc.array(editArbitrary, { maxLength: 60, size: 'max' }), (edits) => {
        const pricesByDate = new Map<string, number>();
        let history: PriceHistory = [];
        for (const [dayIndex, price] of edits) {
          const date = addDays(FIRST_DATE, dayIndex);
          history =
            price === null ? removePoint(history, date) : setPoint(history, { date, price });
          if (price === null) pricesByDate.delete(date);
          else pricesByDate.set(date, price);
        }

        expect(expandToPoints(history)).toEqual(toSortedPoints(pricesByDate));
      }),
      { seed: SEED, numRuns: 500 },
    );
  });
});

describe('the API against a day-by-day model', () => {
  const context = setUpTestContext();
  const api = createTestApi(context);

  const stepArbitrary = fc.record({
    action: fc.constantFrom('import', 'import', 'outOfStock', 'skip', 'backfill', 'delete'),
    price: priceArbitrary,
    advertisedPrice: advertisedPriceArbitrary,
    dayCount: fc.integer({ min: 0, max: 20 }),
  });

  it('agrees after any sequence of imports, gaps, backfills and corrections', async () => {
    await fc.assert(
      fc.asyncProperty(fc.array(stepArbitrary, { minLength: 4, maxLength: 9 }), async (steps) => {
        await context.reset();
        await importItems(context, [{ price: 1000 }]);
        const productId = await getProductId(context);
        const pricesByDate = new Map([[getToday(context), 1000]]);
        let lastAdvertisedPrice: number | null = null;

        for (const { action, price, advertisedPrice, dayCount } of steps) {
          if (action === 'import') {
            for (let dayIndex = 0; dayIndex <= dayCount; dayIndex += 1) {
              if (dayIndex > 0) context.advanceDays(1);
              await importItems(context, [{ price, advertisedPrice }]);
              pricesByDate.set(getToday(context), price);
            }
            lastAdvertisedPrice = advertisedPrice;
          } else if (action === 'backfill') {
            const dates = Array.from({ length: 25 }, (_, index) =>
              addDays(getToday(context), -dayCount - index),
            );
            const item = { externalId: EXTERNAL_ID, price: toMoney(price), inStock: true };
            await importHistory(
              context,
              STORE_ID,
              dates.map((date, rowNumber) => ({ rowNumber, item: { ...item, date } })),
            );
            for (const date of dates) pricesByDate.set(date, pricesByDate.get(date) ?? price);
          } else if (action === 'delete') {
            const date = addDays(getToday(context), -dayCount);
            if (pricesByDate.size === 1 || !pricesByDate.delete(date)) continue;
            await deletePricePoint(context, productId, date);
          } else {
            context.advanceDays(dayCount);
            if (action === 'skip') continue;
            await importItems(context, [{ price, advertisedPrice, inStock: false }]);
          }

          const points = toSortedPoints(pricesByDate);
          const product = await api.get(`/products/${productId}`);
          const chart = await api.get(`/products/${productId}/prices?range=all`);
          expect(chart.body.points).toEqual(points);
          expect(product.body).toMatchObject(
            summarizeNaively(points, lastAdvertisedPrice, getToday(context)),
          );
        }
      }),
      { seed: SEED, numRuns: 25 },
    );
  }, 180_000);
});
