import type { Watch } from '@/lib/api/types';
import type { Database } from '@/lib/database/database';

/** The shopper's last intent for a product: the watch to save, or null to remove it. */
export interface WatchChange {
  productId: string;
  watch: Watch | null;
}

export interface StoredWatches {
  /** What the server last confirmed. */
  mirror: Watch[];
  /** Changes that the server has yet to confirm, oldest first, at most one per product. */
  queue: WatchChange[];
}

export interface WatchRepository {
  load(): Promise<StoredWatches>;
  saveMirror(mirror: Watch[]): Promise<void>;
  saveChange(change: WatchChange): Promise<void>;
  deleteChange(productId: string): Promise<void>;
  clear(): Promise<void>;
}

interface WatchRow {
  product_id: string;
  watch: string;
}

export function createWatchRepository(database: Database): WatchRepository {
  return {
    async load() {
      const [mirrorRows, queueRows] = await Promise.all([
        database.execute<{ watches: string }>('SELECT watches FROM watch_mirror'),
        database.execute<WatchRow>('SELECT * FROM watch_changes ORDER BY rowid'),
      ]);
      return {
        mirror: mirrorRows.flatMap((row) => JSON.parse(row.watches) as Watch[]),
        queue: queueRows.map((row) => ({
          productId: row.product_id,
          watch: JSON.parse(row.watch) as Watch | null,
        })),
      };
    },
    async saveMirror(mirror) {
      await database.execute('REPLACE INTO watch_mirror VALUES (1, ?)', JSON.stringify(mirror));
    },
    async saveChange({ productId, watch }) {
      await database.execute(
        'REPLACE INTO watch_changes (product_id, watch) VALUES (?, ?)',
        productId,
        JSON.stringify(watch),
      );
    },
    async deleteChange(productId) {
      await database.execute('DELETE FROM watch_changes WHERE product_id = ?', productId);
    },
    async clear() {
      await database.execute('DELETE FROM watch_changes');
      await database.execute('DELETE FROM watch_mirror');
    },
  };
}
