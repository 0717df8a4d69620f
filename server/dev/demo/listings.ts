import { DEMO_STORES } from './content/stores.js';
import { listModels, type Model } from './models.js';
import { createDigits, createRandom, shuffleItems } from './random.js';

/** One store's listing of a model. */
export interface Listing extends Model {
  storeId: string;
  sku: string;
}

function listModelListings(model: Model): Listing[] {
  const { gtin, categoryId, storeCount } = model;
  const candidates = DEMO_STORES.filter(({ categoryIds }) => categoryIds.includes(categoryId));
  return shuffleItems(candidates, ({ id }) => `${gtin}:${id}`)
    .slice(0, storeCount)
    .map(({ id }) => ({
      ...model,
      storeId: id,
      sku: createDigits(`sku:${gtin}:${id}`, 12),
      basePrice: model.basePrice * createRandom(`markup:${gtin}:${id}`).drawNumber(0.95, 1.07),
    }));
}

/** Returns every store's listings, with the product types mixed. */
export function listListings(): Listing[] {
  return shuffleItems(listModels().flatMap(listModelListings), ({ sku }) => sku);
}
