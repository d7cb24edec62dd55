import { openNodeSqlite } from '@dev/stand-ins/nodeSqlite';
import { createTestDatabase } from '@dev/testing/database';
import { sql } from 'drizzle-orm';

import { createDatabase } from './database';
import { warehouses } from './schema';

test('a rollback keeps a write that was issued during the transaction', async () => {
  const database = await createTestDatabase();

  await Promise.allSettled([
    database.transaction(async (transaction) => {
      await transaction.insert(warehouses).values({ id: '000', name: 'Portland' });
      transaction.rollback();
    }),
    database.insert(warehouses).values({ id: '001', name: 'Bend' }),
  ]);

  expect(await database.select().from(warehouses)).toEqual([{ id: '001', name: 'Bend' }]);
});

test('close waits for the running transaction', async () => {
  const database = createDatabase(openNodeSqlite());

  const [rows] = await Promise.all([
    database.transaction((transaction) => transaction.all(sql`SELECT 7`)),
    database.close(),
  ]);

  expect(rows).toEqual([[7]]);
});
