import { waitFor } from '@testing-library/react-native';

import type { Watch } from '@/lib/api/types';
import { buildProduct, buildWatch } from '@/test/factories';
import { createSqlJsDriver } from '@/test/sqlJsDriver';
import { startStubServer } from '@/test/stubServer';
import { createTestServices, type TestServices } from '@/test/testServices';

function enqueueWatch({ watchlist }: TestServices, watch: Watch) {
  return watchlist.enqueue({ productId: watch.productId, watch });
}

function getWatchedIds({ watchlist }: TestServices) {
  return Object.keys(watchlist.store.getState().watches);
}

test('queued changes survive a restart, and replay once, in order', async () => {
  const [first, second, removed] = [buildWatch(), buildWatch(), buildWatch()];
  const server = await startStubServer({ products: [first.product, second.product] });
  const services = createTestServices(server);
  await enqueueWatch(services, second);
  await services.watchlist.enqueue({ productId: removed.productId, watch: null });
  await enqueueWatch(services, first);

  await createTestServices(server, { sqlite: services.sqlite }).watchlist.sendQueue();
  await createTestServices(server, { sqlite: services.sqlite }).watchlist.sendQueue();

  expect(server.requests.map(({ operationId, id }) => [operationId, id])).toEqual([
    ['saveWatch', second.productId],
    ['deleteWatch', removed.productId],
    ['saveWatch', first.productId],
  ]);
});

test('the queue keeps the last intent for a product', async () => {
  const watch = buildWatch();
  const server = await startStubServer({ products: [watch.product] });
  const services = createTestServices(server);
  await enqueueWatch(services, watch);
  await services.watchlist.enqueue({ productId: watch.productId, watch: null });
  await enqueueWatch(services, { ...watch, notifyRise: true });

  await services.watchlist.sendQueue();

  expect(server.requests).toMatchObject([{ operationId: 'saveWatch', body: { notifyRise: true } }]);
});

test('a queued watch sends the price that the shopper saw', async () => {
  const product = buildProduct({ currentPrice: 450 });
  const server = await startStubServer({ products: [product] });
  const services = createTestServices(server);
  await enqueueWatch(services, buildWatch({ product: { ...product, currentPrice: 500 } }));

  await services.watchlist.sendQueue();

  expect(server.data.watches).toMatchObject([{ priceAtWatch: 500 }]);
});

test('a change made while the previous one is in flight wins', async () => {
  const watch = buildWatch();
  const server = await startStubServer({ products: [watch.product] });
  const services = createTestServices(server);
  const release = server.delay('saveWatch');
  await enqueueWatch(services, watch);
  const sending = services.watchlist.sendQueue();
  await waitFor(() => expect(server.requests).toHaveLength(1));

  await services.watchlist.enqueue({ productId: watch.productId, watch: null });
  release();
  await sending;

  expect(getWatchedIds(services)).toEqual([]);
  expect(server.data.watches).toEqual([]);
});

test('a list that was requested before a change does not undo it', async () => {
  const watch = buildWatch();
  const server = await startStubServer();
  const services = createTestServices(server);
  const release = server.delay('listWatches');
  const syncing = services.watchlist.sync();
  await waitFor(() => expect(server.requests).toHaveLength(1));

  await enqueueWatch(services, watch);
  release();
  await syncing;

  expect(getWatchedIds(services)).toEqual([watch.productId]);
});

test('a refused change reverts, and the rest of the queue is sent', async () => {
  const [refused, accepted] = [buildWatch(), buildWatch()];
  const services = createTestServices(await startStubServer({ products: [accepted.product] }));
  await enqueueWatch(services, refused);
  await enqueueWatch(services, accepted);

  await services.watchlist.sendQueue();

  expect(getWatchedIds(services)).toEqual([accepted.productId]);
});

test.each(['no_network', 'database_unavailable', 'rate_limited'] as const)(
  'a change stays queued after %s',
  async (failure) => {
    const server = await startStubServer();
    const services = createTestServices(server);
    server.fail('all', failure);
    await enqueueWatch(services, buildWatch());

    await expect(services.watchlist.sendQueue()).rejects.toThrow();

    expect(services.watchlist.store.getState().queue).toHaveLength(1);
  },
);

test('a change reaches the server when the disk is full', async () => {
  const watch = buildWatch();
  const server = await startStubServer({ products: [watch.product] });
  const sqlite = createSqlJsDriver();
  const services = createTestServices(server, { sqlite });
  await services.watchlist.sync();
  sqlite.files.get('laqta.db')!.exec('PRAGMA query_only = ON');

  await enqueueWatch(services, watch);
  await services.watchlist.sendQueue();

  expect(server.data.watches).toHaveLength(1);
  expect(getWatchedIds(services)).toEqual([watch.productId]);
});
