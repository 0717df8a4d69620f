import { Mutex } from 'async-mutex';

import { MIGRATIONS } from './migrations';

const DATABASE_NAME = 'laqta.db';

/** SQLite's own messages for SQLITE_CORRUPT and SQLITE_NOTADB. */
const CORRUPTION_MESSAGE = /malformed|not a database/;

type SqlValue = string | number | null;

interface SqliteConnection {
  execAsync(sql: string): Promise<void>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  closeAsync(): Promise<void>;
}

/** The part of expo-sqlite in use. */
export interface SqliteDriver {
  openDatabaseAsync(name: string): Promise<SqliteConnection>;
  deleteDatabaseAsync(name: string): Promise<void>;
}

export interface Database {
  /** Runs one statement and resolves to its rows. Statements run in the order of the calls. */
  execute<Row>(sql: string, ...parameters: SqlValue[]): Promise<Row[]>;
}

/** Returns at once, and opens the file for the first statement. */
export function createDatabase(driver: SqliteDriver): Database {
  const mutex = new Mutex();
  let connection: SqliteConnection | undefined;

  return {
    execute: (sql, ...parameters) =>
      mutex.runExclusive(async () => {
        // A file that cannot be opened, as on a full disk, stays intact for the next launch.
        connection ??= await openFile(driver).catch(() => openMigrated(driver, ':memory:'));
        return connection.getAllAsync(sql, parameters);
      }),
  };
}

async function openFile(driver: SqliteDriver): Promise<SqliteConnection> {
  try {
    return await openMigrated(driver, DATABASE_NAME);
  } catch (error) {
    if (!CORRUPTION_MESSAGE.test(String(error))) throw error;
    await driver.deleteDatabaseAsync(DATABASE_NAME);
    return openMigrated(driver, DATABASE_NAME);
  }
}

async function openMigrated(driver: SqliteDriver, name: string): Promise<SqliteConnection> {
  const connection = await driver.openDatabaseAsync(name);
  try {
    const integrity = await readPragma(connection, 'quick_check');
    if (integrity !== 'ok') throw new Error(`Database ${name} is malformed: ${integrity}`);
    await applyMigrations(connection);
    return connection;
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }
}

async function applyMigrations(connection: SqliteConnection): Promise<void> {
  const appliedCount = Number(await readPragma(connection, 'user_version'));
  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index < appliedCount) continue;
    await connection.execAsync(`BEGIN; ${migration}; PRAGMA user_version = ${index + 1}; COMMIT;`);
  }
}

async function readPragma(
  connection: SqliteConnection,
  name: string,
): Promise<SqlValue | undefined> {
  const [row] = await connection.getAllAsync<Record<string, SqlValue>>(`PRAGMA ${name}`, []);
  return row?.[name];
}
