import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

import supertest from 'supertest';
import { onTestFinished } from 'vitest';

import { PUBLIC_BASE_URL } from '../testApi.js';
import { waitUntil } from './faultContext.js';

const SOURCE_DIRECTORY = join(import.meta.dirname, '../../src');

/** Runs an entry point of `src/` until it exits or the test ends. */
export function startProcess(
  entryPoint: string,
  environment: NodeJS.ProcessEnv,
  commandArguments: string[] = [],
) {
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', join(SOURCE_DIRECTORY, entryPoint), ...commandArguments],
    { env: environment, stdio: ['ignore', 'pipe', 'inherit'] },
  );
  const exitCode = once(child, 'close').then(() => child.exitCode);
  const outputLines: string[] = [];
  createInterface(child.stdout).on('line', (line) => outputLines.push(line));

  /** Resolves with the exit code. */
  function sendSignal(signal: NodeJS.Signals) {
    child.kill(signal);
    return exitCode;
  }

  async function waitForLogEntry(message: string) {
    const findLine = () => outputLines.find((line) => line.includes(`"msg":"${message}"`));
    await waitUntil(() => findLine() !== undefined || child.exitCode !== null);
    const line = findLine();
    if (!line) throw new Error(`${entryPoint} exited before it logged "${message}"`);
    return JSON.parse(line);
  }

  onTestFinished(async () => {
    await sendSignal('SIGKILL');
  });
  return { exitCode, sendSignal, waitForLogEntry };
}

export async function startApi(databaseUrl: string) {
  const api = startProcess('main.ts', {
    DATABASE_URL: databaseUrl,
    PUBLIC_BASE_URL,
    HOST: '127.0.0.1',
    PORT: '0',
  });
  const { port } = await api.waitForLogEntry('API listening');
  const origin = `http://127.0.0.1:${port}`;
  return {
    ...api,
    origin,
    get: (path: string) => supertest(origin).get(path),
    watch: (deviceId: string, productId: string, options = {}) =>
      supertest(origin).put(`/watches/${productId}`).set('X-Device-Id', deviceId).send(options),
  };
}

export async function startWorker(databaseUrl: string, gatewayUrl: string) {
  const worker = startProcess('worker.ts', {
    DATABASE_URL: databaseUrl,
    PUSH_GATEWAY_URL: gatewayUrl,
    PUSH_GATEWAY_SECRET: 'signing-secret',
  });
  await worker.waitForLogEntry('Worker started');
  return worker;
}
