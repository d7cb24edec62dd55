import type { Draft } from '@/domain/draft';

import type { Device } from './Device';

/** What a user saved. The unique PO number finds it in the ERP without the idempotency key. */
export interface LedgerEntry {
  device: Device;
  localId: string;
  /** A conversion has the PO number of its quote. */
  po: string;
  isConversion: boolean;
  /** Each content that was saved, the latest last. */
  versions: Draft[];
  isDeleted: boolean;
  /** Unique among all card charges, so that the gateway's log can be matched by amount. */
  cardAmount: string | null;
}

export interface CustomerEntry {
  device: Device;
  localId: string;
  name: string;
  isDeleted: boolean;
}

/** The record of what users did, kept outside the code under test. */
export class Ledger {
  readonly transactions = new Map<string, LedgerEntry>();
  readonly customers = new Map<string, CustomerEntry>();
  /** How often each action and fault happened. */
  readonly eventCounts: Record<string, number> = {};
  private lastSerialNumber = 0;

  allocateSerialNumber(): number {
    return ++this.lastSerialNumber;
  }

  countEvent(name: string): void {
    this.eventCounts[name] = (this.eventCounts[name] ?? 0) + 1;
  }

  getEntry(localId: string): LedgerEntry {
    const entry = this.transactions.get(localId);
    if (!entry) throw new Error(`The ledger has no transaction ${localId}.`);
    return entry;
  }

  recordSave(device: Device, draft: Draft): void {
    const { localId, po } = draft;
    if (!this.transactions.has(localId)) {
      this.transactions.set(localId, {
        device,
        localId,
        po,
        isConversion: draft.quoteNumber !== null,
        versions: [],
        isDeleted: false,
        cardAmount: null,
      });
    }
    this.getEntry(localId).versions.push(draft);
  }
}
