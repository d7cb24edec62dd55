import { desc, eq, ne } from 'drizzle-orm';

import { draftSchema } from '@/domain/draft';
import { applyDraftChanges } from '@/domain/draftChanges';
import { repriceLines } from '@/domain/draftLines';
import { applyPriceChanges } from '@/domain/priceChanges';
import { listActions, type TransactionAction } from '@/domain/transactionStates';
import { loadDraftItems } from '@/lib/db/draftDefaults';
import { deletePendingCustomer, savePendingCustomer } from '@/lib/db/pendingCustomers';
import { acceptPriceChanges } from '@/lib/db/priceAcceptance';
import { pendingCustomers, type TransactionRecord, transactions } from '@/lib/db/schema';
import {
  deleteTransaction,
  findTransaction,
  reopenTransaction,
  requeueTransaction,
} from '@/lib/db/transactions';

import { submitDraft } from './drafts';
import { type Actor, VALID_POSTAL_CODE } from './entryActions';

type FollowUp = (actor: Actor, record: TransactionRecord) => Promise<unknown>;

/** A user looks at the top of the Transactions list. */
const VISIBLE_RECORD_COUNT = 20;
const DELETION_CONFIRMED_PERCENT = 40;
const PRICES_ACCEPTED_PERCENT = 80;

const editRecord: FollowUp = async ({ device, random, ledger }, { localId }) => {
  const { database } = device;
  const record = await reopenTransaction(database, localId);
  if (!record) return;
  const stored = draftSchema.parse(record);
  const lines = stored.lines.map((line) => ({ ...line, qty: `${random.drawInteger(1, 60)}` }));
  const saleItems = await loadDraftItems(database, stored, lines);
  // The editor locks the lines of a conversion.
  const changes = stored.quoteNumber ? {} : { lines: repriceLines(lines, saleItems) };
  const draft = applyDraftChanges(stored, changes);
  if (await submitDraft(database, draft)) ledger.recordSave(device, draft);
};

const acceptPrices: FollowUp = async ({ device, ledger }, { localId }) => {
  // One transaction, so that a pull cannot change the prices between showing and accepting them.
  const record = await device.database.transaction(async (transaction) => {
    const shownRecord = await findTransaction(transaction, localId);
    return (await acceptPriceChanges(transaction, localId)) && shownRecord;
  });
  if (!record) return;
  const lines = applyPriceChanges(record.lines, record.priceChanges);
  ledger.recordSave(device, { ...draftSchema.parse(record), lines });
};

const deleteRecord: FollowUp = async ({ device, ledger }, { localId }) => {
  if (await deleteTransaction(device.database, localId)) ledger.getEntry(localId).isDeleted = true;
};

const requeueRecord: FollowUp = ({ device }, { localId }) =>
  requeueTransaction(device.database, localId);

const FOLLOW_UPS: Record<TransactionAction, FollowUp> = {
  acceptPrices,
  retry: requeueRecord,
  release: requeueRecord,
  askOffice: requeueRecord,
  edit: editRecord,
  delete: deleteRecord,
};

/** Takes one of the actions that the app offers for a record that has not synced. */
export async function followUpTransaction(actor: Actor): Promise<void> {
  const { device, random, ledger } = actor;
  const records = await device.database
    .select()
    .from(transactions)
    .where(ne(transactions.state, 'synced'))
    .orderBy(desc(transactions.savedAt))
    .limit(VISIBLE_RECORD_COUNT);
  const editableRecords = records.filter((record) => listActions(record).length > 0);
  for (const record of random.drawSample(editableRecords, 1)) {
    const action = random.drawElement(listActions(record));
    if (action === 'delete' && !random.drawBoolean(DELETION_CONFIRMED_PERCENT)) continue;
    await FOLLOW_UPS[action](actor, record);
    ledger.countEvent(action);
  }
}

/** Accepts the ERP's prices on most records that it refused for a changed price. */
export async function followUpPriceChanges(actor: Actor): Promise<void> {
  const { device, random, ledger } = actor;
  const records = await device.database
    .select()
    .from(transactions)
    .where(eq(transactions.errorCode, 'price_changed'));
  for (const record of records) {
    if (!listActions(record).includes('acceptPrices')) continue;
    if (!random.drawBoolean(PRICES_ACCEPTED_PERCENT)) continue;
    await acceptPrices(actor, record);
    ledger.countEvent('acceptPrices');
  }
}

/** Corrects or deletes each new customer that the ERP rejected. */
export async function followUpCustomers({ device, random, ledger }: Actor): Promise<void> {
  const { database } = device;
  const isRejected = eq(pendingCustomers.state, 'failed');
  for (const record of await database.select().from(pendingCustomers).where(isRejected)) {
    const entry = ledger.customers.get(record.localId);
    if (record.errorCode !== 'cancelled_by_office' && random.drawBoolean(50)) {
      await savePendingCustomer(database, record.localId, { ...record, zip: VALID_POSTAL_CODE });
    } else if (entry && (await deletePendingCustomer(database, record.localId)) === 'deleted') {
      entry.isDeleted = true;
    }
  }
}
