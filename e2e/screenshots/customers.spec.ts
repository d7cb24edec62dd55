import { expect, test } from '../support/fixtures';

test('customers', async ({ app, t, capture }) => {
  test.slow();
  await app.signIn();
  await app.openTab(t('common.tabs.Customers'));
  await capture('customers-never-synced');
  await app.runFirstSync();
  await capture('customers');

  await app.getRow('Bayview Café').click();
  await capture('customer-overview');
  await app.getText(t('customers.shipTos.title')).scrollIntoViewIfNeeded();
  await capture('customer-overview-details');
  for (const tab of ['orders', 'invoices', 'history'] as const) {
    await app.openTab(t(`customers.tabs.${tab}`));
    await capture(`customer-${tab}`);
  }
  await app.tapButton(t('common.back'));

  await app.getField(t('customers.search')).fill('cedar ridge');
  await app.getRow('Cedar Ridge Lodge').click();
  await capture('customer-reminder');
  await app.tapButton(t('customers.memos.dismiss'));
  await app.tapButton(t('common.back'));

  await app.getField(t('customers.search')).fill('north shore');
  await app.getRow('North Shore Deli').click();
  await capture('customer-credit-hold');
  await app.tapButton(t('common.back'));

  await app.getField(t('customers.search')).fill('02-EVER');
  await app.getRow('02-EVER ·').click();
  await app.getText(t('customers.account')).scrollIntoViewIfNeeded();
  await capture('customer-national-account');
  await app.tapButton(t('common.back'));

  await app.getField(t('customers.search')).fill('old mill');
  await capture('customers-no-matches');
  await app.tapButton(t('customers.searchAll'));
  await app.getRow('Old Mill Grocery').click();
  await capture('customer-inactive');
  await app.tapButton(t('common.back'));
  await app.tapButton(t('common.clearSearch'));

  await app.setOffline(true);
  await app.tapButton(t('customers.form.new'));
  await app.getField(t('customers.fields.name')).fill('Bayview Cafe Inc.');
  await app.getField(t('customers.fields.email')).fill('orders');
  await app.getField(t('customers.fields.email')).blur();
  await capture('customer-form');
  await app
    .getField(t('customers.fields.name'))
    .fill('Hilltop Provisions and Mercantile of Hood River');
  await app.getField(t('customers.fields.email')).fill('');
  await app.getField(t('customers.fields.zip')).fill('00000');
  await app.getField(t('customers.fields.priceLevel')).scrollIntoViewIfNeeded();
  await capture('customer-form-account');
  await app.tapButton(t('customers.form.save'));
  await capture('customer-pending');
  await app.setOffline(false);
  await expect(app.getButton(t('customers.pending.correct'))).toBeVisible();
  await capture('customer-rejected');
});

test('contacts and documents', async ({ app, t, capture }) => {
  await app.signIn();
  await app.runFirstSync();
  await app.tapButton(t('home.tiles.contacts'));
  await capture('contacts');
  await app.getField(t('contacts.search')).fill('nobody');
  await capture('contacts-no-matches');
  await app.getField(t('contacts.search')).fill('luis ortega');
  await app.getRow('Bayview Café').click();
  await capture('contact');
  await app.tapButton(t('common.back'));
  await app.tapButton(t('common.back'));

  await app.tapButton(t('home.tiles.openOrders'));
  await capture('open-orders');
  await app.getField(t('documents.search')).fill('nobody');
  await capture('open-orders-no-matches');
  await app.getField(t('documents.search')).fill('bayview');
  for (const status of ['backOrder', 'quote'] as const) {
    await app.getRow(new RegExp(`Bayview.*${t(`documents.statuses.${status}`)}`)).click();
    await capture(`document-${status}`);
    await app.tapButton(t('common.back'));
  }
  await app.tapButton(t('common.back'));

  await app.tapButton(t('home.tiles.openInvoices'));
  await capture('open-invoices');
  await app.getRow(t('documents.statuses.overdue')).click();
  await capture('document-invoice');
  await app.getText(t('documents.dueDates.invoice')).scrollIntoViewIfNeeded();
  await capture('document-invoice-end');
});

test("a portal user's customer", async ({ app, t, capture }) => {
  await app.signIn('portal');
  await app.runFirstSync();
  await app.openTab(t('common.tabs.Customers'));
  await capture('customers-portal');
  await app.getRow('Bayview Café').click();
  await capture('customer-portal');
});
