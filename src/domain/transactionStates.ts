export type TransactionState = 'draft' | 'queued' | 'hold' | 'syncing' | 'synced' | 'failed';

export const UNSYNCED_STATES = ['draft', 'queued', 'syncing', 'hold', 'failed'] as const;

interface PushState {
  state: TransactionState;
  version: number;
  sentVersion: number;
  isCancelled: boolean;
}

/** A record that was sent cannot be edited or deleted until the server gives a final answer. */
export function isEditable({ state, version, sentVersion, isCancelled }: PushState): boolean {
  if (isCancelled) return false;
  if (state === 'queued') return sentVersion < version;
  return state === 'draft' || state === 'hold' || state === 'failed';
}

export function isCancelledByOffice({ errorCode }: { errorCode?: string | null }): boolean {
  return errorCode === 'cancelled_by_office';
}

export type TransactionAction =
  'acceptPrices' | 'retry' | 'release' | 'askOffice' | 'edit' | 'delete';

/** Lists what the user can do with a record, the most useful action first. */
export function listActions(record: PushState & { errorCode: string | null }): TransactionAction[] {
  if (!isEditable(record)) return [];
  // The server accepts no new version of a cancelled record.
  if (isCancelledByOffice(record)) return ['delete'];
  if (record.state === 'failed') {
    return record.errorCode === 'price_changed'
      ? ['acceptPrices', 'edit', 'delete']
      : ['edit', 'retry', 'delete'];
  }
  if (record.state === 'hold') {
    const isKnownToOffice = record.sentVersion === record.version;
    return isKnownToOffice
      ? ['release', 'edit', 'delete']
      : ['askOffice', 'release', 'edit', 'delete'];
  }
  return ['edit', 'delete'];
}

/** Returns the action that a record waits for, or null when it waits for a sync or the office. */
export function findRequiredAction(
  record: PushState & { errorCode: string | null },
): TransactionAction | null {
  const [action = null] = listActions(record);
  return record.state === 'queued' || action === 'release' || action === 'delete' ? null : action;
}
