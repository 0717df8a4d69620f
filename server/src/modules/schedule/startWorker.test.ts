import type { ServerResponse } from 'node:http';

import { sql } from 'drizzle-orm';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { addStore, importDays, repeatDays, STORE_ID } from '../../../test/catalogFactories.js';
import { buildCsvFeed } from '../../../test/feedFiles.js';
import { startLoopbackServer } from '../../../test/loopbackServer.js';
import { setUpTestContext } from '../../../test/testContext.js';
import { broadcasts } from '../../db/schema/notifications.js';
import { imports } from '../../db/schema/stores.js';
import { startWorker } from './startWorker.js';

const context = setUpTestContext();
const WAIT_OPTIONS = { timeout: 30_000 };

async function startTestWorker() {
  const worker = await startWorker(context, { DATABASE_URL: context.databaseUrl, IMPORT_HOUR: 6 });
  onTestFinished(() => worker.stop());
  return worker;
}

function waitUntilJobCount(expectedCount: number) {
  // That task waits for the lock of a store that is being imported.
  const isCounted = sql`task_identifier <> 'refresh_expired_deals'`;
  return vi.waitUntil(
    async () =>
      (await context.database.$count(sql`graphile_worker.jobs`, isCounted)) === expectedCount,
    WAIT_OPTIONS,
  );
}

function listImports() {
  return context.database.select().from(imports).orderBy(imports.storeId);
}

/** Adds a store whose downloads wait until the test ends their responses. */
async function addSlowStore() {
  const responses: ServerResponse[] = [];
  const feedUrl = await startLoopbackServer((_, response) => responses.push(response));
  await addStore(context, { feedUrl });
  return responses;
}

async function addFailingStore(storeId: string, path = '/') {
  const origin = await startLoopbackServer((_, response) => response.writeHead(503).end());
  await addStore(context, { id: storeId, feedUrl: origin + path });
}

async function importGenuineDeal() {
  await importDays(context, [...repeatDays(8, { price: 500 }), { price: 400 }]);
}

describe('startWorker', () => {
  it('imports a store although another one fails', async () => {
    await addFailingStore('broken');
    const feedUrl = await startLoopbackServer((_, response) => response.end(buildCsvFeed(3)));
    await addStore(context, { feedUrl });

    await startTestWorker();
    await waitUntilJobCount(0);

    expect(await listImports()).toMatchObject([
      { storeId: 'broken', failureMessage: expect.stringContaining('HTTP 503') },
      { storeId: STORE_ID, importedCount: 3 },
    ]);
  });

  it('logs a failed import without the path of the feed URL', async () => {
    await addFailingStore('broken', '/apikey/secret');

    await startTestWorker();
    await waitUntilJobCount(0);

    expect(context.logLines.join()).toContain('Feed import failed');
    expect(context.logLines.join()).not.toContain('secret');
  });

  it('imports once when a second worker starts during the import', async () => {
    const responses = await addSlowStore();
    await startTestWorker();
    await vi.waitUntil(() => responses.length > 0, WAIT_OPTIONS);

    await startTestWorker();
    await waitUntilJobCount(1);
    responses[0]!.end(buildCsvFeed(3));
    await waitUntilJobCount(0);

    expect(await listImports()).toMatchObject([{ importedCount: 3 }]);
  });

  it('imports a store whose job a killed worker left locked', async () => {
    const feedUrl = await startLoopbackServer((_, response) => response.end(buildCsvFeed(3)));
    await addStore(context, { feedUrl });
    await context.database.execute(sql`
      select graphile_worker.add_job('import_store', job_key => ${`import_store:${STORE_ID}`})`);
    await context.database.execute(sql`
      update graphile_worker._private_jobs set locked_at = now(), locked_by = 'killed'`);

    await startTestWorker();
    await waitUntilJobCount(1);

    expect(await listImports()).toMatchObject([{ importedCount: 3 }]);
  });

  it('finishes a running import before it stops', async () => {
    const responses = await addSlowStore();
    const worker = await startTestWorker();
    await vi.waitUntil(() => responses.length > 0, WAIT_OPTIONS);

    const stopped = worker.stop();
    responses[0]!.end(buildCsvFeed(3));
    await stopped;

    expect(await listImports()).toMatchObject([{ importedCount: 3 }]);
  });

  it("creates the day's broadcasts once every store is imported", async () => {
    await importGenuineDeal();

    await startTestWorker();
    await waitUntilJobCount(0);

    expect(await context.database.$count(broadcasts)).toBe(2);
  });

  it('withholds the broadcasts while a store awaits a retry', async () => {
    await importGenuineDeal();
    await addFailingStore('broken');

    await startTestWorker();
    await waitUntilJobCount(0);

    expect(await context.database.$count(broadcasts)).toBe(0);
  });
});
