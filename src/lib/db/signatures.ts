import { desc, eq, inArray, or, sql } from 'drizzle-orm';

import type { Signature } from '@/domain/draft';

import type { Database } from './database';
import { type SignatureRecord, signatures, transactions } from './schema';

/** Finds the newest signature on an order, or on the transaction `localId` that created it. */
export async function findOrderSignature(
  database: Database,
  orderNumber: string,
  localId: string | null,
): Promise<SignatureRecord | null> {
  const submittedIds = database
    .select({ id: sql`${transactions.signature} ->> 'id'` })
    .from(transactions)
    .where(eq(transactions.localId, localId ?? ''));
  const signature = await database
    .select()
    .from(signatures)
    .where(or(eq(signatures.orderNumber, orderNumber), inArray(signatures.id, submittedIds)))
    .orderBy(desc(signatures.signedAt))
    .get();
  return signature ?? null;
}

export async function queueOrderSignature(
  database: Database,
  order: { customerId: string; orderNumber: string },
  signature: Signature,
): Promise<void> {
  await database.insert(signatures).values({ ...signature, ...order, state: 'queued' });
}

/** Returns null until the signature's transaction is saved with it, which makes it immutable. */
export async function findSignatureUpload(
  database: Database,
  signatureId: string,
): Promise<Pick<SignatureRecord, 'state' | 'errorCode'> | null> {
  const { id, state, errorCode } = signatures;
  const upload = await database
    .select({ state, errorCode })
    .from(signatures)
    .where(eq(id, signatureId))
    .get();
  return upload ?? null;
}
