import { toast } from 'sonner-native';

import { describeError } from '@/lib/describeError';
import {
  describeCounts,
  describeReason,
  describeRecord,
  listUnsentResults,
} from '@/lib/describeSync';
import { joinDetails } from '@/lib/formatters';
import type { SyncReport } from '@/lib/sync/report';
import { i18n } from '@/locales';

/** Announces each final answer of an automatic sync. Its errors are silent: it is retried. */
export function showResultToasts({ results }: SyncReport): void {
  for (const result of results) {
    const record = describeRecord(result);
    if (result.state === 'synced') {
      toast.success(i18n.t('sync.toasts.synced', { record }), { description: result.customerName });
    } else if (result.state !== 'queued') {
      const description = joinDetails(result.customerName, describeReason(result));
      toast.warning(i18n.t(`sync.toasts.${result.state}`, { record }), { description });
    }
  }
}

/** Announces the end of a sync that the user started, when the Sync sheet is closed. */
export function showReportToast(report: SyncReport): void {
  if (report.error) {
    toast.error(i18n.t('sync.failed'), { description: describeError(report.error) });
    return;
  }
  const showToast = listUnsentResults(report).length > 0 ? toast.warning : toast.success;
  showToast(i18n.t('sync.finished'), { description: describeCounts(report) });
}
