export interface ProductType {
  /** The start of the title: a noun with the adjectives that agree with it. */
  name: string;
  /** Whether `name` already identifies a brand, so that the title gets no fictional one. */
  isBrandName?: boolean;
  /** In gallery order. Each is an emoji, or the name of a file in `drawings/`. */
  pictures: string[];
  /** Prepositional phrases, which follow a noun of any gender and number. */
  features: string[];
  /** The typical regular price in riyals of each size or edition, which ends the title. */
  pricesByVariant: Record<string, number>;
}

export interface CategoryContent {
  brands: string[];
  productTypes: ProductType[];
}
