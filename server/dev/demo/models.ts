import { CATEGORY_IDS, type CategoryId } from '../../src/modules/catalog/categories.js';
import { BEAUTY } from './content/beauty.js';
import { ELECTRONICS } from './content/electronics.js';
import { FASHION } from './content/fashion.js';
import { HOME } from './content/home.js';
import { KIDS } from './content/kids.js';
import { KITCHEN } from './content/kitchen.js';
import { MOBILE_PHONES } from './content/mobilePhones.js';
import { SPORTS } from './content/sports.js';
import type { CategoryContent, ProductType } from './content/types.js';
import { buildPictureUrl, DRAWING_COLORS } from './pictures.js';
import { createDigits, createRandom, shuffleItems } from './random.js';

const CONTENT_BY_CATEGORY: Record<CategoryId, CategoryContent> = {
  electronics: ELECTRONICS,
  mobile_phones: MOBILE_PHONES,
  fashion: FASHION,
  kitchen: KITCHEN,
  beauty: BEAUTY,
  kids: KIDS,
  sports: SPORTS,
  home: HOME,
};

const MAX_MODELS_PER_VARIANT = 22;
const LATIN_FIRST_PROBABILITY = 0.4;
/** How many stores list a model. Each entry is equally likely. */
const STORE_COUNTS = [1, 1, 1, 1, 1, 1, 1, 2, 2, 3];

/** One manufactured product, which several stores can list. */
export interface Model {
  title: string;
  gtin: string;
  categoryId: CategoryId;
  imageUrls: string[];
  /** In riyals, before a store's markup and rounding. */
  basePrice: number;
  storeCount: number;
}

interface Variant {
  productType: ProductType;
  label: string;
  price: number;
}

function buildDescription(
  productType: ProductType,
  brand: string,
  feature: string,
  label: string,
): string {
  const { name, isBrandName } = productType;
  if (isBrandName) return `${name} ${feature}`;
  const random = createRandom(`title:${name}:${label}:${brand}:${feature}`);
  if (/^[a-z]/i.test(brand) && random.drawBoolean(LATIN_FIRST_PROBABILITY)) {
    return `${brand} ${name} ${feature}`;
  }
  // "من" also introduces a material, and twice in one title it reads badly.
  const brandPrefix = / من /.test(`${name} ${feature} ${label}`) ? 'ماركة' : 'من';
  return `${name} ${brandPrefix} ${brand} ${feature}`;
}

function buildTitle({ productType, label }: Variant, brand: string, feature: string): string {
  const description = buildDescription(productType, brand, feature, label);
  // After a comma, a number would join a Latin word's left-to-right run and appear before it.
  return /[a-z]\d*$/i.test(description) ? `${description} (${label})` : `${description}، ${label}`;
}

/** Returns a GTIN-14 in the range 020, which GS1 assigns to no manufacturer. */
function buildGtin(title: string): string {
  const digits = `0020${createDigits(`gtin:${title}`, 9)}`;
  const weightedSum = [...digits].reduce(
    (sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 3 : 1),
    0,
  );
  return `${digits}${(10 - (weightedSum % 10)) % 10}`;
}

/**
 * A category's cheapest and most expensive variants get one model at one store, and those between
 * get more, so that no product type fills the first page of a price sort.
 */
function countModels(priceRank: number, variantCount: number): number {
  const distanceFromEnd = Math.min(priceRank, variantCount - 1 - priceRank);
  return Math.min(Math.max(distanceFromEnd - 9, 1), MAX_MODELS_PER_VARIANT);
}

function buildModel(
  categoryId: CategoryId,
  variant: Variant,
  title: string,
  modelCount: number,
): Model {
  const { pictures, isBrandName } = variant.productType;
  const random = createRandom(`model:${title}`);
  const color = random.drawItem(Object.keys(DRAWING_COLORS));
  return {
    title,
    gtin: buildGtin(title),
    categoryId,
    imageUrls: pictures.map((picture) => buildPictureUrl(picture, color)),
    basePrice: variant.price * (isBrandName ? 1 : random.drawNumber(0.85, 1.2)),
    storeCount: modelCount === 1 ? 1 : random.drawItem(STORE_COUNTS),
  };
}

function listCategoryModels(categoryId: CategoryId): Model[] {
  const { brands, productTypes } = CONTENT_BY_CATEGORY[categoryId];
  const variants = productTypes
    .flatMap((productType) =>
      Object.entries(productType.pricesByVariant).map(([label, price]) => ({
        productType,
        label,
        price,
      })),
    )
    .sort((left, right) => left.price - right.price);

  return variants.flatMap((variant, priceRank) => {
    const titles = brands.flatMap((brand) =>
      variant.productType.features.map((feature) => buildTitle(variant, brand, feature)),
    );
    const modelCount = countModels(priceRank, variants.length);
    return shuffleItems([...new Set(titles)], (title) => title)
      .slice(0, modelCount)
      .map((title) => buildModel(categoryId, variant, title, modelCount));
  });
}

export function listModels(): Model[] {
  return CATEGORY_IDS.flatMap(listCategoryModels);
}
