import { execFile, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { appendFile, chown, mkdtemp, rm } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';

import { onTestFinished } from 'vitest';

const NOBODY = { uid: 65_534, gid: 65_534 };

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Debian keeps the server's programs off the PATH, in the directory that pg_config names. */
function buildSearchPath() {
  const { stdout } = spawnSync('pg_config', ['--bindir'], { encoding: 'utf8' });
  return [stdout?.trim(), process.env.PATH].filter(Boolean).join(delimiter);
}

/** Starts a PostgreSQL cluster in a temporary directory, and removes it when the test ends. */
export async function startCluster() {
  const directory = await mkdtemp(join(tmpdir(), 'laqta-cluster-'));
  // PostgreSQL refuses to run as root.
  const user = process.getuid?.() === 0 ? NOBODY : undefined;
  if (user) await chown(directory, user.uid, user.gid);
  const env = { PATH: buildSearchPath(), PGDATA: directory, LC_ALL: 'C' };
  const runProgram = (name: string, ...programArguments: string[]) =>
    promisify(execFile)(name, programArguments, { ...user, env, cwd: directory });
  const start = () => runProgram('pg_ctl', 'start', '--log=server.log');
  const stop = (mode: string) => runProgram('pg_ctl', 'stop', `--mode=${mode}`);
  onTestFinished(async () => {
    if (existsSync(join(directory, 'postmaster.pid'))) await stop('immediate');
    await rm(directory, { recursive: true });
  });

  await runProgram('initdb', '--username=postgres', '--auth=trust', '--encoding=UTF8', '--no-sync');
  const port = await findFreePort();
  // Without fsync, commits still survive a crash of PostgreSQL, though not one of the machine.
  const settings = [
    `listen_addresses = '127.0.0.1'`,
    `port = ${port}`,
    `unix_socket_directories = ''`,
    'fsync = off',
  ];
  await appendFile(join(directory, 'postgresql.conf'), settings.join('\n'));
  await start();
  return { url: `postgres://postgres@127.0.0.1:${port}/postgres`, start, stop };
}
