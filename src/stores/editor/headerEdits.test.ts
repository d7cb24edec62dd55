import {
  buildPriceRule,
  buildShipTo,
  createEditorContext,
  requireDraft,
} from '@dev/testing/editor';
import { buildBalance, buildCustomer, SIGNATURE } from '@dev/testing/factories';

import { runCreditCheck } from '@/lib/db/credit';
import { calculateDraftTotals, loadTotalsBasis } from '@/lib/db/draftTotals';
import { customerBalances, customers, priceRules, shipTos, taxSchedules } from '@/lib/db/schema';

import { updateDraft } from '../draft';
import { openNewDraft } from './draftOpening';
import { changeCustomer, changeWarehouse } from './headerEdits';
import { addItems, changeLine } from './lineEdits';

/** Three Chai at Bayview's 18.00. Dockside pays 20.00 and 10% tax, and has a limit of 50. */
async function startOrder() {
  const context = await createEditorContext();
  const { database } = context;
  const customerId = '01-DOCK';
  await database.insert(priceRules).values(
    buildPriceRule({
      scope: 'customerItem',
      customerId: '01-BAYVIEW',
      itemCode: 'TEA-CHAI',
      value: '18',
    }),
  );
  await database
    .insert(customers)
    .values(buildCustomer({ id: customerId, primaryShipToCode: 'PIER' }));
  await database
    .insert(shipTos)
    .values(buildShipTo({ customerId, code: 'PIER', taxSchedule: 'WA' }));
  await database.insert(taxSchedules).values({ id: 'WA', name: 'WA', rates: { NT: '10' } });
  await database
    .insert(customerBalances)
    .values(buildBalance({ id: customerId, creditLimit: '50' }));
  await openNewDraft(context, { customerId: '01-BAYVIEW' });
  await addItems(database, [{ itemCode: 'TEA-CHAI', qty: '3' }], 'addLine');
  return context;
}

test('field scenario 12: price, ship-to, tax, credit and signature follow the customer', async () => {
  const context = await startOrder();
  updateDraft({ signature: SIGNATURE });

  await changeCustomer(context, '01-DOCK');

  const draft = requireDraft();
  const totals = calculateDraftTotals(draft, await loadTotalsBasis(context.database, draft));
  expect(draft).toMatchObject({ shipToCode: 'PIER', signature: null });
  expect(totals).toMatchObject({ subtotal: '60.00', tax: '6.00' });
  expect(await runCreditCheck(context.database, draft, totals.total)).toMatchObject({
    isApproved: false,
  });
});

test('an item added while the customer is changing gets the new price', async () => {
  const context = await startOrder();

  void changeCustomer(context, '01-DOCK');
  await addItems(context.database, [{ itemCode: 'TEA-CHAI', qty: '1' }], 'addLine');

  expect(requireDraft().lines.map((line) => line.unitPrice)).toEqual(['20.00', '20.00']);
});

test('a change to an inactive customer is refused', async () => {
  const context = await startOrder();
  await context.database.insert(customers).values(buildCustomer({ id: 'OLD', status: 'inactive' }));

  await expect(changeCustomer(context, 'OLD')).rejects.toMatchObject({ code: 'customer_inactive' });
  expect(requireDraft().customerId).toBe('01-BAYVIEW');
});

test("the header's warehouse moves only the lines that followed it", async () => {
  const { database } = await startOrder();
  const result = await addItems(database, [{ itemCode: 'SYR-VAN', qty: '1' }], 'addLine');
  changeLine(result?.lines[0]?.id ?? '', { warehouse: '002' });

  changeWarehouse('001');

  expect(requireDraft().lines.map((line) => line.warehouse)).toEqual(['001', '002']);
});

test("another customer does not get the first one's confirmation address", async () => {
  const context = await startOrder();
  updateDraft({ confirmationEmail: 'orders@bayview.example' });

  await changeCustomer(context, '01-DOCK');

  expect(requireDraft().confirmationEmail).toBeNull();
});
