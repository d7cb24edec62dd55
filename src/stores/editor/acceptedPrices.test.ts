import { createEditorContext, requireDraft } from '@dev/testing/editor';
import { buildCustomer, buildDraft, buildLine } from '@dev/testing/factories';

import { applyPriceChanges } from '@/domain/priceChanges';
import { customers, items } from '@/lib/db/schema';

import { setDraftContent } from '../draft';
import { renewDraft } from './draftRenewal';
import { changeCustomer } from './headerEdits';
import { changeLine } from './lineEdits';

/** The device prices Chai at 20.00, and the user has accepted the ERP's 22.00. */
async function openAcceptedDraft() {
  const context = await createEditorContext();
  const lines = applyPriceChanges(
    [buildLine({ itemCode: 'TEA-CHAI', unitPrice: '20.00' })],
    [{ lineIndex: 0, itemCode: 'TEA-CHAI', oldPrice: '20.00', newPrice: '22.00' }],
  );
  setDraftContent({ draft: buildDraft({ lines }) });
  await renewDraft(context);
  return context;
}

const getUnitPrice = () => requireDraft().lines[0]?.unitPrice;

test("the device's outdated rule does not replace an accepted price", async () => {
  await openAcceptedDraft();

  expect(getUnitPrice()).toBe('22.00');
});

test('a new quantity keeps an accepted price', async () => {
  await openAcceptedDraft();

  changeLine('line-1', { qty: '3' });

  expect(getUnitPrice()).toBe('22.00');
});

test('a price that is pulled later replaces an accepted price', async () => {
  const context = await openAcceptedDraft();
  await context.database.update(items).set({ priceBase: '23.00' });

  await renewDraft(context);

  expect(getUnitPrice()).toBe('23.00');
});

test('another customer does not get an accepted price', async () => {
  const context = await openAcceptedDraft();
  await context.database.insert(customers).values(buildCustomer({ id: '01-DOCK' }));

  await changeCustomer(context, '01-DOCK');

  expect(getUnitPrice()).toBe('20.00');
});
