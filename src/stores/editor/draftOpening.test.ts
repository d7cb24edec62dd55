import { buildOpenDocument, createEditorContext, requireDraft } from '@dev/testing/editor';
import {
  buildCardPayment,
  buildCustomer,
  buildDraft,
  buildItem,
  buildLine,
  buildTransaction,
  buildUser,
} from '@dev/testing/factories';

import { calculateDraftTotals, loadTotalsBasis } from '@/lib/db/draftTotals';
import {
  cardPayments,
  customers,
  documents,
  erpOptions,
  items,
  purchaseControls,
  transactions,
  warehouseQuantities,
} from '@/lib/db/schema';

import { getDraft, setDraftContent, useDraftStore } from '../draft';
import { discardDraft, findResumableDraft } from './draftClosing';
import {
  openNewDraft,
  openQuoteConversion,
  openReorder,
  openSavedTransaction,
} from './draftOpening';
import { renewDraft } from './draftRenewal';

const customerId = '01-BAYVIEW';
const { localId } = buildDraft();

test("a new order takes the customer's discount", async () => {
  const context = await createEditorContext();
  await context.database.update(customers).set({ discountPct: '5' });

  await openNewDraft(context, { customerId });

  expect(requireDraft()).toMatchObject({ type: 'order', discountPct: '5', warehouse: '000' });
});

test("a portal user's order takes the customer's salesperson", async () => {
  const context = await createEditorContext(buildUser({ role: 'portal', salespersonCode: '09' }));

  await openNewDraft(context, { customerId });

  expect(requireDraft().salespersonCode).toBe('01-0100');
});

test('an inactive customer is refused', async () => {
  const context = await createEditorContext();
  await context.database.insert(customers).values(buildCustomer({ id: 'OLD', status: 'inactive' }));

  await expect(openNewDraft(context, { customerId: 'OLD' })).rejects.toMatchObject({
    code: 'customer_inactive',
  });
});

test('an invoice is refused when the ERP connection cannot create one', async () => {
  const context = await createEditorContext();
  await context.database.update(erpOptions).set({ canCreateInvoices: false });

  await expect(openNewDraft(context, { customerId, type: 'invoice' })).rejects.toMatchObject({
    code: 'permission_denied',
  });
});

test('starting another transaction saves the open one as a draft', async () => {
  const context = await createEditorContext();
  setDraftContent({ draft: buildDraft({ lines: [buildLine({ qty: '5' })] }) });

  await openNewDraft(context, { customerId });

  expect(await context.database.select().from(transactions)).toMatchObject([
    { localId, state: 'draft', lines: [{ qty: '5' }], totals: { total: '240.00' } },
  ]);
});

test('a draft whose id is already queued is not offered', async () => {
  const { database } = await createEditorContext();
  await database.insert(transactions).values(buildTransaction({ state: 'queued' }));
  setDraftContent({ draft: buildDraft() });

  expect(await findResumableDraft(database)).toBeNull();
});

test('an autosaved copy does not take its queued record out of the queue', async () => {
  const context = await createEditorContext();
  await context.database.insert(transactions).values(buildTransaction({ state: 'queued' }));
  setDraftContent({ draft: buildDraft() });

  await openNewDraft(context, { customerId });

  expect(await context.database.select().from(transactions)).toMatchObject([{ state: 'queued' }]);
});

test('editing the open draft keeps its changes since the last save', async () => {
  const context = await createEditorContext();
  await context.database.insert(transactions).values(buildTransaction({ state: 'draft' }));
  setDraftContent({ draft: buildDraft({ po: 'NEWER' }) });

  await openSavedTransaction(context, localId);

  expect(requireDraft().po).toBe('NEWER');
});

test('a record that was sent cannot be opened', async () => {
  const context = await createEditorContext();
  await context.database.insert(transactions).values(buildTransaction({ sentVersion: 1 }));

  expect(await openSavedTransaction(context, localId)).toBeNull();
});

test('a draft with a card charge cannot be discarded', async () => {
  const { database } = await createEditorContext();
  await database.insert(transactions).values(buildTransaction({ state: 'draft' }));
  await database.insert(cardPayments).values(buildCardPayment({ status: 'pending' }));
  setDraftContent({ draft: buildDraft() });

  expect(await discardDraft(database, localId)).toBe(false);
  expect(getDraft()?.localId).toBe(localId);
});

test("a reorder uses today's prices and lists each change", async () => {
  const context = await createEditorContext();
  const { database } = context;
  await database.insert(items).values(buildItem({ id: 'SYR-HAZ', isInactive: true }));
  await database.insert(purchaseControls).values({ id: '1', customerId, itemCode: 'TEA-CHAI' });
  await database.insert(warehouseQuantities).values({
    id: '1',
    itemCode: 'SYR-VAN',
    warehouse: '000',
    onHand: '11',
    onOrder: '0',
    committed: '2',
    backOrdered: '1',
  });
  const lines = ['SYR-VAN', 'SYR-HAZ', 'TEA-CHAI', 'DELETED'].map((itemCode) =>
    buildLine({ itemCode, qty: '12', unitPrice: '7.25', isPriceOverridden: true }),
  );

  await openReorder(context, { customerId, lines });

  expect(requireDraft().lines).toMatchObject([
    { itemCode: 'SYR-VAN', qty: '12', unitPrice: '7.50' },
  ]);
  expect(useDraftStore.getState().notices).toMatchObject([
    { kind: 'price', itemCode: 'SYR-VAN', oldPrice: '7.25', newPrice: '7.50' },
    { kind: 'shortStock', itemCode: 'SYR-VAN', availableQty: '8' },
    { kind: 'inactive', itemCode: 'SYR-HAZ' },
    { kind: 'blocked', itemCode: 'TEA-CHAI' },
    { kind: 'inactive', itemCode: 'DELETED' },
  ]);
});

test("an order from a quote keeps the quote's prices and total", async () => {
  const context = await createEditorContext();
  const quote = buildOpenDocument({ kind: 'quote', discount: '6.00', total: '54.00' });
  await context.database.insert(documents).values(quote);

  await openQuoteConversion(context, quote);
  await renewDraft(context);

  const draft = requireDraft();
  const totals = calculateDraftTotals(draft, await loadTotalsBasis(context.database, draft));
  expect(draft).toMatchObject({
    type: 'order',
    quoteNumber: '0001001',
    lines: [{ unitPrice: '6.00' }],
  });
  expect(totals.total).toBe('54.00');
});
