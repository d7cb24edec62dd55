import { useLocalQuery } from '@/hooks/useLocalQuery';
import { loadOutbox, type Outbox } from '@/lib/sync/outbox';

const EMPTY_OUTBOX: Outbox = { queuedCount: 0, fingerprint: '', isAwaitingResults: false };

export function useOutbox(): Outbox {
  return useLocalQuery(['outbox'], loadOutbox).data ?? EMPTY_OUTBOX;
}
