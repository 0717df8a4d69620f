import { CATEGORY_NAMES } from '@/constants/strings/deals';
import dayjs from 'dayjs';

import type { operations } from '@/lib/api/schema.generated';
import type {
  ChartRange,
  Coupon,
  DeviceRegistration,
  InboxItem,
  PriceChart,
  PricePoint,
  ProblemCode,
  Product,
  ProductPage,
  ResponseOf,
  UsageEvent,
  Watch,
  WatchOptions,
} from '@/lib/api/types';

import { buildWatch, MARKET_TODAY } from './factories';

export type OperationId = keyof operations;

/** The stub serves one device, so watches and inbox items are not keyed by device id. */
export interface StubData {
  products: Product[];
  /** By product id. */
  pricePoints: Record<string, PricePoint[]>;
  /** By product id. */
  offers: Record<string, Product[]>;
  coupons: Coupon[];
  watches: Watch[];
  watchLimit: number;
  inboxItems: InboxItem[];
  nextSince: string;
  /** By device id. */
  devices: Record<string, DeviceRegistration>;
  events: UsageEvent[];
}

export interface StubRequest {
  operationId: OperationId;
  /** The value of the path's parameter, if it has one. */
  id: string;
  query: Record<string, string | undefined>;
  headers: Record<string, string | string[] | undefined>;
  body: unknown;
}

export class StubProblem extends Error {
  constructor(readonly code: ProblemCode) {
    super(code);
  }
}

type StubRoutes = {
  [Id in OperationId]: [
    pattern: string,
    handle: (data: StubData, request: StubRequest) => ResponseOf<Id>,
  ];
};

const SORT_KEYS: Record<string, (product: Product) => number> = {
  discount: (product) => -product.discountPct,
  price_asc: (product) => product.currentPrice,
  price_desc: (product) => -product.currentPrice,
};

export const STUB_ROUTES: StubRoutes = {
  getHealth: ['GET /health', () => ({ status: 'ok' })],
  listDeals: ['GET /products', (data, { query }) => createPage(data.products, query)],
  getProduct: ['GET /products/:id', (data, { id }) => getProduct(data, id)],
  getPriceChart: [
    'GET /products/:id/prices',
    (data, { id, query }) =>
      createChart(data.pricePoints[getProduct(data, id).id] ?? [], query.range as ChartRange),
  ],
  listOffers: ['GET /products/:id/offers', (data, { id }) => ({ items: data.offers[id] ?? [] })],
  listCategories: [
    'GET /categories',
    ({ products }) => ({
      items: Object.entries(CATEGORY_NAMES).map(([id, nameAr], sortOrder) => ({
        id: id as Product['categoryId'],
        nameAr,
        sortOrder,
        dealCount: products.filter((product) => product.categoryId === id).length,
      })),
      lastImportedAt: products[0]?.lastImportedAt ?? null,
    }),
  ],
  searchProducts: [
    'GET /search',
    ({ products }, { query }) =>
      createPage(
        products.filter((product) => product.title.includes(query.q ?? '')),
        query,
      ),
  ],
  listCoupons: ['GET /coupons', ({ coupons }) => ({ items: coupons })],
  registerDevice: [
    'POST /devices',
    (data, { body }) => {
      const registration = body as DeviceRegistration;
      data.devices[registration.deviceId] = registration;
      return { ...registration, createdAt: new Date().toISOString() };
    },
  ],
  deleteDevice: [
    'DELETE /devices/:id/watches',
    (data, { id }) => {
      delete data.devices[id];
      data.watches = [];
      data.inboxItems = [];
    },
  ],
  listWatches: ['GET /watches', ({ watches }) => ({ items: watches })],
  saveWatch: [
    'PUT /watches/:id',
    (data, { id, body }) => saveWatch(data, id, body as WatchOptions),
  ],
  deleteWatch: [
    'DELETE /watches/:id',
    (data, { id }) => {
      data.watches = data.watches.filter((watch) => watch.productId !== id);
    },
  ],
  // Ignores `since`: the widest overlap that the contract allows.
  listInboxItems: ['GET /inbox', ({ inboxItems, nextSince }) => ({ items: inboxItems, nextSince })],
  recordEvents: [
    'POST /events',
    (data, { body }) => {
      data.events.push(...(body as { events: UsageEvent[] }).events);
    },
  ],
};

function getProduct({ products }: StubData, id: string): Product {
  const product = products.find((candidate) => candidate.id === id);
  if (!product) throw new StubProblem('product_not_found');
  return product;
}

function createPage(products: Product[], query: StubRequest['query']): ProductPage {
  const page = Number(query.page ?? 1);
  const pageSize = Number(query.pageSize ?? 20);
  const getSortKey = SORT_KEYS[query.sort ?? ''] ?? (() => 0);
  const matches = products
    .filter((product) => !query.category || product.categoryId === query.category)
    .filter((product) => !query.discountStatus || product.discountStatus === query.discountStatus)
    .sort((first, second) => getSortKey(first) - getSortKey(second));
  const items = matches.slice((page - 1) * pageSize, page * pageSize);
  return { items, page, pageSize, hasNextPage: matches.length > page * pageSize };
}

export function createChart(allPoints: PricePoint[], range: ChartRange): PriceChart {
  const startDate =
    range === 'all'
      ? (allPoints[0]?.date ?? MARKET_TODAY)
      : dayjs(MARKET_TODAY)
          .subtract(parseInt(range) - 1, 'day')
          .format('YYYY-MM-DD');
  const points = allPoints.filter((point) => point.date >= startDate);
  const pointsByPrice = [...allPoints].sort((first, second) => first.price - second.price);
  const priceSum = points.reduce((sum, point) => sum + point.price, 0);
  return {
    startDate,
    endDate: MARKET_TODAY,
    points,
    averagePrice: points.length > 0 ? priceSum / points.length : null,
    lowestPoint: pointsByPrice[0] ?? null,
    highestPoint: pointsByPrice.at(-1) ?? null,
    latestPoint: allPoints.at(-1) ?? null,
    totalPointCount: allPoints.length,
  };
}

function saveWatch(data: StubData, id: string, { priceAtWatch, ...options }: WatchOptions): Watch {
  const existingWatch = data.watches.find((watch) => watch.productId === id);
  if (existingWatch) return Object.assign(existingWatch, options);

  const product = getProduct(data, id);
  if (data.watches.length >= data.watchLimit) throw new StubProblem('watchlist_full');
  const watch = buildWatch({
    product,
    priceAtWatch: priceAtWatch ?? product.currentPrice,
    ...options,
  });
  data.watches.unshift(watch);
  return watch;
}
