import type { Context } from '../../context.js';
import type { ResponseCache } from '../../http/responseCache.js';
import { createRoute, type Route } from '../../http/route.js';
import { buildProductPage, createProductMapper } from '../catalog/productResponse.js';
import { searchOperations } from './searchContract.js';
import { searchProducts } from './searchProducts.js';

export function createSearchRoutes(
  context: Context,
  publicBaseUrl: string,
  listCache: ResponseCache,
): Route[] {
  return [
    createRoute(
      searchOperations.searchProducts,
      async ({ query }) => {
        const records = await searchProducts(context.database, query);
        return buildProductPage(records, query, createProductMapper(context, publicBaseUrl));
      },
      listCache,
    ),
  ];
}
