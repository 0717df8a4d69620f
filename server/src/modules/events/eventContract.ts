import { z } from 'zod';

import { defineOperation } from '../../http/operation.js';

const MAX_BATCH_SIZE = 100;

const SCREENS = ['deals', 'search', 'radar', 'coupons', 'inbox', 'product', 'settings'] as const;

const occurredAtSchema = z.iso.datetime({ offset: true });

const usageEventSchema = z
  .discriminatedUnion('type', [
    z.object({
      type: z.literal('screen_view'),
      screen: z.enum(SCREENS),
      occurredAt: occurredAtSchema,
    }),
    z.object({
      type: z.literal('buy_tap'),
      productId: z.string().regex(/^\w{1,20}$/),
      occurredAt: occurredAtSchema,
    }),
  ])
  .meta({ id: 'UsageEvent' });

export type UsageEvent = z.infer<typeof usageEventSchema>;

export const eventOperations = {
  recordEvents: defineOperation({
    operationId: 'recordEvents',
    summary: 'Record anonymous screen views and buy taps',
    method: 'post',
    path: '/events',
    access: 'anonymous',
    body: z.object({ events: z.array(usageEventSchema).min(1).max(MAX_BATCH_SIZE) }),
  }),
};
