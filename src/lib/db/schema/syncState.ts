import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** A single row. `lastFullSyncAt` is null until the first Sync All finishes. */
export const syncState = sqliteTable('sync_state', {
  id: integer().primaryKey(),
  cursor: text(),
  lastSyncAt: text(),
  lastFullSyncAt: text(),
  erpRefreshedAt: text(),
});
