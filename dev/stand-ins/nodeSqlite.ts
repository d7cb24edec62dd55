import BetterSqlite from 'better-sqlite3';

import type { SqliteConnection } from '@/lib/db/database';

export function openNodeSqlite(filePath = ':memory:'): SqliteConnection {
  const connection = new BetterSqlite(filePath);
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
