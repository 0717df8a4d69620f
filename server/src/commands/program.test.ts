import { mkdtempSync } from 'node:fs';
import { rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, describe, expect, it } from 'vitest';

import { addStore, getProductId, STORE_ID } from '../../test/catalogFactories.js';
import { createCatalogQueries } from '../../test/catalogQueries.js';
import { buildCsvFeed } from '../../test/feedFiles.js';
import { startLoopbackServer } from '../../test/loopbackServer.js';
import { createTestApi } from '../../test/testApi.js';
import { setUpTestContext } from '../../test/testContext.js';
import { products } from '../db/schema/products.js';
import { getStore } from '../modules/stores/storeLookup.js';
import { createProgram } from './program.js';

const context = setUpTestContext();
const api = createTestApi(context);
const { listChartPrices } = createCatalogQueries(context, api);
const workingDirectory = mkdtempSync(join(tmpdir(), 'laqta-'));
afterAll(() => rm(workingDirectory, { recursive: true }));

/** Runs a command line, split at spaces, and returns its output. */
async function runCommand(commandLine: string) {
  const lines: string[] = [];
  const program = createProgram({
    withContext: (operation) => operation(context),
    withProgress: (operation) => operation(() => {}),
    printLine: (line) => lines.push(line),
    workingDirectory,
  });
  await program.parseAsync(commandLine.split(' '), { from: 'user' });
  return lines.join('\n');
}

async function runWithFile(commandLine: string, content: string | Uint8Array) {
  await addStore(context);
  await writeFile(join(workingDirectory, 'input.csv'), content);
  return runCommand(`${commandLine} input.csv`);
}

function importFeedText(content: string | Uint8Array, flags = '') {
  return runWithFile(`feeds import ${STORE_ID} ${flags}`.trim(), content);
}

describe('stores', () => {
  it('adds a store with its options', async () => {
    await runCommand(
      'stores add nakhla --name نخلة --affiliate --default-category home --encoding cp1256',
    );
    expect(await getStore(context.database, 'nakhla')).toMatchObject({
      name: 'نخلة',
      isAffiliate: true,
      defaultCategoryId: 'home',
      encoding: 'windows-1256',
    });
  });

  it('refuses to add a store twice', async () => {
    await addStore(context);
    await expect(runCommand(`stores add ${STORE_ID} --name نخلة`)).rejects.toThrow(
      'already exists',
    );
  });

  it('updates only the given fields', async () => {
    await addStore(context, { isAffiliate: true, feedUrl: 'https://store.example/feed' });
    await runCommand(`stores update ${STORE_ID} --feed-url none`);
    expect(await getStore(context.database, STORE_ID)).toMatchObject({
      feedUrl: null,
      isAffiliate: true,
    });
  });

  it('disables a store', async () => {
    await addStore(context);
    await runCommand(`stores disable ${STORE_ID}`);
    expect(await getStore(context.database, STORE_ID)).toMatchObject({ isEnabled: false });
  });

  it('enables a disabled store', async () => {
    await addStore(context, { isEnabled: false });
    await runCommand(`stores update ${STORE_ID} --enable`);
    expect(await getStore(context.database, STORE_ID)).toMatchObject({ isEnabled: true });
  });

  it('lists only the origin of a feed URL', async () => {
    await addStore(context, { feedUrl: 'https://user:secret@store.example/secret?key=secret' });
    const output = await runCommand('stores list');
    expect(output).toContain('https://store.example/…');
    expect(output).not.toContain('secret');
  });
});

describe('feeds import', () => {
  it('prints exactly the documented object with --json', async () => {
    const output = await importFeedText(buildCsvFeed(3).replace(',100,', ',0,'), '--json');
    expect(JSON.parse(output)).toEqual({
      rowCount: 3,
      importedCount: 2,
      rejectedCount: 1,
      deferredCount: 0,
      unavailableCount: 0,
      alertCount: 0,
      rejections: [{ rowNumber: 2, id: 'sku-1', reason: 'price "0" is zero' }],
    });
  });

  it('groups rejections by code, with three examples', async () => {
    const output = await importFeedText(buildCsvFeed(5, '0'), '--force');
    expect(output).toMatch(/non_positive_price: 5 rejected\n( {2}row .*\n){3} {2}and 2 more/);
  });

  it("prints no control character of the feed's text", async () => {
    const output = await importFeedText(buildCsvFeed(1, '\x1B[2J\x9B'), '--force');
    expect(output).toContain('\\u001b[2J\\u009b');
  });

  it('saves nothing with --dry-run', async () => {
    await importFeedText(buildCsvFeed(3), '--dry-run');
    expect(await context.database.$count(products)).toBe(0);
  });

  it("downloads the store's feed URL when no location is given", async () => {
    const feedUrl = await startLoopbackServer((_, response) => response.end(buildCsvFeed(3)));
    await addStore(context, { feedUrl });
    expect(await runCommand(`feeds import ${STORE_ID}`)).toContain('Imported 3 of 3 rows');
  });

  it('changes nothing when a feed of 900 products ends inside row 40, even with --force', async () => {
    await importFeedText(buildCsvFeed(900));
    const productsBefore = await context.database.select().from(products);
    context.advanceDays(1);
    const nextFeed = buildCsvFeed(900, '90');

    const result = importFeedText(nextFeed.slice(0, nextFeed.indexOf('/sku-39,')), '--force');

    await expect(result).rejects.toThrow('truncated: it ends inside row 40');
    expect(await context.database.select().from(products)).toEqual(productsBefore);
  });
});

describe('history', () => {
  it('backfills a product, reading dates in the given order', async () => {
    await importFeedText(buildCsvFeed(1));
    const history = 'id,date,price\nsku-1,02/01/2027,120\nsku-1,01/02/2027,110\n';
    await runWithFile(`history import ${STORE_ID} --date-order day-first`, history);
    expect(await listChartPrices()).toEqual([120, 110, 100]);
  });

  it('fails when every row is rejected', async () => {
    const result = runWithFile(
      `history import ${STORE_ID}`,
      'id,date,price\nunknown,2027-01-01,9\n',
    );
    await expect(result).rejects.toThrow('All 1 rows were rejected');
  });

  it('deletes a point', async () => {
    await importFeedText(buildCsvFeed(1, '60'), '--date 2027-02-28');
    await importFeedText(buildCsvFeed(1, '100'));
    await runCommand(`history delete ${await getProductId(context)} 2027-02-28`);
    expect(await listChartPrices()).toEqual([100]);
  });
});

describe('coupons import', () => {
  it('publishes a coupon', async () => {
    await runWithFile(
      'coupons import',
      `store_id,code,description_ar\n${STORE_ID},EID,خصم العيد\n`,
    );
    expect((await api.get('/coupons')).body.items).toMatchObject([{ code: 'EID' }]);
  });
});

describe('imports list', () => {
  it('lists the latest imports, newest first, with the cause of a failure', async () => {
    await importFeedText(buildCsvFeed(1));
    await importFeedText(buildCsvFeed(1));
    await expect(importFeedText('')).rejects.toThrow();

    const [, ...lines] = (await runCommand('imports list --limit 2')).split('\n');

    expect(lines).toEqual([
      expect.stringContaining('failed: The file is empty'),
      expect.stringContaining('succeeded'),
    ]);
  });
});
