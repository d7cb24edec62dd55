import { eq } from 'drizzle-orm';

import type { Database } from '@/lib/db/database';
import { hotlistChanges, hotlists, signatures, transactions } from '@/lib/db/schema';

/** Queues operations, because the server's copy of a list can hold `localId` already. */
async function replaceHotlistMember(
  database: Database,
  localId: string,
  customerId: string,
): Promise<void> {
  const lists = await database.select().from(hotlists).where(eq(hotlists.kind, 'customer'));
  const hotlistIds = new Set(
    lists.filter((list) => list.memberIds.includes(localId)).map((list) => list.id),
  );
  const changes = await database
    .select()
    .from(hotlistChanges)
    .where(eq(hotlistChanges.memberId, localId))
    .orderBy(hotlistChanges.sequence);
  for (const { operation, hotlistId } of changes) {
    if (operation === 'add') hotlistIds.add(hotlistId);
    else hotlistIds.delete(hotlistId);
  }
  for (const hotlistId of hotlistIds) {
    await database.insert(hotlistChanges).values([
      { hotlistId, operation: 'remove', memberId: localId },
      { hotlistId, operation: 'add', memberId: customerId },
    ]);
  }
}

/** Points every reference to a pending customer at the id that the ERP gave it. */
export async function replaceCustomerId(
  database: Database,
  localId: string,
  customerId: string,
): Promise<void> {
  for (const table of [transactions, signatures]) {
    await database.update(table).set({ customerId }).where(eq(table.customerId, localId));
  }
  await replaceHotlistMember(database, localId, customerId);
}
