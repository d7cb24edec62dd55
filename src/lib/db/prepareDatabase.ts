import { sql } from 'drizzle-orm';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';

import type { Database } from './database';
import migrations from './migrations/migrations';

export async function prepareDatabase(database: Database): Promise<void> {
  await database.run(sql`PRAGMA journal_mode = WAL`);
  // A 16 MB cache and a checkpoint every 40 MB keep a large first sync from rewriting index pages.
  await database.run(sql`PRAGMA cache_size = -16000`);
  await database.run(sql`PRAGMA wal_autocheckpoint = 10000`);
  // @ts-expect-error The migrator is typed for Drizzle's synchronous driver but awaits any dialect.
  await migrate(database, migrations);
}
