import { randomUUID } from 'node:crypto';

import { describe, expect, it, onTestFinished } from 'vitest';

import { connectDatabase } from '../../src/db/client.js';
import { migrateDatabase } from '../../src/db/migrate.js';
import { devices } from '../../src/db/schema/devices.js';
import { getProductId, importItems } from '../catalogFactories.js';
import { holdTransaction, waitForBlockedQueries } from '../databaseLocks.js';
import { createPendingPush } from '../deviceFactories.js';
import { startCluster } from './cluster.js';
import { startDatabaseProxy } from './databaseProxy.js';
import { setUpFaultContext, waitUntil } from './faultContext.js';
import { startGateway, waitUntilPushesAreSent } from './gateway.js';
import { startApi, startWorker } from './processes.js';

const POOL_SIZE = 10;
const MAX_REQUESTS_PER_CLIENT = 250;

const context = setUpFaultContext();

type Api = Awaited<ReturnType<typeof startApi>>;

async function startMigratedCluster() {
  const cluster = await startCluster();
  const database = connectDatabase(cluster.url, context.logger);
  onTestFinished(() => database.$client.end());
  await migrateDatabase(database);
  return { cluster, clusterContext: { ...context, database, databaseUrl: cluster.url } };
}

/** Sends enough watches at once to use every pooled connection, and returns the distinct statuses. */
async function sendConcurrentWatches(api: Api, productId: string) {
  const responses = await Promise.all(
    Array.from({ length: POOL_SIZE }, () => api.watch(randomUUID(), productId)),
  );
  return [...new Set(responses.map(({ status }) => status))];
}

/** Starts clients that each watch the product from one new device after another, until refused. */
function startLoad(api: Api, productId: string) {
  const acknowledgedIds: string[] = [];
  async function watchUntilRefused() {
    for (let index = 0; index < MAX_REQUESTS_PER_CLIENT; index += 1) {
      const deviceId = randomUUID();
      const { status } = await api.watch(deviceId, productId);
      if (status !== 200) return status;
      acknowledgedIds.push(deviceId);
    }
    return 200;
  }
  const lastStatuses = Promise.all(Array.from({ length: 2 * POOL_SIZE }, watchUntilRefused));
  return { acknowledgedIds, lastStatuses };
}

describe('a restart of PostgreSQL', () => {
  it.each(['fast', 'immediate'])(
    'in %s mode under load gives 503, then 200, and loses no acknowledged watch',
    async (mode) => {
      const { cluster, clusterContext } = await startMigratedCluster();
      await importItems(clusterContext, [{}]);
      const productId = await getProductId(clusterContext);
      const api = await startApi(cluster.url);
      const load = startLoad(api, productId);
      await waitUntil(() => load.acknowledgedIds.length >= 50);

      await cluster.stop(mode);
      expect(new Set(await load.lastStatuses)).toEqual(new Set([503]));
      await api.get('/health').expect(503);
      await cluster.start();

      expect(await sendConcurrentWatches(api, productId)).toEqual([200]);
      const { rows } = await clusterContext.database.execute(
        'select id from devices join watches on device_key = key',
      );
      expect(rows.map(({ id }) => id)).toEqual(expect.arrayContaining(load.acknowledgedIds));
    },
  );

  it('during a delivery leaves the worker running, and loses no push', async () => {
    const { cluster, clusterContext } = await startMigratedCluster();
    await createPendingPush(clusterContext, 'earlier-token');
    const gateway = await startGateway();
    const worker = await startWorker(cluster.url, gateway.url);
    const response = await gateway.waitForFirstResponse();

    await cluster.stop('fast');
    response.writeHead(503).end();
    await worker.waitForLogEntry('Could not record the outcome of a job');
    await cluster.start();
    await createPendingPush(clusterContext, 'later-token');
    await waitUntilPushesAreSent(clusterContext);

    const acceptedMessages = gateway.batches.slice(1).flat();
    expect(acceptedMessages.map(({ token }) => token)).toEqual(['earlier-token', 'later-token']);
  });
});

describe('a database that stops answering', () => {
  it('gives 503 on open and on new connections', async () => {
    const proxy = await startDatabaseProxy(context.databaseUrl);
    const api = await startApi(proxy.url);
    await api.get('/health').expect(200);

    proxy.isDropping = true;
    const responses = await Promise.all([
      api.get('/health'),
      api.get('/products'),
      api.watch(randomUUID(), '1'),
    ]);

    expect(responses.map(({ status }) => status)).toEqual([503, 503, 503]);
  });

  it('leaves no stalled connection in the pool once it answers again', async () => {
    await importItems(context, [{}]);
    const productId = await getProductId(context);
    const proxy = await startDatabaseProxy(context.databaseUrl);
    const api = await startApi(proxy.url);
    await sendConcurrentWatches(api, productId);
    proxy.isDropping = true;
    await sendConcurrentWatches(api, productId);

    proxy.isDropping = false;

    expect(await sendConcurrentWatches(api, productId)).toEqual([200]);
  });
});

it('requests that wait for a lock get 503, change nothing and free the pool for others', async () => {
  await importItems(context, [{}]);
  const productId = await getProductId(context);
  const api = await startApi(context.databaseUrl);
  onTestFinished(await holdTransaction(context, 'lock table watches in share mode'));

  const blockedStatuses = sendConcurrentWatches(api, productId);
  await waitForBlockedQueries(context, 1);

  await api.get('/products').expect(200);
  expect(await blockedStatuses).toEqual([503]);
  expect(await context.database.$count(devices)).toBe(0);
});
