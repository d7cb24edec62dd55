import { renderItemsTab, seedCatalog } from '@dev/testing/catalog';
import { buildContact } from '@dev/testing/customerFactories';
import { buildUser } from '@dev/testing/factories';
import { renderApp } from '@dev/testing/renderApp';
import { fillField, pressButton } from '@dev/testing/userActions';
import { screen, userEvent, waitFor } from '@testing-library/react-native';

import type { Database } from '@/lib/db/database';
import { listHotlists } from '@/lib/db/hotlists';
import { contacts, hotlists } from '@/lib/db/schema';

const WEEKLY = {
  id: 'list-1',
  ownerId: 'user-1',
  kind: 'item' as const,
  name: 'Weekly',
  memberIds: ['SYR-VAN'],
};

async function openHotlists(hotlist: typeof hotlists.$inferInsert = WEEKLY, user = buildUser()) {
  const { database } = await renderApp({
    user,
    windowWidth: 1180,
    async seedDatabase(database) {
      await seedCatalog(database);
      await database.insert(contacts).values(buildContact());
      await database.insert(hotlists).values(hotlist);
    },
  });
  await pressButton('Hotlists');
  return database;
}

async function saveName(name: string) {
  await fillField('List name', name);
  await pressButton('Save');
}

async function expectLists(database: Database, expectedLists: object[]) {
  await waitFor(async () => expect(await listHotlists(database)).toMatchObject(expectedLists));
}

test('Undo puts a removed member back', async () => {
  await openHotlists();
  await pressButton('Remove Vanilla Syrup');
  await screen.findByText('This list is empty');
  await userEvent.press(screen.getByText('Undo'));
  expect(await screen.findByText('Vanilla Syrup')).toBeOnTheScreen();
});

test('renames a list', async () => {
  const database = await openHotlists();
  await pressButton('More actions');
  await pressButton('Rename list');
  await saveName('  Daily ');
  await expectLists(database, [{ name: 'Daily' }]);
});

test.each([
  [' ', 'Give the list a name.'],
  ['weekly', 'You already have a list with this name.'],
])('refuses the name "%s"', async (name, expectedMessage) => {
  await openHotlists();
  await pressButton('New list');
  await saveName(name);
  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('keeps a list whose deletion is cancelled', async () => {
  const database = await openHotlists();
  await pressButton('More actions');
  await pressButton('Delete list');
  await pressButton('Cancel');
  await expectLists(database, [{ name: 'Weekly' }]);
});

test('marks a member that the device no longer has', async () => {
  await openHotlists({ ...WEEKLY, memberIds: ['GONE'] });
  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
});

test('adds a contact that is found by its customer', async () => {
  await openHotlists({ ...WEEKLY, kind: 'contact', memberIds: [] });
  await pressButton('Add contacts');
  await fillField('Name or customer', 'bayview');
  await userEvent.press(await screen.findByRole('checkbox', { name: /Luis Ortega/ }));
  await pressButton('Done');
  expect(await screen.findByRole('button', { name: 'Remove Luis Ortega' })).toBeOnTheScreen();
});

test('offers no contact list without the permission to view contacts', async () => {
  await openHotlists(WEEKLY, buildUser({ permissions: [] }));
  await pressButton('New list');
  await screen.findByRole('tab', { name: 'Customers' });
  expect(screen.queryByRole('tab', { name: 'Contacts' })).toBeNull();
});

test("the star creates the user's first list with the item in it", async () => {
  const { database } = await renderItemsTab();
  await pressButton(/Vanilla Syrup/);
  await pressButton('Add to hotlist');
  await pressButton('Save');
  await screen.findByRole('button', { name: 'Change hotlists' });
  await expectLists(database, [{ name: 'Favorites', kind: 'item', memberIds: ['SYR-VAN'] }]);
});

test('the star removes the item from a list', async () => {
  const { database } = await renderItemsTab({
    seedDatabase: (database) => database.insert(hotlists).values(WEEKLY),
  });
  await pressButton(/Vanilla Syrup/);
  await pressButton('Change hotlists');
  await userEvent.press(await screen.findByRole('checkbox', { name: /Weekly/, checked: true }));
  await expectLists(database, [{ memberIds: [] }]);
});
