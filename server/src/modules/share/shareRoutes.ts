import type { Context } from '../../context.js';
import { ProblemError } from '../../http/problem.js';
import { ResponseBody } from '../../http/responseBody.js';
import { PUBLIC_CACHE_CONTROL, type Route } from '../../http/route.js';
import type { ApiSettings } from '../../settings.js';
import { getPriceChart } from '../catalog/priceChart.js';
import { getAvailableProduct } from '../catalog/productQueries.js';
import { createProductMapper } from '../catalog/productResponse.js';
import { createAssociationRoutes } from './appAssociation.js';
import { CONTENT_SECURITY_POLICY } from './pageLayout.js';
import { renderProductPage } from './productPage.js';
import { renderUnavailablePage } from './unavailablePage.js';

async function buildSharePage(
  context: Context,
  publicBaseUrl: string,
  productId: string,
): Promise<{ status: number; page: string }> {
  try {
    const record = await getAvailableProduct(context, productId);
    const product = createProductMapper(context, publicBaseUrl)(record);
    const chart = await getPriceChart(context, productId, '30d');
    return { status: 200, page: String(await renderProductPage(product, chart, context.market)) };
  } catch (error) {
    if (!(error instanceof ProblemError && error.code === 'product_not_found')) throw error;
    return { status: 404, page: String(await renderUnavailablePage()) };
  }
}

export function createShareRoutes(context: Context, settings: ApiSettings): Route[] {
  const pageRoute: Route = {
    method: 'get',
    path: '/p/:id',
    handler: async (request, response) => {
      const productId = String(request.params.id);
      const { status, page } = await buildSharePage(context, settings.PUBLIC_BASE_URL, productId);
      response
        .status(status)
        .set('Content-Security-Policy', CONTENT_SECURITY_POLICY)
        .set('Cache-Control', PUBLIC_CACHE_CONTROL);
      new ResponseBody(page, 'text/html').send(request, response);
    },
  };
  return [pageRoute, ...createAssociationRoutes(settings)];
}
