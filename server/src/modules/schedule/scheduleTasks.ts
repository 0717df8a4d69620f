import type { CronItem, TaskList, WorkerUtils } from 'graphile-worker';
import { z } from 'zod';

import type { Context } from '../../context.js';
import { announceNewCoupons, createDailyBroadcasts } from '../alerts/broadcasts.js';
import { pruneInactiveDevices } from '../devices/devices.js';
import { pruneEvents } from '../events/events.js';
import { refreshExpiredDeals } from '../imports/expiredDeals.js';
import { pruneNotifications } from '../inbox/inbox.js';
import { getImportSchedule } from './importSchedule.js';
import { runScheduledImport } from './scheduledImport.js';

const IMPORT_TASK_NAME = 'import_store';
const importPayloadSchema = z.object({ storeId: z.string() });

// The queue's cron runs in UTC. Each task is therefore idempotent and runs often, and reads the
// market's date from the clock. That also catches up after downtime, and replaces retries.
const CRON_PATTERNS = {
  queue_due_imports: '* * * * *',
  create_broadcasts: '*/5 * * * *',
  refresh_expired_deals: '0 * * * *',
  prune_old_rows: '30 * * * *',
};

export const SCHEDULE_CRON_ITEMS: CronItem[] = Object.entries(CRON_PATTERNS).map(
  ([task, match]) => ({ task, match, options: { jobKey: task, maxAttempts: 1 } }),
);

export function createScheduleTasks(
  context: Context,
  importHour: number,
  queue: WorkerUtils,
): Record<keyof typeof CRON_PATTERNS, () => Promise<void>> {
  return {
    async queue_due_imports() {
      const { dueStoreIds } = await getImportSchedule(context, importHour);
      for (const storeId of dueStoreIds) {
        const jobKey = `${IMPORT_TASK_NAME}:${storeId}`;
        await queue.addJob(IMPORT_TASK_NAME, { storeId }, { jobKey, maxAttempts: 1 });
      }
    },

    async create_broadcasts() {
      await announceNewCoupons(context);
      const { isDayComplete } = await getImportSchedule(context, importHour);
      if (isDayComplete) await createDailyBroadcasts(context);
    },

    refresh_expired_deals: () => refreshExpiredDeals(context),

    async prune_old_rows() {
      await pruneEvents(context);
      await pruneNotifications(context);
      await pruneInactiveDevices(context);
      await queue.cleanup({ tasks: ['DELETE_PERMAFAILED_JOBS'] });
    },
  };
}

export function createImportTasks(context: Context, importHour: number): TaskList {
  return {
    [IMPORT_TASK_NAME]: (payload, { abortSignal }) => {
      const { storeId } = importPayloadSchema.parse(payload);
      return runScheduledImport(context, { storeId, importHour, signal: abortSignal });
    },
  };
}
