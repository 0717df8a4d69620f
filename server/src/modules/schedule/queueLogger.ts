import { Logger as QueueLogger, type Job } from 'graphile-worker';
import type { Logger } from 'pino';

/** Sends the job queue's warnings and errors to `logger`, without job payloads. */
export function createQueueLogger(logger: Logger): QueueLogger {
  return new QueueLogger(() => (level, message, details) => {
    const levelName: string = level;
    if (levelName !== 'error' && levelName !== 'warning') return;
    if (!details?.job) return logger.warn(message);
    // The queue's message for a failed job quotes the error, and so a failed query's parameters.
    const job = details.job as Job;
    const error: unknown = details.error ?? details.fatalError;
    logger.error({ error, task: job.task_identifier, attempt: job.attempts }, 'Job failed');
  });
}
