import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { AppServices } from './appServices';
import { notifyOfNewItems } from './inboxSync';

const TASK_NAME = 'inbox-sync';
/** A lower bound: the operating system picks the time. */
const MINIMUM_INTERVAL_MINUTES = 60;

/** Call while the entry point loads: the system runs the task without rendering the app. */
export function registerInboxTask(services: AppServices): Promise<void> {
  defineTask(TASK_NAME, async () => {
    // The system suspends the app once the task settles, so one failure must not cut the other short.
    const results = await Promise.allSettled([
      notifyOfNewItems(services),
      // A watch made offline starts to alert without the shopper opening the app again.
      services.watchlist.sendQueue(),
    ]);
    const hasFailed = results.some(({ status }) => status === 'rejected');
    return hasFailed ? BackgroundTaskResult.Failed : BackgroundTaskResult.Success;
  });
  return registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
}
