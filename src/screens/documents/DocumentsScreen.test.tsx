import { buildDocument, buildDocumentLine } from '@dev/testing/customerFactories';
import { renderWithCustomer } from '@dev/testing/customerScreens';
import { buildItem } from '@dev/testing/factories';
import { pressButton } from '@dev/testing/userActions';
import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { addCalendarDays, getToday } from '@/domain/dates';
import type { DocumentRow } from '@/lib/api/generated';
import { documents, items } from '@/lib/db/schema';
import { getDraft } from '@/stores/draft';

async function openList(tileName: string, columns: Partial<DocumentRow>) {
  await renderWithCustomer({
    async seedDatabase(database) {
      await database.insert(items).values(buildItem({ priceBase: '50.00' }));
      await database.insert(documents).values(buildDocument(columns));
    },
  });
  await pressButton(tileName);
}

test('an overdue invoice says how late it is', async () => {
  await openList('Open Invoices', { kind: 'invoice', dueDate: addCalendarDays(getToday(), -12) });

  expect(await screen.findByRole('button', { name: /0001184/ })).toHaveTextContent(
    /12 days late\$480\.00Past due/,
  );
});

test('Open Invoices leads with the aging donut', async () => {
  await openList('Open Invoices', { kind: 'invoice', dueDate: addCalendarDays(getToday(), -45) });

  expect(await screen.findByLabelText(/31–60 days: \$480\.00/)).toBeOnTheScreen();
});

test('a filter without documents leads back to all open orders', async () => {
  await openList('Open Orders', {});

  await userEvent.press(await screen.findByRole('radio', { name: 'On hold' }));
  await pressButton('Show all open orders');

  expect(await screen.findByRole('button', { name: /0001184/ })).toBeOnTheScreen();
});

test("an order's line shows its shipped and back-ordered quantities", async () => {
  const lines = [buildDocumentLine({ shippedQty: '4', backOrderedQty: '6' })];
  await openList('Open Orders', { status: 'backOrder', lines });

  await pressButton(/0001184/);

  expect(await screen.findByRole('button', { name: /Espresso/ })).toHaveTextContent(
    /4 shipped6 back-ordered/,
  );
});

test("Reorder starts an order with the invoice's lines at today's price", async () => {
  await openList('Open Invoices', { kind: 'invoice' });

  await pressButton(/0001184/);
  await pressButton('Reorder');

  await waitFor(() =>
    expect(getDraft()).toMatchObject({ type: 'order', lines: [{ qty: '10', unitPrice: '50.00' }] }),
  );
});

test('Turn into order starts an order that replaces the quote', async () => {
  await openList('Open Orders', { kind: 'quote' });

  await pressButton(/0001184/);
  await pressButton('Turn into order');

  await waitFor(() => expect(getDraft()).toMatchObject({ type: 'order', quoteNumber: '0001184' }));
});
