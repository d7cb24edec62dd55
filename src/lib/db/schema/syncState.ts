import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** A single row. `lastFullSyncAt` is null until the first Sync All finishes. */
export const syncState = sqliteTable('sync_state', {
  id: integer().primaryKey(),
  cursor: text(),
  lastSyncAt: text(),
  lastFullSyncAt: text(),
  erpRefreshedAt: text(),
});

/** Rows of a table that is being sent again. Those still listed at its end are deleted. */
export const staleRows = sqliteTable(
  'stale_rows',
  { tableName: text().notNull(), id: text().notNull() },
  (table) => [primaryKey({ columns: [table.tableName, table.id] })],
);
