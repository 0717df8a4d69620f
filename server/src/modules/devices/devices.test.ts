import { randomUUID } from 'node:crypto';

import { isNotNull } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';

import { importItems } from '../../../test/catalogFactories.js';
import { createTestDevice, watchProductAt } from '../../../test/deviceFactories.js';
import { setUpTestContext } from '../../../test/testContext.js';
import { devices, watches } from '../../db/schema/devices.js';
import { alerts } from '../../db/schema/notifications.js';
import { pruneInactiveDevices } from './devices.js';

const context = setUpTestContext();

function listTokenHolders() {
  return context.database
    .select({ id: devices.id })
    .from(devices)
    .where(isNotNull(devices.pushToken));
}

describe('POST /devices', () => {
  test('a repeated registration updates the settings and keeps createdAt', async () => {
    const device = createTestDevice(context);
    await device.register();
    context.advanceDays(1);

    const response = await device.register({ pushToken: 'token', digestEnabled: true });

    expect(response.body.createdAt).toBe('2027-03-01T09:00:00.000Z');
    expect(await context.database.select().from(devices)).toMatchObject([
      { id: device.id, pushToken: 'token', digestEnabled: true },
    ]);
  });

  test('a body id that differs from the header is refused', async () => {
    const response = await createTestDevice(context).register({ deviceId: randomUUID() });

    expect(response.body).toMatchObject({ status: 403, code: 'device_mismatch' });
  });

  test('a push token moves to the device that registered it last', async () => {
    await createTestDevice(context).register({ pushToken: 'token' });
    const device = createTestDevice(context);

    await device.register({ pushToken: 'token' });

    expect(await listTokenHolders()).toEqual([{ id: device.id }]);
  });

  test('concurrent registrations of one token leave it with one device', async () => {
    await Promise.all(
      Array.from({ length: 20 }, () =>
        createTestDevice(context).register({ pushToken: 'token' }).expect(200),
      ),
    );

    expect(await listTokenHolders()).toHaveLength(1);
  });

  test('two devices can swap their tokens concurrently', async () => {
    const pair = [createTestDevice(context), createTestDevice(context)];

    for (let round = 0; round < 20; round += 1) {
      await Promise.all(
        pair.map((device, index) =>
          device.register({ pushToken: `token-${(round + index) % 2}` }).expect(200),
        ),
      );
    }

    expect(await listTokenHolders()).toHaveLength(2);
  });
});

describe('reset', () => {
  test('reset deletes the device with its watches and alerts', async () => {
    const { device } = await watchProductAt(context, 500);
    await importItems(context, [{ price: 450 }]);

    await device.reset().expect(204);

    for (const table of [devices, watches, alerts]) {
      expect(await context.database.$count(table)).toBe(0);
    }
  });

  test('no job holds the device id or the push token', async () => {
    const { device } = await watchProductAt(context, 500);
    await device.register({ pushToken: 'token' });

    await importItems(context, [{ price: 450 }]);

    const jobs = await context.database.execute(
      'select payload, key from graphile_worker._private_jobs',
    );
    expect(jobs.rows).toEqual([{ payload: {}, key: null }]);
  });

  test('a device cannot reset another', async () => {
    const { device } = await watchProductAt(context, 500);

    await createTestDevice(context).api.delete(`/devices/${device.id}/watches`).expect(403);

    expect(await device.listWatches()).toHaveLength(1);
  });

  test('resetting an unregistered id succeeds', async () => {
    expect((await createTestDevice(context).reset()).status).toBe(204);
  });

  test('a late read with the old id does not register it again', async () => {
    const { device } = await watchProductAt(context, 500);
    await device.reset();

    await device.listInbox();
    await device.listWatches();

    expect(await context.database.$count(devices)).toBe(0);
  });
});

describe('logs', () => {
  const IDENTIFIERS = /[\da-f]{8}-[\da-f]{4}-4|127\.0\.0\.1|::1/;

  test('no line of a device request holds the id or the address', async () => {
    const { device, productId } = await watchProductAt(context, 500);

    await device.register();
    await device.listInbox();
    await device.api.delete(`/watches/${productId}`);
    await device.api.get(`/devices/${device.id}/unknown`);
    await device.reset();

    expect(context.logLines).toHaveLength(6);
    expect(context.logLines.join()).not.toMatch(IDENTIFIERS);
  });

  test('no line about a failed query holds the id', async () => {
    await context.database.execute('alter table devices add constraint refusal check (false)');

    const response = await createTestDevice(context).register();
    await context.database.execute('alter table devices drop constraint refusal');

    expect(response.status).toBe(500);
    expect(context.logLines.join()).not.toMatch(IDENTIFIERS);
  });
});

describe('pruning', () => {
  async function countDevicesAfterPruning(dayCount: number) {
    context.advanceDays(dayCount);
    await pruneInactiveDevices(context);
    return context.database.$count(devices);
  }

  test('a device without watches is deleted after 180 inactive days', async () => {
    await createTestDevice(context).register();

    expect(await countDevicesAfterPruning(180)).toBe(1);
    expect(await countDevicesAfterPruning(1)).toBe(0);
  });

  test('an inactive device with a watch is kept', async () => {
    await watchProductAt(context, 500);

    expect(await countDevicesAfterPruning(181)).toBe(1);
  });

  test('reading the inbox counts as activity', async () => {
    const device = createTestDevice(context);
    await device.register();
    context.advanceDays(100);
    await device.listInbox();

    expect(await countDevicesAfterPruning(100)).toBe(1);
  });
});
