import { test, VIEWPORTS } from '../support/fixtures';

test.use({ viewport: VIEWPORTS.tablet });

test('each list with its detail beside it', async ({ app, t, capture }) => {
  await app.signIn();
  await app.runFirstSync();
  for (const [tile, name, rowText] of [
    ['contacts', 'contacts-split', 'Alice Tremblay'],
    ['openOrders', 'open-orders-split', 'Bayview Café'],
    ['openInvoices', 'open-invoices-split', t('documents.statuses.overdue')],
  ] as const) {
    await app.tapButton(t(`home.tiles.${tile}`));
    await app.getRow(rowText).click();
    await capture(name, ['tablet']);
    await app.tapButton(t('common.back'));
  }

  await app.openTab(t('common.tabs.Customers'));
  await app.getRow('Bayview Café').click();
  await capture('customers-split', ['tablet']);

  await app.openTab(t('common.tabs.Items'));
  await app.getField(t('items.search')).fill('vanilla');
  await app.getRow('Vanilla Syrup, 750 ml').click();
  await capture('items-split', ['tablet']);
});
