import type { ReactNode } from 'react';

import { useAutomaticSending } from '@/hooks/sync/useAutomaticSending';
import { RequestSyncContext, useCoordinator } from '@/hooks/sync/useCoordinator';
import { usePendingCount } from '@/hooks/sync/usePendingCount';

export function SyncProvider({ children }: { children: ReactNode }) {
  const requestSync = useCoordinator();
  useAutomaticSending(requestSync);
  usePendingCount(requestSync);
  return <RequestSyncContext value={requestSync}>{children}</RequestSyncContext>;
}
