import { z } from 'zod';

import { defineOperation } from '../../http/operation.js';
import { allowEmpty } from '../catalog/catalogContract.js';

const inboxItemSchema = z
  .object({
    id: z.string(),
    type: z.enum(['drop', 'rise', 'lowest', 'deal', 'coupon']),
    title: z.string().describe('Arabic text with Arabic-Indic digits'),
    body: z.string().describe('Arabic text with Arabic-Indic digits'),
    productId: z.string().nullable(),
    couponId: z.string().nullable(),
    receivedAt: z.iso.datetime(),
    oldPrice: z.number().nullable(),
    newPrice: z.number().nullable(),
    currency: z.string().nullable(),
    isBroadcast: z.boolean().describe('false for an alert on a watched product'),
    isPushed: z.boolean().describe('Whether the push gateway accepted this item for the device'),
  })
  .meta({ id: 'InboxItem' });

export type InboxItem = z.infer<typeof inboxItemSchema>;

export const inboxOperations = {
  listInboxItems: defineOperation({
    operationId: 'listInboxItems',
    summary: 'List alerts and broadcasts, newest first; consecutive responses overlap',
    method: 'get',
    path: '/inbox',
    access: 'device',
    query: z.object({
      since: allowEmpty(z.iso.datetime({ offset: true }).optional()).describe('The last nextSince'),
    }),
    response: z.object({ items: z.array(inboxItemSchema), nextSince: z.iso.datetime() }),
  }),
};
