import { createContext } from './context.js';
import { isConnectionError } from './db/errors.js';
import { OperatorError } from './lib/errors.js';
import { createLogger } from './lib/logger.js';
import { runEntryPoint, waitForShutdownSignal } from './lib/process.js';
import { createGatewaySender } from './modules/alerts/gatewaySender.js';
import { assertMarketCurrency } from './modules/imports/marketCurrency.js';
import { startWorker } from './modules/schedule/startWorker.js';
import { readSettings } from './settings.js';

await runEntryPoint(async () => {
  const settings = readSettings(process.env);
  const logger = createLogger(settings.LOG_LEVEL);
  const context = createContext(settings, logger);
  await assertMarketCurrency(context);

  // graphile-worker does not await the query that completes or fails a job. That job stays locked,
  // and the schedule queues its task again.
  process.on('unhandledRejection', (error) => {
    if (!isConnectionError(error)) throw error;
    logger.warn({ error }, 'Could not record the outcome of a job');
  });

  const { PUSH_GATEWAY_URL: url, PUSH_GATEWAY_SECRET: secret } = settings;
  const pushSender =
    url && secret ? createGatewaySender(context.clock, { url, secret }) : undefined;
  const worker = await startWorker(context, settings, pushSender);
  logger.info({ importHour: settings.IMPORT_HOUR }, 'Worker started');

  const signal = await Promise.race([waitForShutdownSignal(), worker.stopped]);
  logger.info({ signal }, 'Finishing running jobs');
  await worker.stop();
  await context.database.$client.end();
  if (!signal) throw new OperatorError('The job queue stopped; the log above has the cause');
});
