import type { Context } from '../../context.js';
import type { ResponseCache } from '../../http/responseCache.js';
import { createRoute, type Route } from '../../http/route.js';
import { catalogOperations } from './catalogContract.js';
import { getPriceChart } from './priceChart.js';
import { getAvailableProduct, listCategories, listDeals, listOffers } from './productQueries.js';
import { buildProductPage, createProductMapper } from './productResponse.js';

export function createCatalogRoutes(
  context: Context,
  publicBaseUrl: string,
  listCache: ResponseCache,
): Route[] {
  return [
    createRoute(
      catalogOperations.listDeals,
      async ({ query }) => {
        const records = await listDeals(context, query);
        return buildProductPage(records, query, createProductMapper(context, publicBaseUrl));
      },
      listCache,
    ),
    createRoute(catalogOperations.getProduct, async ({ params }) => {
      const record = await getAvailableProduct(context, params.id);
      return createProductMapper(context, publicBaseUrl)(record);
    }),
    createRoute(catalogOperations.getPriceChart, ({ params, query }) =>
      getPriceChart(context, params.id, query.range),
    ),
    createRoute(catalogOperations.listOffers, async ({ params }) => {
      const records = await listOffers(context, params.id);
      return { items: records.map(createProductMapper(context, publicBaseUrl)) };
    }),
    createRoute(catalogOperations.listCategories, () => listCategories(context), listCache),
  ];
}
