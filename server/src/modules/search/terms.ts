import { findConcept, MAX_SPELLING_WORD_COUNT, SPELLING_STEMS, type Concept } from './concepts.js';
import { toStem } from './words.js';

/** One word of a title or query, or the several words of one spelling such as لاب توب. */
export interface Term {
  /** The first word, with its article or preposition. */
  word: string;
  stems: string[];
  concept?: Concept;
}

const STOP_WORDS = new Set('من مع في علي الي او و ل ب for with and the of'.split(' '));

/** A shorter remainder is too often a coincidence: بديل is not ب and ديل. */
const PREPOSITION = /^[لبو](?=.{4})/;

export function isStopWord({ word, concept }: Term): boolean {
  return !concept && STOP_WORDS.has(word);
}

/** Returns the stems that `word` may stand for: لايفون may be ل and ايفون. */
function listReadings(word: string): string[] {
  const remainder = word.replace(word.startsWith('لل') ? 'ل' : PREPOSITION, '');
  return remainder !== word && SPELLING_STEMS.has(remainder)
    ? [toStem(word), remainder]
    : [toStem(word)];
}

/** Reads the term that starts at `word`, preferring the longest known spelling. */
function readTerm(word: string, nextStems: string[]): Term {
  const readings = listReadings(word).filter((stem) => SPELLING_STEMS.has(stem));
  for (const reading of readings) {
    for (let nextCount = nextStems.length; nextCount >= 0; nextCount -= 1) {
      const otherStems = nextStems.slice(0, nextCount);
      const concept = findConcept([reading, ...otherStems]);
      if (concept) return { word, stems: [toStem(word), ...otherStems], concept };
    }
  }
  return { word, stems: [toStem(word)] };
}

export function parseTerms(words: string[]): Term[] {
  const stems = words.map(toStem);
  const terms: Term[] = [];
  let nextIndex = 0;
  for (const [index, word] of words.entries()) {
    if (index < nextIndex) continue;
    const term = readTerm(word, stems.slice(index + 1, index + MAX_SPELLING_WORD_COUNT));
    terms.push(term);
    nextIndex = index + term.stems.length;
  }
  return terms;
}

/** Returns a lexeme per word. A stop word's is marked, so that only an exact title matches it. */
export function listWordLexemes(term: Term): string[] {
  return isStopWord(term) ? [`-${term.word}`] : term.stems;
}
