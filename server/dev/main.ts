import { Command } from 'commander';

import type { Context } from '../src/context.js';
import { startApiServer, stopApiServer } from '../src/http/apiServer.js';
import { runEntryPoint, waitForShutdownSignal } from '../src/lib/process.js';
import { startWorker } from '../src/modules/schedule/startWorker.js';
import { findSeedConflict, seedDemoCatalog } from './demo/seed.js';
import { createDevelopmentApp } from './developmentApp.js';
import { openDevelopmentContext, readDevelopmentSettings } from './environment.js';
import { startPushRelay } from './pushRelay.js';

const options = new Command()
  .description('Run the API and the worker on the development database')
  .option('--no-demo', 'do not load or update the demo catalog')
  .parse()
  .opts<{ demo: boolean }>();

async function loadDemoCatalog(context: Context): Promise<void> {
  const conflict = await findSeedConflict(context);
  if (conflict) {
    console.log(`Skipping the demo catalog: ${conflict}`);
    return;
  }
  console.log('Bringing the demo catalog up to today...');
  await seedDemoCatalog(context);
}

await runEntryPoint(async () => {
  const settings = readDevelopmentSettings();
  const context = await openDevelopmentContext(settings);
  if (options.demo) await loadDemoCatalog(context);

  const server = await startApiServer(await createDevelopmentApp(context, settings), settings);
  const pushRelay = startPushRelay(server);
  const worker = await startWorker(context, settings, pushRelay);
  console.log(`API ready at http://localhost:${settings.PORT}`);

  await waitForShutdownSignal();
  await worker.stop();
  pushRelay.close();
  await stopApiServer(server);
  await context.database.$client.end();
});
