import { splitNormalizedWords } from '../../../lib/arabicText.js';
import type { CategoryId } from '../../catalog/categories.js';
import { CATEGORY_WORDS } from './categoryWords.js';
import { memoizeParser } from './memoize.js';
import { TAXONOMY_ID_RANGES } from './taxonomyIds.js';
import { normalizeSymbols, toLookupKey } from './text.js';

/** Branches of Google's product taxonomy. The longest matching path wins. */
const TAXONOMY_BRANCHES: [path: string, CategoryId][] = [
  ['Electronics', 'electronics'],
  ['Cameras & Optics', 'electronics'],
  ['Software > Video Game Software', 'electronics'],
  ['Electronics > Communications > Telephony > Mobile Phones', 'mobile_phones'],
  ['Electronics > Communications > Telephony > Mobile Phone Accessories', 'mobile_phones'],
  ['Apparel & Accessories', 'fashion'],
  ['Luggage & Bags', 'fashion'],
  ['Home & Garden > Kitchen & Dining', 'kitchen'],
  ['Health & Beauty', 'beauty'],
  ['Baby & Toddler', 'kids'],
  ['Toys & Games', 'kids'],
  ['Apparel & Accessories > Clothing > Baby & Toddler Clothing', 'kids'],
  ['Apparel & Accessories > Clothing Accessories > Baby & Toddler Clothing Accessories', 'kids'],
  ['Furniture > Baby & Toddler Furniture', 'kids'],
  ['Sporting Goods', 'sports'],
  ['Apparel & Accessories > Clothing > Activewear', 'sports'],
  ['Home & Garden', 'home'],
  ['Furniture', 'home'],
];

function toPathKey(path: string): string {
  return `${path.replaceAll('&amp;', '&').split('>').map(toLookupKey).join('>')}>`;
}

const BRANCHES_LONGEST_FIRST = TAXONOMY_BRANCHES.map(([path, categoryId]) => ({
  pathKey: toPathKey(path),
  categoryId,
})).sort((first, second) => second.pathKey.length - first.pathKey.length);

const ID_RANGES = TAXONOMY_ID_RANGES.flatMap(([categoryId, ranges]) =>
  ranges.split(/\s+/).map((range) => {
    const [firstId = 0, lastId = firstId] = range.split('-').map(Number);
    return { firstId, lastId, categoryId };
  }),
);

/** Finds the category of a Google taxonomy value: an id, an English path, or `<id> - <path>`. */
export const findTaxonomyCategory = memoizeParser((text): CategoryId | null => {
  const id = Number(/^(\d+)(?:$|\.0$| - )/.exec(normalizeSymbols(text))?.[1]);
  if (id > 0) {
    return (
      ID_RANGES.find(({ firstId, lastId }) => firstId <= id && id <= lastId)?.categoryId ?? null
    );
  }
  const pathKey = toPathKey(text);
  return (
    BRANCHES_LONGEST_FIRST.find((branch) => pathKey.startsWith(branch.pathKey))?.categoryId ?? null
  );
});

const OPTIONAL_ARABIC_PREFIX = '(?:و|[وب]?ال|لل)?';

const CATEGORY_PATTERNS = CATEGORY_WORDS.map(([categoryId, phrases]) => {
  const alternatives = phrases.split(',').map((phrase) =>
    splitNormalizedWords(phrase)
      .map((word) => OPTIONAL_ARABIC_PREFIX + word)
      .join(' '),
  );
  return { categoryId, pattern: new RegExp(` (?:${alternatives.join('|')})(?:e?s)? `) };
});

/** Finds the category of a store's own path, such as `نساء > أحذية`, by its words. */
export const findCategoryByWords = memoizeParser((text): CategoryId | null => {
  const categoryIds = text
    .split(/[>/»|]/)
    .map((name) => ` ${splitNormalizedWords(name).join(' ')} `)
    .flatMap((name) => CATEGORY_PATTERNS.find(({ pattern }) => pattern.test(name)) ?? [])
    .map(({ categoryId }) => categoryId);
  // The last name is the most specific, but children's shoes belong with children's products.
  return categoryIds.includes('kids') ? 'kids' : (categoryIds.at(-1) ?? null);
});
