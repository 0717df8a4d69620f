import { createContext } from './context.js';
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
