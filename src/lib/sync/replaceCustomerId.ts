import { eq } from 'drizzle-orm';

import type { CustomerRow } from '@/lib/api/generated';
import type { Database } from '@/lib/db/database';
import {
  customers,
  hotlistChanges,
  hotlists,
  type PendingCustomer,
  signatures,
  transactions,
} from '@/lib/db/schema';

/** Stands for the ERP's row until the next Sync All replaces it. */
function buildCustomerRow(customer: PendingCustomer, id: string): CustomerRow {
  const [division = '', ...numberParts] = id.split('-');
  return {
    ...customer,
    id,
    division,
    number: numberParts.join('-'),
    state: customer.addressState,
    primaryShipToCode: '',
    discountPct: '0',
    status: 'active',
    nationalAccountId: null,
  };
}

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
  customer: PendingCustomer,
  customerId: string,
): Promise<void> {
  const { localId } = customer;
  await database
    .insert(customers)
    .values(buildCustomerRow(customer, customerId))
    .onConflictDoNothing();
  for (const table of [transactions, signatures]) {
    await database.update(table).set({ customerId }).where(eq(table.customerId, localId));
  }
  await replaceHotlistMember(database, localId, customerId);
}
