import { getTableColumns, inArray, type SQL, sql } from 'drizzle-orm';

import type { Database } from '@/lib/db/database';

import type { StagedRows } from './stagedPage';
import type { SyncedTable } from './tables';

/** Binds any number of ids as one parameter, for the right side of `IN`. */
function selectIds(ids: string[]): SQL {
  return sql`(SELECT value FROM json_each(${JSON.stringify(ids)}))`;
}

/** The field names of `rows` are the column names of `table`. */
export async function upsertRows(
  database: Database,
  table: SyncedTable,
  rows: StagedRows,
): Promise<void> {
  const names = Object.values(getTableColumns(table)).map((column) => column.name);
  const joinColumns = (buildSql: (name: string) => string, columnNames = names) =>
    sql.raw(columnNames.map(buildSql).join(', '));
  const valueNames = names.filter((name) => name !== table.id.name);
  // OR FAIL spares SQLite a journal for this statement: the caller's transaction undoes a failure.
  // Without `WHERE true`, SQLite reads ON CONFLICT as a join condition.
  await database.run(sql`
    INSERT OR FAIL INTO ${table} (${joinColumns((name) => `"${name}"`)})
    SELECT ${joinColumns(rows.selectField)} FROM ${rows.source} WHERE true
    ON CONFLICT (id) DO UPDATE SET ${joinColumns((name) => `"${name}" = excluded."${name}"`, valueNames)}
  `);
}

export async function deleteRows(
  database: Database,
  table: SyncedTable,
  ids: string[],
): Promise<void> {
  await database.delete(table).where(inArray(table.id, selectIds(ids)));
}
