import { desc, eq, sql, type SQL } from 'drizzle-orm';

import type { Context } from '../../context.js';
import { coupons } from '../../db/schema/coupons.js';
import { stores } from '../../db/schema/stores.js';
import type { Coupon } from './couponContract.js';

/** Whether a shopper can use the coupon at `now`, in a query that joins its store. */
export function isCouponValid(now: Date): SQL {
  return sql`${stores.isEnabled}
    and (${coupons.startsAt} is null or ${coupons.startsAt} <= ${now})
    and (${coupons.expiresAt} is null or ${coupons.expiresAt} >= ${now})`;
}

/** Lists the most recently started first. */
export async function listValidCoupons({ database, clock }: Context): Promise<Coupon[]> {
  const rows = await database
    .select({
      coupon: coupons,
      store: { id: stores.id, name: stores.name, logoUrl: stores.logoUrl },
    })
    .from(coupons)
    .innerJoin(stores, eq(stores.id, coupons.storeId))
    .where(isCouponValid(clock.getNow()))
    .orderBy(desc(sql`coalesce(${coupons.startsAt}, ${coupons.createdAt})`), coupons.id);
  return rows.map(({ coupon, store }) => ({
    id: String(coupon.id),
    storeId: store.id,
    store,
    code: coupon.code,
    descriptionAr: coupon.descriptionAr,
    startsAt: (coupon.startsAt ?? coupon.createdAt).toISOString(),
    expiresAt: coupon.expiresAt?.toISOString() ?? null,
  }));
}
