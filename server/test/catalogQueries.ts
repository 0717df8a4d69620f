import { EXTERNAL_ID, getProductId } from './catalogFactories.js';
import type { createTestApi } from './testApi.js';
import type { TestContext } from './testContext.js';

/** Returns shorthands that read a product over HTTP by its feed id. */
export function createCatalogQueries(context: TestContext, api: ReturnType<typeof createTestApi>) {
  async function getProduct(externalId = EXTERNAL_ID) {
    return (await api.get(`/products/${await getProductId(context, externalId)}`)).body;
  }

  async function getChart(range = 'all') {
    return (await api.get(`/products/${await getProductId(context)}/prices?range=${range}`)).body;
  }

  async function listChartPrices() {
    return (await getChart()).points.map((point: { price: number }) => point.price);
  }

  return { getProduct, getChart, listChartPrices };
}
