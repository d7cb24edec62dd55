import { eq } from 'drizzle-orm';

import type { SubmissionRow } from '@/lib/api/generated';
import type { Database } from '@/lib/db/database';
import {
  type PendingCustomer,
  pendingCustomers,
  type TransactionRecord,
  transactions,
} from '@/lib/db/schema';

import { replaceCustomerId } from './replaceCustomerId';
import type { RecordResult } from './report';

type PushedRecord = PendingCustomer | TransactionRecord;

/** A record that the office cancelled stays on the device until its user deletes it. */
const LOCAL_STATES = {
  queued: 'queued',
  review: 'queued',
  hold: 'hold',
  failed: 'failed',
  cancelled: 'failed',
  synced: 'synced',
} as const;

function isApplicable(record: PushedRecord, submission: SubmissionRow): boolean {
  if (record.state === 'synced') return false;
  if (submission.version < record.version) {
    // The office can release a held version while the device keeps an edit that it will not send.
    return submission.state === 'synced' && ['draft', 'hold', 'failed'].includes(record.state);
  }
  // The answer to a running push is the latest one, even when a restore lowered the revision.
  return record.state === 'syncing' || submission.revision > record.resultRevision;
}

function getErrorCode(record: PushedRecord, submission: SubmissionRow): SubmissionRow['errorCode'] {
  if (submission.state === 'cancelled') return 'cancelled_by_office';
  return submission.version < record.version ? 'version_conflict' : submission.errorCode;
}

function buildResultColumns(record: PushedRecord, submission: SubmissionRow) {
  const { state, erpNumber, errorText, errorParams } = submission;
  const localState = LOCAL_STATES[state];
  return {
    state: localState,
    isInReview: state === 'review',
    // Any final answer other than `cancelled` refuses the deletion.
    isCancelled: record.isCancelled && localState === 'queued',
    resultRevision: submission.revision,
    syncedAt: state === 'synced' ? new Date().toISOString() : null,
    erpNumber,
    errorCode: getErrorCode(record, submission),
    errorText,
    errorParams,
  } as const;
}

/**
 * Applies a result, from a push or a pull, to the record that it answers. Returns null when the
 * result is obsolete, belongs to another device or confirms a deletion.
 */
async function applySubmission(
  database: Database,
  submission: SubmissionRow,
): Promise<RecordResult | null> {
  const table = submission.kind === 'customer' ? pendingCustomers : transactions;
  const isRecord = eq(table.localId, submission.id);
  const record: PushedRecord | undefined =
    submission.kind === 'customer'
      ? await database.select().from(pendingCustomers).where(isRecord).get()
      : await database.select().from(transactions).where(isRecord).get();
  if (!record) return null;
  if (!isApplicable(record, submission)) {
    // An older version is booked, and no pull repeats that. The queued one can no longer be
    // edited, so it is pushed, and the answer says whether its content differs.
    if (submission.state === 'synced' && record.state === 'queued') {
      await database.update(table).set({ sentVersion: record.version }).where(isRecord);
    }
    return null;
  }
  if (submission.state === 'cancelled' && record.isCancelled) {
    await database.delete(table).where(isRecord);
    return null;
  }

  const columns = buildResultColumns(record, submission);
  const { state, erpNumber, errorCode, errorParams } = columns;
  const { id: localId, customerId, bookedTotal, priceChanges } = submission;
  const result = { localId, customerId, state, erpNumber, errorCode, errorParams };
  if ('lines' in record) {
    await database
      .update(transactions)
      .set({ ...columns, bookedTotal, priceChanges })
      .where(isRecord);
    return { ...result, type: record.type, customerName: record.customerName };
  }
  await database.update(pendingCustomers).set(columns).where(isRecord);
  if (state === 'synced') await replaceCustomerId(database, localId, customerId);
  return { ...result, type: 'customer', customerName: record.name };
}

export async function applySubmissions(
  database: Database,
  submissions: SubmissionRow[],
): Promise<RecordResult[]> {
  const results: RecordResult[] = [];
  for (const submission of submissions) {
    const result = await applySubmission(database, submission);
    if (result) results.push(result);
  }
  return results;
}
