import type { Context } from '../../context.js';
import { createRoute, type Route } from '../../http/route.js';
import { couponOperations } from './couponContract.js';
import { listValidCoupons } from './validCoupons.js';

export function createCouponRoutes(context: Context): Route[] {
  return [
    createRoute(couponOperations.listCoupons, async () => ({
      items: await listValidCoupons(context),
    })),
  ];
}
