import type { Command } from 'commander';

import { reindexAllTitles } from '../modules/search/searchIndex.js';
import type { CommandEnvironment } from './environment.js';

export function addSearchCommands(program: Command, environment: CommandEnvironment): void {
  program
    .command('search')
    .description('maintain the search index')
    .command('reindex')
    .description('index every title again, after a change to the spellings or word rules')
    .action(() =>
      environment.withContext(async ({ database }) => {
        await reindexAllTitles(database);
        environment.printLine('The search index is up to date');
      }),
    );
}
