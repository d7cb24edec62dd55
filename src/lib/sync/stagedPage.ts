import { type SQL, sql } from 'drizzle-orm';

import { AppError } from '@/lib/api/errors';
import type { PulledChanges, PullResponse } from '@/lib/api/generated';
import type { Database } from '@/lib/db/database';

import type { StoredTableName } from './tables';

/** What JavaScript needs of a page. The other rows stay in SQLite, which parses them once. */
export interface StagedPage
  extends Omit<PullResponse, 'changes'>, Required<Pick<PulledChanges, 'users' | 'submissions'>> {
  rowCounts: Partial<Record<StoredTableName, number>>;
}

const SUMMARY = sql`json_set(
  jsonb_remove(body, '$.changes'),
  '$.users', json(coalesce(body -> '$.changes.users', '[]')),
  '$.submissions', json(coalesce(body -> '$.changes.submissions', '[]')),
  '$.rowCounts', (
    SELECT json_group_object(key, json_array_length(body, fullkey)) FROM json_each(body, '$.changes')
  )
)`;

/** Stores `responseText` in a temporary table, in place of the previous page. */
export async function stagePage(database: Database, responseText: string): Promise<StagedPage> {
  await database.run(sql`CREATE TEMP TABLE IF NOT EXISTS staged_page (body blob)`);
  await database.run(sql`
    REPLACE INTO staged_page (rowid, body)
    SELECT 1, iif(json_valid(text), jsonb(text), null) FROM (SELECT ${responseText} AS text)
  `);
  const [row] = await database.values<[string]>(
    sql`SELECT ${SUMMARY} FROM staged_page WHERE json_type(body, '$.cursor') = 'text'`,
  );
  if (!row) throw new AppError('server_unreachable', 'The response to /sync/pull has no cursor.');
  return JSON.parse(row[0]);
}

/** Returns a subquery whose `value` column holds the staged rows of `tableName`, as JSONB. */
export function selectStagedRows(tableName: StoredTableName): SQL {
  // OFFSET keeps SQLite from inlining the subquery, which would parse a row for each column.
  return sql`(
    SELECT jsonb(value) AS value FROM staged_page, json_each(body, ${`$.changes.${tableName}`})
    LIMIT -1 OFFSET 0
  )`;
}
