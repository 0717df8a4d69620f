import { LRUCache } from 'lru-cache';

import { copyText } from './text.js';

const MAX_CACHED_CHARACTERS = 1_000_000;

/** Caches a parser of text that repeats from row to row, such as categories and dates. */
export function memoizeParser<Value>(parse: (text: string) => Value): (text: string) => Value {
  const cache = new LRUCache<string, { value: Value }>({
    max: 2000,
    maxSize: MAX_CACHED_CHARACTERS,
    sizeCalculation: (_, text) => text.length + 1,
  });
  return (text) => {
    let entry = cache.get(text);
    if (!entry) {
      const key = copyText(text);
      entry = { value: parse(key) };
      cache.set(key, entry);
    }
    return entry.value;
  };
}
