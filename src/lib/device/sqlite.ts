import { openDatabaseAsync } from 'expo-sqlite';

import type { SqliteConnection } from '@/lib/db/database';

export async function openSqlite(fileName: string): Promise<SqliteConnection> {
  // FTS5 finalizes its own statements at close; finalizing them first is a double free.
  const connection = await openDatabaseAsync(fileName, {
    finalizeUnusedStatementsBeforeClosing: false,
  });
  return {
    async execute(sql, params) {
      const statement = await connection.prepareAsync(sql);
      const rows = statement
        .executeForRawResultAsync<Record<string, unknown>>(params)
        .then((result) => result.getAllAsync());
      // finalizeAsync repeats a failed statement's error with less detail, so `rows` reports it.
      await Promise.allSettled([rows.finally(() => statement.finalizeAsync())]);
      return rows;
    },
    close: () => connection.closeAsync(),
  };
}
