import { createDatabase, type Database } from '@/lib/db/database';
import { prepareDatabase } from '@/lib/db/prepareDatabase';
import { fts5SearchIndex } from '@/lib/db/search/fts5';

import { openNodeSqlite } from '../stand-ins/nodeSqlite';

export async function createTestDatabase(connection = openNodeSqlite()): Promise<Database> {
  const database = createDatabase(connection);
  await prepareDatabase(database);
  await fts5SearchIndex.prepare(database);
  return database;
}
