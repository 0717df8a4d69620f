import { max, notInArray, sql } from 'drizzle-orm';

import { getToday, type Context } from '../../src/context.js';
import type { Database } from '../../src/db/client.js';
import { products } from '../../src/db/schema/products.js';
import { stores } from '../../src/db/schema/stores.js';
import type { MarketDate } from '../../src/lib/marketDate.js';
import { announceNewCoupons, createDailyBroadcasts } from '../../src/modules/alerts/broadcasts.js';
import { saveCoupons } from '../../src/modules/coupons/saveCoupons.js';
import { importFeed } from '../../src/modules/imports/importFeed.js';
import { importHistory } from '../../src/modules/imports/importHistory.js';
import { DEMO_STORES } from './content/stores.js';
import { buildCouponRows, buildFeedRows, generateHistoryRows } from './feeds.js';
import { moveLeadListingFirst } from './leadListing.js';
import { listListings, type Listing } from './listings.js';

const DEMO_CURRENCY = 'SAR';

/** Returns why the demo catalog must stay out of this database, or null when it may be loaded. */
export async function findSeedConflict({ database, market }: Context): Promise<string | null> {
  if (market.currency !== DEMO_CURRENCY) {
    return `its prices are in ${DEMO_CURRENCY}, and MARKET_CURRENCY is ${market.currency}`;
  }
  // Before the first load, even a store with a demo store's id is the operator's own.
  const { rowCount } = await database.execute(
    sql`select from pg_tables where tablename = 'demo_loads'`,
  );
  const demoStoreIds = rowCount ? DEMO_STORES.map(({ id }) => id) : [];
  const [otherStore] = await database
    .select({ id: stores.id })
    .from(stores)
    .where(notInArray(stores.id, demoStoreIds))
    .limit(1);
  return otherStore ? `the database holds the store "${otherStore.id}"` : null;
}

// A load spans many transactions. `demo_loads` lists the completed ones, so that the next start
// repeats an interrupted one.
async function getLastLoadedDate(database: Database): Promise<MarketDate | null> {
  await database.execute(sql`create table if not exists demo_loads (date date not null)`);
  const { rows } = await database.execute<{ date: MarketDate | null }>(
    sql`select max(date)::text as date from demo_loads`,
  );
  return rows[0]?.date ?? null;
}

async function getNextProductId(database: Database): Promise<number> {
  const [row] = await database.select({ id: max(products.id) }).from(products);
  return (row?.id ?? 0) + 1;
}

async function setProductIdSequence(
  database: Database,
  nextId: number,
  increment: number,
): Promise<void> {
  await database.execute(
    sql.raw(`alter table products alter id set increment by ${increment} restart with ${nextId}`),
  );
}

/**
 * Lists break ties by update time, then by id. Imported plainly, one store would win every tie and
 * fill the first page, so all stores import at one instant and their new ids alternate.
 */
async function importInterleavedFeeds(
  context: Context,
  listingsByStore: Map<string, Listing[]>,
): Promise<void> {
  const { database } = context;
  const firstId = await getNextProductId(database);
  for (const [storeIndex, [storeId, listings]] of [...listingsByStore].entries()) {
    await setProductIdSequence(database, firstId + storeIndex, listingsByStore.size);
    const rows = buildFeedRows(listings, getToday(context));
    await importFeed(context, { storeId, isForced: true, openRows: () => rows });
  }
  await setProductIdSequence(database, await getNextProductId(database), 1);
}

/** Loads the demo catalog, or the days that it lacks. */
export async function seedDemoCatalog(
  liveContext: Context,
  listings = listListings(),
): Promise<void> {
  const now = liveContext.clock.getNow();
  const context = { ...liveContext, clock: { getNow: () => now } };
  const { database } = context;
  const today = getToday(context);
  const lastLoadedDate = await getLastLoadedDate(database);
  if (lastLoadedDate !== null && lastLoadedDate >= today) return;

  await database.insert(stores).values(DEMO_STORES).onConflictDoNothing();
  const listingsByStore = new Map(
    DEMO_STORES.map(({ id, leadStatus }) => {
      const storeListings = listings.filter(({ storeId }) => storeId === id);
      return [id, moveLeadListingFirst(storeListings, today, leadStatus)];
    }),
  );
  await importInterleavedFeeds(context, listingsByStore);
  await Promise.all(
    [...listingsByStore].map(([storeId, storeListings]) =>
      importHistory(context, storeId, generateHistoryRows(storeListings, today, lastLoadedDate)),
    ),
  );
  await saveCoupons(context, buildCouponRows(today, context.market.timeZone));
  await announceNewCoupons(context);
  await createDailyBroadcasts(context);
  // Until autovacuum runs, the planner would work from the statistics of empty tables.
  await database.execute(sql`analyze`);
  await database.execute(sql`insert into demo_loads values (${today})`);
}
