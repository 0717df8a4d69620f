import initSqlJs, { type Database } from 'sql.js';

import type { SqliteDriver } from '@/lib/database/database';

const sqlJsLoading = initSqlJs();

interface SqlJsDriver extends SqliteDriver {
  /** The phone's disk: a database stays here when it is closed, or the app restarts. */
  files: Map<string, Database>;
  writeFile(name: string, bytes: Uint8Array): Promise<void>;
}

/** Runs the app's SQL on SQLite compiled to WebAssembly. */
export function createSqlJsDriver(): SqlJsDriver {
  const files = new Map<string, Database>();

  return {
    files,
    async writeFile(name, bytes) {
      files.set(name, new (await sqlJsLoading).Database(bytes));
    },
    async openDatabaseAsync(name) {
      const sqlJs = await sqlJsLoading;
      const database = files.get(name) ?? new sqlJs.Database();
      if (name !== ':memory:') files.set(name, database);

      return {
        execAsync: (sql) => Promise.resolve().then(() => void database.exec(sql)),
        getAllAsync: <Row>(sql: string, parameters: (string | number | null)[]) =>
          Promise.resolve().then(() => {
            const [{ columns = [], values = [] } = {}] = database.exec(sql, parameters);
            return values.map(
              (row) => Object.fromEntries(columns.map((name, index) => [name, row[index]])) as Row,
            );
          }),
        closeAsync: () => Promise.resolve(),
      };
    },
    deleteDatabaseAsync: (name) => Promise.resolve(void files.delete(name)),
  };
}
