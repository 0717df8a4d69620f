import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';

import { describe, expect, it } from 'vitest';

import { watches } from '../../src/db/schema/devices.js';
import { products } from '../../src/db/schema/products.js';
import { MAX_WATCH_COUNT } from '../../src/modules/watches/watches.js';
import { getProductId, importItems } from '../catalogFactories.js';
import { holdTransaction, waitForBlockedQueries } from '../databaseLocks.js';
import { setUpFaultContext } from './faultContext.js';
import { startApi } from './processes.js';

const context = setUpFaultContext();

/** The URL's parameters replace the API's timeouts, which these tests must not race against. */
function startApiWithoutTimeouts() {
  const url = new URL(context.databaseUrl);
  for (const name of ['lock_timeout', 'statement_timeout', 'query_timeout']) {
    url.searchParams.set(name, '600000');
  }
  return startApi(url.href);
}

function startTwoApis() {
  return Promise.all([startApiWithoutTimeouts(), startApiWithoutTimeouts()]);
}

it('a watch whose process is killed mid-request is saved once by its retry', async () => {
  await importItems(context, [{}]);
  const [deviceId, productId] = [randomUUID(), await getProductId(context)];
  const [killedApi, otherApi] = await startTwoApis();
  const releaseLock = await holdTransaction(context, 'lock table watches in share mode');

  await Promise.all([
    expect(killedApi.watch(deviceId, productId, { priceAtWatch: 500 })).rejects.toThrow(),
    waitForBlockedQueries(context, 1).then(() => killedApi.sendSignal('SIGKILL')),
  ]);
  await releaseLock();
  await otherApi.watch(deviceId, productId, { priceAtWatch: 400 }).expect(200);

  expect(await context.database.select().from(watches)).toMatchObject([{ priceAtWatch: 400_000 }]);
});

it('on SIGTERM, the API answers the open request, refuses new ones and exits with 0', async () => {
  await importItems(context, [{}]);
  const api = await startApiWithoutTimeouts();
  const openRequest = request(`${api.origin}/watches/${await getProductId(context)}`, {
    method: 'PUT',
    headers: {
      'Content-Type': 'application/json',
      'X-Device-Id': randomUUID(),
      // The interim response shows that the server has begun the request.
      Expect: '100-continue',
    },
  });
  await once(openRequest, 'continue');

  const exitCode = api.sendSignal('SIGTERM');
  await api.waitForLogEntry('Draining requests');
  await expect(api.get('/health')).rejects.toThrow();
  const [response] = await once(openRequest.end('{}'), 'response');

  expect(response.resume().statusCode).toBe(200);
  expect(await exitCode).toBe(0);
});

describe('two API processes', () => {
  it('share the watch limit', async () => {
    const items = Array.from({ length: MAX_WATCH_COUNT + 10 }, (_, index) => ({
      externalId: `sku-${index}`,
    }));
    await importItems(context, items);
    const productIds = (await context.database.select().from(products)).map(({ id }) => String(id));
    const [firstApi, secondApi] = await startTwoApis();
    const deviceId = randomUUID();
    for (const productId of productIds.slice(0, MAX_WATCH_COUNT - 1)) {
      await firstApi.watch(deviceId, productId).expect(200);
    }

    const responses = await Promise.all(
      productIds
        .slice(MAX_WATCH_COUNT)
        .map((productId, index) => (index % 2 ? firstApi : secondApi).watch(deviceId, productId)),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, ...Array(9).fill(409)]);
  });

  it('both show a new import in place of their cached page', async () => {
    await importItems(context, [{ price: 100, advertisedPrice: 200 }]);
    const apis = await startTwoApis();
    const listPrices = () =>
      Promise.all(apis.map(async (api) => (await api.get('/products')).body.items[0].currentPrice));
    expect(await listPrices()).toEqual([100, 100]);

    await importItems(context, [{ price: 90, advertisedPrice: 200 }]);

    expect(await listPrices()).toEqual([90, 90]);
  });
});
