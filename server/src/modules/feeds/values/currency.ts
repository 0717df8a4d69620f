import { normalizeText } from '../../../lib/arabicText.js';
import type { Market } from '../../../lib/market.js';
import { quoteValue } from '../../../lib/quoteValue.js';
import { InvalidValueError } from './invalidValue.js';
import { memoizeParser } from './memoize.js';

const RIYAL = ['ريال', 'ريالات', 'riyal', 'riyals', 'rial', 'rials'];
const DIRHAM = ['درهم', 'دراهم', 'dirham', 'dirhams', 'dh', 'dhs'];
const DINAR = ['دينار', 'دنانير', 'dinar', 'dinars'];

/** How prices name a currency, besides its ISO code. Case, dots and spaces do not matter. */
const CURRENCY_SPELLINGS: Record<string, string[]> = {
  SAR: [...RIYAL, 'ر.س', 'ريال سعودي', 'SR', 'Saudi riyal', 'Saudi riyals', '\u20C1'],
  QAR: [...RIYAL, 'ر.ق', 'ريال قطري', 'QR'],
  OMR: [...RIYAL, 'ر.ع', 'ريال عماني', 'RO'],
  YER: [...RIYAL, 'ر.ي', 'ريال يمني'],
  AED: [...DIRHAM, 'د.إ', 'درهم إماراتي'],
  MAD: [...DIRHAM, 'د.م', 'درهم مغربي'],
  KWD: [...DINAR, 'د.ك', 'دينار كويتي', 'KD'],
  BHD: [...DINAR, 'د.ب', 'دينار بحريني', 'BD'],
  JOD: [...DINAR, 'د.أ', 'دينار أردني', 'JD'],
  IQD: [...DINAR, 'د.ع', 'دينار عراقي'],
  DZD: [...DINAR, 'د.ج', 'دينار جزائري', 'DA'],
  TND: [...DINAR, 'د.ت', 'دينار تونسي', 'DT'],
  LYD: [...DINAR, 'د.ل', 'دينار ليبي'],
  EGP: ['جنيه', 'جنيها', 'جنيه مصري', 'ج.م', 'ج', 'LE', 'E£'],
  USD: ['$', 'US$', 'دولار'],
  EUR: ['€', 'euro', 'euros', 'يورو'],
  GBP: ['£'],
};

const ISO_CODES = Intl.supportedValuesOf('currency');

function toCurrencyKey(text: string): string {
  return normalizeText(text).replace(/[. ]/g, '');
}

/** Returns the ISO codes that `text` can stand for: several for a word such as ريال. */
const findCurrencyCodes = memoizeParser((text) => {
  const key = toCurrencyKey(text);
  return ISO_CODES.filter((code) =>
    [code, ...(CURRENCY_SPELLINGS[code] ?? [])].some((spelling) => toCurrencyKey(spelling) === key),
  );
});

export function isMarketCurrency(text: string, market: Market): boolean {
  return text === market.currency || findCurrencyCodes(text).includes(market.currency);
}

/** Throws unless `text` names the market's currency. */
export function assertCurrency(text: string, market: Market): void {
  if (isMarketCurrency(text, market)) return;
  if (findCurrencyCodes(text).length > 0) {
    throw new InvalidValueError(
      'other_currency',
      `is not in the market's currency, ${market.currency}`,
    );
  }
  throw new InvalidValueError(
    'invalid_price',
    `has the text ${quoteValue(text)}, which is not a known name of ${market.currency}`,
  );
}
