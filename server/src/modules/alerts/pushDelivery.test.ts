import { sql } from 'drizzle-orm';
import { Logger, runOnce } from 'graphile-worker';
import { describe, expect, test, vi } from 'vitest';

import { importItems } from '../../../test/catalogFactories.js';
import {
  createPendingPush,
  createRecordingSender,
  listJobs,
} from '../../../test/deviceFactories.js';
import { setUpTestContext } from '../../../test/testContext.js';
import { devices } from '../../db/schema/devices.js';
import { createPushTasks, deliverPendingPushes, PUSH_BATCH_SIZE } from './pushDelivery.js';
import type { PushSender } from './pushSender.js';

const context = setUpTestContext();

const failingSender: PushSender = { sendBatch: () => Promise.reject(new Error('Gateway down')) };

async function runQueuedJobs(sender: PushSender | undefined) {
  await runOnce({
    pgPool: context.database.$client,
    taskList: createPushTasks(context, sender),
    logger: new Logger(() => () => {}),
    noHandleSignals: true,
  });
  // runOnce does not wait for the query that completes or fails the last job.
  await vi.waitUntil(async () => (await listJobs(context)).every((job) => job.last_error), {
    timeout: 30_000,
  });
}

async function createPendingPushes(pushCount: number) {
  await importItems(context, [{ price: 500 }]);
  await context.database.execute(sql`
    with added as (
      insert into devices (id, push_token, created_at, last_seen_on)
      select gen_random_uuid(), 'token-' || index, now(), current_date
      from generate_series(1, ${pushCount}) as index
      returning key
    )
    insert into watches (
      device_key, product_id, price_at_watch, last_notified_price, created_at,
      notify_rise, is_awaiting_restock
    )
    select key, id, current_price, current_price, now(), false, false from added, products`);
  await importItems(context, [{ price: 450 }]);
}

async function deliverMessages() {
  const sender = createRecordingSender();
  await deliverPendingPushes(context, sender);
  return sender.messages;
}

describe('the delivery job', () => {
  test('it pushes the same item that the inbox lists', async () => {
    const device = await createPendingPush(context);
    const sender = createRecordingSender();

    await runQueuedJobs(sender);

    const [item] = await device.listInbox();
    expect(sender.messages).toEqual([
      {
        id: expect.any(String),
        token: 'token',
        platform: 'android',
        title: item!.title,
        body: item!.body,
        data: { item: JSON.stringify(item) },
      },
    ]);
  });

  test('it stays queued for a retry when the sender fails', async () => {
    await createPendingPush(context);

    await runQueuedJobs(failingSender);

    expect(await listJobs(context)).toEqual([{ attempts: 1, last_error: 'Gateway down' }]);
  });

  test('without a sender it leaves no job and no pending push', async () => {
    await createPendingPush(context);

    await runQueuedJobs(undefined);

    expect(await listJobs(context)).toEqual([]);
    expect(await deliverMessages()).toEqual([]);
  });
});

describe('a push', () => {
  test('it never holds the device id', async () => {
    const device = await createPendingPush(context);

    expect(JSON.stringify(await deliverMessages())).not.toContain(device.id);
  });

  test('its item is marked pushed only once accepted', async () => {
    const device = await createPendingPush(context);

    await expect(deliverPendingPushes(context, failingSender)).rejects.toThrow();
    expect(await device.listInbox()).toMatchObject([{ isPushed: false }]);

    await deliverMessages();
    expect(await device.listInbox()).toMatchObject([{ isPushed: true }]);
  });

  test('it is not sent a day late', async () => {
    await createPendingPush(context);
    context.advanceDays(1);

    expect(await deliverMessages()).toEqual([]);
  });

  test('it is not sent once the device has withdrawn its token', async () => {
    const device = await createPendingPush(context);
    await device.register({ pushToken: null });

    expect(await deliverMessages()).toEqual([]);
  });
});

describe('an invalid token', () => {
  const refusingSender: PushSender = {
    sendBatch: () => Promise.resolve({ invalidTokens: ['token'] }),
  };

  test('it is dropped', async () => {
    await createPendingPush(context);

    await deliverPendingPushes(context, refusingSender);

    expect(await context.database.select().from(devices)).toMatchObject([{ pushToken: null }]);
  });

  test('its item stays in the inbox, not marked pushed', async () => {
    const device = await createPendingPush(context);

    await deliverPendingPushes(context, refusingSender);

    expect(await device.listInbox()).toMatchObject([{ isPushed: false }]);
  });
});

describe('batches', () => {
  test('a run after a failure sends only the batch that failed, with the same ids', async () => {
    await createPendingPushes(PUSH_BATCH_SIZE + 1);
    const sendBatch = vi
      .fn<PushSender['sendBatch']>()
      .mockResolvedValueOnce({ invalidTokens: [] })
      .mockRejectedValueOnce(new Error('Gateway down'));
    await expect(deliverPendingPushes(context, { sendBatch })).rejects.toThrow();

    const messages = await deliverMessages();

    expect(messages).toHaveLength(1);
    expect(sendBatch).toHaveBeenLastCalledWith(messages);
  });

  test('a shutdown ends the run after the batch in flight', async () => {
    await createPendingPushes(PUSH_BATCH_SIZE + 1);
    const shutdown = new AbortController();
    const sender: PushSender = {
      sendBatch() {
        shutdown.abort();
        return Promise.resolve({ invalidTokens: [] });
      },
    };

    await deliverPendingPushes(context, sender, shutdown.signal);

    expect(await deliverMessages()).toHaveLength(1);
  });

  test('several workers send each message once', async () => {
    await createPendingPushes(2 * PUSH_BATCH_SIZE + 1);

    const messages = (await Promise.all([deliverMessages(), deliverMessages()])).flat();

    expect(messages).toHaveLength(2 * PUSH_BATCH_SIZE + 1);
    expect(new Set(messages.map(({ id }) => id)).size).toBe(messages.length);
  });

  test('the batch of a worker that lost its connection is free for the next run', async () => {
    await createPendingPush(context);
    const disconnectingSender: PushSender = {
      async sendBatch() {
        await context.database.execute(sql`
          select pg_terminate_backend(pid, 30000) from pg_stat_activity
          where datname = current_database() and state = 'idle in transaction'`);
        return { invalidTokens: [] };
      },
    };
    await expect(deliverPendingPushes(context, disconnectingSender)).rejects.toThrow();

    expect(await deliverMessages()).toHaveLength(1);
  });
});
