import { createTestDatabase } from '@dev/testing/database';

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
