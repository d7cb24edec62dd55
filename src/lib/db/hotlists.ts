import { replayHotlistChanges, type Hotlist, type HotlistKind } from '@/domain/hotlists';

import type { Database } from './database';
import { hotlistChanges, hotlists } from './schema';

export type NewHotlistChange = Omit<typeof hotlistChanges.$inferInsert, 'sequence'>;

/** Returns the user's lists by name, with the changes that the server has not confirmed. */
export async function listHotlists(database: Database, kind?: HotlistKind): Promise<Hotlist[]> {
  // A sync deletes a change after it pulls the result, so this order of reads cannot miss both.
  const changes = await database.select().from(hotlistChanges).orderBy(hotlistChanges.sequence);
  const pulledLists = await database.select().from(hotlists);
  return replayHotlistChanges(pulledLists, changes)
    .filter((hotlist) => !kind || hotlist.kind === kind)
    .sort((first, second) => first.name.localeCompare(second.name));
}

export async function findHotlist(database: Database, hotlistId: string): Promise<Hotlist | null> {
  return (await listHotlists(database)).find(({ id }) => id === hotlistId) ?? null;
}

export async function queueHotlistChanges(
  database: Database,
  changes: NewHotlistChange[],
): Promise<void> {
  await database.insert(hotlistChanges).values(changes);
}
