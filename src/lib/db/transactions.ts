import { and, eq, ne } from 'drizzle-orm';

import type { Draft } from '@/domain/draft';
import type { Totals } from '@/domain/totals';
import { isEditable } from '@/domain/transactionStates';

import { loadChargedAmount } from './cardPayments';
import type { Database } from './database';
import { signatures, type TransactionRecord, transactions } from './schema';

interface TransactionToSave {
  draft: Draft;
  totals: Totals;
  isEstimate: boolean;
  language: TransactionRecord['language'];
  state: 'draft' | 'queued' | 'hold';
  /** Why a `hold` is held. */
  errorCode?: TransactionRecord['errorCode'];
  overrideCredit?: boolean;
}

const NO_RESULT = {
  errorCode: null,
  errorText: null,
  errorParams: {},
  priceChanges: [],
  isInReview: false,
};

export async function findTransaction(
  database: Database,
  localId: string,
): Promise<TransactionRecord | null> {
  return (
    (await database.select().from(transactions).where(eq(transactions.localId, localId)).get()) ??
    null
  );
}

/** Returns false, and changes nothing, when the stored record has already been sent. */
export function saveTransaction(
  database: Database,
  { draft, ...columns }: TransactionToSave,
): Promise<boolean> {
  return database.transaction(async (transaction) => {
    const stored = await findTransaction(transaction, draft.localId);
    if (stored && !isEditable(stored)) return false;
    const row = {
      ...draft,
      // A draft keeps the reason why its previous version was refused, which the editor shows.
      ...(columns.state !== 'draft' && NO_RESULT),
      overrideCredit: false,
      ...columns,
      version: (stored?.version ?? 0) + 1,
      savedAt: new Date().toISOString(),
    };
    await transaction
      .insert(transactions)
      .values(row)
      .onConflictDoUpdate({ target: transactions.localId, set: row });
    await deleteUnsentSignatures(transaction, draft.localId);
    if (row.state !== 'draft') await queueSignature(transaction, draft);
    return true;
  });
}

/**
 * Makes a record a draft, so that it is not sent during an edit. The new version keeps a result for
 * the previous one from replacing the edit unnoticed. Returns null when the record was sent.
 */
export function reopenTransaction(
  database: Database,
  localId: string,
): Promise<TransactionRecord | null> {
  return changeEditableRecord(database, localId, async (transaction, stored) => {
    await transaction
      .update(transactions)
      .set({ state: 'draft', version: stored.version + 1 })
      .where(eq(transactions.localId, localId));
    return stored;
  });
}

/** Queues a failed or held record as a new version. Returns null when it was sent. */
export function requeueTransaction(
  database: Database,
  localId: string,
  overrideCredit = false,
): Promise<TransactionRecord | null> {
  return changeEditableRecord(database, localId, async (transaction, stored) => {
    await transaction
      .update(transactions)
      .set({ ...NO_RESULT, state: 'queued', version: stored.version + 1, overrideCredit })
      .where(eq(transactions.localId, localId));
    return stored;
  });
}

/**
 * Deletes a record, or queues its cancellation when the server may know it. Returns null when it
 * was sent or has a card payment.
 */
export function deleteTransaction(
  database: Database,
  localId: string,
): Promise<TransactionRecord | null> {
  return changeEditableRecord(database, localId, async (transaction, stored) => {
    if ((await loadChargedAmount(transaction, localId)).gt(0)) return null;
    await deleteUnsentSignatures(transaction, localId);
    const isRecord = eq(transactions.localId, localId);
    if (stored.sentVersion === 0) {
      await transaction.delete(transactions).where(isRecord);
    } else {
      const cancellation = {
        state: 'queued',
        isCancelled: true,
        version: stored.version + 1,
      } as const;
      await transaction.update(transactions).set(cancellation).where(isRecord);
    }
    return stored;
  });
}

function changeEditableRecord(
  database: Database,
  localId: string,
  changeRecord: (
    transaction: Database,
    stored: TransactionRecord,
  ) => Promise<TransactionRecord | null>,
): Promise<TransactionRecord | null> {
  return database.transaction(async (transaction) => {
    const stored = await findTransaction(transaction, localId);
    return stored && isEditable(stored) ? changeRecord(transaction, stored) : null;
  });
}

async function deleteUnsentSignatures(database: Database, localId: string): Promise<void> {
  await database
    .delete(signatures)
    .where(and(eq(signatures.transactionLocalId, localId), ne(signatures.state, 'synced')));
}

async function queueSignature(
  database: Database,
  { signature, customerId, localId }: Draft,
): Promise<void> {
  if (!signature) return;
  await database
    .insert(signatures)
    .values({ ...signature, customerId, transactionLocalId: localId, state: 'queued' })
    .onConflictDoNothing();
}
