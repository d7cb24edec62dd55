import { createContext, useCallback, useEffect, useRef, useState } from 'react';

import { useAccount } from '@/hooks/useAccount';
import { createSyncCoordinator, type RunSync, type SyncRequest } from '@/lib/sync/coordinator';
import type { SyncReport } from '@/lib/sync/report';
import { replaceDraftCustomerId } from '@/stores/draft';
import { useSession } from '@/stores/session';
import { resetSyncStatus, useSyncStatus } from '@/stores/sync';

/** Resolves with null when the user signed out meanwhile: the next user must not see the report. */
export type RequestSync = (request: SyncRequest) => Promise<SyncReport | null>;

export const RequestSyncContext = createContext<RequestSync | null>(null);

function changeActiveSyncCount(difference: number): void {
  useSyncStatus.setState(({ activeSyncCount }) => ({
    activeSyncCount: activeSyncCount + difference,
  }));
}

/** Connects the account's coordinator to the stores for as long as the account is open. */
export function useCoordinator(): RequestSync {
  const account = useAccount();
  const [runSync] = useState<RunSync>(() =>
    createSyncCoordinator(account, {
      onUserPulled(user) {
        if (useSession.getState().user?.id === user.id) useSession.setState({ user });
      },
      onCustomerSynced: replaceDraftCustomerId,
    }),
  );
  const isAccountOpen = useRef(true);

  useEffect(() => {
    isAccountOpen.current = true;
    return () => {
      isAccountOpen.current = false;
      resetSyncStatus();
    };
  }, []);

  return useCallback(
    async (request) => {
      changeActiveSyncCount(1);
      const report = await runSync({
        ...request,
        onProgress: (progress) => isAccountOpen.current && request.onProgress?.(progress),
      });
      if (!isAccountOpen.current) return null;
      if (report.error?.code === 'unexpected') console.error('The sync failed.', report.error);
      if (!report.error) useSyncStatus.setState({ pendingCount: report.pendingCount });
      changeActiveSyncCount(-1);
      return report;
    },
    [runSync],
  );
}
