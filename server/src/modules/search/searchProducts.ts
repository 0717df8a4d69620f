import { and, asc, count, desc, eq, sql, type SQL } from 'drizzle-orm';

import type { Database } from '../../db/client.js';
import { products } from '../../db/schema/products.js';
import { stores } from '../../db/schema/stores.js';
import type { DealSort, ProductListQuery } from '../catalog/catalogContract.js';
import { getSortOrder, matchesFilters } from '../catalog/productFilters.js';
import { productColumns, type ProductRecord } from '../catalog/productResponse.js';
import { correctQuery } from './correction.js';
import { documents, isSearchResult, matchesText } from './matching.js';
import { buildTextQuery, type TextQuery } from './textQuery.js';
import { splitWords } from './words.js';

type SearchRequest = ProductListQuery & { q: string; sort: DealSort | 'relevance' };

function getRelevanceOrder(textQuery: TextQuery): SQL[] {
  const { literal, wordCount, wholeWords, subject, phrase } = textQuery;
  const isExactTitle = sql`(${eq(documents.wordCount, wordCount)} and ${matchesText(literal)})`;
  const priceMagnitude = sql`floor(log(${documents.currentPrice}::float8 + 1))`;
  return [
    desc(isExactTitle),
    desc(matchesText(wholeWords)),
    desc(matchesText(subject)),
    desc(matchesText(phrase)),
    desc(documents.inStock),
    // Separates products from the accessories that the spelling table does not know.
    desc(priceMagnitude),
    asc(documents.wordCount),
    desc(documents.discountPct),
    asc(documents.id),
  ];
}

async function listResults(
  database: Database,
  textQuery: TextQuery,
  request: SearchRequest,
): Promise<ProductRecord[]> {
  const { sort, page, pageSize } = request;
  const pageIds = database
    .select({ id: documents.id })
    .from(documents)
    .where(and(isSearchResult(textQuery), matchesFilters(request)))
    .orderBy(...(sort === 'relevance' ? getRelevanceOrder(textQuery) : getSortOrder(sort)))
    .limit(pageSize + 1)
    .offset((page - 1) * pageSize);
  return database
    .select(productColumns)
    .from(sql`unnest(array(${pageIds})) with ordinality as result(id, number)`)
    .innerJoin(products, eq(products.id, sql`result.id`))
    .innerJoin(stores, eq(stores.id, products.storeId))
    .orderBy(sql`result.number`);
}

async function hasResults(database: Database, textQuery: TextQuery): Promise<boolean> {
  // With LIMIT 1 the planner would scan the table for a match that may not exist.
  const [result] = await database
    .select({ resultCount: count() })
    .from(documents)
    .where(isSearchResult(textQuery));
  return Boolean(result?.resultCount);
}

/** Returns one page of results, and one more record when another page follows. */
export async function searchProducts(
  database: Database,
  request: SearchRequest,
): Promise<ProductRecord[]> {
  const words = splitWords(request.q);
  if (words.length === 0) return [];
  const textQuery = buildTextQuery(words);
  const records = await listResults(database, textQuery, request);
  // A page that a filter or its number empties is no sign of a spelling mistake.
  if (records.length > 0 || (await hasResults(database, textQuery))) return records;

  const correctedQuery = await correctQuery(database, words);
  return correctedQuery ? listResults(database, correctedQuery, request) : [];
}
