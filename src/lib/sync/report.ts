import type { TransactionType } from '@/domain/draft';
import type { AppError } from '@/lib/api/errors';
import type { ErrorCode, PullChangesData } from '@/lib/api/generated';

import type { StagedPage } from './stagedPage';
import { STORED_TABLE_NAMES, type StoredTableName } from './tables';

export type SyncScope = NonNullable<NonNullable<PullChangesData['query']>['scope']>;

/** The server's answer to one record of this device. */
export interface RecordResult {
  localId: string;
  type: TransactionType | 'customer' | 'signature';
  customerId: string;
  customerName: string;
  state: 'queued' | 'synced' | 'failed' | 'hold';
  erpNumber: string | null;
  errorCode: ErrorCode | null;
  errorParams: Record<string, string>;
}

/** What one sync has done so far. After an `error`, `phase` is the one that failed. */
export interface SyncReport {
  scope: SyncScope;
  phase: 'push' | 'pull' | 'finished';
  results: RecordResult[];
  /** Upserted and deleted rows. */
  rowCounts: Partial<Record<StoredTableName, number>>;
  remainingCount: number;
  /** The changes that are still on the server after the last page. */
  pendingCount: number;
  error: AppError | null;
}

export function createReport(scope: SyncScope): SyncReport {
  return {
    scope,
    phase: 'push',
    results: [],
    rowCounts: {},
    remainingCount: 0,
    pendingCount: 0,
    error: null,
  };
}

/** A later result replaces an earlier one for the same record. */
export function addResults(report: SyncReport, results: RecordResult[]): SyncReport {
  const entries = [...report.results, ...results].map(
    (result) => [result.localId, result] as const,
  );
  return { ...report, results: [...new Map(entries).values()] };
}

export function addPage(report: SyncReport, page: StagedPage): SyncReport {
  const rowCounts = { ...report.rowCounts };
  for (const name of STORED_TABLE_NAMES) {
    const deletedCount = page.deletions.find(({ table }) => table === name)?.ids.length ?? 0;
    rowCounts[name] = (rowCounts[name] ?? 0) + (page.rowCounts[name] ?? 0) + deletedCount;
  }
  const { remainingCount, pendingCount } = page;
  return { ...report, rowCounts, remainingCount, pendingCount };
}

export function countPulledRows(
  { rowCounts }: SyncReport,
  tableNames = STORED_TABLE_NAMES,
): number {
  return tableNames.reduce((sum, name) => sum + (rowCounts[name] ?? 0), 0);
}
