import { buildItem } from '@dev/testing/factories';
import { createSyncFixture } from '@dev/testing/sync';

import { loadCompany } from '@/lib/db/company';
import { items } from '@/lib/db/schema';

test('field scenario 8: a first sync that drops at 60% resumes there', async () => {
  const pages = ['Almond', 'Barley', 'Cocoa', 'Dates', 'Espresso'].map((description, index) => ({
    changes: { items: [buildItem({ id: `I${index}`, description })] },
  }));
  const { account, api, database, syncAll } = await createSyncFixture(pages);
  api.intercept = ({ url }, handle) => (url.searchParams.get('since') === '3' ? null : handle());
  const interrupted = await syncAll();
  expect(interrupted).toMatchObject({
    rowCounts: { items: 3 },
    error: { code: 'server_unreachable' },
  });
  expect((await loadCompany(database)).hasSynced).toBe(false);
  api.intercept = (_request, handle) => handle();

  const resumed = await syncAll();

  expect(resumed.rowCounts.items).toBe(2);
  expect((await loadCompany(database)).hasSynced).toBe(true);
  const isMatch = account.searchIndex.buildFilter('items', 'espresso');
  expect(await database.select({ id: items.id }).from(items).where(isMatch)).toEqual([
    { id: 'I4' },
  ]);
});
