import type { Command } from 'commander';

import type { MarketDate } from '../lib/marketDate.js';
import { importFeedFile } from '../modules/feeds/importFeedFile.js';
import type { ImportResult } from '../modules/imports/importFeed.js';
import type { CommandEnvironment } from './environment.js';
import {
  createDateOrderOption,
  createEncodingOption,
  parseDateArgument,
  resolveLocation,
  type FileOptions,
} from './options.js';
import { formatRejections } from './output.js';

interface FeedImportOptions extends FileOptions {
  date?: MarketDate;
  dryRun?: true;
  force?: true;
  json?: true;
}

function formatJson(result: ImportResult): string {
  return JSON.stringify({
    rowCount: result.rowCount,
    importedCount: result.importedCount,
    rejectedCount: result.rejectedCount,
    deferredCount: result.deferredCount,
    unavailableCount: result.unavailableCount,
    alertCount: result.alertCount,
    rejections: result.rejections.map(({ rowNumber, id, reason }) => ({ rowNumber, id, reason })),
  });
}

function formatSummary(result: ImportResult): string[] {
  return [
    `Imported ${result.importedCount} of ${result.rowCount} rows`,
    `  rejected rows:    ${result.rejectedCount}`,
    `  deferred prices:  ${result.deferredCount}`,
    `  now unavailable:  ${result.unavailableCount}`,
    `  alerts:           ${result.alertCount}`,
    ...formatRejections(result),
  ];
}

export function addFeedCommands(program: Command, environment: CommandEnvironment): void {
  const { withContext, withProgress, printLine, workingDirectory } = environment;
  program
    .command('feeds')
    .description("import stores' feeds")
    .command('import')
    .description("import one day's prices and create their alerts")
    .argument('<storeId>')
    .argument('[location]', "a file or an http(s) URL (default: the store's feed URL)")
    .option('--date <YYYY-MM-DD>', 'the day of the prices (default: today)', parseDateArgument)
    .option('--dry-run', 'report the result and save nothing')
    .option('--force', 'import even if most rows are rejected or most products disappear')
    .option('--json', 'print only the result, as JSON')
    .addOption(createEncodingOption("text encoding of this file (default: the store's)"))
    .addOption(createDateOrderOption())
    .action((storeId: string, location: string | undefined, options: FeedImportOptions) =>
      withContext(async (context) => {
        const result = await withProgress((onProgress) =>
          importFeedFile(context, {
            storeId,
            location: location && resolveLocation(location, workingDirectory),
            date: options.date,
            isDryRun: options.dryRun,
            isForced: options.force,
            encoding: options.encoding,
            dateOrder: options.dateOrder,
            onProgress,
          }),
        );
        if (options.json) return printLine(formatJson(result));
        if (options.dryRun) printLine('Dry run: nothing was saved');
        formatSummary(result).forEach(printLine);
      }),
    );
}
