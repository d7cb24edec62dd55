import { lte } from 'drizzle-orm';

import type { Account } from '@/lib/account';
import type { Database } from '@/lib/db/database';
import { hotlistChanges } from '@/lib/db/schema';

import { MAX_RECORD_COUNT, sendPush } from './pushRequest';

/** Returns the sequence number of the last operation that the server confirmed, or null. */
export async function pushHotlistChanges({ database, client }: Account): Promise<number | null> {
  const rows = await database.select().from(hotlistChanges).orderBy(hotlistChanges.sequence);
  for (let offset = 0; offset < rows.length; offset += MAX_RECORD_COUNT) {
    await sendPush(client, { hotlistChanges: rows.slice(offset, offset + MAX_RECORD_COUNT) });
  }
  return rows.at(-1)?.sequence ?? null;
}

/** Call this after the pull that brings the changed lists: until then, reads need the operations. */
export async function deleteHotlistChanges(
  database: Database,
  lastSequence: number,
): Promise<void> {
  await database.delete(hotlistChanges).where(lte(hotlistChanges.sequence, lastSequence));
}
