import type { Context } from '../../context.js';
import { createRoute, type Route } from '../../http/route.js';
import { toMajorUnits, toMajorUnitsOrNull } from '../../lib/money.js';
import { createProductMapper, type ProductMapper } from '../catalog/productResponse.js';
import { watchOperations, type Watch } from './watchContract.js';
import { deleteWatch, listWatches, saveWatch, type WatchRecord } from './watches.js';

function toWatch({ watch, product }: WatchRecord, toProduct: ProductMapper): Watch {
  return {
    productId: String(watch.productId),
    product: toProduct(product),
    isAvailable: product.isAvailable,
    priceAtWatch: toMajorUnits(watch.priceAtWatch),
    lastNotifiedPrice: toMajorUnits(watch.lastNotifiedPrice),
    notifyRise: watch.notifyRise,
    targetPrice: toMajorUnitsOrNull(watch.targetPrice),
    createdAt: watch.createdAt.toISOString(),
  };
}

export function createWatchRoutes(context: Context, publicBaseUrl: string): Route[] {
  return [
    createRoute(watchOperations.listWatches, async ({ deviceId }) => {
      const records = await listWatches(context, deviceId);
      const toProduct = createProductMapper(context, publicBaseUrl);
      return { items: records.map((record) => toWatch(record, toProduct)) };
    }),
    createRoute(watchOperations.saveWatch, async ({ deviceId, params, body }) => {
      const record = await saveWatch(context, deviceId, params.productId, body);
      return toWatch(record, createProductMapper(context, publicBaseUrl));
    }),
    createRoute(watchOperations.deleteWatch, ({ deviceId, params }) =>
      deleteWatch(context, deviceId, params.productId),
    ),
  ];
}
