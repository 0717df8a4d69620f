import { type Tone } from '@/constants/colors';
import { OFFER_STRINGS } from '@/constants/strings/offers';
import { PRODUCT_STRINGS } from '@/constants/strings/product';
import { type Product } from '@/lib/api/types';
import { formatPrice } from '@/lib/format/prices';

interface Comparison {
  text: string;
  tone: Tone;
}

export function compareOffer(product: Product, offer: Product): Comparison {
  if (!offer.inStock) return { text: PRODUCT_STRINGS.outOfStock, tone: 'neutral' };
  if (offer.currentPrice === product.currentPrice) {
    return { text: OFFER_STRINGS.samePrice, tone: 'neutral' };
  }

  const difference = formatDifference(product, offer);
  return offer.currentPrice < product.currentPrice
    ? { text: OFFER_STRINGS.cheaperBy(difference), tone: 'positive' }
    : { text: OFFER_STRINGS.dearerBy(difference), tone: 'neutral' };
}

/** `offers` are in the API's order: in stock first, then cheapest. Null when none is in stock. */
export function summarizeOffers(product: Product, offers: Product[]): Comparison | null {
  const bestOffer = offers[0];
  if (!bestOffer?.inStock) return null;

  const storeName = bestOffer.store.name;
  if (!product.inStock)
    return { text: OFFER_STRINGS.inStockElsewhere(storeName), tone: 'positive' };
  if (bestOffer.currentPrice >= product.currentPrice) {
    return { text: OFFER_STRINGS.cheapestHere, tone: 'neutral' };
  }
  const saving = formatDifference(product, bestOffer);
  return { text: OFFER_STRINGS.cheaperElsewhere(storeName, saving), tone: 'positive' };
}

function formatDifference(product: Product, offer: Product): string {
  return formatPrice(Math.abs(offer.currentPrice - product.currentPrice), product.currency);
}
