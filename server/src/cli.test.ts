import { spawnSync } from 'node:child_process';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { describe, expect, it } from 'vitest';

import { addStore, STORE_ID } from '../test/catalogFactories.js';
import { setUpTestContext } from '../test/testContext.js';

const context = setUpTestContext();

function runCli(commandLine: string, environment: NodeJS.ProcessEnv = {}) {
  return spawnSync(
    process.execPath,
    ['--import', 'tsx', join(import.meta.dirname, 'cli.ts'), ...commandLine.split(' ')],
    {
      env: { DATABASE_URL: context.databaseUrl, ...environment },
      encoding: 'utf8',
    },
  );
}

describe('cli', () => {
  it('prints help without any setting', () => {
    expect(runCli('feeds import --help', { DATABASE_URL: '' })).toMatchObject({
      status: 0,
      stdout: expect.stringContaining('--dry-run'),
    });
  });

  it('reports a failure as one line on stderr, with exit status 1', () => {
    expect(runCli('feeds import nakhla --json')).toMatchObject({
      status: 1,
      stdout: '',
      stderr: 'Unknown store "nakhla"; register it with "stores add"\n',
    });
  });

  it('resolves a relative path against the directory in which npm was run', async () => {
    await addStore(context);
    const { stderr } = runCli(`feeds import ${STORE_ID} missing.csv`, { INIT_CWD: tmpdir() });
    expect(stderr).toContain(join(tmpdir(), 'missing.csv'));
  });

  it('refuses an invalid date', () => {
    expect(runCli(`feeds import ${STORE_ID} --date 2027-02-30`)).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('YYYY-MM-DD'),
    });
  });
});
