import fc from 'fast-check';

import type { Watch } from '@/lib/api/types';
import { buildProduct, buildWatch } from '@/test/factories';
import { startStubServer, type StubServer } from '@/test/stubServer';
import { createTestServices, type TestEnvironment } from '@/test/testServices';

const PRODUCTS = ['a', 'b', 'c', 'd'].map((id) => buildProduct({ id }));
const PROPERTY_OPTIONS = { seed: 20270111, numRuns: 100 };

const OUTAGES = ['no_network', 'lost_response', 'database_unavailable'] as const;

type Failure = (typeof OUTAGES)[number] | 'internal_error';

function createStepsArbitrary(failures: readonly Failure[]) {
  const product = fc.constantFrom(...PRODUCTS);
  const step = fc.oneof(
    fc.record({ type: fc.constant('watch'), product, notifyRise: fc.boolean() }),
    fc.record({ type: fc.constant('unwatch'), product }),
    fc.record({ type: fc.constant('fail'), failure: fc.constantFrom(...failures) }),
    fc.record({ type: fc.constantFrom('recover', 'restart', 'sync') }),
  );
  return fc.array(step, { maxLength: 25, size: 'max' });
}

type Steps = ReturnType<typeof createStepsArbitrary> extends fc.Arbitrary<infer T> ? T : never;

/** Resolves when the stored watches have loaded. */
async function launchApp(server: StubServer, environment?: TestEnvironment) {
  const services = createTestServices(server, environment);
  await new Promise((resolve) => services.watchlist.store.subscribe(resolve));
  return services;
}

/** Runs `steps` without waiting for their requests, then restores the server and syncs. */
async function runSteps(steps: Steps, watchLimit: number) {
  const server = await startStubServer({ products: PRODUCTS, watchLimit });
  let services = await launchApp(server);
  let lastRequest = Promise.resolve();
  const intents: Record<string, boolean> = {};

  async function changeWatch(productId: string, watch: Watch | null) {
    await services.watchlist.enqueue({ productId, watch });
    lastRequest = services.watchlist.sendQueue().catch(() => undefined);
  }

  for (const step of steps) {
    switch (step.type) {
      case 'watch': {
        const { product, notifyRise } = step;
        intents[product.id] = notifyRise;
        await changeWatch(product.id, buildWatch({ product, notifyRise }));
        break;
      }
      case 'unwatch':
        delete intents[step.product.id];
        await changeWatch(step.product.id, null);
        break;
      case 'fail':
        server.fail('all', step.failure);
        break;
      case 'recover':
        server.recover();
        break;
      case 'sync':
        await services.watchlist.sync().catch(() => undefined);
        break;
      case 'restart':
        await lastRequest;
        services = await launchApp(server, { sqlite: services.sqlite });
    }
  }

  server.recover();
  await services.watchlist.sync();
  return { server, services, intents };
}

test('after any outages, refusals and restarts, the stored mirror equals the server', () =>
  fc.assert(
    fc.asyncProperty(createStepsArbitrary([...OUTAGES, 'internal_error']), async (steps) => {
      const { server, services } = await runSteps(steps, 2);

      const { store } = (await launchApp(server, { sqlite: services.sqlite })).watchlist;
      expect(store.getState()).toMatchObject({ mirror: server.data.watches, queue: [] });
      expect(services.watchlist.store.getState().watches).toEqual(store.getState().watches);
    }),
    PROPERTY_OPTIONS,
  ));

test("after any outages and restarts, the server holds the shopper's last intents", () =>
  fc.assert(
    fc.asyncProperty(createStepsArbitrary(OUTAGES), async (steps) => {
      const { server, intents } = await runSteps(steps, PRODUCTS.length);

      const entries = server.data.watches.map((watch) => [watch.productId, watch.notifyRise]);
      expect(Object.fromEntries(entries)).toEqual(intents);
    }),
    PROPERTY_OPTIONS,
  ));
