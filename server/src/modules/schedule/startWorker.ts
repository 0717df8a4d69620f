import { makeWorkerUtils, parseCronItems, run, type RunnerOptions } from 'graphile-worker';

import type { Context } from '../../context.js';
import { createPool } from '../../db/client.js';
import type { Settings } from '../../settings.js';
import { createPushTasks } from '../alerts/pushDelivery.js';
import { PUSH_CRON_ITEM } from '../alerts/pushJob.js';
import type { PushSender } from '../alerts/pushSender.js';
import { createQueueLogger } from './queueLogger.js';
import { createImportTasks, createScheduleTasks, SCHEDULE_CRON_ITEMS } from './scheduleTasks.js';

// Per runner. An import holds two of the context's ten connections, and any other job one.
const CONCURRENCY = 3;
const QUEUE_POOL_SIZE = 6;
/** How long `stop` waits for a running import before it aborts it. */
const SHUTDOWN_TIMEOUT_MS = 20_000;

export interface Worker {
  /** Resolves once the running jobs have ended. */
  stop(): Promise<void>;
  /** Resolves when the worker stops taking jobs, whether through `stop` or a queue failure. */
  stopped: Promise<void>;
}

/** Starts the daily schedule and push delivery. Without `pushSender`, nothing is pushed. */
export async function startWorker(
  context: Context,
  settings: Pick<Settings, 'DATABASE_URL' | 'IMPORT_HOUR'>,
  pushSender?: PushSender,
): Promise<Worker> {
  const logger = createQueueLogger(context.logger);
  const queue = await makeWorkerUtils({ pgPool: context.database.$client, logger });
  const cronItems = [...SCHEDULE_CRON_ITEMS, PUSH_CRON_ITEM];
  // Without this, a worker that was down would wait for each item's next turn.
  for (const { task, options } of cronItems) await queue.addJob(task, {}, options);

  // A pool that the queue creates loses its error listener before its connections have closed.
  const queuePool = createPool(
    { connectionString: settings.DATABASE_URL, max: QUEUE_POOL_SIZE },
    context.logger,
  );
  const runnerOptions: RunnerOptions = {
    pgPool: queuePool,
    concurrency: CONCURRENCY,
    gracefulShutdownAbortTimeout: SHUTDOWN_TIMEOUT_MS,
    noHandleSignals: true,
    logger,
  };
  // Imports have a runner of their own, so that slow stores never delay a push.
  const runners = [
    await run({
      ...runnerOptions,
      taskList: createImportTasks(context, settings.IMPORT_HOUR),
      parsedCronItems: [],
    }),
    await run({
      ...runnerOptions,
      taskList: {
        ...createScheduleTasks(context, settings.IMPORT_HOUR, queue),
        ...createPushTasks(context, pushSender),
      },
      parsedCronItems: parseCronItems(cronItems),
    }),
  ];

  async function stopRunners(): Promise<void> {
    // A runner that has stopped by itself rejects.
    await Promise.allSettled(runners.map((runner) => runner.stop()));
    await queue.release();
    await queuePool.end();
  }

  let stopping: Promise<void> | undefined;
  return {
    stop: () => (stopping ??= stopRunners()),
    stopped: Promise.race(runners.map((runner) => runner.promise)),
  };
}
