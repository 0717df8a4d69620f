import { sql } from 'drizzle-orm';
import type { TaskList } from 'graphile-worker';

import type { Context } from '../../context.js';
import { tryAcquireAdvisoryLock } from '../../db/advisoryLock.js';
import type { Transaction } from '../../db/client.js';
import { unwrapQueryError } from '../../db/errors.js';
import { clearPushTokens } from '../devices/devices.js';
import { toInboxItem } from '../inbox/notification.js';
import { PUSH_TASK_NAME } from './pushJob.js';
import { PUSH_QUEUES, setPushStatus, type PendingPush } from './pushQueues.js';
import type { PushMessage, PushSender } from './pushSender.js';

export const PUSH_BATCH_SIZE = 500;
/** An older push could quote a price that the next daily import has replaced. */
const MAX_PUSH_AGE_MS = 12 * 3_600_000;

type SendablePush = PendingPush & { token: string };

/**
 * Allows one batch in flight across all workers. Unlike row locks, the lock blocks no request
 * while the gateway answers, and PostgreSQL releases it when its worker is killed or hangs.
 */
async function tryLockDelivery(transaction: Transaction): Promise<boolean> {
  await transaction.execute(sql`set local idle_in_transaction_session_timeout = '1min'`);
  return tryAcquireAdvisoryLock(transaction, PUSH_TASK_NAME);
}

function toPushMessage({ market }: Context, push: SendablePush): PushMessage {
  const item = toInboxItem({ ...push.notification, isPushed: true }, market);
  return {
    id: `${item.id}-${push.id}`,
    token: push.token,
    platform: push.platform,
    title: item.title,
    body: item.body,
    data: { item: JSON.stringify(item) },
  };
}

/** Sends the pushes that are fresh and have a token, and returns the ids of the accepted ones. */
async function sendPushes(
  context: Context,
  transaction: Transaction,
  sender: PushSender,
  pushes: PendingPush[],
): Promise<number[]> {
  const oldestTime = new Date(context.clock.getNow().getTime() - MAX_PUSH_AGE_MS);
  const sendablePushes = pushes.filter(
    (push): push is SendablePush =>
      push.token !== null && push.notification.createdAt >= oldestTime,
  );
  if (sendablePushes.length === 0) return [];

  const messages = sendablePushes.map((push) => toPushMessage(context, push));
  const { invalidTokens } = await sender.sendBatch(messages);
  await clearPushTokens(transaction, invalidTokens);
  return sendablePushes.filter(({ token }) => !invalidTokens.includes(token)).map(({ id }) => id);
}

/** Returns false when nothing is pending or another worker is delivering. */
function deliverNextBatch(context: Context, sender: PushSender | undefined): Promise<boolean> {
  return context.database.transaction(async (transaction) => {
    if (!(await tryLockDelivery(transaction))) return false;
    for (const queue of PUSH_QUEUES) {
      const pushes = await queue.listPending(transaction, PUSH_BATCH_SIZE);
      if (pushes.length === 0) continue;

      const acceptedIds = sender ? await sendPushes(context, transaction, sender, pushes) : [];
      const skippedIds = pushes.map(({ id }) => id).filter((id) => !acceptedIds.includes(id));
      await setPushStatus(transaction, queue, acceptedIds, 'accepted');
      await setPushStatus(transaction, queue, skippedIds, 'skipped');
      return true;
    }
    return false;
  });
}

/** Each batch commits alone, so a later run resumes after the last accepted one. */
export async function deliverPendingPushes(
  context: Context,
  sender: PushSender | undefined,
  signal?: AbortSignal,
): Promise<void> {
  let hasPushes = true;
  while (hasPushes && !signal?.aborted) hasPushes = await deliverNextBatch(context, sender);
}

/** Without a `sender`, pending pushes are marked skipped and their items reach the inbox only. */
export function createPushTasks(context: Context, sender: PushSender | undefined): TaskList {
  return {
    [PUSH_TASK_NAME]: async (_payload, { abortSignal }) => {
      try {
        await deliverPendingPushes(context, sender, abortSignal);
      } catch (error) {
        // graphile-worker logs and stores the message, where Drizzle would quote push tokens.
        throw unwrapQueryError(error);
      }
    },
  };
}
