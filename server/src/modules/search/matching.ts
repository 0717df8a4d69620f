import { eq, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { searchDocuments } from '../../db/schema/search.js';
import { stores } from '../../db/schema/stores.js';
import type { TextQuery } from './textQuery.js';

/** Named `products`, so that the filters and sorts of Deals apply to its copied columns. */
export const documents = alias(searchDocuments, 'products');

export function matchesText(tsquery: string | SQL): SQL {
  return sql`${documents.lexemes} @@ ${tsquery}::tsquery`;
}

/** Whether a document matches, and is an available product of an enabled store. */
export function isSearchResult({
  lookup,
  match,
}: Record<keyof Pick<TextQuery, 'lookup' | 'match'>, string | SQL>): SQL {
  // `is true` keeps `match` out of the index scan, which would read every entry of every prefix.
  const matchesOtherTerms = lookup === match ? sql`true` : sql`(${matchesText(match)}) is true`;
  return sql`${matchesText(lookup)} and ${matchesOtherTerms} and ${documents.isAvailable}
    and ${documents.storeId} not in (select ${stores.id} from ${stores} where ${eq(stores.isEnabled, false)})`;
}
