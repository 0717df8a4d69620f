import type { AddressInfo } from 'node:net';

import { createContext } from './context.js';
import { API_TIMEOUTS } from './db/client.js';
import { startApiServer, stopApiServer } from './http/apiServer.js';
import { createApp } from './http/createApp.js';
import { createLogger } from './lib/logger.js';
import { runEntryPoint, waitForShutdownSignal } from './lib/process.js';
import { assertMarketCurrency } from './modules/imports/marketCurrency.js';
import { readApiSettings } from './settings.js';

await runEntryPoint(async () => {
  const settings = readApiSettings(process.env);
  const logger = createLogger(settings.LOG_LEVEL);
  const context = createContext(settings, logger, API_TIMEOUTS);
  await assertMarketCurrency(context);

  const server = await startApiServer(createApp(context, settings), settings);
  logger.info({ port: (server.address() as AddressInfo).port }, 'API listening');

  const signal = await waitForShutdownSignal();
  logger.info({ signal }, 'Draining requests');
  await stopApiServer(server);
  await context.database.$client.end();
});
