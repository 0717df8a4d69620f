import { sql } from 'drizzle-orm';
import type { CronItem } from 'graphile-worker';

import type { Transaction } from '../../db/client.js';

/** Takes no payload: the pending pushes are rows, and any run of the task delivers them all. */
export const PUSH_TASK_NAME = 'deliver_pushes';

/**
 * graphile-worker keeps the job of a killed worker locked for four hours, so the worker must also
 * schedule this item. Its key keeps failed runs from accumulating during a gateway outage.
 */
export const PUSH_CRON_ITEM: CronItem = {
  task: PUSH_TASK_NAME,
  match: '* * * * *',
  options: { jobKey: PUSH_TASK_NAME },
};

export async function queuePushDelivery(transaction: Transaction): Promise<void> {
  await transaction.execute(sql`select graphile_worker.add_job(${PUSH_TASK_NAME})`);
}
