import { buildPendingCustomer } from '@dev/testing/customerFactories';
import { createTestDatabase } from '@dev/testing/database';
import { buildDraft } from '@dev/testing/factories';
import { createSyncFixture } from '@dev/testing/sync';

import { loadTotalsBasis } from '@/lib/db/draftTotals';
import { pendingCustomers, taxSchedules } from '@/lib/db/schema';

const SYNCED = { state: 'synced', erpNumber: '01-NEW', syncedAt: '2020-01-01T00:00:00Z' } as const;

test('a new customer keeps its tax schedule between its number and the next full sync', async () => {
  const database = await createTestDatabase();
  await database.insert(taxSchedules).values({ id: 'WA', name: 'WA', rates: { TX: '10' } });
  await database
    .insert(pendingCustomers)
    .values(buildPendingCustomer({ ...SYNCED, taxSchedule: 'WA' }));

  const basis = await loadTotalsBasis(database, buildDraft({ customerId: '01-NEW' }));

  expect(basis.taxRates).toEqual({ TX: '10' });
});

test.each([
  ['all', 0],
  ['transactions', 1],
] as const)('a sync of scope %s leaves %d old synced customers', async (scope, expectedCount) => {
  const { database, runSync } = await createSyncFixture();
  await database.insert(pendingCustomers).values(buildPendingCustomer(SYNCED));

  await runSync({ scope });

  expect(await database.$count(pendingCustomers)).toBe(expectedCount);
});
