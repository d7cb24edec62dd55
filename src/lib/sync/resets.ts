import { and, eq, inArray, sql } from 'drizzle-orm';

import type { Database } from '@/lib/db/database';
import { staleRows } from '@/lib/db/schema';

import type { StagedRows } from './stagedPage';
import { type StoredTableName, SYNCED_TABLES } from './tables';

/** Marks every row of a table stale. The rows stay readable until the reset finishes. */
export async function startReset(database: Database, tableName: StoredTableName): Promise<void> {
  // A card attempt is saved before the server knows it, and the server never deletes one.
  if (tableName === 'cardPayments') return;
  await database.run(
    sql`INSERT OR IGNORE INTO ${staleRows} SELECT ${tableName}, id FROM ${SYNCED_TABLES[tableName]}`,
  );
}

/** Removes `rows` from the stale ones. */
export async function markRowsFresh(
  database: Database,
  tableName: StoredTableName,
  rows: StagedRows,
): Promise<void> {
  const isInTable = eq(staleRows.tableName, tableName);
  if (!(await database.select().from(staleRows).where(isInTable).limit(1).get())) return;
  const ids = sql`(SELECT ${sql.raw(rows.selectField('id'))} FROM ${rows.source})`;
  await database.delete(staleRows).where(and(isInTable, inArray(staleRows.id, ids)));
}

/** Returns the ids of the rows that the server did not send again. */
export async function finishReset(
  database: Database,
  tableName: StoredTableName,
): Promise<string[]> {
  const rows = await database
    .delete(staleRows)
    .where(eq(staleRows.tableName, tableName))
    .returning({ id: staleRows.id });
  return rows.map((row) => row.id);
}
