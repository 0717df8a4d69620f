import { z } from 'zod';

import { defineOperation } from '../../http/operation.js';
import { MAX_PRICE_IN_MAJOR_UNITS, MONEY_SCALE } from '../../lib/money.js';
import { productSchema } from '../catalog/catalogContract.js';

const priceSchema = z
  .number()
  .min(1 / MONEY_SCALE)
  .max(MAX_PRICE_IN_MAJOR_UNITS);

const watchSchema = z
  .object({
    productId: z.string(),
    product: productSchema,
    isAvailable: z.boolean(),
    priceAtWatch: z.number(),
    lastNotifiedPrice: z.number(),
    notifyRise: z.boolean(),
    targetPrice: z.number().nullable(),
    createdAt: z.iso.datetime(),
  })
  .meta({ id: 'Watch' });

const watchOptionsSchema = z
  .object({
    notifyRise: z.boolean().optional(),
    priceAtWatch: priceSchema
      .optional()
      .describe('The price that the shopper saw; new watches only'),
    targetPrice: priceSchema.nullish().describe('null removes the target; absent keeps it'),
  })
  .meta({ id: 'WatchOptions' });

export type Watch = z.infer<typeof watchSchema>;
export type WatchOptions = z.infer<typeof watchOptionsSchema>;

const watchParamsSchema = z.object({ productId: z.string() });

export const watchOperations = {
  listWatches: defineOperation({
    operationId: 'listWatches',
    summary: 'List the watches of the device, newest first',
    method: 'get',
    path: '/watches',
    access: 'device',
    response: z.object({ items: z.array(watchSchema) }),
  }),
  saveWatch: defineOperation({
    operationId: 'saveWatch',
    summary: 'Watch a product, or change the options that the body carries',
    method: 'put',
    path: '/watches/{productId}',
    access: 'device',
    params: watchParamsSchema,
    body: watchOptionsSchema,
    response: watchSchema,
    problems: ['product_not_found', 'watchlist_full'],
  }),
  deleteWatch: defineOperation({
    operationId: 'deleteWatch',
    summary: 'Stop watching a product; succeeds when there is no such watch',
    method: 'delete',
    path: '/watches/{productId}',
    access: 'device',
    params: watchParamsSchema,
  }),
};
