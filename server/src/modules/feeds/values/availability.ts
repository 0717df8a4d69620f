import { InvalidValueError } from './invalidValue.js';
import { memoizeParser } from './memoize.js';
import { normalizeSymbols, toLookupKey } from './text.js';

function toKeySet(spellings: string): Set<string> {
  return new Set(spellings.split(',').map(toLookupKey));
}

// A preorder or a backorder counts as in stock, because a shopper can pay its price today.
const IN_STOCK_KEYS = toKeySet(`
  in stock, available, available for order, limited availability, limited stock, low stock,
  online only, preorder, presale, backorder, on backorder, yes, y, true, t,
  متوفر, متوفرة, متوفر حاليا, متوفر في المخزون, متاح, متاحة, موجود, في المخزون, كمية محدودة,
  طلب مسبق, نعم`);

const OUT_OF_STOCK_KEYS = toKeySet(`
  out of stock, not in stock, sold out, unavailable, not available, discontinued, no, n, false, f,
  غير متوفر, غير متوفرة, غير متوفر حاليا, غير متوفر في المخزون, غير متاح, غير متاحة, غير موجود,
  نفد, نفذ, نفدت الكمية, نفذت الكمية, نفد المخزون, نفذ المخزون, لا`);

/** Returns whether a word, a schema.org address or a quantity means "in stock". */
export const parseAvailability = memoizeParser((text): boolean => {
  const normalizedText = normalizeSymbols(text).replace(/^https?:\/\/schema\.org\//, '');
  if (/^-?\d+(?:\.0+)?$/.test(normalizedText)) return Number(normalizedText) > 0;
  const key = toLookupKey(normalizedText);
  if (IN_STOCK_KEYS.has(key)) return true;
  if (OUT_OF_STOCK_KEYS.has(key)) return false;
  throw new InvalidValueError('invalid_availability', 'is neither "in stock" nor "out of stock"');
});
