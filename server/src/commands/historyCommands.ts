import type { Command } from 'commander';

import type { MarketDate } from '../lib/marketDate.js';
import { openSource } from '../modules/feeds/openSource.js';
import { readHistory } from '../modules/feeds/readHistory.js';
import { deletePricePoint } from '../modules/imports/deletePricePoint.js';
import { importHistory } from '../modules/imports/importHistory.js';
import { getStore } from '../modules/stores/storeLookup.js';
import type { CommandEnvironment } from './environment.js';
import {
  createDateOrderOption,
  createEncodingOption,
  parseDateArgument,
  resolveLocation,
  type FileOptions,
} from './options.js';
import { assertSomeRowAccepted, formatRejections } from './output.js';

export function addHistoryCommands(program: Command, environment: CommandEnvironment): void {
  const { withContext, withProgress, printLine, workingDirectory } = environment;
  const history = program.command('history').description('backfill and correct price histories');

  history
    .command('import')
    .description("backfill a store's known products; creates no alerts")
    .argument('<storeId>')
    .argument('<file>', "a table of id,date,price[,availability], with the feed's ids")
    .addOption(createEncodingOption("text encoding of this file (default: the store's)"))
    .addOption(createDateOrderOption())
    .action((storeId: string, file: string, { encoding, dateOrder }: FileOptions) =>
      withContext(async (context) => {
        const store = await getStore(context.database, storeId);
        const result = await withProgress((onProgress) => {
          const bytes = openSource(resolveLocation(file, workingDirectory), { onProgress });
          const options = {
            market: context.market,
            encoding: encoding ?? store.encoding,
            dateOrder,
          };
          return importHistory(context, storeId, readHistory(bytes, options));
        });
        printLine(`Imported ${result.importedCount} of ${result.rowCount} rows`);
        printLine(`  out of stock, no point: ${result.outOfStockCount}`);
        printLine(`  rejected rows:          ${result.rejectedCount}`);
        formatRejections(result).forEach(printLine);
        assertSomeRowAccepted(result);
      }),
    );

  history
    .command('delete')
    .description('remove a wrong price point')
    .argument('<productId>', "the API's id of the product, as in a shared link")
    .argument('<date>', 'YYYY-MM-DD', parseDateArgument)
    .action((productId: string, date: MarketDate) =>
      withContext(async (context) => {
        await deletePricePoint(context, productId, date);
        printLine(`Deleted the price of product ${productId} on ${date}`);
      }),
    );
}
