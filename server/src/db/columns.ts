import {
  bigint,
  timestamp,
  type PgBigInt53BuilderInitial,
  type PgTimestampBuilderInitial,
} from 'drizzle-orm/pg-core';

/** A `Money` amount: thousandths of the major unit. */
export function defineMoneyColumn<Name extends string>(name: Name): PgBigInt53BuilderInitial<Name> {
  return bigint(name, { mode: 'number' });
}

export function defineInstantColumn<Name extends string>(
  name: Name,
): PgTimestampBuilderInitial<Name> {
  return timestamp(name, { withTimezone: true, precision: 3 });
}
