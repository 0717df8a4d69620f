import type { Command } from 'commander';

import { listRecentImports, type ImportRecord } from '../modules/stores/recentImports.js';
import { getStore } from '../modules/stores/storeLookup.js';
import type { CommandEnvironment } from './environment.js';
import { parseCountArgument } from './options.js';
import { formatTable } from './output.js';

const DEFAULT_LIMIT = 5;
const HEADER = [
  'STORE',
  'DATE',
  'STARTED (UTC)',
  'SECONDS',
  'ROWS',
  'IMPORTED',
  'REJECTED',
  'DEFERRED',
  'UNAVAILABLE',
  'ALERTS',
  'OUTCOME',
];

function toTableRow(record: ImportRecord): (string | number)[] {
  return [
    record.storeId,
    record.date,
    record.startedAt.toISOString().slice(0, 16),
    ((record.finishedAt.getTime() - record.startedAt.getTime()) / 1000).toFixed(1),
    record.rowCount,
    record.importedCount,
    record.rejectedCount,
    record.deferredCount,
    record.unavailableCount,
    record.alertCount,
    record.failureMessage === null ? 'succeeded' : `failed: ${record.failureMessage}`,
  ];
}

export function addImportCommands(
  program: Command,
  { withContext, printLine }: CommandEnvironment,
): void {
  program
    .command('imports')
    .description('review past imports')
    .command('list')
    .description('list the recent imports of each store, with outcome and counts')
    .argument('[storeId]', 'only this store')
    .option('--limit <count>', 'imports per store', parseCountArgument, DEFAULT_LIMIT)
    .action((storeId: string | undefined, { limit }: { limit: number }) =>
      withContext(async (context) => {
        if (storeId !== undefined) await getStore(context.database, storeId);
        const records = await listRecentImports(context, { storeId, limit });
        formatTable([HEADER, ...records.map(toTableRow)]).forEach(printLine);
      }),
    );
}
