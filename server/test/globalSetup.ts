import { randomBytes } from 'node:crypto';

import type { TestProject } from 'vitest/node';

import { buildDatabaseUrl, createDatabaseIfMissing, dropDatabase } from '../dev/database.js';
import { connectDatabase } from '../src/db/client.js';
import { migrateDatabase } from '../src/db/migrate.js';
import { createLogger } from '../src/lib/logger.js';

declare module 'vitest' {
  export interface ProvidedContext {
    templateDatabaseName: string;
  }
}

/** Migrates one template database, which each test file clones. */
export default async function createTemplateDatabase(project: TestProject) {
  const templateName = `laqta_test_${randomBytes(4).toString('hex')}`;
  await createDatabaseIfMissing(templateName);
  const database = connectDatabase(buildDatabaseUrl(templateName), createLogger('silent'));
  await migrateDatabase(database);
  await database.$client.end();
  project.provide('templateDatabaseName', templateName);
  return () => dropDatabase(templateName);
}
