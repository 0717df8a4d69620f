import { findConcept, MAX_SPELLING_WORD_COUNT, SPELLING_STEMS, type Concept } from './concepts.js';
import { toStem } from './words.js';

/** One word of a title or query, or the several words of one spelling such as لاب توب. */
export interface Term {
  /** The first word, with its article or preposition. */
  word: string;
  stems: string[];
  concept?: Concept;
  /** Whether `word` has ل, ب or و before the concept's spelling. */
  hasPreposition?: boolean;
}

export const STOP_WORDS = new Set('من مع في علي الي او و ل ب for with and the of'.split(' '));

/** A shorter remainder is too often a coincidence: بديل is not ب and ديل. */
const PREPOSITION = /^[لبو](?=.{4})/;

export function isStopWord({ word, concept }: Term): boolean {
  return !concept && STOP_WORDS.has(word);
}

/** Reads the term that starts at `word`, preferring the longest known spelling. */
function readTerm(word: string, [stem = word, ...nextStems]: string[]): Term {
  // للابتوب is ل and لابتوب, although it looks like لل and ابتوب.
  const remainder = word.startsWith('لل') ? word.slice(1) : word.replace(PREPOSITION, '');
  const reading = [stem, remainder].find((candidate) => SPELLING_STEMS.has(candidate));
  for (let nextCount = nextStems.length; reading && nextCount >= 0; nextCount -= 1) {
    const otherStems = nextStems.slice(0, nextCount);
    const concept = findConcept([reading, ...otherStems]);
    if (concept) {
      return { word, stems: [stem, ...otherStems], concept, hasPreposition: reading !== stem };
    }
  }
  return { word, stems: [stem] };
}

export function parseTerms(words: string[]): Term[] {
  const stems = words.map(toStem);
  const terms: Term[] = [];
  let nextIndex = 0;
  for (const [index, word] of words.entries()) {
    if (index < nextIndex) continue;
    const term = readTerm(word, stems.slice(index, index + MAX_SPELLING_WORD_COUNT));
    terms.push(term);
    nextIndex = index + term.stems.length;
  }
  return terms;
}

/** Returns a lexeme per word. A stop word's is marked, so that only an exact title matches it. */
export function listWordLexemes(term: Term): string[] {
  return isStopWord(term) ? [`-${term.word}`] : term.stems;
}

/** Returns the term for the kind of thing that `terms` describe: the case in آيفون 16 جراب. */
export function findMainItem(terms: Term[]): Term | undefined {
  const firstItem = terms.find(({ concept }) => concept && concept.kind !== 'modifier');
  if (firstItem?.concept?.kind !== 'device') return firstItem;
  return terms.find(({ concept }) => concept?.kind === 'accessory') ?? firstItem;
}
