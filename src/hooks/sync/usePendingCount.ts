import { useEffect, useEffectEvent } from 'react';

import { useAccount } from '@/hooks/useAccount';
import { useServices } from '@/hooks/useServices';
import { subscribeToPendingCount } from '@/lib/sync/pendingSocket';
import { loadCursor } from '@/lib/sync/pull';
import { useSession } from '@/stores/session';
import { useSyncStatus } from '@/stores/sync';

import { showResultToasts } from './syncToasts';
import { useCanReachServer } from './useCanReachServer';
import type { RequestSync } from './useCoordinator';
import { useOutbox } from './useOutbox';

/** Keeps the badge's count current between syncs, and fetches results as they arrive. */
export function usePendingCount(requestSync: RequestSync): void {
  const { serverUrl, database } = useAccount();
  const { openWebSocket } = useServices();
  const token = useSession((session) => session.token);
  const isIdle = useSyncStatus((status) => status.activeSyncCount === 0);
  const canReachServer = useCanReachServer();
  const { isAwaitingResults } = useOutbox();

  const handleCount = useEffectEvent(async (pendingCount: number) => {
    const hasRisen = pendingCount > useSyncStatus.getState().pendingCount;
    useSyncStatus.setState({ pendingCount });
    if (!hasRisen || !isAwaitingResults) return;
    const report = await requestSync({ scope: 'transactions', isPullOnly: true });
    if (report) showResultToasts(report);
  });

  useEffect(() => {
    if (!canReachServer || !isIdle || !token) return;
    const onCount = (count: number) => void handleCount(count);
    // Read directly: right after a sync, a cached query still holds the previous cursor.
    const subscription = loadCursor(database).then((cursor) =>
      cursor ? subscribeToPendingCount({ serverUrl, token, cursor, openWebSocket, onCount }) : null,
    );
    return () => void subscription.then((unsubscribe) => unsubscribe?.());
  }, [canReachServer, isIdle, serverUrl, token, database, openWebSocket]);
}
