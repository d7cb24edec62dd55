import { getTableColumns, inArray, type SQL, sql } from 'drizzle-orm';

import type { Database } from '@/lib/db/database';

import type { SyncedTable } from './tables';

/** Binds any number of ids as one parameter, for the right side of `IN`. */
export function selectIds(ids: string[]): SQL {
  return sql`(SELECT value FROM json_each(${JSON.stringify(ids)}))`;
}

/** Upserts `rows` in one statement. Their keys are the column names of `table`. */
export async function upsertRows(
  database: Database,
  table: SyncedTable,
  rows: object[],
): Promise<void> {
  const names = Object.values(getTableColumns(table)).map((column) => column.name);
  const joinColumns = (buildSql: (name: string) => string, columnNames = names) =>
    sql.raw(columnNames.map(buildSql).join(', '));
  const valueNames = names.filter((name) => name !== table.id.name);
  // MATERIALIZED parses each row once instead of once per column. Without `WHERE true`, SQLite
  // reads ON CONFLICT as a join condition.
  await database.run(sql`
    WITH page AS MATERIALIZED (SELECT jsonb(value) AS value FROM json_each(${JSON.stringify(rows)}))
    INSERT INTO ${table} (${joinColumns((name) => `"${name}"`)})
    SELECT ${joinColumns((name) => `value ->> '$.${name}'`)} FROM page WHERE true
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
