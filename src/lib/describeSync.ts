import { i18n } from '@/locales';

import { describeErrorCode } from './describeError';
import { describeTransaction } from './describeTransaction';
import { countPulledRows, type RecordResult, type SyncReport } from './sync/report';

export function listSentResults({ results }: SyncReport): RecordResult[] {
  return results.filter((result) => result.state === 'synced');
}

/** The records that failed, are held or still wait for their ERP number. */
export function listUnsentResults({ results }: SyncReport): RecordResult[] {
  return results.filter((result) => result.state !== 'synced');
}

/** For example "Order 0001184", or "Order" before the ERP has numbered it. */
export function describeRecord({ type, erpNumber }: RecordResult): string {
  if (type !== 'customer' && type !== 'signature') return describeTransaction(type, erpNumber);
  return [i18n.t(`sync.types.${type}`), erpNumber].filter(Boolean).join(' ');
}

export function describeReason({ errorCode, errorParams }: RecordResult): string {
  return errorCode ? describeErrorCode(errorCode, errorParams) : i18n.t('sync.awaitingNumber');
}

/** For example "2 sent · 312 records updated · 1 failed". */
export function describeCounts(report: SyncReport): string {
  const countResults = (state: RecordResult['state']) =>
    report.results.filter((result) => result.state === state).length;
  const counts = [
    ['synced', countResults('synced')],
    ['pulled', countPulledRows(report)],
    ['failed', countResults('failed')],
    ['hold', countResults('hold')],
    ['queued', countResults('queued')],
  ] as const;
  const parts = counts
    .filter(([, count]) => count > 0)
    .map(([name, count]) => i18n.t(`sync.counts.${name}`, { count }));
  return parts.join(' · ') || i18n.t('sync.counts.none');
}
