import { sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

/** Like `inArray`, but binds `values` as one parameter, so that any count is cheap. */
export function isAnyOf(column: PgColumn, values: string[] | number[]): SQL {
  return sql`${column} = any(${sql.param(values)})`;
}
