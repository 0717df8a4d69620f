import { expect, it, onTestFinished } from 'vitest';

import { setUpTestContext } from '../../test/testContext.js';
import { API_TIMEOUTS, connectDatabase } from './client.js';

const context = setUpTestContext();

it('frees the pool slot of a transaction that fails to begin', async () => {
  const database = connectDatabase(context.databaseUrl, context.logger);
  database.$client.once('acquire', (client) => void client.end());

  await expect(database.transaction(() => Promise.resolve())).rejects.toThrow();

  expect(database.$client.totalCount).toBe(0);
});

it.each([
  ['limits statements when given timeouts', API_TIMEOUTS, '4s'],
  ['lets statements run without a limit by default', undefined, '0'],
])('%s', async (_, timeouts, expectedSetting) => {
  const database = connectDatabase(context.databaseUrl, context.logger, timeouts);
  onTestFinished(() => database.$client.end());

  const { rows } = await database.execute('show statement_timeout');

  expect(rows).toEqual([{ statement_timeout: expectedSetting }]);
});
