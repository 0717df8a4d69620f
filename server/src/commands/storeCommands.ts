import { InvalidArgumentError, Option, type Command } from 'commander';

import { OperatorError } from '../lib/errors.js';
import { toMarketDate } from '../lib/marketDate.js';
import { CATEGORY_IDS, type CategoryId } from '../modules/catalog/categories.js';
import { redactUrl } from '../modules/feeds/redactUrl.js';
import { toHttpUrl } from '../modules/feeds/values/link.js';
import {
  addStore,
  listStores,
  updateStore,
  type StoreFields,
} from '../modules/stores/storeRegistry.js';
import type { CommandEnvironment } from './environment.js';
import { createEncodingOption } from './options.js';
import { formatTable } from './output.js';

const MAX_NAME_LENGTH = 100;
/** The value that clears an optional field. */
const NONE = 'none';

interface StoreOptions {
  name?: string;
  logoUrl?: string;
  feedUrl?: string;
  defaultCategory?: CategoryId | typeof NONE;
  affiliate?: boolean;
  encoding?: string;
  enable?: true;
}

function parseNameArgument(text: string): string {
  const name = text.trim();
  if (name !== '' && name.length <= MAX_NAME_LENGTH) return name;
  throw new InvalidArgumentError(`Expected 1 to ${MAX_NAME_LENGTH} characters.`);
}

// Not a commander argument parser, whose error would print the URL with its API key.
function parseUrlOption(flag: string, text: string | undefined): string | null | undefined {
  if (text === undefined) return undefined;
  if (text === NONE) return null;
  const url = toHttpUrl(text.trim());
  if (url === null) throw new OperatorError(`${flag} must be an http(s) URL, or "${NONE}"`);
  return url;
}

function toStoreFields(options: StoreOptions): StoreFields {
  return {
    name: options.name,
    logoUrl: parseUrlOption('--logo-url', options.logoUrl),
    feedUrl: parseUrlOption('--feed-url', options.feedUrl),
    defaultCategoryId: options.defaultCategory === NONE ? null : options.defaultCategory,
    isAffiliate: options.affiliate,
    encoding: options.encoding,
    isEnabled: options.enable,
  };
}

function addStoreOptions(
  command: Command,
  { isNameRequired }: { isNameRequired: boolean },
): Command {
  return command
    .addOption(
      new Option('--name <name>', 'the name that shoppers see')
        .argParser(parseNameArgument)
        .makeOptionMandatory(isNameRequired),
    )
    .option('--logo-url <url>', `http(s) URL of the logo, or "${NONE}"`)
    .option('--feed-url <url>', `http(s) URL that the worker imports daily, or "${NONE}"`)
    .addOption(
      new Option('--default-category <id>', 'category of the rows that name no known one').choices([
        ...CATEGORY_IDS,
        NONE,
      ]),
    )
    .option('--affiliate', "the store's links are affiliate links")
    .addOption(createEncodingOption("text encoding of the store's files (at first utf-8)"));
}

export function addStoreCommands(
  program: Command,
  { withContext, printLine }: CommandEnvironment,
): void {
  const stores = program.command('stores').description('register and manage stores');

  addStoreOptions(stores.command('add <storeId>'), { isNameRequired: true })
    .description('register a store')
    .action((storeId: string, options: StoreOptions & { name: string }) =>
      withContext(async (context) => {
        await addStore(context, storeId, { ...toStoreFields(options), name: options.name });
        printLine(`Added store ${storeId}`);
      }),
    );

  addStoreOptions(stores.command('update <storeId>'), { isNameRequired: false })
    .description('change the given fields of a store')
    .option('--no-affiliate', "the store's links are not affiliate links")
    .option('--enable', 'enable a disabled store')
    .action((storeId: string, options: StoreOptions) =>
      withContext(async (context) => {
        await updateStore(context, storeId, toStoreFields(options));
        printLine(`Updated store ${storeId}`);
      }),
    );

  stores
    .command('disable <storeId>')
    .description('stop importing and listing a store, keeping its history')
    .action((storeId: string) =>
      withContext(async (context) => {
        await updateStore(context, storeId, { isEnabled: false });
        printLine(`Disabled store ${storeId}; "stores update ${storeId} --enable" enables it`);
      }),
    );

  stores
    .command('list')
    .description('list the stores, with feed URLs redacted')
    .action(() =>
      withContext(async (context) => {
        const rows = (await listStores(context)).map((store) => [
          store.id,
          store.isEnabled ? 'enabled' : 'disabled',
          store.lastImportedAt
            ? toMarketDate(store.lastImportedAt, context.market.timeZone)
            : 'never',
          store.feedUrl ? redactUrl(store.feedUrl) : '-',
          store.encoding,
          store.defaultCategoryId ?? '-',
          store.isAffiliate ? 'yes' : 'no',
          store.name,
        ]);
        // The name comes last, where right-to-left text cannot reorder other columns.
        const header = [
          'ID',
          'STATE',
          'IMPORTED',
          'FEED',
          'ENCODING',
          'CATEGORY',
          'AFFILIATE',
          'NAME',
        ];
        formatTable([header, ...rows]).forEach(printLine);
      }),
    );
}
