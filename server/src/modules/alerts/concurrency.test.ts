import { expect, test } from 'vitest';

import { importItems } from '../../../test/catalogFactories.js';
import { holdTransaction, waitForBlockedQueries } from '../../../test/databaseLocks.js';
import { createTestDevice, watchProductAt } from '../../../test/deviceFactories.js';
import { setUpTestContext } from '../../../test/testContext.js';
import { products } from '../../db/schema/products.js';
import { alerts } from '../../db/schema/notifications.js';
import { deliverPendingPushes } from './pushDelivery.js';
import type { PushSender } from './pushSender.js';

const context = setUpTestContext();

/** Starts an import of a drop, and holds it between creating its alerts and committing. */
async function startPausedImport() {
  const resumeImport = await holdTransaction(context, 'lock table imports');
  const importResult = importItems(context, [{ price: 450 }]);
  await waitForBlockedQueries(context, 1);
  return async () => {
    await resumeImport();
    return importResult;
  };
}

test('a reset during an import also deletes the alert of that import', async () => {
  const { device } = await watchProductAt(context, 500);
  const finishImport = await startPausedImport();

  await Promise.all([
    device.reset().expect(204),
    waitForBlockedQueries(context, 2).then(finishImport),
  ]);

  expect(await context.database.$count(alerts)).toBe(0);
});

test('an import skips a device whose deletion commits meanwhile', async () => {
  const { device, productId } = await watchProductAt(context, 500);
  await createTestDevice(context).watch(productId);
  const commitDeletion = await holdTransaction(
    context,
    `delete from devices where id = '${device.id}'`,
  );

  const [result] = await Promise.all([
    importItems(context, [{ price: 450 }]),
    waitForBlockedQueries(context, 1).then(commitDeletion),
  ]);

  expect(result.alertCount).toBe(1);
});

test('a registration does not wait for an import', async () => {
  const { device } = await watchProductAt(context, 500);
  const finishImport = await startPausedImport();

  const response = await device.register({ pushToken: 'token' });
  await finishImport();

  expect(response.status).toBe(200);
});

test("a target set during an import starts from that import's price", async () => {
  const { device, productId } = await watchProductAt(context, 500);
  const finishImport = await startPausedImport();

  await Promise.all([
    device.watch(productId, { targetPrice: 460 }),
    waitForBlockedQueries(context, 2).then(finishImport),
  ]);

  expect(await device.listWatches()).toMatchObject([{ targetPrice: 460, lastNotifiedPrice: 450 }]);
});

test('a reset does not wait for the gateway', async () => {
  const { device } = await watchProductAt(context, 500);
  await device.register({ pushToken: 'token' });
  await importItems(context, [{ price: 450 }]);

  await deliverPendingPushes(context, {
    async sendBatch() {
      await device.reset().expect(204);
      return { invalidTokens: ['token'] };
    },
  });

  expect(await context.database.$count(alerts)).toBe(0);
});

test('imports, deliveries and device requests all succeed when they run together', async () => {
  const importStore = (storeId: string, price: number) =>
    importItems(
      context,
      Array.from({ length: 3 }, (_, index) => ({ externalId: `sku-${index}`, price })),
      { storeId },
    );
  await importStore('first', 500);
  await importStore('second', 500);
  const productRows = await context.database.select({ id: products.id }).from(products);
  const testDevices = Array.from({ length: 4 }, () => createTestDevice(context));
  const sender: PushSender = {
    sendBatch: (messages) => Promise.resolve({ invalidTokens: messages.map(({ token }) => token) }),
  };
  async function watchAllProducts(device: (typeof testDevices)[number], targetPrice: number) {
    await device.register({ pushToken: `token-${device.id}` }).expect(200);
    for (const { id } of productRows) await device.watch(String(id), { targetPrice }).expect(200);
  }

  for (let round = 1; round <= 8; round += 1) {
    await Promise.all(testDevices.map((device) => watchAllProducts(device, 500)));
    context.advanceDays(1);
    const outcomes = await Promise.allSettled([
      importStore('first', 500 - round * 10),
      importStore('second', 500 - round * 10),
      deliverPendingPushes(context, sender),
      ...testDevices.map((device, index) =>
        (round + index) % 2 === 0 ? device.reset().expect(204) : watchAllProducts(device, 499),
      ),
    ]);

    expect(outcomes.filter(({ status }) => status === 'rejected')).toEqual([]);
  }
});
