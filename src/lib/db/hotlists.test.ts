import { createTestDatabase } from '@dev/testing/database';

import { listHotlists, queueHotlistChanges, type NewHotlistChange } from './hotlists';
import { hotlists } from './schema';

const PULLED_LIST = {
  id: 'list-1',
  ownerId: 'user-1',
  kind: 'item' as const,
  name: 'Weekly',
  memberIds: ['A'],
};

async function replayChanges(
  changes: Omit<NewHotlistChange, 'hotlistId'>[],
  pulledLists = [PULLED_LIST],
) {
  const database = await createTestDatabase();
  for (const hotlist of pulledLists) await database.insert(hotlists).values(hotlist);
  await queueHotlistChanges(
    database,
    changes.map((change) => ({ ...change, hotlistId: 'list-1' })),
  );
  return (await listHotlists(database)).map(({ name, memberIds }) => ({ name, memberIds }));
}

test('shows a list that the server does not have yet', async () => {
  const lists = await replayChanges(
    [
      { operation: 'create', kind: 'item', name: 'New' },
      { operation: 'add', memberId: 'A' },
    ],
    [],
  );
  expect(lists).toEqual([{ name: 'New', memberIds: ['A'] }]);
});

test('applies changes to a pulled list in order', async () => {
  const lists = await replayChanges([
    { operation: 'add', memberId: 'B' },
    { operation: 'remove', memberId: 'A' },
    { operation: 'rename', name: 'Daily' },
  ]);
  expect(lists).toEqual([{ name: 'Daily', memberIds: ['B'] }]);
});

test('shows the same list between the pull of a change and its removal from the queue', async () => {
  const lists = await replayChanges([
    { operation: 'create', kind: 'item', name: 'Weekly' },
    { operation: 'add', memberId: 'A' },
  ]);
  expect(lists).toEqual([{ name: 'Weekly', memberIds: ['A'] }]);
});

test('hides a list whose deletion is queued', async () => {
  expect(await replayChanges([{ operation: 'delete' }])).toEqual([]);
});

test('ignores a change to a list that another device deleted', async () => {
  expect(await replayChanges([{ operation: 'add', memberId: 'B' }], [])).toEqual([]);
});
