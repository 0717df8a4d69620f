import { sql } from 'drizzle-orm';

import { getToday } from '../../context.js';
import { buildBulkInsert } from '../../db/bulkWrite.js';
import { priceIntervals, products } from '../../db/schema/products.js';
import { groupBy } from '../../lib/groupBy.js';
import { setPoint } from '../pricing/priceHistory.js';
import { summarizePrices } from '../pricing/priceSummary.js';
import {
  loadTrackedProducts,
  saveRevisions,
  type ProductRevision,
  type TrackedProduct,
} from '../pricing/trackedProducts.js';
import { indexTitles, type ProductTitle } from '../search/searchIndex.js';
import type { FingerprintedItem, ImportRun } from './importRun.js';
import { shouldDeferPrice } from './outliers.js';
import { isSameProduct } from './productIdentity.js';
import { hasAnyExternalId } from './productLookup.js';

async function insertProducts(run: ImportRun, items: FingerprintedItem[]): Promise<void> {
  if (items.length === 0) return;
  const { storeId, date, observedAt } = run;
  const today = getToday(run.context);
  const rows = items.map(({ price, ...item }) => {
    const listing = {
      currentPrice: price,
      advertisedPrice: item.advertisedPrice,
      firstSeenOn: date,
    };
    const history = item.inStock ? setPoint([], { date, price }) : [];
    const summary = summarizePrices(listing, history, today);
    return { ...item, ...summary, storeId, firstSeenAt: observedAt, updatedAt: observedAt };
  });
  const inserted = await run.transaction.execute<ProductTitle>(sql`
    with inserted as (
      ${buildBulkInsert(products, rows)} returning id, title, current_price, in_stock
    ), intervals as (
      insert into ${priceIntervals} (product_id, price, start_date, end_date)
      select id, current_price, ${date}, ${date} from inserted where in_stock
    )
    select id, title from inserted`);
  await indexTitles(run.transaction, storeId, inserted.rows);
}

function reviseProduct(
  run: ImportRun,
  stored: TrackedProduct,
  item: FingerprintedItem,
): ProductRevision {
  const { price, advertisedPrice, ...listing } = item;
  const isUnchanged = stored.product.isAvailable && stored.product.fingerprint === item.fingerprint;
  const changes = {
    ...listing,
    isAvailable: true,
    isSuperseded: false,
    deferredPrice: null,
    deferredOn: null,
    updatedAt: isUnchanged ? stored.product.updatedAt : run.observedAt,
  };
  // Nobody could pay the price of an out-of-stock row, so prices and history stay.
  if (!item.inStock) return { stored, changes };
  const history = setPoint(stored.history, { date: run.date, price });
  return { stored, changes: { ...changes, advertisedPrice }, history };
}

function listChangedTitles(revisions: ProductRevision[]): ProductTitle[] {
  return revisions.flatMap(({ stored: { product }, changes: { title = product.title } = {} }) =>
    title === product.title ? [] : [{ id: product.id, title }],
  );
}

/** Inserts, revises or defers each item, and returns the count of deferred ones. */
export async function saveChangedProducts(
  run: ImportRun,
  items: FingerprintedItem[],
): Promise<number> {
  const externalIds = items.map(({ externalId }) => externalId);
  const knownProducts = await loadTrackedProducts(
    run.transaction,
    hasAnyExternalId(run.storeId, externalIds),
  );
  const candidatesById = groupBy(knownProducts, ({ product }) => product.externalId);

  const newItems: FingerprintedItem[] = [];
  const revisions: ProductRevision[] = [];
  let deferredCount = 0;
  for (const item of items) {
    // The id's current product is tried first; an earlier one regains its id with its history.
    const candidates = candidatesById.get(item.externalId) ?? [];
    const current = candidates.find(({ product }) => !product.isSuperseded);
    const matches = candidates.filter(({ product }) => isSameProduct(product, item));
    const stored = current && matches.includes(current) ? current : matches[0];

    if (current && current !== stored) {
      revisions.push({ stored: current, changes: { isSuperseded: true } });
    }
    if (!stored) {
      newItems.push(item);
    } else if (item.inStock && shouldDeferPrice(stored.product, item.price, run.date)) {
      revisions.push({ stored, changes: { deferredPrice: item.price, deferredOn: run.date } });
      deferredCount += 1;
    } else {
      revisions.push(reviseProduct(run, stored, item));
    }
  }

  await saveRevisions(run.context, run.transaction, revisions);
  await indexTitles(run.transaction, run.storeId, listChangedTitles(revisions));
  await insertProducts(run, newItems);
  return deferredCount;
}
