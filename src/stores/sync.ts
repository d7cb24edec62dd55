import { create } from 'zustand';

import type { SyncReport } from '@/lib/sync/report';

interface SyncStatus {
  isSheetOpen: boolean;
  /** True while a sync that the user started runs. */
  isSyncing: boolean;
  /** The progress or the outcome of that sync; null until the user starts one. */
  report: SyncReport | null;
  /** Syncs that are running or waiting, automatic ones included. */
  activeSyncCount: number;
  /** The changes that wait on the server. */
  pendingCount: number;
}

export const useSyncStatus = create<SyncStatus>(() => ({
  isSheetOpen: false,
  isSyncing: false,
  report: null,
  activeSyncCount: 0,
  pendingCount: 0,
}));

/** Shows the running sync, or else the two choices. */
export function openSyncSheet(): void {
  useSyncStatus.setState(({ isSyncing, report }) => ({
    isSheetOpen: true,
    report: isSyncing ? report : null,
  }));
}

export function closeSyncSheet(): void {
  useSyncStatus.setState({ isSheetOpen: false });
}

export function resetSyncStatus(): void {
  useSyncStatus.setState(useSyncStatus.getInitialState());
}
