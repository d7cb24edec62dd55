import { sql } from 'drizzle-orm';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';

import type { Database } from './database';
import migrations from './migrations/migrations';

export async function prepareDatabase(database: Database): Promise<void> {
  await database.run(sql`PRAGMA journal_mode = WAL`);
  // @ts-expect-error The migrator is typed for Drizzle's synchronous driver but awaits any dialect.
  await migrate(database, migrations);
}
