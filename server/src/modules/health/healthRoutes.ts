import { sql } from 'drizzle-orm';

import type { Context } from '../../context.js';
import { ProblemError } from '../../http/problem.js';
import { createRoute, type Route } from '../../http/route.js';
import { healthOperations } from './healthContract.js';

export function createHealthRoutes({ database, logger }: Context): Route[] {
  return [
    createRoute(healthOperations.getHealth, async () => {
      try {
        await database.execute(sql`select 1`);
      } catch (error) {
        logger.warn({ error }, 'Health query failed');
        throw new ProblemError('database_unavailable', 'The database did not answer');
      }
      return { status: 'ok' as const };
    }),
  ];
}
