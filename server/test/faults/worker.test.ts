import { describe, expect, it } from 'vitest';

import { STORE_ID } from '../catalogFactories.js';
import { holdTransaction, waitForBlockedQueries } from '../databaseLocks.js';
import { createPendingPush, watchProductAt } from '../deviceFactories.js';
import { buildCsvFeed } from '../feedFiles.js';
import { startLoopbackServer } from '../loopbackServer.js';
import { setUpFaultContext } from './faultContext.js';
import { startGateway, waitUntilPushesAreSent } from './gateway.js';
import { startProcess, startWorker } from './processes.js';

const context = setUpFaultContext();

/** Starts a worker, and returns once the gateway holds its first batch without an answer. */
async function startDelivery() {
  const device = await createPendingPush(context);
  const gateway = await startGateway();
  const worker = await startWorker(context.databaseUrl, gateway.url);
  return { device, gateway, worker, response: await gateway.waitForFirstResponse() };
}

describe('a worker in the middle of a delivery', () => {
  it('that is killed leaves the batch to the next worker, with the same ids', async () => {
    const { device, gateway, worker } = await startDelivery();

    await worker.sendSignal('SIGKILL');
    await startWorker(context.databaseUrl, gateway.url);
    await waitUntilPushesAreSent(context);

    expect(gateway.batches).toEqual([gateway.batches[0], gateway.batches[0]]);
    expect(await device.listInbox()).toMatchObject([{ isPushed: true }]);
  });

  it('that gets SIGTERM records the batch as accepted, and exits with 0', async () => {
    const { device, worker, response } = await startDelivery();

    const exitCode = worker.sendSignal('SIGTERM');
    await worker.waitForLogEntry('Finishing running jobs');
    response.end();

    expect(await exitCode).toBe(0);
    expect(await device.listInbox()).toMatchObject([{ isPushed: true }]);
  });
});

describe('a gateway', () => {
  it('that fails gets the same batch again', async () => {
    const { gateway, response } = await startDelivery();

    response.writeHead(503).end();
    await waitUntilPushesAreSent(context);

    expect(gateway.batches).toEqual([gateway.batches[0], gateway.batches[0]]);
  });

  it('that never answers blocks no import, and gets every push after the timeout', async () => {
    const { gateway } = await startDelivery();

    await createPendingPush(context, 'later-token');
    await waitUntilPushesAreSent(context);

    const acceptedMessages = gateway.batches.slice(1).flat();
    expect(acceptedMessages.map(({ token }) => token)).toEqual(['token', 'later-token']);
  });
});

it('an importer killed just before its commit changes nothing, and a rerun alerts once', async () => {
  const { device } = await watchProductAt(context, 500);
  const feedUrl = await startLoopbackServer((_, response) => response.end(buildCsvFeed(1, '450')));
  const startImporter = () =>
    startProcess('cli.ts', { DATABASE_URL: context.databaseUrl }, [
      'feeds',
      'import',
      STORE_ID,
      feedUrl,
    ]);
  // Recording the import is its last statement, after the prices and the alerts.
  const releaseLock = await holdTransaction(context, 'lock table imports');
  const importer = startImporter();
  await waitForBlockedQueries(context, 1);

  await importer.sendSignal('SIGKILL');
  await releaseLock();
  expect(await device.listWatches()).toMatchObject([{ product: { currentPrice: 500 } }]);

  expect(await startImporter().exitCode).toBe(0);
  expect(await device.listInbox()).toMatchObject([{ oldPrice: 500, newPrice: 450 }]);
});
