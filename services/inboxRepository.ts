import dayjs from 'dayjs';

import type { InboxItem } from '@/lib/api/types';
import type { Database } from '@/lib/database/database';

const INBOX_RETENTION_DAYS = 90;
const MAX_INBOX_ITEM_COUNT = 500;

export interface InboxEntry extends InboxItem {
  isRead: boolean;
}

export interface InboxRepository {
  /** Newest first. */
  list(): Promise<InboxEntry[]>;
  /** Skips every id that it has seen, deleted ones included, and returns the new items. */
  add(items: InboxItem[]): Promise<InboxItem[]>;
  markRead(id: string): Promise<void>;
  markAllRead(): Promise<void>;
  remove(id: string): Promise<void>;
  restore(item: InboxItem): Promise<void>;
  /** Applies the age and count limits. `now` is an ISO 8601 time. */
  prune(now: string): Promise<void>;
  getNextSince(): Promise<string | undefined>;
  setNextSince(nextSince: string): Promise<void>;
  clear(): Promise<void>;
}

const NEWEST_FIRST = 'WHERE item IS NOT NULL ORDER BY received_at DESC, rowid';

export function createInboxRepository(database: Database): InboxRepository {
  return {
    async list() {
      const rows = await database.execute<{ item: string; is_read: number }>(
        `SELECT item, is_read FROM inbox_items ${NEWEST_FIRST}`,
      );
      return rows.map((row) => ({ ...parseItem(row), isRead: row.is_read === 1 }));
    },
    async add(items) {
      const rows = await database.execute<{ item: string }>(
        `INSERT OR IGNORE INTO inbox_items (id, received_at, item)
         SELECT value ->> 'id', value ->> 'receivedAt', value FROM json_each(?)
         RETURNING item`,
        JSON.stringify(items),
      );
      return rows.map(parseItem);
    },
    async markRead(id) {
      await database.execute('UPDATE inbox_items SET is_read = 1 WHERE id = ?', id);
    },
    async markAllRead() {
      await database.execute('UPDATE inbox_items SET is_read = 1 WHERE is_read = 0');
    },
    async remove(id) {
      await database.execute('UPDATE inbox_items SET item = NULL WHERE id = ?', id);
    },
    async restore(item) {
      const json = JSON.stringify(item);
      await database.execute('UPDATE inbox_items SET item = ? WHERE id = ?', json, item.id);
    },
    async prune(now) {
      const oldestTime = dayjs(now).subtract(INBOX_RETENTION_DAYS, 'day').toISOString();
      await database.execute('DELETE FROM inbox_items WHERE received_at < ?', oldestTime);
      await database.execute(
        `UPDATE inbox_items SET item = NULL
         WHERE id IN (SELECT id FROM inbox_items ${NEWEST_FIRST} LIMIT -1 OFFSET ?)`,
        MAX_INBOX_ITEM_COUNT,
      );
    },
    async getNextSince() {
      const [row] = await database.execute<{ next_since: string }>('SELECT * FROM inbox_cursor');
      return row?.next_since;
    },
    async setNextSince(nextSince) {
      await database.execute('REPLACE INTO inbox_cursor VALUES (1, ?)', nextSince);
    },
    async clear() {
      await database.execute('DELETE FROM inbox_items');
      await database.execute('DELETE FROM inbox_cursor');
    },
  };
}

function parseItem(row: { item: string }): InboxItem {
  return JSON.parse(row.item) as InboxItem;
}
