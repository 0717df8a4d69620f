import { lt } from 'drizzle-orm';

import type { Context } from '../../context.js';
import { events } from '../../db/schema/events.js';
import { MILLISECONDS_PER_DAY } from '../../lib/marketDate.js';
import type { UsageEvent } from './eventContract.js';

const RETENTION_MS = 90 * MILLISECONDS_PER_DAY;

export async function recordEvents(
  { database, clock }: Context,
  usageEvents: UsageEvent[],
): Promise<void> {
  const now = clock.getNow().getTime();
  // A phone's clock can show any year, including ones that PostgreSQL rejects.
  const clampTime = (time: string): Date =>
    new Date(Math.min(Math.max(Date.parse(time), now - RETENTION_MS), now));
  await database
    .insert(events)
    .values(usageEvents.map((event) => ({ ...event, occurredAt: clampTime(event.occurredAt) })));
}

/** Deletes the events older than 90 days. */
export async function pruneEvents({ database, clock }: Context): Promise<void> {
  const oldestTime = new Date(clock.getNow().getTime() - RETENTION_MS);
  await database.delete(events).where(lt(events.occurredAt, oldestTime));
}
