import type { Command } from 'commander';

import { saveCoupons } from '../modules/coupons/saveCoupons.js';
import { openSource } from '../modules/feeds/openSource.js';
import { readCoupons } from '../modules/feeds/readCoupons.js';
import type { CommandEnvironment } from './environment.js';
import {
  createDateOrderOption,
  createEncodingOption,
  resolveLocation,
  type FileOptions,
} from './options.js';
import { assertSomeRowAccepted, formatRejections } from './output.js';

export function addCouponCommands(program: Command, environment: CommandEnvironment): void {
  const { withContext, withProgress, printLine, workingDirectory } = environment;
  program
    .command('coupons')
    .description('publish coupons')
    .command('import')
    .description('add coupons, and update those with a known store and code')
    .argument('<file>', 'a table of store_id,code,description_ar,starts_at,expires_at')
    .addOption(createEncodingOption('text encoding of this file (default: utf-8)'))
    .addOption(createDateOrderOption())
    .action((file: string, { encoding = 'utf-8', dateOrder }: FileOptions) =>
      withContext(async (context) => {
        const result = await withProgress((onProgress) => {
          const bytes = openSource(resolveLocation(file, workingDirectory), { onProgress });
          const options = { market: context.market, encoding, dateOrder };
          return saveCoupons(context, readCoupons(bytes, options));
        });
        printLine(`Imported ${result.importedCount} of ${result.rowCount} rows`);
        formatRejections(result).forEach(printLine);
        assertSomeRowAccepted(result);
      }),
    );
}
