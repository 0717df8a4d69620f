import { Command } from 'commander';

import { escapeControlCharacters } from '../lib/terminalText.js';
import { assertMarketCurrency } from '../modules/imports/marketCurrency.js';
import { addCouponCommands } from './couponCommands.js';
import type { CommandEnvironment } from './environment.js';
import { addFeedCommands } from './feedCommands.js';
import { addHistoryCommands } from './historyCommands.js';
import { addImportCommands } from './importCommands.js';
import { addSearchCommands } from './searchCommands.js';
import { addStoreCommands } from './storeCommands.js';

export function createProgram(baseEnvironment: CommandEnvironment): Command {
  const program = new Command('laqta').description("Laqta's operator commands");

  program
    .command('migrate')
    .description('create or update the tables in DATABASE_URL')
    .action(() =>
      baseEnvironment.withContext(async ({ database }) => {
        // Loaded on demand, to keep the job queue out of every other command's start-up.
        const { migrateDatabase } = await import('../db/migrate.js');
        await migrateDatabase(database);
        baseEnvironment.printLine('The database is up to date');
      }),
    );

  const environment: CommandEnvironment = {
    ...baseEnvironment,
    printLine: (line) => baseEnvironment.printLine(escapeControlCharacters(line)),
    withContext: (operation) =>
      baseEnvironment.withContext(async (context) => {
        await assertMarketCurrency(context);
        await operation(context);
      }),
  };
  addStoreCommands(program, environment);
  addFeedCommands(program, environment);
  addHistoryCommands(program, environment);
  addCouponCommands(program, environment);
  addImportCommands(program, environment);
  addSearchCommands(program, environment);
  return program;
}
