import { isDeepStrictEqual } from 'node:util';

import Big from 'big.js';
import { eq } from 'drizzle-orm';

import type { Draft } from '@/domain/draft';
import { loadChargedAmount } from '@/lib/db/cardPayments';
import { pendingCustomers, type TransactionRecord } from '@/lib/db/schema';
import { findTransaction } from '@/lib/db/transactions';

import type { SageControl } from '../../support/SageControl';
import { attributeDocuments } from './attributeDocuments';
import { type ErpDocument, formatLine, groupRows, loadErpDocuments } from './erpDocuments';
import type { CustomerEntry, Ledger, LedgerEntry } from './Ledger';

/** `outcome` is where a record ended, and `violation` the guarantee that it breaks, if any. */
export interface Verdict {
  outcome: string;
  violation?: string | false;
}

function isBookingOf(document: ErpDocument, draft: Draft, cardAmount: Big): boolean {
  const { type, customerName, lines, paidAmount } = document;
  return isDeepStrictEqual(
    { type, customerName, lines, paidAmount },
    {
      type: draft.type,
      customerName: draft.customerName,
      lines: draft.lines.map((line) => formatLine(line.itemCode, line.qty, line.unitPrice)),
      paidAmount: cardAmount.plus(draft.payment?.amount ?? 0).toFixed(2),
    },
  );
}

function checkSyncedRecord(
  entry: LedgerEntry,
  record: TransactionRecord,
  document: ErpDocument | undefined,
  cardAmount: Big,
): Verdict {
  // The office booked a held version before the user's edit or deletion arrived. The app says so.
  const isSuperseded = record.errorCode === 'version_conflict';
  const outcome = isSuperseded ? 'synced, with a later change refused' : 'synced';
  const expectedVersions = isSuperseded ? entry.versions : entry.versions.slice(-1);
  if (!document) return { outcome, violation: 'is synced but not in the ERP' };
  if (entry.isDeleted && !isSuperseded) return { outcome, violation: 'was deleted but is booked' };
  if (!expectedVersions.some((draft) => isBookingOf(document, draft, cardAmount))) {
    return { outcome, violation: `differs from the ERP's ${JSON.stringify(document)}` };
  }
  const isResultCorrect =
    record.erpNumber === document.number && Big(record.bookedTotal ?? -1).eq(document.total);
  return { outcome, violation: !isResultCorrect && 'shows another number or total than the ERP' };
}

function checkUnsyncedRecord(record: TransactionRecord, isBooked: boolean): Verdict {
  const { state, errorCode, isCancelled } = record;
  const outcome = [state, errorCode].filter(Boolean).join(': ');
  if (isBooked) return { outcome, violation: `is ${outcome} but in the ERP` };
  const isWaitingForCustomer = state === 'queued' && errorCode === 'customer_failed';
  const hasReason = ['hold', 'failed'].includes(state) && errorCode !== null;
  const isVisible = !isCancelled && (state === 'draft' || hasReason || isWaitingForCustomer);
  return { outcome, violation: !isVisible && `is stuck as ${outcome}` };
}

async function checkTransaction(
  entry: LedgerEntry,
  documents: ErpDocument[],
  chargeCount: number,
): Promise<Verdict> {
  const { database } = entry.device;
  const cardAmount = Big(entry.cardAmount ?? 0).times(chargeCount);
  const record = await findTransaction(database, entry.localId);
  if (documents.length > 1) return { outcome: 'doubled', violation: 'is in the ERP twice' };
  if (chargeCount > 1) return { outcome: 'doubled', violation: 'was charged twice' };
  if (!(await loadChargedAmount(database, entry.localId)).eq(cardAmount)) {
    return { outcome: 'payment differs', violation: `does not show its charge of ${cardAmount}` };
  }
  if (!record) {
    if (!entry.isDeleted) return { outcome: 'lost', violation: 'left the device undeleted' };
    const hasTrace = documents.length > 0 || chargeCount > 0;
    return { outcome: 'deleted', violation: hasTrace && 'was deleted but is booked or charged' };
  }
  return record.state === 'synced'
    ? checkSyncedRecord(entry, record, documents[0], cardAmount)
    : checkUnsyncedRecord(record, documents.length > 0);
}

async function checkCustomer(entry: CustomerEntry, sage: SageControl): Promise<Verdict> {
  const erpRows = await sage.findRows('AR_Customer', { CustomerName: entry.name });
  const record = await entry.device.database
    .select()
    .from(pendingCustomers)
    .where(eq(pendingCustomers.localId, entry.localId))
    .get();
  const state = record?.state ?? (entry.isDeleted ? 'deleted' : 'lost');
  const erpIds = erpRows.map((row) => `${row.ARDivisionNo}-${row.CustomerNo}`);
  const isConsistent =
    ['synced', 'failed', 'deleted'].includes(state) &&
    isDeepStrictEqual(erpIds, state === 'synced' ? [record?.erpNumber] : []);
  return {
    outcome: `customer ${state}`,
    violation: !isConsistent && `is ${state}, and the ERP has [${erpIds}]`,
  };
}

/** Compares the ledger with the stand-in's tables and with what each device shows. */
export async function checkBookings(ledger: Ledger, sage: SageControl) {
  const documents = await loadErpDocuments(sage);
  const approvals = await sage.findRows('CardAuthorization', { ApprovalIndicator: 'A' });
  const charges = groupRows(approvals, (row) => row.Amount);
  const verdicts = new Map<string, Verdict>();
  const countCharges = ({ cardAmount }: LedgerEntry) =>
    cardAmount ? (charges.get(cardAmount)?.length ?? 0) : 0;
  for (const [po, entries] of groupRows([...ledger.transactions.values()], (entry) => entry.po)) {
    const shares = await attributeDocuments(entries, documents.get(po) ?? [], countCharges);
    for (const { entry, documents: ownDocuments, label } of shares) {
      const { outcome, violation } = await checkTransaction(
        entry,
        ownDocuments,
        countCharges(entry),
      );
      verdicts.set(`${po} (${entry.localId})`, { outcome: label + outcome, violation });
    }
  }
  for (const entry of ledger.customers.values()) {
    verdicts.set(entry.name, await checkCustomer(entry, sage));
  }
  const outcomes = groupRows([...verdicts.values()], (verdict) => verdict.outcome);
  return {
    outcomeCounts: Object.fromEntries(
      [...outcomes].map(([name, rows]) => [`${name}`, rows.length]),
    ),
    violations: [...verdicts].flatMap(([name, { violation }]) =>
      violation ? [`${name} ${violation}`] : [],
    ),
  };
}
