import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432/laqta_dev';

export const DEVELOPMENT_DATABASE_URL = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;

/** Returns the address of another database on the development PostgreSQL server. */
export function buildDatabaseUrl(databaseName: string): string {
  const url = new URL(DEVELOPMENT_DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

/** Runs `text` in the database `databaseName`, on a connection of its own. */
export async function runQuery(
  databaseName: string,
  text: string,
  values?: string[],
): Promise<pg.QueryResult> {
  const client = new pg.Client({
    connectionString: buildDatabaseUrl(databaseName),
    connectionTimeoutMillis: 5000,
  });
  await client.connect();
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

function runAdminQuery(text: string, values?: string[]): Promise<pg.QueryResult> {
  return runQuery('postgres', text, values);
}

export async function createDatabaseIfMissing(
  databaseName: string,
  templateName = 'template0',
): Promise<void> {
  const { rowCount } = await runAdminQuery('select from pg_database where datname = $1', [
    databaseName,
  ]);
  if (rowCount) return;
  await runAdminQuery(
    `create database ${pg.escapeIdentifier(databaseName)}
     template ${pg.escapeIdentifier(templateName)} encoding 'UTF8'`,
  );
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await runAdminQuery(`drop database if exists ${pg.escapeIdentifier(databaseName)} with (force)`);
}
