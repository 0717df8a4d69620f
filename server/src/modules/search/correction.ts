import { sql } from 'drizzle-orm';

import type { Database } from '../../db/client.js';
import { isAnyOf } from '../../db/conditions.js';
import { searchDocuments, searchWords } from '../../db/schema/search.js';
import { findConcept, SPELLING_STEMS } from './concepts.js';
import { documents, isSearchResult } from './matching.js';
import { STOP_WORDS } from './terms.js';
import { buildTextQuery, type TextQuery } from './textQuery.js';
import { toStem } from './words.js';

const ARABIC_LETTERS = [...'ابتثجحخدذرزسشصضطظعغفقكلمنهويء'];
const LATIN_LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];

const MAX_CANDIDATE_COUNT = 100;
/** Counting stops here: any candidate with this many results is a good one. */
const MAX_COUNTED_RESULTS = 200;

/** A two-letter word is one edit away from many others, so it needs a query of this many words. */
const MIN_CONTEXT_WORD_COUNT = 4;

/** A wrong digit is another product, so numbers are never corrected. */
export function isCorrectable(word: string): boolean {
  return /^(?:[a-z]{2,}|[ء-ي]{2,})$/.test(word);
}

/** Returns the strings that differ from `word` by one wrong, missing, extra or swapped letter. */
function listEdits(word: string): string[] {
  const letters = /^[a-z]/.test(word) ? LATIN_LETTERS : ARABIC_LETTERS;
  const edits = new Set<string>();
  for (let index = 0; index <= word.length; index += 1) {
    const [start, end] = [word.slice(0, index), word.slice(index)];
    edits.add(start + end.slice(1));
    edits.add(start + end.charAt(1) + end.charAt(0) + end.slice(2));
    for (const letter of letters) {
      edits.add(start + letter + end.slice(1));
      edits.add(start + letter + end);
    }
  }
  edits.delete(word);
  return [...edits];
}

/** Returns a test of whether one of `words` occurs in a title or in the spelling table. */
async function loadVocabulary(
  database: Database,
  words: string[],
): Promise<(word: string) => boolean> {
  const rows = await database
    .selectDistinct({ word: searchWords.word })
    .from(searchWords)
    .where(isAnyOf(searchWords.word, words.map(toStem)));
  const titleStems = new Set(rows.map(({ word }) => word));
  return (word) => titleStems.has(toStem(word)) || SPELLING_STEMS.has(toStem(word));
}

/** Returns the copies of `words` in which one word is replaced by a known word one edit away. */
async function listCandidates(database: Database, words: string[]): Promise<string[][]> {
  const correctableWords = [...new Set(words)]
    .filter(isCorrectable)
    .filter((word) => !STOP_WORDS.has(word))
    .filter((word) => word.length > 2 || words.length >= MIN_CONTEXT_WORD_COUNT);
  const isKnownWord = await loadVocabulary(database, correctableWords);
  const unknownWords = correctableWords.filter((word) => !isKnownWord(word));
  // When every word is known, the mistake may have turned one word into another. A brand or
  // product name is taken as meant: the catalog just lacks it.
  const suspectWords =
    unknownWords.length > 0
      ? unknownWords
      : correctableWords.filter((word) => !findConcept([toStem(word)]));

  const replacements = suspectWords.flatMap((word) =>
    listEdits(word).map((edit) => ({ word, edit })),
  );
  const isKnownEdit = await loadVocabulary(
    database,
    replacements.map(({ edit }) => edit),
  );
  return replacements
    .filter(({ edit }) => isKnownEdit(edit))
    .slice(0, MAX_CANDIDATE_COUNT)
    .map(({ word, edit }) => words.with(words.indexOf(word), edit));
}

/** Returns the one-letter correction of `words` with the most results, if there is one. */
export async function correctQuery(
  database: Database,
  words: string[],
): Promise<TextQuery | undefined> {
  const candidates = (await listCandidates(database, words)).map(buildTextQuery);
  if (candidates.length <= 1) return candidates[0];
  const { rows } = await database.execute<{ number: number }>(sql`
    select number::integer
    from unnest(
      ${sql.param(candidates.map(({ lookup }) => lookup))}::tsquery[],
      ${sql.param(candidates.map(({ match }) => match))}::tsquery[]
    ) with ordinality as candidate(lookup, match, number)
    cross join lateral (
      select from ${searchDocuments} as ${documents}
      where ${isSearchResult({ lookup: sql`candidate.lookup`, match: sql`candidate.match` })}
      limit ${MAX_COUNTED_RESULTS}
    ) as result
    group by number order by count(*) desc, number limit 1`);
  return rows[0] && candidates[rows[0].number - 1];
}
