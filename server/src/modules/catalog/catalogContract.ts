import { z } from 'zod';

import { defineOperation } from '../../http/operation.js';
import { DISCOUNT_STATUSES } from '../pricing/discount.js';
import { CATEGORY_IDS } from './categories.js';

const MAX_PAGE = 10_000;
const MAX_PAGE_SIZE = 50;

export const DEAL_SORTS = ['newest', 'discount', 'price_asc', 'price_desc'] as const;
export type DealSort = (typeof DEAL_SORTS)[number];

const categoryIdSchema = z.enum(CATEGORY_IDS).meta({ id: 'CategoryId' });

/** `?category=` means the same as no `category`. */
export function allowEmpty<Schema extends z.ZodType>(schema: Schema): z.ZodType<z.output<Schema>> {
  return z.preprocess((value) => (value === '' ? undefined : value), schema);
}

export const storeSchema = z
  .object({ id: z.string(), name: z.string(), logoUrl: z.string().nullable() })
  .meta({ id: 'Store' });

export const productSchema = z
  .object({
    id: z.string(),
    title: z.string(),
    imageUrls: z.array(z.string()),
    storeId: z.string(),
    store: storeSchema,
    categoryId: categoryIdSchema,
    currency: z.string(),
    currentPrice: z.number(),
    previousPrice: z.number().nullable(),
    discountPct: z.int(),
    lowestPrice: z.number(),
    highestPrice: z.number(),
    isLowest: z.boolean(),
    referencePrice: z.number().nullable().describe('Lowest price in the 30 days before the deal'),
    realDiscountPct: z.int().describe('Discount from referencePrice; 0 without one'),
    discountStatus: z.enum(DISCOUNT_STATUSES).nullable(),
    dealStartedAt: z.iso.date().nullable(),
    lastDropAt: z.iso.date().nullable(),
    firstSeenAt: z.iso.datetime(),
    firstSeenDate: z.iso.date().describe('The date of firstSeenAt in the market time zone'),
    updatedAt: z.iso.datetime().describe('The last change of the product'),
    lastImportedAt: z.iso.datetime().describe('The last successful import of its store'),
    buyUrl: z.string(),
    shareUrl: z.string(),
    isAffiliate: z.boolean(),
    inStock: z.boolean(),
    sparkline: z
      .array(z.object({ daysAgo: z.int(), price: z.number() }))
      .describe('Price steps of the last 30 days, oldest first; each holds until the next'),
  })
  .meta({ id: 'Product' });

export type Product = z.infer<typeof productSchema>;

export const productPageSchema = z
  .object({
    items: z.array(productSchema),
    page: z.int(),
    pageSize: z.int(),
    hasNextPage: z.boolean(),
  })
  .meta({ id: 'ProductPage' });

export type ProductPage = z.infer<typeof productPageSchema>;

export const productListQuerySchema = z.object({
  category: allowEmpty(z.enum(CATEGORY_IDS).optional()),
  discountStatus: allowEmpty(z.literal('genuine').optional()),
  page: allowEmpty(z.coerce.number().int().min(1).max(MAX_PAGE).default(1)),
  pageSize: allowEmpty(z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(20)),
});

export type ProductListQuery = z.infer<typeof productListQuerySchema>;

const pricePointSchema = z
  .object({ date: z.iso.date(), price: z.number() })
  .meta({ id: 'PricePoint' });
const optionalPricePointSchema = z.union([pricePointSchema, z.null()]);

const priceChartSchema = z
  .object({
    startDate: z.iso.date(),
    endDate: z.iso.date().describe('Today in the market time zone'),
    points: z.array(pricePointSchema).describe('One per day with an observation, oldest first'),
    averagePrice: z.number().nullable().describe('Mean of points'),
    lowestPoint: optionalPricePointSchema.describe('All-time'),
    highestPoint: optionalPricePointSchema.describe('All-time'),
    latestPoint: optionalPricePointSchema.describe('All-time'),
    totalPointCount: z.int().describe('All-time'),
  })
  .meta({ id: 'PriceChart' });

export type PriceChart = z.infer<typeof priceChartSchema>;

const CHART_RANGES = ['7d', '30d', 'all'] as const;
export type ChartRange = (typeof CHART_RANGES)[number];

const categoryListSchema = z
  .object({
    items: z.array(
      z
        .object({
          id: categoryIdSchema,
          nameAr: z.string(),
          sortOrder: z.int(),
          dealCount: z.int(),
        })
        .meta({ id: 'Category' }),
    ),
    lastImportedAt: z.iso.datetime().nullable(),
  })
  .meta({ id: 'CategoryList' });

export type CategoryList = z.infer<typeof categoryListSchema>;

const productParamsSchema = z.object({ id: z.string() });

export const catalogOperations = {
  listDeals: defineOperation({
    operationId: 'listDeals',
    summary: 'List discounted products',
    method: 'get',
    path: '/products',
    access: 'public',
    query: productListQuerySchema.extend({
      sort: allowEmpty(z.enum(DEAL_SORTS).default('newest')),
    }),
    response: productPageSchema,
  }),
  getProduct: defineOperation({
    operationId: 'getProduct',
    summary: 'Get an available product',
    method: 'get',
    path: '/products/{id}',
    access: 'public',
    params: productParamsSchema,
    response: productSchema,
    problems: ['product_not_found'],
  }),
  getPriceChart: defineOperation({
    operationId: 'getPriceChart',
    summary: 'Get the daily prices of a product',
    method: 'get',
    path: '/products/{id}/prices',
    access: 'public',
    params: productParamsSchema,
    query: z.object({ range: allowEmpty(z.enum(CHART_RANGES).default('30d')) }),
    response: priceChartSchema,
    problems: ['product_not_found'],
  }),
  listOffers: defineOperation({
    operationId: 'listOffers',
    summary: 'List the same GTIN at other stores: in stock first, then cheapest',
    method: 'get',
    path: '/products/{id}/offers',
    access: 'public',
    params: productParamsSchema,
    response: z.object({ items: z.array(productSchema) }),
    problems: ['product_not_found'],
  }),
  listCategories: defineOperation({
    operationId: 'listCategories',
    summary: 'List the categories with their deal counts',
    method: 'get',
    path: '/categories',
    access: 'public',
    response: categoryListSchema,
  }),
};
