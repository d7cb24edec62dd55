import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';
import { drizzle, type RemoteCallback, type SqliteRemoteResult } from 'drizzle-orm/sqlite-proxy';

import { createTaskQueue } from '../taskQueue';

export type SqliteValue = string | number | null;

export interface SqliteConnection {
  /** Runs one statement and returns its rows, each as an array of column values. */
  execute(sql: string, params: SqliteValue[]): Promise<unknown[][]>;
  close(): Promise<void>;
}

/** The database, or one of its transactions. */
export type Database = BaseSQLiteDatabase<'async', SqliteRemoteResult>;

const WRITE_STATEMENT = /^\s*(insert|update|delete)/i;

/**
 * Wraps `connection` in Drizzle and calls `onCommit` after each write or transaction.
 *
 * One connection has no isolation, so statements and whole transactions take turns in a queue. A
 * transaction's callback must use its own argument: the outer database waits for it to end.
 */
export function createDatabase(
  connection: SqliteConnection,
  onCommit?: () => void,
): Database & Pick<SqliteConnection, 'close'> {
  const enqueueTask = createTaskQueue();

  const executeStatement: RemoteCallback = async (sql, params, method) => {
    const rows = await connection.execute(sql, params);
    // Drizzle expects the row itself for `get`, and undefined when there is none.
    return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
  };

  const unqueuedDatabase = drizzle(executeStatement);
  const database = drizzle(async (sql, params, method) => {
    const result = await enqueueTask(() => executeStatement(sql, params, method));
    if (WRITE_STATEMENT.test(sql)) onCommit?.();
    return result;
  });
  database.transaction = async (callback) => {
    const result = await enqueueTask(() => unqueuedDatabase.transaction(callback));
    onCommit?.();
    return result;
  };
  // Closing during a statement fails, and leaves an open transaction's lock on the file.
  return Object.assign(database, { close: () => enqueueTask(() => connection.close()) });
}
