import type { CannedPage } from '@dev/api/state';
import { buildItem } from '@dev/testing/factories';
import { createSyncFixture } from '@dev/testing/sync';

import { searchItems } from '@/lib/db/items';

const DARK = buildItem({ id: 'DARK', description: 'Dark Roast' });
const LIGHT = buildItem({ id: 'LIGHT', description: 'Light Roast' });
const MEDIUM = buildItem({ id: 'MEDIUM', description: 'Medium Roast' });

test.each<[string, CannedPage, string[]]>([
  ['a new item', { changes: { items: [MEDIUM] } }, ['DARK', 'LIGHT', 'MEDIUM']],
  ['a new description', { changes: { items: [{ ...DARK, description: 'Decaf' }] } }, ['LIGHT']],
  ['a deletion', { deletions: [{ table: 'items', ids: ['LIGHT'] }] }, ['DARK']],
  [
    'a reset',
    { startedResets: ['items'], finishedResets: ['items'], changes: { items: [DARK, MEDIUM] } },
    ['DARK', 'MEDIUM'],
  ],
])('search follows %s', async (_change, page, expectedCodes) => {
  const { account, api, database, syncAll } = await createSyncFixture([
    { changes: { items: [DARK, LIGHT] } },
  ]);
  await syncAll();
  api.pages.push(page);

  await syncAll();

  const matches = await searchItems(database, account.searchIndex, 'roast', {
    limit: 50,
    offset: 0,
  });
  expect(matches.map(({ id }) => id)).toEqual(expectedCodes);
});
