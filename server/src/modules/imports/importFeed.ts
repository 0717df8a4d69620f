import { getToday, type Context } from '../../context.js';
import type { Transaction } from '../../db/client.js';
import { unwrapQueryError } from '../../db/errors.js';
import { imports, type Store } from '../../db/schema/stores.js';
import { toNoonInstant, type MarketDate } from '../../lib/marketDate.js';
import { createPriceAlerts } from '../alerts/priceAlerts.js';
import type { FeedItem, RowSource } from '../feeds/rowTypes.js';
import { getStore, lockStore } from '../stores/storeLookup.js';
import { applyFeed, type FeedResult } from './applyFeed.js';
import { assertImportDate } from './importGuards.js';
import { claimMarketCurrency } from './marketCurrency.js';

/** An import that takes longer is rolled back. The inbox's overlap relies on this bound. */
export const IMPORT_TIMEOUT_MS = 30 * 60_000;

interface FeedRequest {
  store: Store;
  /** The instant at which the feed's prices hold: now, or noon of an earlier `date`. */
  observedAt: Date;
  /** Aborts when the import times out. */
  signal: AbortSignal;
}

export interface ImportOptions {
  storeId: string;
  /** Defaults to today. */
  date?: MarketDate;
  isDryRun?: boolean;
  /** Overrides the guards against mass rejection and mass removal. */
  isForced?: boolean;
  /** Called once the store is locked. */
  openRows: (request: FeedRequest) => RowSource<FeedItem> | Promise<RowSource<FeedItem>>;
}

export interface ImportResult extends FeedResult {
  alertCount: number;
}

/** Thrown to roll a dry run back while keeping its result. */
class DryRunRollback extends Error {
  constructor(readonly result: ImportResult) {
    super('Dry run rolled back');
  }
}

async function runImport(
  context: Context,
  transaction: Transaction,
  options: ImportOptions,
): Promise<ImportResult> {
  const { clock, market } = context;
  const { storeId, isForced = false } = options;
  const store = await lockStore(transaction, storeId);
  await claimMarketCurrency(context, transaction);

  const startedAt = clock.getNow();
  const today = getToday(context);
  const date = options.date ?? today;
  assertImportDate(date, today, store, market.timeZone);
  const observedAt = date === today ? startedAt : toNoonInstant(date, market.timeZone);

  const signal = AbortSignal.timeout(IMPORT_TIMEOUT_MS);
  const run = { context, transaction, storeId, date, observedAt };
  const rows = await options.openRows({ store, observedAt, signal });
  const feedResult = await applyFeed(run, rows, { isForced, signal });
  const result = { ...feedResult, alertCount: await createPriceAlerts(run) };
  signal.throwIfAborted();

  if (options.isDryRun) throw new DryRunRollback(result);
  await transaction
    .insert(imports)
    .values({ ...result, storeId, date, startedAt, finishedAt: clock.getNow() });
  return result;
}

async function recordFailure(
  context: Context,
  options: ImportOptions,
  startedAt: Date,
  failure: unknown,
): Promise<void> {
  const cause = unwrapQueryError(failure);
  try {
    await context.database.insert(imports).values({
      storeId: options.storeId,
      date: options.date ?? getToday(context),
      startedAt,
      finishedAt: context.clock.getNow(),
      failureMessage: cause instanceof Error ? cause.message : String(cause),
    });
  } catch (error) {
    // The import's own failure is the one that the caller must see.
    context.logger.warn({ error, storeId: options.storeId }, 'Could not record a failed import');
  }
}

/** Imports one day's prices of a store in one transaction. A failure changes no product. */
export async function importFeed(context: Context, options: ImportOptions): Promise<ImportResult> {
  await getStore(context.database, options.storeId);
  const startedAt = context.clock.getNow();
  try {
    return await context.database.transaction((transaction) =>
      runImport(context, transaction, options),
    );
  } catch (error) {
    if (error instanceof DryRunRollback) return error.result;
    if (!options.isDryRun) await recordFailure(context, options, startedAt, error);
    throw error;
  }
}
