import type { components, operations } from './schema.generated';

type Schemas = components['schemas'];

/** The query parameters of an operation. */
export type QueryOf<Id extends keyof operations> = NonNullable<
  operations[Id]['parameters']['query']
>;

/** The body of an operation's 200 response. */
export type ResponseOf<Id extends keyof operations> = operations[Id]['responses'] extends {
  200: { content: { 'application/json': infer Body } };
}
  ? Body
  : undefined;

export type CategoryId = Schemas['CategoryId'];
export type CategoryList = Schemas['CategoryList'];
export type Coupon = Schemas['Coupon'];
export type DeviceRegistration = Schemas['DeviceRegistration'];
export type InboxItem = Schemas['InboxItem'];
export type PriceChart = Schemas['PriceChart'];
export type PricePoint = Schemas['PricePoint'];
export type Problem = Schemas['Problem'];
export type Product = Schemas['Product'];
export type ProductPage = Schemas['ProductPage'];
export type Store = Schemas['Store'];
export type UsageEvent = Schemas['UsageEvent'];
export type Watch = Schemas['Watch'];
export type WatchOptions = Schemas['WatchOptions'];

export type ChartRange = NonNullable<QueryOf<'getPriceChart'>['range']>;
export type DealSort = NonNullable<QueryOf<'listDeals'>['sort']>;
export type DiscountStatus = NonNullable<Product['discountStatus']>;
export type ProblemCode = Problem['code'];
export type SearchSort = NonNullable<QueryOf<'searchProducts'>['sort']>;
