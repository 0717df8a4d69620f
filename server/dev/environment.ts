import { createContext, type Context } from '../src/context.js';
import { isConnectionError } from '../src/db/errors.js';
import { migrateDatabase } from '../src/db/migrate.js';
import { OperatorError } from '../src/lib/errors.js';
import { createLogger } from '../src/lib/logger.js';
import { describeFailure } from '../src/lib/process.js';
import { assertMarketCurrency } from '../src/modules/imports/marketCurrency.js';
import { readApiSettings, type ApiSettings } from '../src/settings.js';
import { createDatabaseIfMissing, DEVELOPMENT_DATABASE_URL } from './database.js';
import { PLACEHOLDER_ORIGIN } from './requestOrigin.js';

export function readDevelopmentSettings(): ApiSettings {
  return readApiSettings({
    LOG_LEVEL: 'warn',
    PUBLIC_BASE_URL: PLACEHOLDER_ORIGIN,
    ...process.env,
    DATABASE_URL: DEVELOPMENT_DATABASE_URL,
  });
}

/** Creates and migrates the development database as needed, and connects to it. */
export async function openDevelopmentContext(settings: ApiSettings): Promise<Context> {
  const { host, pathname } = new URL(settings.DATABASE_URL);
  try {
    await createDatabaseIfMissing(decodeURIComponent(pathname.slice(1)));
  } catch (error) {
    const cause = isConnectionError(error) ? 'no connection' : describeFailure(error);
    throw new OperatorError(
      `Cannot use PostgreSQL at ${host} (${cause}). Start it, or set DATABASE_URL to postgres://<user>:<password>@<host>:<port>/<database>`,
    );
  }
  const context = createContext(settings, createLogger(settings.LOG_LEVEL));
  await migrateDatabase(context.database);
  await assertMarketCurrency(context);
  return context;
}
