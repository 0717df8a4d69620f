import { z } from 'zod';

import { defineOperation } from '../../http/operation.js';
import {
  allowEmpty,
  DEAL_SORTS,
  productListQuerySchema,
  productPageSchema,
} from '../catalog/catalogContract.js';

export const searchOperations = {
  searchProducts: defineOperation({
    operationId: 'searchProducts',
    summary: 'Search available products by title',
    method: 'get',
    path: '/search',
    access: 'public',
    query: productListQuerySchema.extend({
      q: z.string().trim().min(2).max(200),
      sort: allowEmpty(z.enum(['relevance', ...DEAL_SORTS]).default('relevance')),
    }),
    response: productPageSchema,
  }),
};
