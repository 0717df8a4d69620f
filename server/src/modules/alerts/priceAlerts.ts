import { sql } from 'drizzle-orm';

import type { ImportRun } from '../imports/importRun.js';
import { MIN_CHANGE_PCT } from '../pricing/discount.js';
import { queuePushDelivery } from './pushJob.js';

// Both statements lock a watch's device (FOR KEY SHARE) before they write for it. That skips a
// device deleted meanwhile and makes a later deletion wait, without blocking its other requests.

const isNotableChange = sql`
  abs(current_price - last_notified_price) * 100 >= last_notified_price * ${MIN_CHANGE_PCT}`;

/** The kind of alert that a watch on an in-stock product is due, or null. The first match wins. */
const dueAlertKind = sql`
  case
    when current_price <= target_price and target_price < last_notified_price then 'target'
    when current_price < last_notified_price and ${isNotableChange}
      and (target_price is null or current_price <= target_price) then 'drop'
    when is_awaiting_restock then 'restock'
    when current_price > last_notified_price and ${isNotableChange} and notify_rise then 'rise'
  end`;

async function markWatchesAwaitingRestock({ transaction, storeId }: ImportRun): Promise<void> {
  await transaction.execute(sql`
    with sold_out as (
      select device_key, product_id
      from watches
      join products on products.id = watches.product_id
      join devices on devices.key = watches.device_key
      where store_id = ${storeId} and not in_stock and not is_awaiting_restock
      for key share of devices
    )
    update watches set is_awaiting_restock = true
    from sold_out
    where (watches.device_key, watches.product_id) = (sold_out.device_key, sold_out.product_id)`);
}

/** A watch that already had the day's alert is left as it is, so it is due again the next day. */
async function insertDueAlerts(run: ImportRun): Promise<number> {
  const { context, transaction, storeId, date } = run;
  // With IS NOT NULL in place of IN, the planner expects every watch to be due and hashes them all.
  // The order keeps consecutive writes on the same index pages.
  const { rows } = await transaction.execute<{ alert_count: number }>(sql`
    with due as (
      select device_key, product_id, ${dueAlertKind} as kind,
        last_notified_price, current_price, is_lowest
      from watches
      join products on products.id = watches.product_id
      where store_id = ${storeId} and is_available and in_stock
        and (current_price <> last_notified_price or is_awaiting_restock)
        and ${dueAlertKind} in ('target', 'drop', 'restock', 'rise')
      order by device_key, product_id
    ), inserted as (
      insert into alerts (
        device_key, product_id, kind, old_price, new_price, is_lowest, date, created_at, push_status
      )
      select due.*, ${date}, ${context.clock.getNow()},
        case when push_token is null then 'skipped' else 'pending' end
      from due
      join devices on devices.key = due.device_key
      for key share of devices
      on conflict (device_key, product_id, date) do nothing
      returning device_key, product_id, new_price
    ), notified as (
      update watches set last_notified_price = new_price, is_awaiting_restock = false
      from inserted
      where (watches.device_key, watches.product_id) = (inserted.device_key, inserted.product_id)
    )
    select count(*)::integer as alert_count from inserted`);
  return rows[0]?.alert_count ?? 0;
}

/** Evaluates every watch on the store's products, and returns the count of new alerts. */
export async function createPriceAlerts(run: ImportRun): Promise<number> {
  await markWatchesAwaitingRestock(run);
  const alertCount = await insertDueAlerts(run);
  if (alertCount > 0) await queuePushDelivery(run.transaction);
  return alertCount;
}
