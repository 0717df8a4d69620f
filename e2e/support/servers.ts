import { type ChildProcess, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import type { FullConfig } from '@playwright/test';

import { buildDatabaseUrl, dropDatabase } from '../../server/dev/database';
import type { SuiteOptions } from './config';
import { SERVER_DIRECTORY } from './paths';
import { startHttpServer, startPreviewServer } from './previewServer';

const cleanupTasks: (() => unknown)[] = [];

/** Returns a zone in which it is about noon, so that the market's date holds for the whole run. */
function findNoonTimeZone() {
  // The sign of an Etc/GMT zone is the opposite of its UTC offset.
  const hourCount = new Date().getUTCHours() - 12;
  return `Etc/GMT${hourCount < 0 ? '' : '+'}${hourCount}`;
}

async function findFreePort() {
  const { server, port } = await startHttpServer();
  await once(server.close(), 'close');
  return port;
}

async function waitUntilReady(apiProcess: ChildProcess) {
  for await (const line of createInterface(apiProcess.stdout!)) {
    if (line.startsWith('API ready')) return void apiProcess.stdout!.pipe(process.stdout);
  }
  throw new Error('server/dev/main.ts exited before it was ready');
}

/** Starts the server on a new database, and the preview. Tests inherit `process.env` from here. */
export async function startServers({ metadata }: FullConfig) {
  const { bundleMode, hasDemoCatalog } = metadata as SuiteOptions;
  const databaseName = `laqta_e2e_${randomBytes(4).toString('hex')}`;
  const port = await findFreePort();
  const apiUrl = `http://127.0.0.1:${port}`;
  Object.assign(process.env, {
    E2E_API_URL: apiUrl,
    E2E_DATABASE_NAME: databaseName,
    DATABASE_URL: buildDatabaseUrl(databaseName),
    MARKET_CURRENCY: 'SAR',
    MARKET_TIME_ZONE: findNoonTimeZone(),
    PUBLIC_BASE_URL: apiUrl,
  });

  const apiProcess = spawn(
    process.execPath,
    ['--import', 'tsx', 'dev/main.ts', ...(hasDemoCatalog ? [] : ['--no-demo'])],
    {
      cwd: SERVER_DIRECTORY,
      env: { ...process.env, HOST: '127.0.0.1', PORT: String(port) },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  const apiExit = once(apiProcess, 'exit');
  cleanupTasks.push(async () => {
    apiProcess.kill();
    await apiExit;
    await dropDatabase(databaseName);
  });
  await waitUntilReady(apiProcess);

  const preview = await startPreviewServer(bundleMode, apiUrl);
  cleanupTasks.push(() => preview.server.close());
  process.env.E2E_PREVIEW_URL = preview.url;
}

export async function stopServers() {
  await Promise.all(cleanupTasks.map((cleanUp) => cleanUp()));
}
