import { useState } from 'react';

import { AppError } from '@/lib/api/errors';
import { playSuccessHaptic } from '@/lib/device/haptics';
import { createReport, type SyncScope } from '@/lib/sync/report';
import { useConnectivity } from '@/stores/connectivity';
import { openSyncSheet, useSyncStatus } from '@/stores/sync';

import { showReportToast } from './sync/syncToasts';
import { RequestSyncContext } from './sync/useCoordinator';
import { useRequiredContext } from './useRequiredContext';
import { useServices } from './useServices';

/** The syncs that a user starts. Each ends with the chime and a message. */
export function useSyncActions() {
  const requestSync = useRequiredContext(RequestSyncContext, 'RequestSyncContext');
  const { playChime } = useServices();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function startSync(scope: SyncScope): Promise<void> {
    if (useSyncStatus.getState().isSyncing) return;
    useSyncStatus.setState({ isSyncing: true, report: createReport(scope) });
    const report = useConnectivity.getState().isConnected
      ? await requestSync({
          scope,
          onProgress: (progress) => useSyncStatus.setState({ report: progress }),
        })
      : { ...createReport(scope), error: new AppError('offline', 'isConnected is false.') };
    if (!report) return;
    useSyncStatus.setState({ isSyncing: false, report });
    if (!useSyncStatus.getState().isSheetOpen) showReportToast(report);
    if (report.error) return;
    playSuccessHaptic();
    void playChime();
  }

  function startSyncInSheet(scope: SyncScope): void {
    openSyncSheet();
    void startSync(scope);
  }

  function refreshData(): void {
    setIsRefreshing(true);
    void startSync('all').finally(() => setIsRefreshing(false));
  }

  return {
    syncAll: () => startSyncInSheet('all'),
    syncTransactions: () => startSyncInSheet('transactions'),
    /** The props of a list or a `RefreshControl` for pull to refresh. */
    refreshProps: { refreshing: isRefreshing, onRefresh: refreshData },
  };
}
