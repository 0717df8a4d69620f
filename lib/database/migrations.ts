/** Append only: `PRAGMA user_version` is the number of entries that a phone has applied. */
export const MIGRATIONS = [
  `CREATE TABLE saved_queries (key TEXT PRIMARY KEY, value TEXT NOT NULL);

   -- One row with the JSON list, so that one statement replaces it.
   CREATE TABLE watch_mirror (id INTEGER PRIMARY KEY CHECK (id = 1), watches TEXT NOT NULL);

   -- The queue, in rowid order. A watch of JSON null is a removal.
   CREATE TABLE watch_changes (product_id TEXT PRIMARY KEY, watch TEXT NOT NULL);

   -- A row whose item is NULL is a tombstone.
   CREATE TABLE inbox_items (
     id TEXT PRIMARY KEY,
     received_at TEXT NOT NULL,
     is_read INTEGER NOT NULL DEFAULT 0,
     item TEXT
   );

   CREATE TABLE inbox_cursor (id INTEGER PRIMARY KEY CHECK (id = 1), next_since TEXT NOT NULL);`,
];
