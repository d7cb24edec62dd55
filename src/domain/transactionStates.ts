export type TransactionState = 'draft' | 'queued' | 'hold' | 'syncing' | 'synced' | 'failed';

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
