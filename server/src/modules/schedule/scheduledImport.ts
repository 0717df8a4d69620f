import type { Context } from '../../context.js';
import { tryAcquireAdvisoryLock } from '../../db/advisoryLock.js';
import { importFeedFile } from '../feeds/importFeedFile.js';
import { getImportSchedule } from './importSchedule.js';

interface ScheduledImport {
  storeId: string;
  importHour: number;
  signal?: AbortSignal;
}

async function importAndLog(context: Context, { storeId, signal }: ScheduledImport): Promise<void> {
  try {
    const { rejections, ...counts } = await importFeedFile(context, { storeId, signal });
    context.logger.info({ storeId, ...counts }, 'Feed imported');
  } catch (error) {
    // Not rethrown: the `imports` table has the failure, and the schedule derives the retry from it.
    context.logger.error({ error, storeId }, 'Feed import failed');
  }
}

/**
 * Imports a store if it is still due and no other worker is importing it.
 *
 * The exclusion is an advisory lock, which PostgreSQL frees as soon as a worker dies. The job
 * queue's own lock would outlast a killed worker by four hours.
 */
export async function runScheduledImport(context: Context, job: ScheduledImport): Promise<void> {
  await context.database.transaction(async (lockTransaction) => {
    const lockName = `scheduled import of ${job.storeId}`;
    if (!(await tryAcquireAdvisoryLock(lockTransaction, lockName))) return;
    const { dueStoreIds } = await getImportSchedule(context, job.importHour);
    if (dueStoreIds.includes(job.storeId)) await importAndLog(context, job);
  });
}
