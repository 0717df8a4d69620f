import { randomUUID } from 'node:crypto';

import type { PushMessage, PushSender } from '../src/modules/alerts/pushSender.js';
import type { DeviceRegistration } from '../src/modules/devices/deviceContract.js';
import type { InboxItem } from '../src/modules/inbox/inboxContract.js';
import type { Watch, WatchOptions } from '../src/modules/watches/watchContract.js';
import { getProductId, importItems } from './catalogFactories.js';
import { createTestApi } from './testApi.js';
import type { TestContext } from './testContext.js';

/** Returns an API client that acts as one new, unregistered device. */
export function createTestDevice(context: TestContext) {
  const id = randomUUID();
  const api = createTestApi(context).set('X-Device-Id', id);
  return {
    id,
    api,
    register: (fields: Partial<DeviceRegistration> = {}) =>
      api
        .post('/devices')
        .send({ deviceId: id, pushToken: null, digestEnabled: false, locale: 'ar', ...fields }),
    reset: () => api.delete(`/devices/${id}/watches`),
    watch: (productId: string, options: WatchOptions = {}) =>
      api.put(`/watches/${productId}`).send(options),
    listWatches: async (): Promise<Watch[]> => (await api.get('/watches').expect(200)).body.items,
    listInbox: async (since?: string): Promise<InboxItem[]> =>
      (await api.get('/inbox').query({ since }).expect(200)).body.items,
  };
}

/** Imports the default product at `price`, and returns a device that watches it. */
export async function watchProductAt(context: TestContext, price: number, options?: WatchOptions) {
  await importItems(context, [{ price }]);
  const device = createTestDevice(context);
  const productId = await getProductId(context);
  await device.watch(productId, options).expect(200);
  return { device, productId };
}

/** Returns a new device with a drop alert whose push is pending. */
export async function createPendingPush(context: TestContext, pushToken = 'token') {
  const { device } = await watchProductAt(context, 500);
  await device.register({ pushToken, pushPlatform: 'android' });
  await importItems(context, [{ price: 450 }]);
  return device;
}

/** Returns a sender that accepts and keeps every message. */
export function createRecordingSender(): PushSender & { messages: PushMessage[] } {
  const messages: PushMessage[] = [];
  return {
    messages,
    sendBatch(batch) {
      messages.push(...batch);
      return Promise.resolve({ invalidTokens: [] });
    },
  };
}

export async function listJobs({ database }: TestContext) {
  const { rows } = await database.execute<{ attempts: number; last_error: string | null }>(
    'select attempts, last_error from graphile_worker.jobs',
  );
  return rows;
}
