import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

// These statements bind all rows as one JSON parameter. Drizzle's `values()` binds a parameter per
// cell, which is several times slower and stops at PostgreSQL's limit of 65,535 parameters.

type Field = [key: string, column: PgColumn];

/** Returns the fields of the first row. All rows must have the same keys. */
function getFields(table: PgTable, rows: object[]): Field[] {
  const [firstRow = {}] = rows;
  return Object.entries(getTableColumns(table)).filter(([key]) => key in firstRow);
}

function joinFields(fields: Field[], toSql: (key: string, column: PgColumn) => SQL): SQL {
  return sql.join(
    fields.map(([key, column]) => toSql(key, column)),
    sql`, `,
  );
}

/** Builds a FROM item named `source`, with a column per key of `rows`, typed as in `table`. */
export function buildRecordset<Table extends PgTable>(
  table: Table,
  rows: Partial<Table['$inferSelect']>[],
): SQL {
  const definitions = joinFields(
    getFields(table, rows),
    (key, column) => sql`${sql.identifier(key)} ${sql.raw(column.getSQLType())}`,
  );
  return sql`json_to_recordset(${JSON.stringify(rows)}) as source(${definitions})`;
}

/** Builds an INSERT of `rows`, which must not be empty. */
export function buildBulkInsert<Table extends PgTable>(
  table: Table,
  rows: Partial<Table['$inferSelect']>[],
): SQL {
  const names = joinFields(getFields(table, rows), (_, { name }) => sql`${sql.identifier(name)}`);
  return sql`insert into ${table} (${names}) select * from ${buildRecordset(table, rows)}`;
}

/** Builds an UPDATE by `id` from `rows`, which must not be empty. */
export function buildBulkUpdate<Table extends PgTable & { id: PgColumn }>(
  table: Table,
  rows: Partial<Table['$inferSelect']>[],
): SQL {
  const fields = getFields(table, rows).filter(([key]) => key !== 'id');
  const names = joinFields(fields, (_, { name }) => sql`${sql.identifier(name)}`);
  const newValues = joinFields(fields, (key) => sql`source.${sql.identifier(key)}`);
  return sql`
    update ${table} set (${names}) = row(${newValues})
    from ${buildRecordset(table, rows)}
    where ${table.id} = source.id`;
}
