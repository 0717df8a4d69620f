import { createSqlJsDriver } from '@/test/sqlJsDriver';

import { createDatabase } from './database';
import { MIGRATIONS } from './migrations';

const INSERT_ROW = "INSERT INTO saved_queries VALUES ('key', 'value')";
const SELECT_ROWS = 'SELECT key FROM saved_queries';

test('a new database gets every migration', async () => {
  const rows = await createDatabase(createSqlJsDriver()).execute('PRAGMA user_version');

  expect(rows).toEqual([{ user_version: MIGRATIONS.length }]);
});

test('rows survive a restart', async () => {
  const driver = createSqlJsDriver();
  await createDatabase(driver).execute(INSERT_ROW);

  expect(await createDatabase(driver).execute(SELECT_ROWS)).toEqual([{ key: 'key' }]);
});

test('a failed statement does not block the next one', async () => {
  const database = createDatabase(createSqlJsDriver());

  await expect(database.execute('SELECT * FROM missing_table')).rejects.toThrow('no such table');

  expect(await database.execute(SELECT_ROWS)).toEqual([]);
});

test('a file that is not a database is replaced by one that persists', async () => {
  const driver = createSqlJsDriver();
  await driver.writeFile('laqta.db', new Uint8Array(4096).fill(7));

  await createDatabase(driver).execute(INSERT_ROW);

  expect(await createDatabase(driver).execute(SELECT_ROWS)).toEqual([{ key: 'key' }]);
});

test('a database with a damaged page is replaced', async () => {
  const driver = createSqlJsDriver();
  await createDatabase(driver).execute(INSERT_ROW);
  await driver.writeFile('laqta.db', driver.files.get('laqta.db')!.export().fill(7, 4096, 8192));

  expect(await createDatabase(driver).execute(SELECT_ROWS)).toEqual([]);
});

test('a file that cannot be opened gives a database in memory, and is kept', async () => {
  const driver = createSqlJsDriver();
  await createDatabase(driver).execute(INSERT_ROW);
  jest.spyOn(driver, 'openDatabaseAsync').mockRejectedValueOnce(new Error('disk I/O error'));

  expect(await createDatabase(driver).execute(SELECT_ROWS)).toEqual([]);
  expect(await createDatabase(driver).execute(SELECT_ROWS)).toEqual([{ key: 'key' }]);
});
