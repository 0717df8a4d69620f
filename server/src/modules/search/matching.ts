import { sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { searchDocuments } from '../../db/schema/search.js';
import { stores } from '../../db/schema/stores.js';

/** A `tsquery` literal, or an expression that gives one. */
type Tsquery = string | SQL;

/** Under this name, the filters and sorts of Deals apply to the copied columns. */
export const DOCUMENTS_ALIAS = 'products';
export const documents = alias(searchDocuments, DOCUMENTS_ALIAS);

export function matchesText(tsquery: Tsquery): SQL {
  return sql`${documents.lexemes} @@ ${tsquery}::tsquery`;
}

const disabledStoreIds = sql`array(select ${stores.id} from ${stores} where not ${stores.isEnabled})`;

/** Whether a document matches, and is an available product of an enabled store. */
export function isSearchResult({ lookup, match }: { lookup: Tsquery; match: Tsquery }): SQL {
  // `is true` keeps `match` out of the index scan, which would read every entry of every prefix.
  const matchesOtherTerms = lookup === match ? sql`true` : sql`(${matchesText(match)}) is true`;
  return sql`${matchesText(lookup)} and ${matchesOtherTerms}
    and ${documents.isAvailable} and ${documents.storeId} <> all(${disabledStoreIds})`;
}
