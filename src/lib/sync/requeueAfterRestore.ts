import { subDays } from 'date-fns';
import { and, eq, gte } from 'drizzle-orm';

import type { Database } from '@/lib/db/database';
import { signatures, syncState, transactions } from '@/lib/db/schema';

/** A backup is assumed to hold the signatures that are older than this. */
const MAX_BACKUP_AGE_DAYS = 30;

/** Its scope hash has no permissions in it, so a change of access does not reset this table. */
const RESTORE_INDICATOR_TABLE = 'companySettings';

/**
 * Queues the holds and signatures that the server had accepted, when a pulled page shows that its
 * database was restored. Sending one that the backup contains changes nothing. Returns whether the
 * page showed a restore.
 */
export async function requeueAfterRestore(
  database: Database,
  startedResets: string[],
): Promise<boolean> {
  if (!startedResets.includes(RESTORE_INDICATOR_TABLE)) return false;
  const isFirstPull = (await database.$count(syncState)) === 0;
  if (isFirstPull) return false;
  const oldestSignedAt = subDays(new Date(), MAX_BACKUP_AGE_DAYS).toISOString();
  await database.transaction(async (transaction) => {
    await transaction
      .update(transactions)
      .set({ state: 'queued', errorCode: null })
      .where(
        and(eq(transactions.state, 'hold'), eq(transactions.sentVersion, transactions.version)),
      );
    await transaction
      .update(signatures)
      .set({ state: 'queued' })
      .where(and(eq(signatures.state, 'synced'), gte(signatures.signedAt, oldestSignedAt)));
  });
  return true;
}
