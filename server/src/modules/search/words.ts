import { normalizeText } from '../../lib/arabicText.js';

/** Arabic letters, other letters and digits form separate words: ايفون16 equals ايفون 16. */
const WORD = /[ء-ي]+|[^\P{L}ء-ي]+|\p{N}+/gu;
/** As in Galaxy S25+, and not in 8+8GB. */
const MODEL_PLUS_SIGN = /(?<=[a-z\d])\+(?=[\s,،)]|$)/g;
/** PostgreSQL refuses a lexeme over 2,046 bytes. No real word is this long. */
const MAX_WORD_LENGTH = 40;

export const ARTICLE = /^(?:[وب]?ال|و?لل)/;
const MIN_STEM_LENGTH = 2;
/** Normalized words whose first letters only look like an article. */
const FALSE_ARTICLE =
  /^(?:ال(?:عاب|وان|واح|ياف|بان|بوم|بسه|ترا$|كترون|يكترون|و?مو?ني|ماس$|ماني|ات$|يكسا)|بالون|باليت)/;

/** Returns the normalized words of `text`, with their articles. */
export function splitWords(text: string): string[] {
  const words = normalizeText(text).replace(MODEL_PLUS_SIGN, ' plus').match(WORD) ?? [];
  return words.map((word) =>
    word.length > MAX_WORD_LENGTH ? [...word].slice(0, MAX_WORD_LENGTH).join('') : word,
  );
}

/** Removes attached articles: الالعاب gives العاب, which stays as it is. */
export function toStem(word: string): string {
  const stem = word.replace(ARTICLE, '');
  const hasArticle = stem !== word && stem.length >= MIN_STEM_LENGTH && !FALSE_ARTICLE.test(word);
  return hasArticle ? toStem(stem) : word;
}
