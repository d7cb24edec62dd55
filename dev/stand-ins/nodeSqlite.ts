import BetterSqlite from 'better-sqlite3';

import type { SqliteConnection } from '@/lib/db/database';

export function wrapConnection(connection: BetterSqlite.Database): SqliteConnection {
  // expo-sqlite is compiled with this default.
  connection.pragma('temp_store = MEMORY');
  return {
    async execute(sql, params) {
      const statement = connection.prepare<unknown[], unknown[]>(sql);
      if (statement.reader) return statement.raw().all(params);
      statement.run(params);
      return [];
    },
    async close() {
      connection.close();
    },
  };
}

export function openNodeSqlite(filePath = ':memory:'): SqliteConnection {
  return wrapConnection(new BetterSqlite(filePath));
}
