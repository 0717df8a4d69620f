import { describe, expect, it } from 'vitest';

import { groupBy } from '../../src/lib/groupBy.js';
import { buildFeedRows, generateHistoryRows } from './feeds.js';
import { listListings } from './listings.js';

const TODAY = '2027-03-01';
const listings = listListings();

describe('demo feeds', () => {
  it('are the same on every run', () => {
    expect(buildFeedRows(listListings(), TODAY)).toEqual(buildFeedRows(listings, TODAY));
  });

  it("backfill a day with the price that the day's own feed had", () => {
    const sample = listings.slice(0, 200);
    const feedPrices = buildFeedRows(sample, '2027-02-28').map(
      ({ item }) => `${item.externalId} ${item.price}`,
    );

    const historyPrices = [...generateHistoryRows(sample, TODAY, '2027-02-27')].map(
      ({ item }) => `${item.externalId} ${item.price}`,
    );

    expect(historyPrices.length).toBeGreaterThan(190);
    expect(feedPrices).toEqual(expect.arrayContaining(historyPrices));
  });

  it.each([TODAY, '2031-08-17'])('hold 1-, 3-, 10-, 40- and 365-day histories on %s', (date) => {
    const dayCounts = new Map(
      buildFeedRows(listings, date).map(({ item }) => [item.externalId, 1]),
    );
    for (const { item } of generateHistoryRows(listings, date, null)) {
      dayCounts.set(item.externalId, dayCounts.get(item.externalId)! + 1);
    }

    expect([...new Set(dayCounts.values())]).toEqual(expect.arrayContaining([1, 3, 10, 40, 365]));
  });

  it('offer some products at several stores for different prices', () => {
    const rowsByGtin = groupBy(buildFeedRows(listings, TODAY), ({ item }) => item.gtin);

    const priceCounts = [...rowsByGtin.values()].map(
      (rows) => new Set(rows.map(({ item }) => item.price)).size,
    );

    expect(priceCounts.filter((count) => count > 1).length).toBeGreaterThan(300);
  });
});
