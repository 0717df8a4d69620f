import { and, count, desc, eq, gte, sql, type SQLWrapper } from 'drizzle-orm';

import type { Database } from '../../db/client.js';
import { products } from '../../db/schema/products.js';
import { stores } from '../../db/schema/stores.js';
import type { ProductListQuery } from '../catalog/catalogContract.js';
import { matchesFilters } from '../catalog/productFilters.js';
import { productColumns, type ProductRecord } from '../catalog/productResponse.js';
import { correctQuery } from './correction.js';
import { documents, DOCUMENTS_ALIAS, isSearchResult } from './matching.js';
import { getRanking, type SearchSort } from './ranking.js';
import { buildTextQuery, type TextQuery } from './textQuery.js';
import { splitWords } from './words.js';

type SearchRequest = ProductListQuery & { q: string; sort: SearchSort };

/** How many documents a one-word query reads in index order before it ranks all its matches. */
export const LEADING_DOCUMENT_COUNT = 1500;

/** Loads the products of the requested page of `orderedIds`, a query without LIMIT. */
async function loadPage(
  database: Database,
  orderedIds: SQLWrapper,
  { page, pageSize }: SearchRequest,
): Promise<ProductRecord[]> {
  const pageIds = sql`${orderedIds.getSQL()} limit ${pageSize + 1} offset ${(page - 1) * pageSize}`;
  return database
    .select(productColumns)
    .from(sql`unnest(array(${pageIds})) with ordinality as result(id, number)`)
    .innerJoin(products, eq(products.id, sql`result.id`))
    .innerJoin(stores, eq(stores.id, products.storeId))
    .orderBy(sql`result.number`);
}

async function listResults(
  database: Database,
  textQuery: TextQuery,
  request: SearchRequest,
): Promise<ProductRecord[]> {
  const { criteria, indexOrder } = getRanking(textQuery, request.sort);
  const isResult = and(isSearchResult(textQuery), matchesFilters(request));

  // A common word or prefix has too many matches to rank. But the matches that meet all criteria
  // come first, in index order, so a page that the index's leading documents fill is exact.
  if (textQuery.wordCount === 1) {
    const leadingDocuments = database
      .select()
      .from(documents)
      .orderBy(...indexOrder)
      .limit(LEADING_DOCUMENT_COUNT)
      .as(DOCUMENTS_ALIAS);
    const leadingIds = database
      .select({ id: leadingDocuments.id })
      .from(leadingDocuments)
      .where(and(isResult, ...criteria))
      .orderBy(...indexOrder);
    const records = await loadPage(database, leadingIds, request);
    if (records.length > request.pageSize) return records;
  }

  const allIds = database
    .select({ id: documents.id })
    .from(documents)
    .where(isResult)
    // The first key is true for every result. It keeps the planner from walking a whole index in
    // search of matches that lie at its end, such as phone cases by highest price.
    .orderBy(gte(documents.wordCount, 0), ...criteria.map(desc), ...indexOrder);
  return loadPage(database, allIds, request);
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
