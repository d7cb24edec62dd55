import { createTestDatabase } from '@dev/testing/database';
import { buildCustomer, buildDraft, SIGNATURE } from '@dev/testing/factories';

import { customers } from '@/lib/db/schema';
import { createFormatters } from '@/lib/formatters';

import { buildConfirmation, type ConfirmationSource } from './buildConfirmation';

async function renderConfirmation(
  overrides: Partial<ConfirmationSource>,
  customerName = 'Bayview Café',
) {
  const database = await createTestDatabase();
  await database.insert(customers).values(buildCustomer({ name: customerName }));
  const totals = {
    subtotal: '48.00',
    discount: '0.00',
    tax: '0.00',
    freight: '0.00',
    total: '48.00',
  };
  const record = {
    ...buildDraft({ customerName }),
    totals,
    isEstimate: true,
    erpNumber: null,
    bookedTotal: null,
    ...overrides,
  };
  const formatters = createFormatters({ languageTag: 'en-US', currency: 'USD', priceDecimals: 2 });
  return (await buildConfirmation(database, record, formatters)).html;
}

test('field scenario 20: names and PO numbers stay text in the PDF', async () => {
  const html = await renderConfirmation({ po: `O'Neil "7"` }, 'Smith & Sons <West>');

  expect(html).toContain('<strong>Smith &amp; Sons &lt;West&gt;</strong>');
  expect(html).toContain('O&#39;Neil &quot;7&quot;');
});

test('marks an offline total as an estimate', async () => {
  expect(await renderConfirmation({})).toContain(
    '<td>Estimated total</td><td class="end">$48.00</td>',
  );
});

test('shows a booked total that differs from the saved one', async () => {
  const html = await renderConfirmation({ erpNumber: '0001184', bookedTotal: '48.01' });

  expect(html).toContain('<td>Booked in Sage 100</td><td class="end">$48.01</td>');
});

test('subtracts a payment from the amount due', async () => {
  const html = await renderConfirmation({
    payment: { method: 'check', amount: '20.00', checkNumber: '4417' },
  });

  expect(html).toContain('<td>Amount due</td><td class="end">$28.00</td>');
});

test('embeds the signature', async () => {
  const html = await renderConfirmation({ signature: { ...SIGNATURE, pngBase64: 'iVBORw0K' } });

  expect(html).toContain('src="data:image/png;base64,iVBORw0K"');
});
