import { type SQL, sql } from 'drizzle-orm';

import { AppError } from '@/lib/api/errors';
import type { PulledChanges, PullResponse } from '@/lib/api/generated';
import type { Database } from '@/lib/db/database';

import type { StoredTableName } from './tables';

/** What JavaScript needs of a page. The other rows stay in SQLite, which parses them. */
export interface StagedPage
  extends
    Omit<PullResponse, 'changes' | 'compactChanges'>,
    Required<Pick<PulledChanges, 'users' | 'submissions'>> {
  rowCounts: Partial<Record<StoredTableName, number>>;
}

/** One table's part of the staged page. */
export interface StagedRows {
  /** A subquery with one row for each staged row. */
  source: SQL;
  /** Returns the expression for a field of a row of `source`; NULL when the server lacks it. */
  selectField(fieldName: string): string;
}

const SUMMARY = sql`json_set(
  jsonb_remove(body, '$.compactChanges'),
  '$.users', json(coalesce(body -> '$.compactChanges.users', '[]')),
  '$.submissions', json(coalesce(body -> '$.compactChanges.submissions', '[]')),
  '$.rowCounts', (
    SELECT json_group_object(key, json_array_length(body, '$.compactChanges.' || key))
    FROM json_each(body, '$.fieldNames')
  )
)`;

export function expandRows<Row>(rows: unknown[][] = [], fieldNames: string[] = []): Row[] {
  // The server builds the arrays from the schema that also describes `Row`.
  return rows.map(
    (row) => Object.fromEntries(fieldNames.map((name, index) => [name, row[index]])) as Row,
  );
}

/** Stores `responseText`, a compact `PullResponse`, in a temporary table in place of the last. */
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
  const summary = JSON.parse(row[0]);
  return {
    ...summary,
    users: expandRows(summary.users, summary.fieldNames.users),
    submissions: expandRows(summary.submissions, summary.fieldNames.submissions),
  };
}

export function getStagedRows(page: StagedPage, tableName: StoredTableName): StagedRows {
  return {
    // OFFSET keeps SQLite from inlining the subquery, which would parse a row for each field.
    source: sql`(
      SELECT jsonb(value) AS value
      FROM staged_page, json_each(body, ${`$.compactChanges.${tableName}`}) LIMIT -1 OFFSET 0
    )`,
    selectField(fieldName) {
      const index = page.fieldNames[tableName]?.indexOf(fieldName) ?? -1;
      return index < 0 ? 'NULL' : `value ->> '$[${index}]'`;
    },
  };
}
