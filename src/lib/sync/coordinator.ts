import type { Account } from '@/lib/account';
import { toAppError } from '@/lib/api/errors';
import type { UserRow } from '@/lib/api/generated';

import { createTaskQueue } from '../taskQueue';
import { applyPage } from './applyPage';
import { pullPages } from './pull';
import { deleteHotlistChanges, pushHotlistChanges } from './pushHotlists';
import { pushCustomers, pushTransactions, requeueUnansweredRecords } from './pushRecords';
import { pushSignatures } from './pushSignatures';
import {
  addPage,
  addResults,
  createReport,
  type RecordResult,
  type SyncReport,
  type SyncScope,
} from './report';
import { requeueAfterRestore } from './requeueAfterRestore';
import type { StagedPage } from './stagedPage';

export interface SyncRequest {
  scope: SyncScope;
  /** Fetches results without sending anything. */
  isPullOnly?: boolean;
  onProgress?: (report: SyncReport) => void;
}

/** Updates what the app keeps outside SQLite. */
export interface SyncListener {
  onUserPulled(user: UserRow): void;
  onCustomerSynced(localId: string, customerId: string): void;
}

/** Runs a sync after the earlier ones have ended. A failure is returned in the report. */
export type RunSync = (request: SyncRequest) => Promise<SyncReport>;

async function performSync(
  account: Account,
  listener: SyncListener,
  { scope, isPullOnly, onProgress }: SyncRequest,
): Promise<SyncReport> {
  let report = createReport(scope);
  let isServerRestored = false;

  function updateReport(nextReport: SyncReport) {
    report = nextReport;
    onProgress?.(report);
  }

  function handleResults(results: RecordResult[]) {
    for (const { type, state, localId, customerId } of results) {
      if (type === 'customer' && state === 'synced') listener.onCustomerSynced(localId, customerId);
    }
    updateReport(addResults(report, results));
  }

  async function handlePage(page: StagedPage) {
    // Before the commit, so that a crash cannot leave the session older than the cursor.
    page.users.forEach((user) => listener.onUserPulled(user));
    isServerRestored ||= await requeueAfterRestore(account.database, page.startedResets);
    handleResults(await applyPage(account.database, page, scope));
    updateReport(addPage(report, page));
  }

  async function pushQueue() {
    try {
      await pushCustomers(account, handleResults);
      await pushSignatures(account, handleResults);
      await pushTransactions(account, handleResults);
      return await pushHotlistChanges(account);
    } finally {
      await requeueUnansweredRecords(account.database);
    }
  }

  try {
    const lastHotlistSequence = isPullOnly ? null : await pushQueue();
    updateReport({ ...report, phase: 'pull' });
    await pullPages(account, scope, handlePage).finally(() =>
      account.searchIndex.update(account.database),
    );
    if (lastHotlistSequence) await deleteHotlistChanges(account.database, lastHotlistSequence);
    if (isServerRestored && !isPullOnly) {
      updateReport({ ...report, phase: 'push' });
      await pushQueue();
    }
    return { ...report, phase: 'finished' };
  } catch (error) {
    return { ...report, error: toAppError(error) };
  }
}

export function createSyncCoordinator(account: Account, listener: SyncListener): RunSync {
  const enqueueTask = createTaskQueue();
  return (request) => enqueueTask(() => performSync(account, listener, request));
}
