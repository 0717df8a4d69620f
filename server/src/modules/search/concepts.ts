import {
  ACCESSORY_SPELLINGS,
  DEVICE_SPELLINGS,
  MODIFIER_SPELLINGS,
  PRODUCT_SPELLINGS,
} from './spellings.js';
import { splitWords, toStem } from './words.js';

/** One meaning with several spellings, such as iPhone and ايفون. */
export interface Concept {
  /** Starts with `=`, so that no word and no word prefix equals it. */
  lexeme: string;
  kind: 'device' | 'product' | 'accessory' | 'modifier';
}

function listSpellings(entries: string[], kind: Concept['kind']): [string, Concept][] {
  return entries.flatMap((entry) => {
    const spellings = entry.split(',').map((text) => splitWords(text).map(toStem).join(' '));
    const concept = { lexeme: `=${spellings[0]}`, kind };
    return spellings.map((spelling): [string, Concept] => [spelling, concept]);
  });
}

const CONCEPTS_BY_SPELLING = new Map([
  ...listSpellings(DEVICE_SPELLINGS, 'device'),
  ...listSpellings(PRODUCT_SPELLINGS, 'product'),
  ...listSpellings(ACCESSORY_SPELLINGS, 'accessory'),
  ...listSpellings(MODIFIER_SPELLINGS, 'modifier'),
]);
const SPELLINGS = [...CONCEPTS_BY_SPELLING.keys()];

export const MAX_SPELLING_WORD_COUNT = Math.max(
  ...SPELLINGS.map((spelling) => spelling.split(' ').length),
);

/** Every stem that occurs in a spelling. */
export const SPELLING_STEMS = new Set(SPELLINGS.flatMap((spelling) => spelling.split(' ')));

export function findConcept(stems: string[]): Concept | undefined {
  return CONCEPTS_BY_SPELLING.get(stems.join(' '));
}

/** Returns the concepts with a one-word spelling that starts with `prefix`. */
export function completeConcept(prefix: string): Concept[] {
  const concepts = SPELLINGS.filter(
    (spelling) => spelling.startsWith(prefix) && !spelling.includes(' '),
  ).flatMap((spelling) => CONCEPTS_BY_SPELLING.get(spelling) ?? []);
  return [...new Set(concepts)];
}
