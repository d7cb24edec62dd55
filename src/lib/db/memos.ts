import { and, eq, gte, isNull, or } from 'drizzle-orm';

import type { Database } from './database';
import { extraFields, memos } from './schema';

export type MemoOwner = { customerId: string } | { itemCode: string };

function matchOwner(table: typeof memos | typeof extraFields, owner: MemoOwner) {
  return 'customerId' in owner
    ? eq(table.customerId, owner.customerId)
    : and(isNull(table.customerId), eq(table.itemCode, owner.itemCode));
}

/** Leaves out the memos that expired before `today`. */
export function listMemos(database: Database, owner: MemoOwner, today: string) {
  return database
    .select()
    .from(memos)
    .where(
      and(
        matchOwner(memos, owner),
        or(isNull(memos.expirationDate), gte(memos.expirationDate, today)),
      ),
    )
    .orderBy(memos.id);
}

export function listExtraFields(database: Database, owner: MemoOwner) {
  return database
    .select()
    .from(extraFields)
    .where(matchOwner(extraFields, owner))
    .orderBy(extraFields.label);
}
