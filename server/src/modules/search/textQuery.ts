import { completeConcept } from './concepts.js';
import { isStopWord, listWordLexemes, parseTerms, type Term } from './terms.js';

/** The `tsquery` literals for one search. Words hold only letters and digits, so none needs escaping. */
export interface TextQuery {
  /** Every term, as a prefix or a synonym. Decides which products match. */
  match: string;
  /** A part of `match` that is cheap to look up in the index. */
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
}

const LOOKUP_TERM_COUNT = 3;
const MIN_COMPLETED_LENGTH = 3;
/** What is typed on the way to the next word. */
const BARE_ARTICLE = /^(?:[وب]?ال|لل)$/;

const joinAll = (operands: string[]): string => `(${operands.join(' & ')})`;
const joinAny = (operands: string[]): string => `(${operands.join(' | ')})`;

function buildWholeOperand({ stems, concept }: Term, weight = ''): string {
  const toOperand = (lexeme: string): string => `'${lexeme}'${weight && `:${weight}`}`;
  const literal = joinAll(stems.map(toOperand));
  return concept ? joinAny([toOperand(concept.lexeme), literal]) : literal;
}

function buildPrefixOperand({ word, stems, concept }: Term, weight = ''): string {
  const [stem = word] = stems;
  const completions = stem.length >= MIN_COMPLETED_LENGTH ? completeConcept(stem) : [];
  const concepts = concept ? [concept] : completions;
  // An unfinished word may or may not start with an article: الع begins العاب and العطر.
  const otherPrefixes = concept ? [] : [word, word.replace(/^(?:[وب]?ال|لل)(?=.$)/, '')];
  return joinAny([
    joinAll(stems.map((prefix) => `'${prefix}':*${weight}`)),
    ...[...new Set(otherPrefixes)]
      .filter((prefix) => prefix !== stem)
      .map((prefix) => `'${prefix}':*${weight}`),
    ...concepts.map(({ lexeme }) => `'${lexeme}'${weight && `:${weight}`}`),
  ]);
}

/** A number or a single letter is a prefix only while it is being typed: 2 لتر is not 20 لتر. */
function isPrefix({ word }: Term, index: number, terms: Term[]): boolean {
  const isNumberOrLetter = /^(?:\p{N}+|.)$/u.test(word);
  const isUnit = /^[a-z]$/.test(word) && /^\d/.test(terms[index - 1]?.word ?? '');
  return !isNumberOrLetter || (index === terms.length - 1 && !isUnit);
}

function selectSearchTerms(terms: Term[]): Term[] {
  const contentTerms = terms.filter(
    (term) => !isStopWord(term) && (term.concept ?? !BARE_ARTICLE.test(term.word)),
  );
  return contentTerms.length > 0 ? contentTerms : terms;
}

/** `words` comes from `splitWords`, and must not be empty. */
export function buildTextQuery(words: string[]): TextQuery {
  const allTerms = parseTerms(words);
  const terms = selectSearchTerms(allTerms);
  const prefixTerms = terms.filter(isPrefix);
  const buildOperand = (term: Term, weight?: string): string =>
    prefixTerms.includes(term) ? buildPrefixOperand(term, weight) : buildWholeOperand(term, weight);
  const longestTerms = terms
    .toSorted((first, second) => second.stems.join('').length - first.stems.join('').length)
    .slice(0, LOOKUP_TERM_COUNT);
  const accessory = terms.find(({ concept }) => concept?.kind === 'accessory');

  return {
    match: joinAll(terms.map((term) => buildOperand(term))),
    lookup: joinAll(longestTerms.map((term) => buildOperand(term))),
    wholeWords: joinAll(terms.map((term) => buildWholeOperand(term))),
    phrase: terms.map(({ stems, concept }) => `'${concept?.lexeme ?? stems[0]}'`).join(' <-> '),
    literal: joinAll(allTerms.flatMap(listWordLexemes).map((lexeme) => `'${lexeme}'`)),
    subject: joinAny((accessory ? [accessory] : terms).map((term) => buildOperand(term, 'A'))),
    wordCount: words.length,
  };
}
