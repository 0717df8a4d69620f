import { asc, desc, eq, sql, type SQL } from 'drizzle-orm';

import type { DealSort } from '../catalog/catalogContract.js';
import { getSortOrder } from '../catalog/productFilters.js';
import { documents, matchesText } from './matching.js';
import type { TextQuery } from './textQuery.js';

export type SearchSort = DealSort | 'relevance';

interface Ranking {
  /** Conditions on the query, most important first. A result that meets one comes earlier. */
  criteria: SQL[];
  /** Orders the results that meet the same criteria. Equals an index of `search_documents`. */
  indexOrder: SQL[];
}

const RELEVANCE_INDEX_ORDER = [
  // A one-word title is the exact title of a one-word query.
  desc(documents.isOneWord),
  desc(documents.inStock),
  // The price's magnitude separates products from accessories that the spelling table lacks.
  desc(documents.priceDigitCount),
  asc(documents.wordCount),
  desc(documents.discountPct),
  asc(documents.id),
];

function listRelevanceCriteria(textQuery: TextQuery): SQL[] {
  const { wordCount, isUnfinished, literal, wholeWords, subject, phrase } = textQuery;
  if (isUnfinished) return [matchesText(subject)];
  if (wordCount === 1) return [wholeWords, subject].map(matchesText);
  const isExactTitle = sql`(${eq(documents.wordCount, wordCount)} and ${matchesText(literal)})`;
  return [isExactTitle, ...[wholeWords, subject, phrase].map(matchesText)];
}

export function getRanking(textQuery: TextQuery, sort: SearchSort): Ranking {
  return sort === 'relevance'
    ? { criteria: listRelevanceCriteria(textQuery), indexOrder: RELEVANCE_INDEX_ORDER }
    : { criteria: [], indexOrder: getSortOrder(sort) };
}
