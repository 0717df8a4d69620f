import { and, desc, eq, lt, min, sql, type SQL } from 'drizzle-orm';

import { getToday, type Context } from '../../context.js';
import type { Transaction } from '../../db/client.js';
import { broadcasts } from '../../db/schema/notifications.js';
import { priceIntervals, products } from '../../db/schema/products.js';
import { stores } from '../../db/schema/stores.js';
import { isGenuineDeal, isStoreCurrent } from '../catalog/productFilters.js';
import { isCouponValid } from '../coupons/validCoupons.js';
import { queuePushDelivery } from './pushJob.js';

type BroadcastSubject = Omit<typeof broadcasts.$inferInsert, 'date' | 'createdAt'>;

function isPurchasable({ clock }: Context): SQL | undefined {
  return and(
    eq(products.isAvailable, true),
    eq(products.inStock, true),
    isStoreCurrent(clock.getNow()),
  );
}

/** Finds the largest real discount among the genuine deals that started today. */
async function findBestNewDeal(context: Context): Promise<BroadcastSubject | undefined> {
  const [deal] = await context.database
    .select({
      productId: products.id,
      oldPrice: products.referencePrice,
      newPrice: products.currentPrice,
      otherDealCount: sql`count(*) over () - 1`.mapWith(Number),
    })
    .from(products)
    .innerJoin(stores, eq(stores.id, products.storeId))
    .where(
      and(isPurchasable(context), isGenuineDeal, eq(products.dealStartedOn, getToday(context))),
    )
    .orderBy(desc(products.realDiscountPct), products.id)
    .limit(1);
  return deal && { ...deal, kind: 'deal' };
}

/** Finds the product that today fell furthest, in percent, below its earlier lowest price. */
async function findLargestNewLow(context: Context): Promise<BroadcastSubject | undefined> {
  const today = getToday(context);
  const earlierLowestPrice = min(priceIntervals.price);
  const [low] = await context.database
    .select({
      productId: products.id,
      oldPrice: earlierLowestPrice,
      newPrice: products.currentPrice,
    })
    .from(products)
    .innerJoin(stores, eq(stores.id, products.storeId))
    .innerJoin(priceIntervals, eq(priceIntervals.productId, products.id))
    .where(
      and(
        isPurchasable(context),
        eq(products.isLowest, true),
        eq(products.lastDropOn, today),
        lt(priceIntervals.startDate, today),
      ),
    )
    .groupBy(products.id)
    .having(lt(products.currentPrice, earlierLowestPrice))
    .orderBy(sql`${products.currentPrice}::numeric / ${earlierLowestPrice}`, products.id)
    .limit(1);
  return low && { ...low, kind: 'lowest' };
}

async function queueDigestPushes(transaction: Transaction, broadcastId: number): Promise<void> {
  // The lock skips a device deleted meanwhile, which would otherwise fail the foreign key.
  const { rowCount } = await transaction.execute(sql`
    insert into digest_pushes (device_key, broadcast_id)
    select key, ${broadcastId} from devices
    where digest_enabled and push_token is not null
    for key share`);
  if (rowCount) await queuePushDelivery(transaction);
}

/** Creates today's `deal` and `lowest` broadcasts, each unless it exists or has no subject. */
export async function createDailyBroadcasts(context: Context): Promise<void> {
  const date = getToday(context);
  for (const findSubject of [findBestNewDeal, findLargestNewLow]) {
    const subject = await findSubject(context);
    if (!subject) continue;
    await context.database.transaction(async (transaction) => {
      const [created] = await transaction
        .insert(broadcasts)
        .values({ ...subject, date, createdAt: context.clock.getNow() })
        .onConflictDoNothing()
        .returning();
      if (created?.kind === 'deal') await queueDigestPushes(transaction, created.id);
    });
  }
}

/** Creates one `coupon` broadcast for each coupon that has become valid since the last call. */
export async function announceNewCoupons(context: Context): Promise<void> {
  const now = context.clock.getNow();
  await context.database.execute(sql`
    with announced as (
      update coupons set is_announced = true
      from stores
      where stores.id = coupons.store_id and not is_announced and ${isCouponValid(now)}
      returning coupons.id
    )
    insert into broadcasts (kind, date, created_at, coupon_id)
    select 'coupon', ${getToday(context)}, ${now}, id from announced`);
}
