import { InvalidValueError } from './invalidValue.js';
import { REPLACEMENT_CHARACTER } from './text.js';

const MAX_IMAGE_COUNT = 10;
// A comma alone does not separate addresses, because image services put commas in paths.
const IMAGE_SEPARATOR = /[\s,;|](?=https?:\/\/)/i;

/** Returns the percent-encoded form of an absolute http(s) URL, or null for other text. */
export function toHttpUrl(text: string): string | null {
  if (!/^https?:\/\//i.test(text) || text.includes(REPLACEMENT_CHARACTER)) return null;
  return URL.parse(text)?.href ?? null;
}

export function parseLink(text: string): string {
  const url = toHttpUrl(text);
  if (url === null) throw new InvalidValueError('invalid_link', 'is not an http(s) URL');
  return url;
}

/** Returns the distinct http(s) URLs in `texts`. A bad image does not reject a product. */
export function parseImageUrls(texts: string[]): string[] {
  const urls: string[] = [];
  for (const text of texts) {
    for (const part of text.split(IMAGE_SEPARATOR, MAX_IMAGE_COUNT + 1)) {
      const url = toHttpUrl(part.trim().replace(/ ?[,;|]$/, ''));
      if (url !== null && !urls.includes(url)) urls.push(url);
      if (urls.length === MAX_IMAGE_COUNT) return urls;
    }
  }
  return urls;
}
