import { Sheet } from '@/components/ui/Sheet';
import { closeSyncSheet, useSyncStatus } from '@/stores/sync';

import { SyncChoices } from './SyncChoices';
import { SyncOutcome } from './SyncOutcome';
import { SyncProgress } from './SyncProgress';

function SyncSheetContent() {
  const { report, isSyncing } = useSyncStatus();
  if (!report) return <SyncChoices />;
  return isSyncing ? <SyncProgress report={report} /> : <SyncOutcome report={report} />;
}

export function SyncSheet() {
  const isOpen = useSyncStatus((status) => status.isSheetOpen);
  return (
    <Sheet isOpen={isOpen} onClose={closeSyncSheet}>
      <SyncSheetContent />
    </Sheet>
  );
}
