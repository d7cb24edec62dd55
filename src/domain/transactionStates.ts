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

/** True when the record reaches the ERP only after the user acts on it. */
export function requiresAction(record: PushState & { errorCode: string | null }): boolean {
  return isEditable(record) && record.state !== 'queued' && !isCancelledByOffice(record);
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
      : ['release', 'askOffice', 'edit', 'delete'];
  }
  return ['edit', 'delete'];
}
