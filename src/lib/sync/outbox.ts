import { eq, inArray, max } from 'drizzle-orm';

import type { Database } from '@/lib/db/database';
import { hotlistChanges, pendingCustomers, signatures, transactions } from '@/lib/db/schema';

export interface Outbox {
  /** Customers, transactions and signatures on open orders that have no final answer. */
  queuedCount: number;
  /** Changes with each save and is empty when there is nothing to push. */
  fingerprint: string;
  /** True when a pull can bring the answer to a record that was sent. */
  isAwaitingResults: boolean;
}

export async function loadOutbox(database: Database): Promise<Outbox> {
  const records = [];
  for (const table of [pendingCustomers, transactions]) {
    const { localId, state, version, sentVersion } = table;
    const rows = await database
      .select({ localId, state, version, sentVersion })
      .from(table)
      .where(inArray(state, ['queued', 'syncing', 'hold']));
    records.push(...rows);
  }
  const queuedRecords = records.filter((record) => record.state !== 'hold');
  const queuedSignatures = await database
    .select({ id: signatures.id, orderNumber: signatures.orderNumber })
    .from(signatures)
    .where(eq(signatures.state, 'queued'));
  const hotlistQueue = await database
    .select({ lastSequence: max(hotlistChanges.sequence) })
    .from(hotlistChanges)
    .get();

  const keys = [
    ...queuedRecords.map(({ localId, version }) => `${localId}:${version}`),
    ...queuedSignatures.map(({ id }) => id),
    hotlistQueue?.lastSequence,
  ];
  return {
    queuedCount: queuedRecords.length + queuedSignatures.filter((row) => row.orderNumber).length,
    fingerprint: keys.filter(Boolean).sort().join(' '),
    isAwaitingResults: records.some(({ version, sentVersion }) => sentVersion === version),
  };
}
