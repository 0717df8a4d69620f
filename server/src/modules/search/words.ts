import { normalizeText } from '../../lib/arabicText.js';

/** Letters and digits form separate words, so that ايفون16 equals ايفون 16. */
const WORD = /\p{L}+|\p{N}+/gu;
/** PostgreSQL refuses a lexeme over 2,046 bytes. No real word is this long. */
const TRUNCATED_WORD = /^.{1,40}/u;

const ARTICLE = /^(?:[وب]?ال|و?لل)(?=..)/;
/** Normalized words whose first letters only look like an article. */
const FALSE_ARTICLE =
  /^(?:ال(?:عاب|وان|واح|ياف|بان|بوم|بسه|ترا$|كترون|يكترون|و?مو?ني|ماس$|ماني|ات$|يكسا)|بالون|باليت)/;

/** Returns the normalized words of `text`, with their articles. */
export function splitWords(text: string): string[] {
  return (normalizeText(text).match(WORD) ?? []).flatMap((word) => TRUNCATED_WORD.exec(word) ?? []);
}

/** Removes attached articles: الالعاب gives العاب, which stays as it is. */
export function toStem(word: string): string {
  if (!ARTICLE.test(word) || FALSE_ARTICLE.test(word)) return word;
  return toStem(word.replace(ARTICLE, ''));
}
