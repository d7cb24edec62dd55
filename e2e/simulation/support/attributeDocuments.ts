import { findTransaction } from '@/lib/db/transactions';

import type { ErpDocument } from './erpDocuments';
import type { LedgerEntry } from './Ledger';

/** The documents as the booking of `entry` alone would have left them. */
interface Attribution {
  entry: LedgerEntry;
  documents: ErpDocument[];
  /** Precedes the entry's outcome. */
  label: string;
}

async function isSynced({ device, localId }: LedgerEntry): Promise<boolean> {
  return (await findTransaction(device.database, localId))?.state === 'synced';
}

/**
 * Divides the documents with one PO number among its entries: a transaction and, for a quote, its
 * conversions. One synced conversion accounts for the order and all of its payments, and any other
 * synced one must have none. Without a synced conversion, the quote must still be a quote.
 */
export async function attributeDocuments(
  entries: LedgerEntry[],
  documents: ErpDocument[],
  countCharges: (entry: LedgerEntry) => number,
): Promise<Attribution[]> {
  const syncedConversions: LedgerEntry[] = [];
  for (const entry of entries) {
    if (entry.isConversion && (await isSynced(entry))) syncedConversions.push(entry);
  }
  const hasPayment = (entry: LedgerEntry) =>
    countCharges(entry) > 0 || entry.versions.some((draft) => draft.payment);
  const converter = syncedConversions.find(hasPayment) ?? syncedConversions[0];
  const unpaidOrders = documents.map((document) => ({ ...document, paidAmount: '0.00' }));
  const quotes = unpaidOrders.map((order) => ({ ...order, type: 'quote' as const }));

  return entries.map((entry) => {
    if (!entry.isConversion) return { entry, documents: converter ? quotes : documents, label: '' };
    if (entry === converter) return { entry, documents, label: 'conversion ' };
    if (!converter) return { entry, documents: [], label: 'conversion ' };
    const ownDocuments = syncedConversions.includes(entry) ? unpaidOrders : [];
    return { entry, documents: ownDocuments, label: 'competing conversion ' };
  });
}
