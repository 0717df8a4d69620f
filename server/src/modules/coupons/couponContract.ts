import { z } from 'zod';

import { defineOperation } from '../../http/operation.js';
import { storeSchema } from '../catalog/catalogContract.js';

const couponSchema = z
  .object({
    id: z.string(),
    storeId: z.string(),
    store: storeSchema,
    code: z.string(),
    descriptionAr: z.string(),
    startsAt: z.iso.datetime(),
    expiresAt: z.iso.datetime().nullable(),
  })
  .meta({ id: 'Coupon' });

export type Coupon = z.infer<typeof couponSchema>;

export const couponOperations = {
  listCoupons: defineOperation({
    operationId: 'listCoupons',
    summary: 'List the coupons that have started and not expired',
    method: 'get',
    path: '/coupons',
    access: 'public',
    response: z.object({ items: z.array(couponSchema) }),
  }),
};
