import { completeConcept, findConcept } from './concepts.js';
import { findMainItem, isStopWord, listWordLexemes, parseTerms, type Term } from './terms.js';
import { ARTICLE } from './words.js';

/** The `tsquery` literals of one search. */
export interface TextQuery {
  /** Every term, as a prefix or a synonym. Decides which products match. */
  match: string;
  /** The part of `match` that is looked up in the index. */
  lookup: string;
  /** Every term, as a whole word or a synonym. */
  wholeWords: string;
  /** The terms next to each other, in order. */
  phrase: string;
  /** The words as typed, without synonyms. */
  literal: string;
  /** What the shopper asks for, in the title's subject. */
  subject: string;
  wordCount: number;
  /** Whether the query is only the first two letters of a word, where a whole word is chance. */
  isUnfinished: boolean;
}

const LOOKUP_TERM_COUNT = 3;
const MIN_COMPLETED_LENGTH = 3;

const joinAll = (operands: string[]): string => `(${[...new Set(operands)].join(' & ')})`;
const joinAny = (operands: string[]): string => `(${[...new Set(operands)].join(' | ')})`;

/** `labels` is `*` for a prefix and `A` for the subject. No lexeme holds a character to escape. */
function toOperand(lexeme: string, labels = ''): string {
  return labels ? `'${lexeme}':${labels}` : `'${lexeme}'`;
}

function buildWholeOperand({ stems, concept }: Term, weight = ''): string {
  const wordsOperand = joinAll(stems.map((stem) => toOperand(stem, weight)));
  return concept ? joinAny([wordsOperand, toOperand(concept.lexeme, weight)]) : wordsOperand;
}

function buildPrefixOperand({ word, stems, concept }: Term, weight = ''): string {
  const toPrefix = (prefix: string): string => toOperand(prefix, `*${weight}`);
  if (concept) return joinAny([joinAll(stems.map(toPrefix)), toOperand(concept.lexeme, weight)]);

  const [stem = word] = stems;
  // An unfinished word may or may not start with an article: الع begins both العاب and العطر.
  const remainder = word.replace(ARTICLE, '');
  const prefixes = [word, remainder.length === 1 ? remainder : stem];
  const completions = stem.length >= MIN_COMPLETED_LENGTH ? completeConcept(stem) : [];
  return joinAny([
    ...prefixes.map(toPrefix),
    ...completions.map(({ lexeme }) => toOperand(lexeme, weight)),
  ]);
}

/** A number or a single letter is a prefix only while it is being typed: 2 لتر is not 20 لتر. */
function isPrefix({ word }: Term, index: number, terms: Term[]): boolean {
  const isNumberOrLetter = /^(?:\p{N}+|.)$/u.test(word);
  const isUnit = /^[a-z]$/.test(word) && /^\d/.test(terms[index - 1]?.word ?? '');
  return !isNumberOrLetter || (index === terms.length - 1 && !isUnit);
}

/** Drops stop words, and an article typed on the way to the next word, unless nothing is left. */
function selectRequiredTerms(terms: Term[]): Term[] {
  const isBareArticle = ({ word, concept }: Term): boolean =>
    !concept && word.replace(ARTICLE, '') === '';
  const contentTerms = terms.filter((term) => !isStopWord(term) && !isBareArticle(term));
  return contentTerms.length > 0 ? contentTerms : terms;
}

/** `words` comes from `splitWords`, and must not be empty. */
export function buildTextQuery(words: string[]): TextQuery {
  const allTerms = parseTerms(words);
  const terms = selectRequiredTerms(allTerms);
  const prefixTerms = terms.filter(isPrefix);
  const buildOperands = (someTerms: Term[], weight?: string): string[] =>
    someTerms.map((term) =>
      (prefixTerms.includes(term) ? buildPrefixOperand : buildWholeOperand)(term, weight),
    );
  // A longer word is usually a rarer one.
  const longestTerms = terms
    .toSorted((first, second) => second.stems.join('').length - first.stems.join('').length)
    .slice(0, LOOKUP_TERM_COUNT);
  const soughtItem = findMainItem(terms);

  return {
    match: joinAll(buildOperands(terms)),
    lookup: joinAll(buildOperands(terms.filter((term) => longestTerms.includes(term)))),
    wholeWords: joinAll(terms.map((term) => buildWholeOperand(term))),
    phrase: terms
      .map(({ stems, concept }) => toOperand(concept?.lexeme ?? stems.join('')))
      .join(' <-> '),
    literal: joinAll(allTerms.flatMap(listWordLexemes).map((lexeme) => toOperand(lexeme))),
    subject: joinAny(buildOperands(soughtItem ? [soughtItem] : terms, 'A')),
    wordCount: words.length,
    isUnfinished: /^\p{L}{1,2}$/u.test(words.join(' ')) && !findConcept(words),
  };
}
