import { splitNormalizedWords } from '../../lib/arabicText.js';
import type { FeedItem } from '../feeds/rowTypes.js';

type Identity = Pick<FeedItem, 'gtin' | 'buyUrl' | 'title'>;

/** Measured on the shorter title, so that a store may lengthen or shorten one. */
function hasMostlyOtherWords(title: string, otherTitle: string): boolean {
  const words = new Set(splitNormalizedWords(title));
  const otherWords = new Set(splitNormalizedWords(otherTitle));
  const sharedWordCount = [...words].filter((word) => otherWords.has(word)).length;
  return sharedWordCount * 2 < Math.min(words.size, otherWords.size);
}

/** Stores reuse ids, so an equal id alone does not make `item` the known product. */
export function isSameProduct(known: Identity, item: Identity): boolean {
  if (known.gtin && item.gtin && known.gtin !== item.gtin) return false;
  return known.buyUrl === item.buyUrl || !hasMostlyOtherWords(known.title, item.title);
}
